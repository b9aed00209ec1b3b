import { useSyncExternalStore } from 'react';

import { getServerTime } from '@/store/serverTimeStore';

const RESOLUTION_MS = 15_000;

function subscribeToTime(onChange: () => void) {
  const intervalId = setInterval(onChange, RESOLUTION_MS);
  return () => clearInterval(intervalId);
}

function getCoarseTime(): number {
  return Math.floor(getServerTime() / RESOLUTION_MS) * RESOLUTION_MS;
}

/** The server's time in epoch milliseconds, for labels such as "Today" or "3 min ago". */
export function useCoarseTime(): number {
  return useSyncExternalStore(subscribeToTime, getCoarseTime);
}
