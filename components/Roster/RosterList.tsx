import { Chip } from '@/components/ui/Chip';
import { JerseyDisc } from '@/components/ui/JerseyDisc';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import { PRIVACY_MODE_LABELS } from '@/constants/privacyModes';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';
import { getFullName, getPublicName } from '@/utils/playerRecords';

type RosterListProps = {
  team: Schema<'TeamRecord'>;
  players: Schema<'PlayerRecord'>[];
  onEdit: (playerId: string) => void;
};

function describePlayer(player: Schema<'PlayerRecord'>): string {
  if (!player.firstName) return 'No name yet';
  const visibility =
    player.privacyMode === 'hidden'
      ? 'Not shown'
      : `Shown as ${getPublicName(player, player.privacyMode)}`;
  const guardianCount = player.guardians.length;
  return guardianCount > 0
    ? `${visibility} · ${formatCount(guardianCount, 'guardian')}`
    : visibility;
}

export function RosterList({ team, players, onEdit }: RosterListProps) {
  if (players.length === 0) {
    return (
      <StateView
        icon="people-outline"
        title="No players yet"
        message="Add them one after another, or import the list you already have."
      />
    );
  }
  return (
    <Section title={team.name} subtitle={formatCount(players.length, 'player')}>
      <ListGroup>
        {players.map((player) => (
          <ListRow
            key={player.id}
            leading={<JerseyDisc jersey={player.jersey} color={team.color} />}
            title={getFullName(player)}
            description={describePlayer(player)}
            accessibilityLabel={[
              getFullName(player),
              player.jersey && `jersey ${player.jersey}`,
              describePlayer(player),
            ]
              .filter(Boolean)
              .join(', ')}
            trailing={
              player.privacyMode === 'default' ? undefined : (
                <Chip
                  tone="yellow"
                  icon="eye-off-outline"
                  label={PRIVACY_MODE_LABELS[player.privacyMode]}
                />
              )
            }
            onPress={() => onEdit(player.id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
