import type { LocalGame } from '@/services/playQueue/types';
import { isFieldGoal } from '@/utils/scoring/playTypes';

const RECENT_PLAY_COUNT = 10;
/** One shot can precede a whistle, but a second at the same time means that play went on. */
const MIN_SHOT_COUNT = 2;

/** Whether the scorer has recorded live play without starting the clock. */
export function isClockLeftStopped({ tracking, clock, activePlays }: LocalGame): boolean {
  if (!tracking.tracksClock || clock.isRunning) return false;
  const shotsAtStoppedTime = activePlays
    .slice(-RECENT_PLAY_COUNT)
    .filter(({ type }) => isFieldGoal(type))
    .filter(({ period, clockSec }) => period === clock.period && clockSec === clock.clockSec);
  return shotsAtStoppedTime.length >= MIN_SHOT_COUNT;
}
