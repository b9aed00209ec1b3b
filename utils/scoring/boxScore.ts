import { groupBy } from '@/utils/groupBy';

import { getElapsedSeconds } from './clock';
import { getPoints } from './playTypes';
import { deriveRotation, type Rotation } from './rotation';
import { buildStatLine } from './statLine';
import type { GameRules, Play, StatLine, TeamBox } from './types';

type GameEnd = Pick<Play, 'period' | 'clockSec'>;
type BoxOptions = {
  teamId: string;
  teamPlays: readonly Play[];
  gameEnd: GameEnd;
  rules: GameRules;
  tracksClock: boolean;
};

/** Returns the latest period and clock among `plays`, or period 0 if there are none. */
export function findGameEnd(plays: readonly Play[]): GameEnd {
  return plays.reduce(
    (latest, play) =>
      play.period > latest.period ||
      (play.period === latest.period && play.clockSec < latest.clockSec)
        ? play
        : latest,
    { period: 0, clockSec: 0 },
  );
}

function sumPointsByPeriod(teamPlays: readonly Play[], periodCount: number): number[] {
  const scores = new Array<number>(periodCount).fill(0);
  for (const play of teamPlays) {
    scores[play.period - 1] = (scores[play.period - 1] ?? 0) + getPoints(play);
  }
  return scores;
}

function getCourtStatistics(
  rotation: Rotation,
  playerId: string,
  tracksClock: boolean,
): Pick<StatLine, 'secondsPlayed' | 'plusMinus'> {
  if (rotation.totalsByPlayerId.size === 0) return { secondsPlayed: null, plusMinus: null };
  const { secondsPlayed = 0, plusMinus = 0 } = rotation.totalsByPlayerId.get(playerId) ?? {};
  return { secondsPlayed: tracksClock ? secondsPlayed : null, plusMinus };
}

/** Derives one team's statistics from the active plays of both teams. */
export function deriveTeamBox(
  plays: readonly Play[],
  { teamId, teamPlays, gameEnd, rules, tracksClock }: BoxOptions,
): TeamBox {
  const endSeconds = getElapsedSeconds(rules, gameEnd);
  const rotation = deriveRotation(plays, { teamId, rules, endSeconds });
  const playsByPlayerId = groupBy(teamPlays, (play) => play.playerId);

  const playerLines: Record<string, StatLine> = {};
  for (const [playerId, playerPlays] of playsByPlayerId) {
    if (playerId === null) continue;
    playerLines[playerId] = {
      ...buildStatLine(playerPlays),
      ...getCourtStatistics(rotation, playerId, tracksClock),
    };
  }
  return {
    totals: buildStatLine(teamPlays),
    teamLine: buildStatLine(playsByPlayerId.get(null) ?? []),
    playerLines,
    periodScores: sumPointsByPeriod(teamPlays, gameEnd.period),
    onCourtPlayerIds: rotation.onCourtPlayerIds,
  };
}
