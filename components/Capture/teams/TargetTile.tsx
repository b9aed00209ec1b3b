import { PlayerTile } from '@/components/Capture/controls/PlayerTile';
import { useConsole, useDispatch } from '@/hooks/Capture/useConsole';
import { useFoulOutCount, usePlayerCounts, useTeam } from '@/hooks/Capture/useTeam';
import type { RosterPlayer } from '@/services/playQueue/types';
import { isSelectedShooter, isSuggested } from '@/store/entry/targets';
import type { Entry, Target } from '@/store/entry/types';
import type { Side } from '@/utils/scoring/types';

import { describeStatLine, getFoulWarning, getTargetLabel } from './playerText';

function getTone(entry: Entry, target: Target) {
  if (isSelectedShooter(entry, target)) return 'inverse';
  return entry.mode === 'prompt' && !isSuggested(entry, target) ? 'muted' : 'team';
}

export function PlayerTargetTile({ side, player }: { side: Side; player: RosterPlayer }) {
  const dispatch = useDispatch();
  const team = useTeam(side);
  const counts = usePlayerCounts(side, player.id);
  const foulOutCount = useFoulOutCount();
  const target = { side, playerId: player.id };
  const tone = useConsole(({ entry }) => getTone(entry, target));
  const summary = describeStatLine(counts, foulOutCount);
  return (
    <PlayerTile
      title={player.jersey}
      caption={player.displayName}
      teamColor={team.color}
      tone={tone}
      warning={getFoulWarning(counts.fouls, foulOutCount)}
      accessibilityLabel={`${getTargetLabel(player, team.name)}, ${summary}`}
      onPress={() => dispatch({ type: 'targetTapped', target })}
    />
  );
}

export function TeamTargetTile({ side }: { side: Side }) {
  const dispatch = useDispatch();
  const team = useTeam(side);
  const target = { side, playerId: null };
  const tone = useConsole(({ entry }) => getTone(entry, target));
  return (
    <PlayerTile
      title="Team"
      caption={team.name}
      teamColor={team.color}
      tone={tone}
      accessibilityLabel={getTargetLabel(null, team.name)}
      onPress={() => dispatch({ type: 'targetTapped', target })}
    />
  );
}
