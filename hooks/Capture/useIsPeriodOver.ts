import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { useClockValue } from '@/hooks/useClockValue';

/** Whether a tracked clock has run out. The caller re-renders when it does, not on each tick. */
export function useIsPeriodOver(): boolean {
  const { getServerTime } = useGameActions();
  const clock = useLocalGame((state) => state.clock);
  const tracksClock = useLocalGame(({ tracking }) => tracking.tracksClock);
  return useClockValue(clock, getServerTime, (seconds) => tracksClock && seconds === 0);
}
