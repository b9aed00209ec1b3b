/** Creates records through the HTTP API, with defaults for whatever the caller omits. */

import { format } from 'date-fns';

import { getData, type ApiUser, type Schemas } from './client';

const LOCAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export type TeamWithRoster = Schemas['TeamRecord'] & { players: Schemas['PlayerRecord'][] };
export type TeamInput = Schemas['TeamCreate'] & { players?: Schemas['PlayerCreate'][] };

export function createOrganization(
  operator: ApiUser,
  fields: Partial<Schemas['OrganizationFields']> = {},
) {
  const body = { name: 'Northside Basketball Club', type: 'club' as const, ...fields };
  return getData(operator.api.POST('/organizations', { body }));
}

function createPlayer(operator: ApiUser, teamId: string, body: Schemas['PlayerCreate']) {
  const params = { path: { team_id: teamId } };
  return getData(operator.api.POST('/teams/{team_id}/players', { params, body }));
}

/** The result lists the players in the order of `players`. */
export async function createTeam(
  operator: ApiUser,
  { players = [], ...body }: TeamInput,
): Promise<TeamWithRoster> {
  const team = await getData(operator.api.POST('/teams', { body }));
  const records = players.map((player) => createPlayer(operator, team.id, player));
  return { ...team, players: await Promise.all(records) };
}

export function createEvent(
  operator: ApiUser,
  fields: Partial<Schemas['EventCreate']> & { organizationId: string },
) {
  const today = format(new Date(), 'yyyy-MM-dd');
  const body = {
    name: 'Winter Showcase',
    startDate: today,
    endDate: today,
    timeZone: LOCAL_TIME_ZONE,
    courts: ['Court 1', 'Court 2'],
    ...fields,
  };
  return getData(operator.api.POST('/events', { body }));
}

export function createGame(
  operator: ApiUser,
  fields: Partial<Schemas['GameCreate']> & { organizationId: string },
) {
  const body = { startAt: new Date().toISOString(), timeZone: LOCAL_TIME_ZONE, ...fields };
  return getData(operator.api.POST('/games', { body }));
}

export function followTarget(user: ApiUser, type: 'game' | 'team' | 'event', id: string) {
  const params = { path: { target_type: type, target_id: id } };
  return getData(user.api.PUT('/me/follows/{target_type}/{target_id}', { params }));
}
