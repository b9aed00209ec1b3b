import { addDays, format } from 'date-fns';

import { createEvent, createGame, createOrganization, followTarget } from '../api/builders';
import { getData, signInLogin, type ApiUser, type Schemas } from '../api/client';
import { finalizeGame, sendPlays } from '../api/plays';
import { getPlayer } from '../api/scenario';
import { HOST_CLUB_NAME } from './clubs';
import { buildSchedule, COURTS } from './schedule';
import { seedTeams, type DemoTeams } from './seedTeams';
import { simulatePlays } from './simulatePlays';

type GameContext = { operator: ApiUser; scorer: ApiUser; teams: DemoTeams };

/** The records that screenshots open. The team is the Northside Hawks, and the games are theirs. */
export type DemoData = Awaited<ReturnType<typeof seedDemoData>>;

function createDemoEvent(operator: ApiUser, organizationId: string) {
  const formatDay = (days: number) => format(addDays(new Date(), days), 'yyyy-MM-dd');
  return createEvent(operator, {
    organizationId,
    name: 'Northside Winter Showcase',
    startDate: formatDay(-1),
    endDate: formatDay(1),
    courts: COURTS,
  });
}

/** Returns the Hawks' latest final game, their live game and their next game. */
async function seedGames({ operator, scorer, teams }: GameContext, event: Schemas['EventRecord']) {
  const games: Record<string, { id: string; shareSlug: string }> = {};
  for (const [seed, demoGame] of buildSchedule(new Date()).entries()) {
    const { startAt, progress, courtIndex } = demoGame;
    const [home, away] = [teams[demoGame.home], teams[demoGame.away]];
    const game = await createGame(operator, {
      organizationId: event.organizationId,
      homeTeamId: home.id,
      awayTeamId: away.id,
      startAt: startAt.toISOString(),
      ...(courtIndex !== undefined && { eventId: event.id, court: COURTS[courtIndex] }),
      scorerEmails: [scorer.email],
    });
    await sendPlays(scorer, game.id, simulatePlays({ home, away, game }, { seed, progress }));
    if (progress === 1) await finalizeGame(scorer, game.id);

    const status = progress === 0 ? 'scheduled' : progress === 1 ? 'final' : 'live';
    if (demoGame.home === 'hawks') games[status] = { id: game.id, shareSlug: game.shareSlug };
  }
  return { finalGame: games.final!, liveGame: games.live!, scheduledGame: games.scheduled! };
}

export async function hasDemoData(apiUrl: string): Promise<boolean> {
  const { session } = await signInLogin(apiUrl, 'operator');
  return session.user.roles.includes('operator');
}

/** Adds invented clubs, an event and its games through the HTTP API. */
export async function seedDemoData(apiUrl: string) {
  const operator = await signInLogin(apiUrl, 'operator');
  const organization = await createOrganization(operator, { name: HOST_CLUB_NAME });
  const teams = await seedTeams(operator, organization.id, await signInLogin(apiUrl, 'guest-club'));
  const event = await createDemoEvent(operator, organization.id);

  const child = getPlayer(teams.hawks, '12');
  const parent = await signInLogin(apiUrl, 'parent');
  await getData(parent.api.POST('/me/players', { body: { code: child.claimCode } }));

  // Following first gives the follower the alerts of the games below.
  const follower = await signInLogin(apiUrl, 'follower');
  await followTarget(follower, 'team', teams.hawks.id);
  await followTarget(follower, 'team', teams.summit.id);

  const scorer = await signInLogin(apiUrl, 'scorer');
  const games = await seedGames({ operator, scorer, teams }, event);
  await followTarget(follower, 'event', event.id);
  await followTarget(follower, 'game', games.scheduledGame.id);

  return {
    ...games,
    organizationId: organization.id,
    eventId: event.id,
    eventSlug: event.slug,
    teamId: teams.hawks.id,
    teamWithoutLogoId: teams.falcons.id,
    playerId: child.id,
    jerseyOnlyPlayerId: getPlayer(teams.hawks, '7').id,
    unusedClaimCode: getPlayer(teams.hawks, '3').claimCode,
  };
}
