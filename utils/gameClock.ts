/** `clockSec` seconds remained at `deviceTs`, an ISO 8601 string or epoch milliseconds. */
export type ClockReading = { clockSec: number; isRunning: boolean; deviceTs: string | number };

/** The whole seconds left at `nowMs`, computed from the stored state and never from ticks. */
export function getRemainingSeconds(clock: ClockReading, nowMs: number): number {
  if (!clock.isRunning) return clock.clockSec;
  const elapsedMs = Math.max(0, nowMs - new Date(clock.deviceTs).getTime());
  return Math.max(0, clock.clockSec - Math.floor(elapsedMs / 1000));
}

/** Formats seconds as m:ss. */
export function formatClock(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
