import { useShallow } from 'zustand/react/shallow';

import { LINEUP_SIZE } from '@/constants/console';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { LocalGame, RosterPlayer } from '@/services/playQueue/types';
import type { QuickPlayType } from '@/store/entry/types';
import { getLineupSlots } from '@/utils/lineupSlots';
import type { Side } from '@/utils/scoring/types';

import { useTeam } from './useTeam';

export type TeamSlot = { key: string } & (
  | { kind: 'player'; player: RosterPlayer }
  | { kind: 'vacancy' }
  | { kind: 'quickPlay'; playType: QuickPlayType }
);

const QUICK_PLAY_SLOTS = (['ft_made', 'fg2_made', 'fg3_made', 'foul'] as const).map(
  (playType): TeamSlot => ({ key: playType, kind: 'quickPlay', playType }),
);

/** The number of players on court, or null when the team's lineup is not being tracked. */
export function getOnCourtCount({ tracking, teams }: LocalGame, side: Side): number | null {
  const onCourtCount = teams[side].onCourtPlayerIds.length;
  return tracking.tracksSubstitutions && onCourtCount > 0 ? onCourtCount : null;
}

function buildPlayerSlot(player: RosterPlayer): TeamSlot {
  return { key: player.id, kind: 'player', player };
}

/**
 * The buttons of a team: its lineup if that is tracked, and otherwise its whole roster. A team
 * that cannot field five from its roster also gets one-tap team plays.
 */
export function useTeamSlots(side: Side): TeamSlot[] {
  const teamId = useTeam(side).id;
  const players = useLocalGame((state) => state.players);
  const roster = useLocalGame((state) => state.rosters[side]);
  const lineup = useLocalGame(
    useShallow((state) =>
      getOnCourtCount(state, side) === null ? null : getLineupSlots(state.activePlays, teamId),
    ),
  );
  if (lineup === null) {
    const quickPlaySlots = roster.length < LINEUP_SIZE ? QUICK_PLAY_SLOTS : [];
    return [...quickPlaySlots, ...roster.map(buildPlayerSlot)];
  }
  return lineup.map((playerId, index) => {
    const player = players.find(({ id }) => id === playerId);
    return player ? buildPlayerSlot(player) : { key: `vacancy-${index}`, kind: 'vacancy' };
  });
}
