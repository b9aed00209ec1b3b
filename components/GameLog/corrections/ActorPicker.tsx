import { useWindowDimensions } from 'react-native';

import { PlayerTile } from '@/components/Capture/controls/PlayerTile';
import { TileGrid } from '@/components/Capture/controls/TileGrid';
import { getTargetLabel } from '@/components/Capture/teams/playerText';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/tokens';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { DISPLAY_SIDES, getTeam } from '@/utils/gameSides';
import { canBeTeamPlay, canHavePlayer } from '@/utils/scoring/corrections';
import type { Play, PlayType } from '@/utils/scoring/types';
import { getTeamInitials } from '@/utils/teamInitials';

type Actor = Pick<Play, 'teamId' | 'playerId'>;
type ActorPickerProps = { type: PlayType; current?: Actor; onSelect: (actor: Actor) => void };

const WIDE_SHEET_WIDTH = 600;

/** Both whole rosters, and each team itself where `type` can be a team play. */
export function ActorPicker({ type, current, onSelect }: ActorPickerProps) {
  const game = useLocalGame((localGame) => localGame.game);
  const rosters = useLocalGame((localGame) => localGame.rosters);
  const columnCount = useWindowDimensions().width < WIDE_SHEET_WIDTH ? 4 : 7;

  return DISPLAY_SIDES.map((side) => {
    const team = getTeam(game, side);
    const playerTiles = rosters[side].map((player) => ({
      playerId: player.id,
      title: player.jersey,
      caption: player.displayName,
      label: getTargetLabel(player, team.name),
    }));
    const teamTile = {
      playerId: null,
      title: getTeamInitials(team.name),
      caption: 'Team',
      label: getTargetLabel(null, team.name),
    };
    const tiles = [
      ...(canHavePlayer(type) ? playerTiles : []),
      ...(canBeTeamPlay(type) ? [teamTile] : []),
    ];
    if (tiles.length === 0) return null;
    return (
      <Section key={side} title={team.name}>
        <TileGrid columnCount={columnCount} gap={spacing.sm}>
          {tiles.map(({ playerId, title, caption, label }) => (
            <PlayerTile
              key={playerId ?? team.id}
              title={title}
              caption={caption}
              teamColor={team.color}
              tone={current?.teamId === team.id && current.playerId === playerId ? 'muted' : 'team'}
              accessibilityLabel={label}
              onPress={() => onSelect({ teamId: team.id, playerId })}
            />
          ))}
        </TileGrid>
      </Section>
    );
  });
}
