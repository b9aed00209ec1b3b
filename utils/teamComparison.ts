import type { Schema } from '@/types/api';

import {
  formatPercentage,
  formatShooting,
  getEffectiveFieldGoals,
  getFieldGoals,
  getFreeThrows,
  getThreePointers,
  type Shooting,
} from './statFormat';

type StatLine = Schema<'StatLine'>;
type Measurement = { value: number; text: string; detail?: string };
type Measure = { label: string; measure: (stats: StatLine) => Measurement; isLowerBetter?: true };

export type ComparedValue = Measurement & {
  /** From 0 to 1, where 1 is the larger of the two teams' values. */
  barRatio: number;
  isWorse: boolean;
};
export type ComparisonRow = { label: string } & Record<Schema<'Side'>, ComparedValue>;

function measurePercentage(shooting: Shooting): Measurement {
  const value = shooting.attempted ? shooting.made / shooting.attempted : 0;
  return { value, text: formatPercentage(shooting) };
}

function measureShooting(shooting: Shooting): Measurement {
  return { ...measurePercentage(shooting), detail: formatShooting(shooting) };
}

function measureCount(value: number): Measurement {
  return { value, text: String(value) };
}

const MEASURES: Measure[] = [
  { label: 'Field goals', measure: (stats) => measureShooting(getFieldGoals(stats)) },
  { label: 'Threes', measure: (stats) => measureShooting(getThreePointers(stats)) },
  { label: 'Free throws', measure: (stats) => measureShooting(getFreeThrows(stats)) },
  { label: 'Effective FG%', measure: (stats) => measurePercentage(getEffectiveFieldGoals(stats)) },
  { label: 'Rebounds', measure: (stats) => measureCount(stats.rebounds) },
  { label: 'Offensive rebounds', measure: (stats) => measureCount(stats.offensiveRebounds) },
  { label: 'Assists', measure: (stats) => measureCount(stats.assists) },
  { label: 'Steals', measure: (stats) => measureCount(stats.steals) },
  { label: 'Blocks', measure: (stats) => measureCount(stats.blocks) },
  { label: 'Turnovers', measure: (stats) => measureCount(stats.turnovers), isLowerBetter: true },
  { label: 'Fouls', measure: (stats) => measureCount(stats.fouls), isLowerBetter: true },
];

export function compareTeams(awayStats: StatLine, homeStats: StatLine): ComparisonRow[] {
  return MEASURES.map(({ label, measure, isLowerBetter }) => {
    const compareValues = (own: Measurement, other: Measurement): ComparedValue => ({
      ...own,
      barRatio: own.value && own.value / Math.max(own.value, other.value),
      isWorse: isLowerBetter ? own.value > other.value : own.value < other.value,
    });
    const away = measure(awayStats);
    const home = measure(homeStats);
    return { label, away: compareValues(away, home), home: compareValues(home, away) };
  });
}
