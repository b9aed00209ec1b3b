import { LINEUP_SIZE } from '@/constants/console';
import { getOnCourtCount } from '@/hooks/Capture/useTeamSlots';
import type { LocalGame } from '@/services/playQueue/types';
import { getTeam } from '@/utils/gameSides';
import { formatNameWithJersey } from '@/utils/playerNames';
import { countsAsFoul } from '@/utils/scoring/statLine';
import type { Side } from '@/utils/scoring/types';

/** `fixLabel` names the button that opens the substitutions of `side`, when those can help. */
export type TeamNotice = { side: Side; message: string; fixLabel: string | null };

function hasFouledOut({ teams, rules }: LocalGame, side: Side, playerId: string): boolean {
  return (teams[side].playerLines[playerId]?.fouls ?? 0) >= rules.foulOutCount;
}

function getFoulOutNotice(state: LocalGame, side: Side): TeamNotice | null {
  const isLineupTracked = getOnCourtCount(state, side) !== null;
  const latestPlay = state.activePlays.at(-1);
  const latestFoulerIds = latestPlay && countsAsFoul(latestPlay) ? [latestPlay.playerId] : [];
  const playerIds = isLineupTracked ? state.teams[side].onCourtPlayerIds : latestFoulerIds;
  const player = state.rosters[side].find(
    ({ id }) => playerIds.includes(id) && hasFouledOut(state, side, id),
  );
  if (!player) return null;
  const message = `${formatNameWithJersey(player)} has fouled out.`;
  return { side, message, fixLabel: isLineupTracked ? 'Sub out' : null };
}

function getLineupNotice(state: LocalGame, side: Side): TeamNotice | null {
  const onCourtCount = getOnCourtCount(state, side);
  const eligibleCount = state.rosters[side].filter(
    ({ id }) => !hasFouledOut(state, side, id),
  ).length;
  if (onCourtCount === null || onCourtCount === LINEUP_SIZE) return null;
  const isShortHanded = onCourtCount < LINEUP_SIZE && onCourtCount >= eligibleCount;
  if (isShortHanded) return null;
  const { name } = getTeam(state.game, side);
  return { side, message: `${onCourtCount} on court for ${name}.`, fixLabel: 'Fix lineup' };
}

/** The most urgent problem with either team's players. */
export function getTeamNotice(state: LocalGame): TeamNotice | null {
  return (
    getFoulOutNotice(state, 'away') ??
    getFoulOutNotice(state, 'home') ??
    getLineupNotice(state, 'away') ??
    getLineupNotice(state, 'home')
  );
}
