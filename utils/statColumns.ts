import type { Schema } from '@/types/api';

import { formatCount } from './formatCount';
import {
  formatMinutes,
  formatPercentage,
  formatShooting,
  formatSigned,
  getFieldGoals,
  getFreeThrows,
  getThreePointers,
  MISSING_VALUE,
  type Shooting,
} from './statFormat';

type StatLine = Schema<'StatLine'>;
type StatSummary = Schema<'StatSummary'>;
type CountKey = Exclude<keyof Schema<'StatAverages'>, 'secondsPlayed' | 'plusMinus'>;

export type StatColumn<Stats> = {
  label: string;
  /** In points at the default text size. Columns grow to fill a wider table. */
  width: number;
  isEmphasized?: boolean;
  format: (stats: Stats) => string;
  /** The value as a phrase for screen readers, such as "7 of 13 field goals". */
  describe: (stats: Stats) => string;
};

/** One statistic, as a column of one game's line and as a column of per-game averages. */
type Statistic = { line: StatColumn<StatLine>; average: StatColumn<StatSummary> };

const COUNT_WIDTH = 36;
const SHOOTING_WIDTH = 46;
const AVERAGE_WIDTH = 44;

function defineCount(label: string, key: CountKey, noun: string): Statistic {
  const column = { label, isEmphasized: key === 'points' };
  return {
    line: {
      ...column,
      width: COUNT_WIDTH,
      format: (stats) => String(stats[key]),
      describe: (stats) => formatCount(stats[key], noun),
    },
    average: {
      ...column,
      width: AVERAGE_WIDTH,
      format: ({ averages }) => averages[key].toFixed(1),
      describe: ({ averages }) => `${averages[key].toFixed(1)} ${noun}s`,
    },
  };
}

function defineShooting(
  label: string,
  getShooting: (stats: StatLine) => Shooting,
  noun: string,
): Statistic {
  const describe = (stats: StatLine) =>
    `${getShooting(stats).made} of ${formatCount(getShooting(stats).attempted, noun)}`;
  return {
    line: {
      label,
      width: SHOOTING_WIDTH,
      format: (stats) => formatShooting(getShooting(stats)),
      describe,
    },
    average: {
      label: `${label}%`,
      width: AVERAGE_WIDTH,
      format: ({ totals }) => formatPercentage(getShooting(totals)),
      describe: ({ totals }) => describe(totals),
    },
  };
}

const MINUTES: Statistic = {
  line: {
    label: 'MIN',
    width: COUNT_WIDTH,
    format: (stats) => formatMinutes(stats.secondsPlayed),
    describe: (stats) => formatCount(Number(formatMinutes(stats.secondsPlayed)), 'minute'),
  },
  average: {
    label: 'MIN',
    width: AVERAGE_WIDTH,
    format: ({ averages }) => formatMinutes(averages.secondsPlayed, 1),
    describe: ({ averages }) => `${formatMinutes(averages.secondsPlayed, 1)} minutes`,
  },
};

const PLUS_MINUS: Statistic = {
  line: {
    label: '+/-',
    width: COUNT_WIDTH,
    format: (stats) => formatSigned(stats.plusMinus),
    describe: (stats) => `plus-minus ${formatSigned(stats.plusMinus)}`,
  },
  average: {
    label: '+/-',
    width: AVERAGE_WIDTH,
    format: ({ averages }) => formatSigned(averages.plusMinus, 1),
    describe: ({ averages }) => `plus-minus ${formatSigned(averages.plusMinus, 1)}`,
  },
};

const POINTS = defineCount('PTS', 'points', 'point');
const SHOOTING = [
  defineShooting('FG', getFieldGoals, 'field goal'),
  defineShooting('3P', getThreePointers, 'three'),
  defineShooting('FT', getFreeThrows, 'free throw'),
];
const REBOUNDS = defineCount('REB', 'rebounds', 'rebound');
const ASSISTS = defineCount('AST', 'assists', 'assist');
const OTHER_STATISTICS = [
  defineCount('STL', 'steals', 'steal'),
  defineCount('BLK', 'blocks', 'block'),
  defineCount('TO', 'turnovers', 'turnover'),
  defineCount('PF', 'fouls', 'foul'),
  MINUTES,
  PLUS_MINUS,
  defineCount('CHG', 'charges', 'charge'),
  defineCount('DEFL', 'deflections', 'deflection'),
];

const GAME_ORDER = [POINTS, ...SHOOTING, REBOUNDS, ASSISTS, ...OTHER_STATISTICS];
/** A season leads with the three headline numbers, which then fit a phone without scrolling. */
const SEASON_ORDER = [POINTS, REBOUNDS, ASSISTS, ...SHOOTING, ...OTHER_STATISTICS];

const GAMES_PLAYED: StatColumn<StatSummary> = {
  label: 'GP',
  width: COUNT_WIDTH,
  format: ({ gamesPlayed }) => String(gamesPlayed),
  describe: ({ gamesPlayed }) => formatCount(gamesPlayed, 'game'),
};

/** A season's numbers have more digits than a game's. */
const TOTAL_WIDTH_RATIO = 1.3;

export const BOX_SCORE_COLUMNS = GAME_ORDER.map(({ line }) => line);

export type SummaryMode = 'averages' | 'totals';

export const SUMMARY_COLUMNS: Record<SummaryMode, StatColumn<StatSummary>[]> = {
  averages: [GAMES_PLAYED, ...SEASON_ORDER.map(({ average }) => average)],
  totals: [
    GAMES_PLAYED,
    ...SEASON_ORDER.map(({ line: column }) => ({
      ...column,
      width: column.width * TOTAL_WIDTH_RATIO,
      format: ({ totals }: StatSummary) => column.format(totals),
      describe: ({ totals }: StatSummary) => column.describe(totals),
    })),
  ],
};

/** A table row as one sentence, leaving out the values that were not tracked. */
export function describeStats<Stats>(subject: string, columns: StatColumn<Stats>[], stats: Stats) {
  const phrases = columns
    .filter((column) => column.format(stats) !== MISSING_VALUE)
    .map((column) => column.describe(stats));
  return `${subject}: ${phrases.join(', ')}.`;
}
