import { installFakeWebSocket } from '../../../testing/fakeWebSocket';
import { openOrderSocket } from '../orderSocket';

const ABNORMAL_CLOSURE = { code: 1006 };

function openSocket() {
  const sockets = installFakeWebSocket();
  const callbacks = { onChange: jest.fn(), onUnauthorized: jest.fn() };
  const closeSocket = openOrderSocket({ apiUrl: 'https://api.test', token: 'token', ...callbacks });
  return { sockets, closeSocket, ...callbacks };
}

function measureReconnectDelay(sockets) {
  const closedAt = Date.now();
  sockets.at(-1).onclose(ABNORMAL_CLOSURE);
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the token is the first message and is absent from the URL', () => {
  const [socket] = openSocket().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://api.test/ws/orders');
  expect(socket.send.mock.calls).toEqual([['{"token":"token"}']]);
});

test.each([
  ['order', 1],
  ['resync', 1],
  ['heartbeat', 0],
])('a message of type %s reports %d changes', (type, expectedCount) => {
  const { sockets, onChange } = openSocket();

  sockets[0].receiveMessage({ type });

  expect(onChange).toHaveBeenCalledTimes(expectedCount);
});

test('the reconnection delay doubles up to 30 seconds', () => {
  const { sockets } = openSocket();

  const delays = Array.from({ length: 7 }, () => measureReconnectDelay(sockets) / 1000);

  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('a message resets the reconnection delay', () => {
  const { sockets } = openSocket();
  measureReconnectDelay(sockets);

  sockets[1].receiveMessage({ type: 'resync' });

  expect(measureReconnectDelay(sockets)).toBe(1000);
});

test('a connection without heartbeats is replaced', () => {
  const { sockets } = openSocket();

  jest.advanceTimersByTime(61_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a refused token is reported and not retried', () => {
  const { sockets, onUnauthorized } = openSocket();

  sockets[0].onclose({ code: 4401 });

  expect(onUnauthorized).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test('closing cancels a scheduled reconnection', () => {
  const { sockets, closeSocket } = openSocket();
  sockets[0].onclose(ABNORMAL_CLOSURE);

  closeSocket();

  expect(jest.getTimerCount()).toBe(0);
});
