import type { PlayInput } from '../api/plays';
import type { RecordedPlay, Side } from './format';

/** A stored team, with its players' ids by their keys in the recorded game. */
export type RecordedTeamIds = { teamId: string; playerIds: Map<string, string> };

function clampToCourt(coordinate: number): number {
  return Math.min(1, Math.max(0, coordinate));
}

export function convertPlay(play: RecordedPlay, teams: Record<Side, RecordedTeamIds>): PlayInput {
  const { type, period, clockSec, side, player, x, y } = play;
  const team = side && teams[side];
  const playerId = player ? team?.playerIds.get(player) : null;
  if (playerId === undefined) throw new Error(`Player "${player}" is not on the ${side} roster`);
  const hasLocation = typeof x === 'number' && typeof y === 'number';
  return {
    type,
    period,
    clockSec,
    teamId: team?.teamId ?? null,
    playerId,
    ...(hasLocation && { x: clampToCourt(x), y: clampToCourt(y) }),
  };
}
