import { getData, type ApiUser, type Schemas } from '@/dev/api/client';
import { finalizeGame, sendPlays, type NewPlay } from '@/dev/api/plays';
import type { RecordedTeamIds } from '@/dev/recordedGames/convertPlay';
import { createRecordedGame } from '@/dev/recordedGames/createRecordedGame';
import type { RecordedGame, Side } from '@/dev/recordedGames/format';
import { deriveGame } from '@/utils/scoring/deriveGame';
import type { Play, StatLine } from '@/utils/scoring/types';

import type { DerivedTeamResult } from './compareTeam';

type Teams = Record<Side, RecordedTeamIds>;
type Results = Record<Side, DerivedTeamResult>;

function indexByPlayerKey(team: RecordedTeamIds, getLine: (id: string) => StatLine | undefined) {
  return Object.fromEntries([...team.playerIds].map(([key, id]) => [key, getLine(id)]));
}

function readApiResults(
  document: Pick<Schemas['GameDocument'], Side | `${Side}Score`>,
  teams: Teams,
): Results {
  const readSide = (side: Side) => ({
    ...document[side],
    score: document[`${side}Score`],
    players: indexByPlayerKey(
      teams[side],
      (playerId) => document[side].players.find(({ id }) => id === playerId)?.stats,
    ),
  });
  return { home: readSide('home'), away: readSide('away') };
}

function convertToConsolePlay(play: NewPlay): Play {
  const references = { targetPlayId: null, replacesPlayId: null, insertAfterPlayId: null };
  const details = { teamId: null, playerId: null, x: null, y: null, pointDelta: null };
  return { ...references, ...details, ...play, deviceTs: Date.parse(play.deviceTs) };
}

function deriveConsoleResults(
  plays: NewPlay[],
  rules: Schemas['GameRules'],
  teams: Teams,
): Results {
  const derivedTeams = deriveGame({
    plays: plays.map(convertToConsolePlay),
    homeTeamId: teams.home.teamId,
    awayTeamId: teams.away.teamId,
    rules,
    tracksClock: true,
    period: plays.at(-1)?.period ?? 1,
  }).teams;
  const readSide = (side: Side) => ({
    ...derivedTeams[side],
    score: derivedTeams[side].totals.points,
    players: indexByPlayerKey(teams[side], (playerId) => derivedTeams[side].playerLines[playerId]),
  });
  return { home: readSide('home'), away: readSide('away') };
}

/** Scores the game through the HTTP API, and again with the console's own derivation. */
export async function deriveResults(
  operator: ApiUser,
  organizationId: string,
  recording: RecordedGame,
): Promise<Record<'api' | 'console', Results>> {
  const { game, teams, plays } = await createRecordedGame(operator, organizationId, recording);
  const sentPlays = await sendPlays(operator, game.id, plays);
  await finalizeGame(operator, game.id);
  const params = { path: { slug_or_id: game.shareSlug } };
  const document = await getData(operator.api.GET('/games/{slug_or_id}/box', { params }));
  return {
    api: readApiResults(document, teams),
    console: deriveConsoleResults(sentPlays, game.rules, teams),
  };
}
