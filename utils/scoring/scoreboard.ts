import { countOvertimes } from './clock';
import { countsAsFoul } from './statLine';
import type { Bonus, GameRules, Play } from './types';

type CounterOptions = { period: number; rules: GameRules };

/** Counts the fouls that stand in `period`. Overtime continues the last regulation period. */
export function countTeamFouls(
  teamPlays: readonly Play[],
  { period, rules }: CounterOptions,
): number {
  const firstPeriod = Math.min(period, rules.periods);
  return teamPlays.filter(
    (play) => countsAsFoul(play) && play.period >= firstPeriod && play.period <= period,
  ).length;
}

export function countTimeoutsLeft(
  teamPlays: readonly Play[],
  { period, rules }: CounterOptions,
): number {
  const allowance = rules.timeoutCount + countOvertimes(rules, period) * rules.overtimeTimeoutCount;
  const usedCount = teamPlays.filter((play) => play.type === 'timeout').length;
  return Math.max(0, allowance - usedCount);
}

export function getBonus(rules: GameRules, opponentFoulCount: number): Bonus {
  if (opponentFoulCount >= rules.bonusFoulCount) return 'two_shots';
  if (opponentFoulCount >= (rules.oneAndOneFoulCount ?? Infinity)) return 'one_and_one';
  return 'none';
}
