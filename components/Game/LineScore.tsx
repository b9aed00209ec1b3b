import { StatTable } from '@/components/Stats/StatTable';
import { getPeriodLabel, getPeriodName } from '@/utils/periods';
import type { StatColumn } from '@/utils/statColumns';
import { MISSING_VALUE } from '@/utils/statFormat';

type TeamLine = { name: string; periodScores: number[] };
type LineScoreProps = { periodCount: number; away: TeamLine; home: TeamLine };

const PERIOD_WIDTH = 30;

function sumScores(periodScores: number[]): number {
  return periodScores.reduce((total, score) => total + score, 0);
}

function buildPeriodColumn(period: number, periodCount: number): StatColumn<number[]> {
  return {
    label: period > periodCount ? getPeriodLabel(period, periodCount) : String(period),
    width: PERIOD_WIDTH,
    format: (scores) => String(scores[period - 1] ?? MISSING_VALUE),
    describe: (scores) => `${getPeriodName(period, periodCount)} ${scores[period - 1]}`,
  };
}

const TOTAL_COLUMN: StatColumn<number[]> = {
  label: 'T',
  width: PERIOD_WIDTH,
  isEmphasized: true,
  format: (scores) => String(sumScores(scores)),
  describe: (scores) => `total ${sumScores(scores)}`,
};

export function LineScore({ periodCount, away, home }: LineScoreProps) {
  const length = Math.max(periodCount, away.periodScores.length, home.periodScores.length);
  const columns = Array.from({ length }, (_, index) => buildPeriodColumn(index + 1, periodCount));
  return (
    <StatTable
      nameHeading="Score"
      nameWidth={length > 4 ? 140 : 160}
      columns={[...columns, TOTAL_COLUMN]}
      rows={[
        { key: 'away', name: away.name, stats: away.periodScores },
        { key: 'home', name: home.name, stats: home.periodScores },
      ]}
    />
  );
}
