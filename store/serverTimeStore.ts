import { createStore } from 'zustand';

/** How far the server's clock is ahead of the device's, as of the latest stream heartbeat. */
const serverTimeStore = createStore(() => ({ offsetMs: 0 }));

export function setServerTime(serverTime: string): void {
  serverTimeStore.setState({ offsetMs: Date.parse(serverTime) - Date.now() });
}

/** The current time in epoch milliseconds, corrected for a device clock that is set wrong. */
export function getServerTime(): number {
  return Date.now() + serverTimeStore.getState().offsetMs;
}
