import { router } from 'expo-router';

import { SeasonHighlights } from '@/components/Stats/SeasonHighlights';
import { SummaryTable } from '@/components/Stats/SummaryTable';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';
import { getJerseyBesideName } from '@/utils/playerNames';

function buildPlayerRows(roster: Schema<'TeamPagePlayer'>[]) {
  return roster
    .flatMap((player) => (player.stats ? [{ ...player, stats: player.stats }] : []))
    .sort((first, second) => second.stats.averages.points - first.stats.averages.points)
    .map((player) => ({
      key: player.id,
      name: player.displayName,
      jersey: getJerseyBesideName(player),
      stats: player.stats,
      onPress: () => router.push(`/player/${player.id}`),
    }));
}

export function TeamStats({ team: { stats, roster } }: { team: Schema<'TeamPage'> }) {
  if (!stats) {
    return (
      <StateView
        icon="stats-chart-outline"
        title="No stats yet"
        message="Season stats appear after the first finished game."
      />
    );
  }
  return (
    <>
      <Section title="Team averages" subtitle={formatCount(stats.gamesPlayed, 'game')}>
        <SeasonHighlights {...stats} />
      </Section>
      <Section title="Players">
        <SummaryTable
          nameHeading="Player"
          rows={[...buildPlayerRows(roster), { key: 'team', name: 'Team', isTotal: true, stats }]}
        />
      </Section>
    </>
  );
}
