import type { Clock, GameRules } from './types';

type PeriodRules = Pick<GameRules, 'periods' | 'periodMinutes' | 'overtimeMinutes'>;

export function countOvertimes(rules: PeriodRules, period: number): number {
  return Math.max(0, period - rules.periods);
}

export function getPeriodSeconds(rules: PeriodRules, period: number): number {
  return 60 * (period <= rules.periods ? rules.periodMinutes : rules.overtimeMinutes);
}

/** Returns the game seconds played at `clockSec`, which is capped at the length of `period`. */
export function getElapsedSeconds(
  rules: PeriodRules,
  { period, clockSec }: Pick<Clock, 'period' | 'clockSec'>,
): number {
  const regulationMinutes = Math.min(period, rules.periods) * rules.periodMinutes;
  const overtimeMinutes = countOvertimes(rules, period) * rules.overtimeMinutes;
  const periodEnd = 60 * (regulationMinutes + overtimeMinutes);
  return periodEnd - Math.min(clockSec, getPeriodSeconds(rules, period));
}
