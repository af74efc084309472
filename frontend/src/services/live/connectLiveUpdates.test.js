import { createEmitter } from '../createEmitter';

import { connectLiveUpdates } from './connectLiveUpdates';
import { IDLE_TIMEOUT_MS } from './openNotificationSocket';

import { createFakeServices } from '@test/fakes/createFakeServices';

const ABNORMAL_CLOSE_CODE = 1006;

function connect(serviceOptions) {
  const services = createFakeServices(serviceOptions);
  const { subscribe, emit } = createEmitter();
  const identity = { getToken: () => 'token-1', subscribe };
  const handlers = { onReady: jest.fn(), onChange: jest.fn() };

  function setToken(token) {
    identity.getToken = () => token;
    emit();
  }

  const disconnect = connectLiveUpdates({ services, identity, ...handlers });
  return { ...services, ...handlers, setToken, disconnect };
}

function measureReconnectDelayMs(sockets) {
  const startMs = Date.now();
  sockets.at(-1).emitClose(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => jest.restoreAllMocks());

it('sends the token in a message and keeps it out of the URL', () => {
  const [socket] = connect().sockets;

  socket.emitOpen();

  expect(socket.url).toBe('wss://api.example.com/notifications');
  expect(socket.send).toHaveBeenCalledWith('{"token":"token-1"}');
});

it('reports the topic of a change and ignores a ping', () => {
  const { sockets, onChange } = connect();

  sockets[0].emitMessage({ type: 'ping' });
  sockets[0].emitMessage({ type: 'changed', topic: 'sessions' });

  expect(onChange.mock.calls).toEqual([['sessions']]);
});

it('reports each new connection', () => {
  const { sockets, onReady } = connect();

  sockets[0].emitMessage({ type: 'ready' });

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('doubles the reconnect delay up to a minute', () => {
  const { sockets } = connect();

  const delays = Array.from({ length: 8 }, () => measureReconnectDelayMs(sockets) / 1000);

  expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

it('resets the reconnect delay once a connection is ready', () => {
  const { sockets } = connect();
  measureReconnectDelayMs(sockets);

  sockets.at(-1).emitMessage({ type: 'ready' });

  expect(measureReconnectDelayMs(sockets)).toBe(1000);
});

it.each([
  ['replaces a silent socket', [], 2],
  ['keeps a socket that receives pings', [{ type: 'ping' }], 1],
])('%s', (_, messages, expectedSocketCount) => {
  const { sockets } = connect();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  messages.forEach(sockets[0].emitMessage);
  jest.advanceTimersByTime(2000);

  expect(sockets).toHaveLength(expectedSocketCount);
});

it.each([
  ['in the background', ({ appState }) => appState.setForeground(false)],
  ['offline', ({ network }) => network.setOnline(false)],
  ['at sign-out', ({ setToken }) => setToken(null)],
  ['on disconnect', ({ disconnect }) => disconnect()],
])('closes and stays closed %s', (_, stopUpdates) => {
  const connection = connect();

  stopUpdates(connection);
  jest.runAllTimers();

  expect(connection.sockets).toHaveLength(1);
  expect(connection.sockets[0].close).toHaveBeenCalled();
});

it('cancels a pending reconnect in the background', () => {
  const { sockets, appState } = connect();
  sockets[0].emitClose(ABNORMAL_CLOSE_CODE);

  appState.setForeground(false);
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

it('connects at once when the network returns', () => {
  const { sockets, network } = connect({ isOnline: false });

  network.setOnline(true);

  expect(sockets).toHaveLength(1);
});

it('does not reconnect with a revoked token', () => {
  const { sockets } = connect();

  sockets[0].emitClose(4401);
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

it('connects with a new token after a revocation', () => {
  const { sockets, setToken } = connect();
  sockets[0].emitClose(4401);

  setToken('token-2');
  sockets[1].emitOpen();

  expect(sockets[1].send).toHaveBeenCalledWith('{"token":"token-2"}');
});
