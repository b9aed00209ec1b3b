import { countOvertimes } from './clock';
import { countsAsFoul } from './statLine';
import type { Bonus, GameRules, Play } from './types';

type CounterOptions = { teamId: string; period: number; rules: GameRules };

/** Counts the fouls that stand in `period`. Overtime continues the last regulation period. */
export function countTeamFouls(
  plays: readonly Play[],
  { teamId, period, rules }: CounterOptions,
): number {
  const firstPeriod = Math.min(period, rules.periods);
  return plays.filter(
    (play) =>
      countsAsFoul(play) &&
      play.teamId === teamId &&
      play.period >= firstPeriod &&
      play.period <= period,
  ).length;
}

export function countTimeoutsLeft(
  plays: readonly Play[],
  { teamId, period, rules }: CounterOptions,
): number {
  const allowance = rules.timeoutCount + countOvertimes(rules, period) * rules.overtimeTimeoutCount;
  const usedCount = plays.filter(
    (play) => play.type === 'timeout' && play.teamId === teamId,
  ).length;
  return Math.max(0, allowance - usedCount);
}

export function getBonus(rules: GameRules, opponentFoulCount: number): Bonus {
  if (opponentFoulCount >= rules.bonusFoulCount) return 'two_shots';
  if (opponentFoulCount >= (rules.oneAndOneFoulCount ?? Infinity)) return 'one_and_one';
  return 'none';
}
