import { router } from 'expo-router';

import { StatTable } from '@/components/Stats/StatTable';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import { TeamBadge } from '@/components/ui/TeamBadge';
import type { Schema } from '@/types/api';
import { groupBy } from '@/utils/groupBy';
import type { StatColumn } from '@/utils/statColumns';
import { describeRecord, formatRecord, formatSigned } from '@/utils/statFormat';

type WinLossRecord = Schema<'WinLossRecord'>;

function formatDifferential(record: WinLossRecord): string {
  return formatSigned(record.pointsFor - record.pointsAgainst);
}

const COLUMNS: StatColumn<WinLossRecord>[] = [
  {
    label: 'W–L',
    width: 48,
    isEmphasized: true,
    format: formatRecord,
    describe: describeRecord,
  },
  {
    label: 'PF',
    width: 36,
    format: ({ pointsFor }) => String(pointsFor),
    describe: ({ pointsFor }) => `${pointsFor} points for`,
  },
  {
    label: 'PA',
    width: 36,
    format: ({ pointsAgainst }) => String(pointsAgainst),
    describe: ({ pointsAgainst }) => `${pointsAgainst} points against`,
  },
  {
    label: '+/-',
    width: 40,
    format: formatDifferential,
    describe: (record) => `difference ${formatDifferential(record)}`,
  },
];

/** One table for each age group, because teams of different ages do not play each other. */
export function EventStandings({ standings }: { standings: Schema<'EventStanding'>[] }) {
  if (standings.length === 0) {
    return (
      <StateView
        icon="people-outline"
        title="No teams yet"
        message="Teams and their records appear once games are scheduled."
      />
    );
  }
  const divisions = [...groupBy(standings, ({ team }) => team.ageGroup)].sort(
    ([first], [second]) => parseInt(first ?? '99', 10) - parseInt(second ?? '99', 10),
  );
  return (
    <Section title="Team records">
      {divisions.map(([ageGroup, divisionStandings]) => (
        <StatTable
          key={String(ageGroup)}
          nameHeading={ageGroup ? `${ageGroup} teams` : 'Team'}
          nameWidth={180}
          columns={COLUMNS}
          rows={divisionStandings.map(({ team, record }) => ({
            key: team.id,
            badge: <TeamBadge team={team} size={24} />,
            name: team.name,
            stats: record,
            onPress: team.hasPage ? () => router.push(`/t/${team.id}`) : undefined,
          }))}
        />
      ))}
    </Section>
  );
}
