import { router } from 'expo-router';

import { SummaryTable } from '@/components/Stats/SummaryTable';
import { Section } from '@/components/ui/Section';
import type { Schema } from '@/types/api';

/** One row for each season that the player has played in. A row opens that season. */
export function PlayerCareer({ player }: { player: Schema<'PlayerPage'> }) {
  if (!player.career) return null;
  const seasonRows = player.seasons.flatMap(({ playerId, team, stats }) => {
    if (!stats) return [];
    const onPress = playerId === player.id ? undefined : () => router.push(`/player/${playerId}`);
    return [{ key: playerId, name: team.season, caption: team.name, stats, onPress }];
  });
  const careerRow = { key: 'career', name: 'Career', isTotal: true, stats: player.career };
  return (
    <Section title="Career">
      <SummaryTable nameHeading="Season" rows={[...seasonRows, careerRow]} />
    </Section>
  );
}
