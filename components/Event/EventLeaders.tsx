import { router } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { JerseyDisc } from '@/components/ui/JerseyDisc';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateView } from '@/components/ui/StateView';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';

type LeaderStat = keyof Schema<'EventLeaders'>;

const STAT_OPTIONS: { value: LeaderStat; label: string }[] = [
  { value: 'points', label: 'Points' },
  { value: 'rebounds', label: 'Rebounds' },
  { value: 'assists', label: 'Assists' },
];

export function EventLeaders({ leaders }: { leaders: Schema<'EventLeaders'> }) {
  const [stat, setStat] = useState<LeaderStat>('points');
  return (
    <Section title="Leaders per game">
      <SegmentedControl label="Statistic" options={STAT_OPTIONS} value={stat} onChange={setStat} />
      {leaders[stat].length === 0 ? (
        <StateView
          icon="podium-outline"
          title="No leaders yet"
          message={`Leaders appear once a finished game has ${stat}.`}
        />
      ) : (
        <ListGroup>
          {leaders[stat].map(({ player, team, gamesPlayed, average }) => (
            <ListRow
              key={player.id}
              leading={<JerseyDisc jersey={player.jersey} color={team.color} size={40} />}
              title={player.displayName}
              description={`${team.name} · ${formatCount(gamesPlayed, 'game')}`}
              trailing={<AppText variant="scoreSmall">{average.toFixed(1)}</AppText>}
              accessibilityLabel={`${player.displayName}, ${team.name}, ${average.toFixed(1)} ${stat} per game`}
              onPress={() => router.push(`/player/${player.id}`)}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
