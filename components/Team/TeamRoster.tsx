import { router } from 'expo-router';

import { Columns } from '@/components/Browse/Columns';
import { PlayerPrivacyRow } from '@/components/PlayerPrivacy/PlayerPrivacyRow';
import { JerseyDisc } from '@/components/ui/JerseyDisc';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { StateView } from '@/components/ui/StateView';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Schema } from '@/types/api';
import { formatNameWithJersey } from '@/utils/playerNames';

type RosterGroupProps = { players: Schema<'TeamPagePlayer'>[]; color: string };

function formatAverages({ averages: { points, rebounds, assists } }: Schema<'StatSummary'>) {
  return `${points.toFixed(1)} pts · ${rebounds.toFixed(1)} reb · ${assists.toFixed(1)} ast`;
}

function RosterGroup({ players, color }: RosterGroupProps) {
  return (
    <ListGroup>
      {players.map((player) => (
        <ListRow
          key={player.id}
          leading={<JerseyDisc jersey={player.jersey} color={color} size={40} />}
          title={player.displayName}
          description={player.stats ? formatAverages(player.stats) : undefined}
          accessibilityLabel={formatNameWithJersey(player)}
          onPress={() => router.push(`/player/${player.id}`)}
        />
      ))}
    </ListGroup>
  );
}

export function TeamRoster({ team: { roster, color } }: { team: Schema<'TeamPage'> }) {
  const firstColumnLength = useIsTablet() ? Math.ceil(roster.length / 2) : roster.length;
  if (roster.length === 0) {
    return (
      <StateView
        icon="people-outline"
        title="No players listed"
        message="The roster appears here once the team adds it."
      />
    );
  }
  return (
    <>
      <Columns>
        <RosterGroup players={roster.slice(0, firstColumnLength)} color={color} />
        {roster.length > firstColumnLength && (
          <RosterGroup players={roster.slice(firstColumnLength)} color={color} />
        )}
      </Columns>
      <PlayerPrivacyRow title="Is your child on this team?" />
    </>
  );
}
