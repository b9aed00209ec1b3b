import { createParser, type EventSourceMessage } from 'eventsource-parser';

import type { Schema } from '@/types/api';

import type { Services } from './types';

/** The server sends a heartbeat every 15 s. */
export const HEARTBEAT_TIMEOUT_MS = 20_000;
const INITIAL_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 10_000;

export type GameStreamOptions = {
  url: string;
  openStream: Services['openStream'];
  /** Called with the current document on each connection, and then with each new version. */
  onGame: (game: Schema<'GameDocument'>) => void;
  onHeartbeat: (heartbeat: Schema<'StreamHeartbeat'>) => void;
  /** Called when a connection that delivered a document closes, fails or misses a heartbeat. */
  onDrop: () => void;
};

/** Exponential, with jitter so that the viewers of a restarted server do not return at once. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Resolves when the server closes the stream or `signal` aborts. Rejects on any failure. */
async function readEvents(
  { url, openStream }: GameStreamOptions,
  signal: AbortSignal,
  onEvent: (message: EventSourceMessage) => void,
): Promise<void> {
  const reader = await openStream(url, signal);
  const decoder = new TextDecoder();
  const parser = createParser({ onEvent });
  while (true) {
    const chunk = await reader.read();
    if (chunk.done || signal.aborted) return;
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

/** Keeps a game's event stream open, reconnecting without a limit. Returns the close function. */
export function subscribeToGameStream(options: GameStreamOptions): () => void {
  let controller: AbortController;
  /** The heartbeat timeout while connected, and the retry delay otherwise. */
  let timerId: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number) {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  }

  function openConnection() {
    const connection = new AbortController();
    let hasDeliveredGame = false;

    function handleDrop() {
      if (connection.signal.aborted) return;
      connection.abort();
      failureCount = hasDeliveredGame ? 0 : failureCount + 1;
      replaceTimer(openConnection, getRetryDelayMs(failureCount));
      if (hasDeliveredGame) options.onDrop();
    }

    function handleEvent({ event, data }: EventSourceMessage) {
      replaceTimer(handleDrop, HEARTBEAT_TIMEOUT_MS);
      if (event === 'heartbeat') options.onHeartbeat(JSON.parse(data));
      if (event === 'game') {
        options.onGame(JSON.parse(data));
        hasDeliveredGame = true;
      }
    }

    controller = connection;
    replaceTimer(handleDrop, HEARTBEAT_TIMEOUT_MS);
    readEvents(options, connection.signal, handleEvent).then(handleDrop, handleDrop);
  }

  openConnection();
  return () => {
    clearTimeout(timerId);
    controller.abort();
  };
}
