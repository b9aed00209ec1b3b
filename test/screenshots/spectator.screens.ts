import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createEvent, createOrganization, createTeam } from '@/dev/api/builders';
import type { ApiUser } from '@/dev/api/client';
import { finalizeGame, sendPlays } from '@/dev/api/plays';
import { createGameScenario } from '@/dev/api/scenario';
import { simulatePlays } from '@/dev/demo/simulatePlays';

import { defineScreens, NETWORK_STATES, type Screen } from './support/defineScreens';

const EMPTY_LIST = { items: [], nextOffset: null };
const LONG_NAMES = {
  home: {
    name: 'Saint Bartholomew of the Lakes Preparatory Academy Lady Thunderbirds',
    players: ['12', '7', '3', '21', '34', '0', '00'].map((jersey) => ({
      jersey,
      firstName: 'Maria-Guadalupe',
      lastName: 'Wolfeschlegelsteinhausen',
    })),
  },
  away: { name: 'Greater Minneapolis–Saint Paul Select Basketball Association Gold' },
  event: {
    name: 'The 27th Annual Midwest Presidents’ Day Invitational Showcase',
    publishFullNames: true,
  },
};

function openTab(name: string) {
  return ({ page }: { page: Page }) => page.getByRole('tab', { name }).click();
}

/** A tablet shows an event's teams and leaders beside its games, without tabs. */
function openPhoneTab(name: string): Screen['interact'] {
  return async (context) => context.isTablet || openTab(name)(context);
}

function searchFor(text: string): Screen['interact'] {
  return ({ page }) => page.getByRole('searchbox').fill(text);
}

/** The game is final, so that it does not join the live games of other screenshots. */
async function createLongNamesGame(user: ApiUser) {
  const startAt = '2026-09-05T15:00:00Z';
  const scenario = await createGameScenario(user, { ...LONG_NAMES, game: { startAt } });
  await sendPlays(user, scenario.game.id, simulatePlays(scenario));
  await finalizeGame(user, scenario.game.id);
  return scenario;
}

async function createEmptyTeam(user: ApiUser) {
  const { id: organizationId } = await createOrganization(user);
  const players = [{ jersey: '4', firstName: 'Ella', lastName: 'Moreno' }];
  return createTeam(user, { organizationId, name: 'Westfield Wolves', players });
}

const liveGamePath: Screen['path'] = ({ demo }) => `/g/${demo.liveGame.shareSlug}`;
const eventPath: Screen['path'] = ({ demo }) => `/e/${demo.eventSlug}`;
const teamPath: Screen['path'] = ({ demo }) => `/t/${demo.teamId}`;

defineScreens([
  { name: 'home', path: '/', states: NETWORK_STATES },
  {
    name: 'home-empty',
    path: async ({ page }) => {
      const json = { featured: [], live: EMPTY_LIST, upcoming: EMPTY_LIST, finals: EMPTY_LIST };
      await page.route('**/home', (route) => route.fulfill({ json }));
      return '/';
    },
  },
  { name: 'search', path: '/', interact: searchFor('north') },
  { name: 'search-empty', path: '/', interact: searchFor('zzz') },
  { name: 'game-list', path: '/games?status=final', states: NETWORK_STATES },

  { name: 'game-box', path: liveGamePath, states: NETWORK_STATES },
  { name: 'game-plays', path: liveGamePath, interact: openTab('Plays') },
  { name: 'game-shots', path: liveGamePath, interact: openTab('Shots') },
  { name: 'game-lineups', path: liveGamePath, interact: openTab('Lineups') },
  { name: 'game-final', path: ({ demo }) => `/g/${demo.finalGame.id}`, viewportHeight: 3000 },
  { name: 'game-scheduled', path: ({ demo }) => `/g/${demo.scheduledGame.id}` },
  { name: 'game-deleted', path: `/g/${randomUUID()}` },
  {
    name: 'game-share',
    path: liveGamePath,
    interact: ({ page }) => page.getByRole('button', { name: 'Share game' }).click(),
  },
  {
    name: 'game-long-names',
    login: 'long-names',
    path: async ({ user }) => `/g/${(await createLongNamesGame(user)).game.id}`,
    viewportHeight: 2400,
  },

  { name: 'event', path: eventPath, states: NETWORK_STATES },
  { name: 'event-teams', path: eventPath, interact: openPhoneTab('Teams') },
  { name: 'event-leaders', path: eventPath, interact: openPhoneTab('Leaders') },
  {
    name: 'event-empty',
    login: 'empty-event',
    path: async ({ user }) => {
      const { id: organizationId } = await createOrganization(user);
      return `/e/${(await createEvent(user, { organizationId, name: 'Spring Classic' })).slug}`;
    },
  },
  {
    name: 'event-long-names',
    login: 'long-names',
    path: async ({ user }) => `/e/${(await createLongNamesGame(user)).event?.slug}`,
  },

  { name: 'team', path: teamPath, states: NETWORK_STATES },
  { name: 'team-roster', path: teamPath, interact: openTab('Roster') },
  { name: 'team-stats', path: teamPath, interact: openTab('Stats') },
  {
    name: 'team-calendar',
    path: teamPath,
    interact: ({ page }) => page.getByRole('button', { name: 'Add to calendar' }).click(),
  },
  {
    name: 'team-empty',
    login: 'empty-team',
    path: async ({ user }) => `/t/${(await createEmptyTeam(user)).id}`,
  },
  {
    name: 'team-long-names',
    login: 'long-names',
    path: async ({ user }) => `/t/${(await createLongNamesGame(user)).home.id}`,
  },

  {
    name: 'player',
    path: ({ demo }) => `/player/${demo.playerId}`,
    states: NETWORK_STATES,
    viewportHeight: 1900,
  },
  {
    name: 'player-empty',
    login: 'empty-team',
    path: async ({ user }) => `/player/${(await createEmptyTeam(user)).players[0]?.id}`,
  },
]);
