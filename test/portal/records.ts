import type { FakeRoutes } from '@/test/support/fakeApi';
import type { Schema } from '@/types/api';

export function buildPage<Item>(items: Item[]) {
  return { body: { items, nextOffset: null } };
}

export function buildTeam(overrides: Partial<Schema<'TeamRecord'>> = {}): Schema<'TeamRecord'> {
  return {
    id: 'hawks',
    organizationId: 'club',
    name: 'Northside Hawks',
    color: '#1D4ED8',
    logoUrl: null,
    ageGroup: '14U',
    season: '2026-27',
    hasPage: true,
    programType: 'club',
    socialLinks: [],
    coachEmails: [],
    inviteCode: 'ABCDEFGHJK',
    grants: [],
    checklist: { logo: false, social: false, roster: false, game: false, scorer: false },
    playerCount: 0,
    finalGameCount: 0,
    ...overrides,
  };
}

export function buildPlayer(overrides: Partial<Schema<'PlayerRecord'>> = {}) {
  return {
    id: 'maya',
    teamId: 'hawks',
    profileId: 'maya-profile',
    firstName: 'Maya',
    lastName: 'Rivera',
    jersey: '12',
    privacyMode: 'default',
    guardianPrivacyMode: null,
    publicNames: { default: 'Maya R.', jerseyOnly: '#12', hidden: 'Player' },
    claimCode: 'MNPQRSTVWX',
    guardians: [],
    ...overrides,
  } satisfies Schema<'PlayerRecord'>;
}

/** The reads of an operator whose club has `teams` and no games or events. */
export function buildOperatorRoutes(teams = [buildTeam()]): FakeRoutes {
  const organization = { id: 'club', name: 'Northside', type: 'club', owners: [], teams };
  return {
    'GET /me/games': buildPage([]),
    'GET /manage/organizations': buildPage([organization]),
    'GET /manage/organizations/club/games': buildPage([]),
    'GET /manage/organizations/club/events': buildPage([]),
    ...Object.fromEntries(teams.map((team) => [`GET /manage/teams/${team.id}`, { body: team }])),
  };
}
