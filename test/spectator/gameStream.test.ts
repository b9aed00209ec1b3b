import {
  HEARTBEAT_TIMEOUT_MS,
  MAX_RETRY_DELAY_MS,
  subscribeToGameStream,
} from '@/services/gameStream';

import { encodeEvent, FakeEventStream } from './support/FakeEventStream';

const HEARTBEAT = { serverTime: '2027-01-09T16:00:00Z' };

async function subscribe(stream = new FakeEventStream()) {
  const handlers = { onGame: jest.fn(), onHeartbeat: jest.fn(), onDrop: jest.fn() };
  const close = subscribeToGameStream({
    url: '/stream',
    openStream: stream.openStream,
    ...handlers,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { stream, close, ...handlers };
}

async function subscribeAndReceiveGame() {
  const subscription = await subscribe();
  subscription.stream.latestConnection.sendEvent('game', { gameVersion: 1 });
  await jest.advanceTimersByTimeAsync(0);
  return subscription;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a document split inside a character arrives whole', async () => {
  const { stream, onGame } = await subscribe();

  for (const byte of encodeEvent('game', { name: 'Zoë K.' })) {
    stream.latestConnection.sendBytes(Uint8Array.of(byte));
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(onGame.mock.calls).toEqual([[{ name: 'Zoë K.' }]]);
});

test('heartbeats keep a quiet connection open', async () => {
  const { stream, onDrop } = await subscribeAndReceiveGame();

  for (let count = 0; count < 3; count += 1) {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);
    stream.latestConnection.sendEvent('heartbeat', HEARTBEAT);
  }

  expect(onDrop).not.toHaveBeenCalled();
});

test('a missed heartbeat drops the connection', async () => {
  const { stream, onDrop } = await subscribeAndReceiveGame();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS);

  expect(onDrop).toHaveBeenCalledTimes(1);
  expect(stream.latestConnection.signal.aborted).toBe(true);
});

test('a connection that never sends an event is replaced', async () => {
  const { stream } = await subscribe();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

  expect(stream.connections).toHaveLength(2);
});

test('a stream that the server closes is opened again', async () => {
  const { stream, onGame } = await subscribeAndReceiveGame();

  stream.latestConnection.close();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  stream.latestConnection.sendEvent('game', { gameVersion: 2 });
  await jest.advanceTimersByTimeAsync(0);

  expect(onGame).toHaveBeenLastCalledWith({ gameVersion: 2 });
});

test('an event that is not JSON drops the connection', async () => {
  const { stream, onDrop } = await subscribeAndReceiveGame();

  stream.latestConnection.sendBytes(new TextEncoder().encode('event: game\ndata: <html>\n\n'));
  await jest.advanceTimersByTimeAsync(0);

  expect(onDrop).toHaveBeenCalledTimes(1);
});

test('an unreachable stream is retried at the capped delay without a limit', async () => {
  const stream = new FakeEventStream();
  stream.isReachable = false;
  await subscribe(stream);
  await jest.advanceTimersByTimeAsync(100 * MAX_RETRY_DELAY_MS);
  const earlierCount = stream.connections.length;

  await jest.advanceTimersByTimeAsync(10 * MAX_RETRY_DELAY_MS);

  const retryCount = stream.connections.length - earlierCount;
  expect(retryCount).toBeGreaterThanOrEqual(10);
  expect(retryCount).toBeLessThanOrEqual(21);
});

test('closing aborts the connection and stops reconnecting', async () => {
  const { stream, close } = await subscribeAndReceiveGame();

  close();
  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

  expect(stream.connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('an event that arrives after closing is ignored', async () => {
  const { stream, close, onGame } = await subscribe();

  close();
  stream.latestConnection.sendEvent('game', { gameVersion: 1 });
  await jest.advanceTimersByTimeAsync(0);

  expect(onGame).not.toHaveBeenCalled();
});
