import type { Page } from '@playwright/test';

import { createOrganization, createTeam } from '@/dev/api/builders';
import type { Schemas } from '@/dev/api/client';

import { ALL_STATES, defineScreens } from './support/defineScreens';

/** Changes the API's replies, for states that take minutes of retries or months to reach. */
function editResponses<Body>(page: Page, url: RegExp, editBody: (body: Body) => void) {
  return page.route(url, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    editBody(body);
    await route.fulfill({ response, json: body });
  });
}

function exhaustQuota(page: Page) {
  return editResponses<Schemas['Subscription']>(page, /\/me\/subscription$/, ({ quota }) => {
    quota.usedCount = quota.limit;
  });
}

defineScreens([
  { name: 'sheets', path: '/sheets', login: 'coach', states: ALL_STATES },
  { name: 'sheets-no-team', path: '/sheets', login: 'newcomer' },
  {
    name: 'sheets-empty',
    login: 'new-coach',
    path: async ({ user }) => {
      const organization = await createOrganization(user);
      await createTeam(user, { organizationId: organization.id, name: 'Lakeview Lynx' });
      return '/sheets';
    },
  },
  {
    name: 'sheets-failed-mail',
    login: 'coach',
    path: async ({ page }) => {
      await exhaustQuota(page);
      await editResponses<Schemas['Page_SheetDetails_']>(page, /\/sheets\?/, ({ items }) => {
        items[0].failedTo = ['assistant.coach@example.com'];
        items[0].isCorrection = true;
      });
      return '/sheets';
    },
  },
  {
    name: 'sheet-actions',
    path: '/sheets',
    login: 'coach',
    interact: ({ page }) => page.getByRole('button', { name: /\d–\d/ }).first().click(),
  },
  { name: 'subscription', path: '/subscription', login: 'coach', states: ALL_STATES },
  {
    name: 'subscription-blocked-export',
    login: 'coach',
    path: async ({ page }) => {
      await exhaustQuota(page);
      return '/subscription?blockedSheetId=sheet';
    },
  },
  {
    name: 'subscription-active',
    login: 'coach',
    path: async ({ page }) => {
      await editResponses<Schemas['Subscription']>(page, /\/me\/subscription$/, (body) => {
        body.entitlement = { coachActive: true, expiresAt: '2028-01-10T12:00:00Z' };
      });
      return '/subscription';
    },
  },
]);
