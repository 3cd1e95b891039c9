import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { resetFakeCamera } from './fakeCamera';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// FlashList renders no rows until it has measured itself, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));
jest.mock('expo-network', () => jest.requireActual('./fakeNetwork'));
jest.mock('expo-camera', () => jest.requireActual('./fakeCamera'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// In fake time, so the speed of the machine has no effect on it.
configure({ asyncUtilTimeout: 5000 });

// React Native's own switch: an animation jumps to its end instead of running on timers.
Object.assign(Platform.constants, { isDisableAnimations: true });

// Drops the previous test's timers and returns to the start time in jest.config.js.
beforeEach(() => jest.useFakeTimers());
beforeEach(() => AsyncStorage.clear());
beforeEach(resetFakeCamera);
