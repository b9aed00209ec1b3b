import { useWindowDimensions } from 'react-native';

import { getFoulWarning } from '@/components/Capture/teams/playerText';
import { LINEUP_SIZE } from '@/constants/console';
import { useFoulOutCount, usePlayerCounts, useTeam } from '@/hooks/Capture/useTeam';
import type { RosterPlayer } from '@/services/playQueue/types';
import { formatNameWithJersey } from '@/utils/playerNames';
import type { Side } from '@/utils/scoring/types';

import { TABLET_GAP } from './layoutStyles';
import { PlayerTile, type PlayerTileTone } from './PlayerTile';
import { TileGrid } from './TileGrid';

/** In a narrower window, five full-size tiles fit only with the smaller gap. */
const MIN_WIDTH_FOR_FULL_GAP = 376;
const NARROW_GAP = 2;

type PlayerGridProps = {
  side: Side;
  players: RosterPlayer[];
  onPress: (player: RosterPlayer) => void;
  /** Makes the tiles checkboxes. */
  checkedIds?: readonly string[];
  tone: PlayerTileTone;
  checkedTone?: PlayerTileTone;
};

function GridTile(props: Omit<PlayerGridProps, 'players'> & { player: RosterPlayer }) {
  const { side, player, tone, checkedTone = tone } = props;
  const team = useTeam(side);
  const { fouls } = usePlayerCounts(side, player.id);
  const foulOutCount = useFoulOutCount();
  const isChecked = props.checkedIds?.includes(player.id);
  return (
    <PlayerTile
      title={player.jersey}
      caption={player.displayName}
      teamColor={team.color}
      tone={isChecked ? checkedTone : tone}
      isChecked={isChecked}
      warning={getFoulWarning(fouls, foulOutCount)}
      accessibilityLabel={`${formatNameWithJersey(player)}, ${team.name}`}
      onPress={() => props.onPress(player)}
    />
  );
}

/** Players to choose from, five to a row. */
export function PlayerGrid({ players, ...tileProps }: PlayerGridProps) {
  const { width } = useWindowDimensions();
  return (
    <TileGrid
      columnCount={LINEUP_SIZE}
      gap={width < MIN_WIDTH_FOR_FULL_GAP ? NARROW_GAP : TABLET_GAP}
    >
      {players.map((player) => (
        <GridTile key={player.id} player={player} {...tileProps} />
      ))}
    </TileGrid>
  );
}
