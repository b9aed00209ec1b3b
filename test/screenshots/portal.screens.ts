import type { Page } from '@playwright/test';

import { createOrganization, createTeam } from '@/dev/api/builders';
import { getData, type ApiUser } from '@/dev/api/client';

import { ALL_STATES, defineScreens } from './support/defineScreens';

const PASTED_ROSTER = '12 Maya Rivera\n3 Zoë Kim\n00 Lucía Peña\n21 Imani Okafor-Washington';

async function fetchOrganization(user: ApiUser) {
  const { items } = await getData(user.api.GET('/manage/organizations'));
  return items.at(0);
}

function buildTeamPath(screen: 'edit' | 'roster' | 'import') {
  return async ({ user }: { user: ApiUser }) => {
    const organization = (await fetchOrganization(user)) ?? (await createOrganization(user));
    const team =
      organization.teams.at(0) ??
      (await createTeam(user, { organizationId: organization.id, name: 'Eastlake Elite' }));
    return `/teams/${team.id}/${screen}`;
  };
}

function pressButton(name: string | RegExp) {
  return ({ page }: { page: Page }) => page.getByRole('button', { name }).first().click();
}

defineScreens([
  { name: 'manage', path: '/manage', login: 'operator', states: ALL_STATES },
  { name: 'manage-whole', path: '/manage', login: 'operator', viewportHeight: 1700 },
  { name: 'manage-empty', path: '/manage', login: 'newcomer' },
  { name: 'manage-scorer', path: '/manage', login: 'scorer', states: ['offline'] },
  {
    name: 'manage-new-team',
    path: (context) => buildTeamPath('edit')(context).then(() => '/manage'),
    login: 'founder',
  },
  {
    name: 'manage-switcher',
    path: '/manage',
    login: 'operator',
    interact: pressButton('Switch team'),
  },
  {
    name: 'organization-new',
    path: '/organizations/new',
    login: 'newcomer',
    interact: pressButton('Continue'),
  },
  {
    name: 'organization-editor',
    path: '/manage',
    login: 'operator',
    interact: pressButton(/(Club|School) settings/),
  },
  { name: 'team-new', path: '/manage', login: 'operator', interact: pressButton('Add a team') },
  {
    name: 'team-editor',
    path: ({ demo }) => `/teams/${demo.teamId}/edit`,
    login: 'operator',
    states: ALL_STATES,
    viewportHeight: 1500,
  },
  {
    name: 'team-deletion',
    path: buildTeamPath('edit'),
    login: 'operator',
    interact: pressButton('Delete team'),
  },
  {
    name: 'roster',
    path: ({ demo }) => `/teams/${demo.teamId}/roster`,
    login: 'operator',
    states: ALL_STATES,
  },
  { name: 'roster-empty', path: buildTeamPath('roster'), login: 'founder' },
  {
    name: 'roster-add',
    path: buildTeamPath('roster'),
    login: 'operator',
    interact: pressButton('Add players'),
  },
  {
    name: 'roster-player',
    path: ({ demo }) => `/teams/${demo.teamId}/roster`,
    login: 'operator',
    interact: pressButton('guardian'),
  },
  { name: 'roster-import', path: buildTeamPath('import'), login: 'operator' },
  {
    name: 'roster-import-review',
    path: buildTeamPath('import'),
    login: 'operator',
    async interact({ page }) {
      await page.getByRole('textbox').fill(PASTED_ROSTER);
      await page.getByRole('button', { name: 'Review' }).click();
    },
  },
  { name: 'player-privacy', path: '/player-privacy', login: 'parent', states: ALL_STATES },
  { name: 'player-privacy-empty', path: '/player-privacy', login: 'newcomer' },
  { name: 'account', path: '/account', login: 'operator', states: ['signed-out', 'offline'] },
  { name: 'privacy', path: '/privacy' },
  { name: 'not-found', path: '/no-such-page' },
]);
