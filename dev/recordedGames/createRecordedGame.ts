import { createGame, createTeam } from '../api/builders';
import type { ApiUser } from '../api/client';
import { convertPlay, type RecordedTeamIds } from './convertPlay';
import type { RecordedGame, Side } from './format';

/** Creates the game's teams and the scheduled game. Returns its plays, ready to send. */
export async function createRecordedGame(
  operator: ApiUser,
  organizationId: string,
  recording: RecordedGame,
) {
  async function createSide(side: Side): Promise<RecordedTeamIds> {
    const { name, players } = recording.teams[side];
    const team = await createTeam(operator, { organizationId, name, players });
    const playerIds = new Map(players.map(({ key }, index) => [key, team.players[index]!.id]));
    return { teamId: team.id, playerIds };
  }

  const teams = { home: await createSide('home'), away: await createSide('away') };
  const plays = recording.plays.map((play) => convertPlay(play, teams));
  const game = await createGame(operator, {
    organizationId,
    homeTeamId: teams.home.teamId,
    awayTeamId: teams.away.teamId,
    periods: recording.periods,
    periodMinutes: recording.periodMinutes,
    overtimeMinutes: recording.overtimeMinutes,
  });
  return { game, teams, plays };
}
