import type { Schema } from '@/types/api';

type StatLine = Schema<'StatLine'>;

/** Stands for a value that was not tracked, or whose denominator is zero. */
export const MISSING_VALUE = '–';

export type Shooting = { made: number; attempted: number };

export function getFieldGoals(stats: StatLine): Shooting {
  return {
    made: stats.fg2Made + stats.fg3Made,
    attempted: stats.fg2Attempted + stats.fg3Attempted,
  };
}

export function getThreePointers(stats: StatLine): Shooting {
  return { made: stats.fg3Made, attempted: stats.fg3Attempted };
}

export function getFreeThrows(stats: StatLine): Shooting {
  return { made: stats.ftMade, attempted: stats.ftAttempted };
}

/** Field goals with a three counted as 1.5 makes, whose ratio is eFG%. */
export function getEffectiveFieldGoals(stats: StatLine): Shooting {
  const { made, attempted } = getFieldGoals(stats);
  return { made: made + 0.5 * stats.fg3Made, attempted };
}

export function formatShooting({ made, attempted }: Shooting): string {
  return `${made}-${attempted}`;
}

export function formatPercentage({ made, attempted }: Shooting): string {
  return attempted === 0 ? MISSING_VALUE : `${Math.round((100 * made) / attempted)}%`;
}

export function formatMinutes(seconds: number | null, fractionDigits = 0): string {
  return seconds === null ? MISSING_VALUE : (seconds / 60).toFixed(fractionDigits);
}

/** Adds the sign by hand, because Intl.NumberFormat lacks signDisplay on iOS. */
export function formatSigned(value: number | null, fractionDigits = 0): string {
  if (value === null) return MISSING_VALUE;
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return magnitude;
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

/** "7–2", or "7–2–1" with ties. */
export function formatRecord({ wins, losses, ties }: Schema<'WinLossRecord'>): string {
  return ties ? `${wins}–${losses}–${ties}` : `${wins}–${losses}`;
}

export function describeRecord({ wins, losses, ties }: Schema<'WinLossRecord'>): string {
  return `won ${wins}, lost ${losses}${ties ? `, tied ${ties}` : ''}`;
}
