import {
  createEvent,
  createGame,
  createOrganization,
  createTeam,
  type TeamInput,
  type TeamWithRoster,
} from './builders';
import type { ApiUser, Schemas } from './client';
import type { PlayInput } from './plays';

const STARTER_COUNT = 5;

const HOME_PLAYERS = [
  { jersey: '12', firstName: 'Maya', lastName: 'Rivera' },
  { jersey: '7', firstName: 'Jordan', lastName: 'Kim' },
  { jersey: '3', firstName: 'Ava', lastName: 'Thompson' },
  { jersey: '21', firstName: 'Nia', lastName: 'Brooks' },
  { jersey: '34', firstName: 'Sofia', lastName: 'Delgado' },
  { jersey: '0', firstName: 'Emma', lastName: 'Walsh' },
  { jersey: '00', firstName: 'Zoe', lastName: 'Patel' },
];
const AWAY_PLAYERS = [
  { jersey: '5', firstName: 'Lena', lastName: 'Fischer' },
  { jersey: '10', firstName: 'Tessa', lastName: 'Nguyen' },
  { jersey: '14', firstName: 'Imani', lastName: 'Carter' },
  { jersey: '23', firstName: 'Grace', lastName: 'Olsen' },
  { jersey: '30', firstName: 'Ruby', lastName: 'Santos' },
  { jersey: '41', firstName: 'Chloe', lastName: 'Adams' },
  { jersey: '44', firstName: 'Hana', lastName: 'Yamada' },
];

export type ScenarioOptions = {
  home?: Partial<TeamInput>;
  away?: Partial<TeamInput>;
  /** When given, the game belongs to a new event. */
  event?: Partial<Schemas['EventCreate']>;
  game?: Partial<Schemas['GameCreate']>;
  organization?: Partial<Schemas['OrganizationFields']>;
};

export type GameScenario = Awaited<ReturnType<typeof createGameScenario>>;

/** Creates an organization with two rostered teams and a scheduled game between them. */
export async function createGameScenario(operator: ApiUser, options: ScenarioOptions = {}) {
  const organization = await createOrganization(operator, options.organization);
  const organizationId = organization.id;
  const homeDefaults = { organizationId, name: 'Northside Hawks', players: HOME_PLAYERS };
  const awayDefaults = { organizationId, name: 'River City Storm', players: AWAY_PLAYERS };
  const [home, away, event] = await Promise.all([
    createTeam(operator, { ...homeDefaults, ...options.home }),
    createTeam(operator, { ...awayDefaults, ...options.away }),
    options.event && createEvent(operator, { organizationId, ...options.event }),
  ]);
  const game = await createGame(operator, {
    organizationId,
    homeTeamId: home.id,
    awayTeamId: away.id,
    eventId: event?.id,
    ...options.game,
  });
  return { organization, home, away, event, game };
}

export function getPlayer(team: TeamWithRoster, jersey: string): Schemas['PlayerRecord'] {
  const player = team.players.find((candidate) => candidate.jersey === jersey);
  if (!player) throw new Error(`${team.name} has no player with jersey "${jersey}"`);
  return player;
}

export function buildPlayerPlay(
  team: TeamWithRoster,
  jersey: string,
  type: PlayInput['type'],
  fields: Partial<PlayInput> = {},
): PlayInput {
  return { type, teamId: team.id, playerId: getPlayer(team, jersey).id, ...fields };
}

/** Puts the first five players of each roster on court at the opening tip. */
export function buildStarterPlays({ home, away, game }: GameScenario): PlayInput[] {
  const clockSec = game.rules.periodMinutes * 60;
  return [home, away].flatMap((team) =>
    team.players
      .slice(0, STARTER_COUNT)
      .map(({ jersey }) => buildPlayerPlay(team, jersey, 'sub_in', { clockSec })),
  );
}
