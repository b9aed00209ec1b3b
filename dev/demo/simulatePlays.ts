import type { TeamWithRoster } from '../api/builders';
import type { Schemas } from '../api/client';
import type { PlayInput } from '../api/plays';
import { convertPlay } from '../recordedGames/convertPlay';
import { simulateGame } from './simulateGame';

type Matchup = { home: TeamWithRoster; away: TeamWithRoster; game: Schemas['GameRecord'] };

/** Returns a simulated game for stored teams, cut off after `progress` (0 to 1) of its plays. */
export function simulatePlays(
  { home, away, game }: Matchup,
  { seed = 0, progress = 1 } = {},
): PlayInput[] {
  const listIds = (team: TeamWithRoster) => team.players.map(({ id }) => id);
  const mapIds = (team: TeamWithRoster) => ({
    teamId: team.id,
    playerIds: new Map(listIds(team).map((id) => [id, id])),
  });
  const teams = { home: mapIds(home), away: mapIds(away) };
  const rosters = { home: listIds(home), away: listIds(away) };
  const plays = simulateGame({ ...game.rules, seed, rosters });

  const playedPlays = plays.slice(0, Math.round(plays.length * progress));
  // Half a substitution would leave four players on court.
  if (playedPlays.at(-1)?.type === 'sub_out') playedPlays.pop();
  return playedPlays.map((play) => convertPlay(play, teams));
}
