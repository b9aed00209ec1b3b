import { getElapsedSeconds } from './clock';
import { getShotPoints } from './playTypes';
import type { GameRules, Play } from './types';

type CourtTotals = { secondsPlayed: number; plusMinus: number };

export type Rotation = {
  onCourtPlayerIds: string[];
  /** Empty when the team has no `sub_in`. */
  totalsByPlayerId: Map<string, CourtTotals>;
};

type RotationOptions = { teamId: string; rules: GameRules; endSeconds: number };

/** Follows the substitutions of `teamId` through the active plays of both teams. */
export function deriveRotation(
  plays: readonly Play[],
  { teamId, rules, endSeconds }: RotationOptions,
): Rotation {
  const onCourtIds = new Set<string>();
  const totalsByPlayerId = new Map<string, CourtTotals>();
  let stintStart = 0;
  let stintMargin = 0;

  function endStint(stintEnd: number) {
    for (const playerId of onCourtIds) {
      const totals = totalsByPlayerId.get(playerId) ?? { secondsPlayed: 0, plusMinus: 0 };
      totals.secondsPlayed += stintEnd - stintStart;
      totals.plusMinus += stintMargin;
      totalsByPlayerId.set(playerId, totals);
    }
    stintStart = stintEnd;
    stintMargin = 0;
  }

  for (const play of plays) {
    const isOwnPlay = play.teamId === teamId;
    stintMargin += getShotPoints(play.type) * (isOwnPlay ? 1 : -1);
    if (!isOwnPlay || play.playerId === null) continue;

    const isOnCourt = onCourtIds.has(play.playerId);
    if (play.type !== (isOnCourt ? 'sub_out' : 'sub_in')) continue;
    // A substitution stamped before the previous one takes that one's time.
    endStint(Math.max(stintStart, getElapsedSeconds(rules, play)));
    if (isOnCourt) onCourtIds.delete(play.playerId);
    else onCourtIds.add(play.playerId);
  }
  endStint(endSeconds);
  return { onCourtPlayerIds: [...onCourtIds], totalsByPlayerId };
}
