import { NetworkStateType } from 'expo-network';

import { connectivityStore, watchDeviceState } from '../../src/services/api/connectivity';
import { setNetworkState } from '../support/fakeNetwork';

let stopWatching: () => void;

beforeEach(() => {
  setNetworkState({ type: NetworkStateType.WIFI, isConnected: true });
  stopWatching = watchDeviceState();
});

afterEach(() => stopWatching());

it('is offline without a network', () => {
  setNetworkState({ type: NetworkStateType.NONE, isConnected: false });
  expect(connectivityStore.getValue()).toBe('offline');
});

it('stays online on a network whose type Android does not name', () => {
  setNetworkState({ type: NetworkStateType.UNKNOWN, isConnected: false });
  expect(connectivityStore.getValue()).toBe('online');
});
