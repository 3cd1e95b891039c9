import { setApiUrl } from '../../src/services/api/httpClient';
import { LiveConnection } from '../../src/services/api/LiveConnection';
import { FakeWebSocket } from '../../../dev/fake-api';

const callbacks = { onReady: jest.fn(), onChange: jest.fn(), onDrop: jest.fn() };

let connection: LiveConnection;
let socket: FakeWebSocket;

beforeEach(() => {
  jest.clearAllMocks();
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  setApiUrl('https://api.example.com/');
  connection = new LiveConnection({ token: 'secret-token', ...callbacks });
  connection.setEnabled(true);
  socket = FakeWebSocket.getLatest();
  socket.acceptConnection();
});

it('sends the token as the first message and not in the URL', () => {
  expect(socket.url).toBe('wss://api.example.com/events');
  expect(socket.sentMessages).toEqual(['{"token":"secret-token"}']);
});

it('reports the entity and shop of an event', () => {
  socket.receiveMessage({ type: 'cash_movement.voided', entity_id: 'm1', shop_id: 's1' });
  expect(callbacks.onChange).toHaveBeenCalledWith({ entity: 'cash_movement', shopId: 's1' });
});

it('reconnects after a drop and asks for a refetch', () => {
  socket.dropConnection();
  expect(connection.status.getValue()).toBe('disconnected');

  jest.advanceTimersByTime(1000);
  FakeWebSocket.getLatest().acceptConnection();
  expect(connection.status.getValue()).toBe('live');
  expect(callbacks.onReady).toHaveBeenCalledTimes(2);
});

it('stays connected while pings arrive', () => {
  for (let pingCount = 0; pingCount < 10; pingCount += 1) {
    jest.advanceTimersByTime(25_000);
    socket.receiveMessage({ type: 'ping' });
  }
  expect(socket.isClosed).toBe(false);
  expect(callbacks.onChange).not.toHaveBeenCalled();
});

it('replaces a connection that has gone silent', () => {
  jest.advanceTimersByTime(61_000);
  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('does not reconnect once disabled', () => {
  socket.dropConnection();
  connection.setEnabled(false);
  jest.advanceTimersByTime(600_000);
  expect(FakeWebSocket.instances).toHaveLength(1);
});
