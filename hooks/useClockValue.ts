import { useSyncExternalStore } from 'react';

import { getRemainingSeconds, type ClockReading } from '@/utils/gameClock';

const POLL_INTERVAL_MS = 200;

function subscribeToTime(onChange: () => void) {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function subscribeToNothing() {
  return () => {};
}

/**
 * Returns `select(remainingSeconds)`, and re-renders the caller only when that value changes.
 * `getNowMs` returns the current time on the server's clock.
 */
export function useClockValue<Value extends string | number | boolean>(
  clock: ClockReading,
  getNowMs: () => number,
  select: (remainingSeconds: number) => Value,
): Value {
  return useSyncExternalStore(clock.isRunning ? subscribeToTime : subscribeToNothing, () =>
    select(getRemainingSeconds(clock, getNowMs())),
  );
}
