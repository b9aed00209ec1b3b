import type { Page } from '@playwright/test';

import { createEvent, createOrganization } from '@/dev/api/builders';
import type { ApiUser } from '@/dev/api/client';
import { createGameScenario } from '@/dev/api/scenario';
import { fillField, pressButton, pressRow } from '@/test/e2e/scheduling/support';

import { ALL_STATES, defineScreens, type Screen } from './support/defineScreens';

const FORM_HEIGHT = 1500;
const SCHEDULE = `Date, Time, Court, Home, Away
2030-01-05, 9:00 AM, Court 1, Northside Hawks, Eastlake Elite
2030-01-05, 9:00 AM, Court 2, Harbor Heat, Saint Bartholomew Preparatory Academy
2030-01-05, 10:30 AM, Main gym, Metro Aces, River City Storm
2030-01-06, 1:00 PM, Court 1, Winner of game 1, Winner of game 2`;

const newGamePath: Screen['path'] = ({ demo }) =>
  `/games/new?organizationId=${demo.organizationId}&teamId=${demo.teamId}`;
const editGamePath: Screen['path'] = ({ demo }) => `/games/${demo.scheduledGame.id}/edit`;
const newEventPath: Screen['path'] = ({ demo }) =>
  `/events/new?organizationId=${demo.organizationId}`;
const eventPath: Screen['path'] = ({ demo }) => `/events/${demo.eventId}`;

async function createImportPath({ user }: { user: ApiUser }) {
  const days = { startDate: '2030-01-05', endDate: '2030-01-06' };
  const { event } = await createGameScenario(user, { event: days });
  return `/events/${event?.id}/import`;
}

async function reviewSchedule(page: Page, text: string) {
  await fillField(page, 'Paste your schedule', text);
  await pressButton(page, 'Review');
}

const operatorScreens: Screen[] = [
  { name: 'game-new', path: newGamePath, states: ALL_STATES },
  {
    name: 'game-new-customized',
    path: newGamePath,
    viewportHeight: 1800,
    interact: async ({ page }) => {
      await fillField(page, 'Away team', 'Eastlake Elite');
      await pressButton(page, 'Customize');
    },
  },
  {
    name: 'game-team-picker',
    path: newGamePath,
    interact: ({ page }) => pressButton(page, 'Choose away team'),
  },
  { name: 'game-edit', path: editGamePath, states: ALL_STATES, viewportHeight: FORM_HEIGHT },
  { name: 'game-edit-live', path: ({ demo }) => `/games/${demo.liveGame.id}/edit` },
  { name: 'game-edit-final', path: ({ demo }) => `/games/${demo.finalGame.id}/edit` },
  {
    name: 'game-result',
    path: editGamePath,
    interact: ({ page }) => pressRow(page, 'Enter result'),
  },
  {
    name: 'game-forfeit',
    path: editGamePath,
    interact: async ({ page }) => {
      await pressRow(page, 'Enter result');
      await page.getByRole('radio', { name: 'Forfeit' }).click();
    },
  },
  { name: 'event-new', path: newEventPath, states: ALL_STATES },
  {
    name: 'event-full-names',
    path: newEventPath,
    interact: ({ page }) => page.getByRole('switch', { name: 'Publish full names' }).click(),
  },
  { name: 'event-overview', path: eventPath, states: ALL_STATES },
  {
    name: 'event-overview-teams',
    path: eventPath,
    interact: ({ page }) => page.getByRole('radio', { name: 'Teams' }).click(),
  },
  {
    name: 'event-overview-scorers',
    path: eventPath,
    interact: ({ page }) => page.getByRole('radio', { name: 'Scorers' }).click(),
  },
  {
    name: 'event-edit',
    path: ({ demo }) => `/events/${demo.eventId}/edit`,
    states: ALL_STATES,
    viewportHeight: FORM_HEIGHT,
  },
  {
    name: 'event-court-scorers',
    path: ({ demo }) => `/events/${demo.eventId}/scorers?court=Court 2`,
    states: ALL_STATES,
  },
  { name: 'join', path: '/join', states: ['offline', 'signed-out'] },
];

/** These create their own records, under a login that the demo data leaves empty. */
const directorScreens: Screen[] = [
  {
    name: 'event-overview-empty',
    path: async ({ user }) => {
      const { id: organizationId } = await createOrganization(user);
      return `/events/${(await createEvent(user, { organizationId })).id}`;
    },
  },
  {
    name: 'game-scorer-code',
    path: async ({ user }) => {
      const { game } = await createGameScenario(user, { game: { hasScorerCode: true } });
      return `/games/${game.id}/edit?sheet=scorerCode`;
    },
  },
  {
    name: 'join-accepted',
    path: async ({ user }) => {
      const { game } = await createGameScenario(user, { game: { hasScorerCode: true } });
      return `/join/${game.scorerCode?.code}`;
    },
    interact: ({ page }) => pressButton(page, 'Join as scorer'),
  },
  { name: 'schedule-import', path: createImportPath, states: ALL_STATES },
  {
    name: 'schedule-import-review',
    path: createImportPath,
    interact: ({ page }) => reviewSchedule(page, SCHEDULE),
  },
  {
    name: 'schedule-import-problems',
    path: createImportPath,
    interact: ({ page }) =>
      reviewSchedule(page, SCHEDULE.replace('Court 2', 'Court 1').replace('2030-01-06', 'soon')),
  },
];

defineScreens([
  ...operatorScreens.map((screen) => ({ ...screen, login: 'operator' })),
  ...directorScreens.map((screen) => ({ ...screen, login: 'director' })),
]);
