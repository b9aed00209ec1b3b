import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { createApiClient, type ApiClient, type ApiUser } from '@/dev/api/client';

import { getTestStack } from './testStack';
import { createUser } from './users';

type Fixtures = {
  /** A new account, not yet signed in on `page`. */
  operator: ApiUser;
  anonymousApi: ApiClient;
  /** Opens another device, with its own storage and network state. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  baseURL: ({}, provide) => provide(getTestStack().webUrl),

  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  operator: async ({}, provide) => provide(await createUser('operator')),

  anonymousApi: ({}, provide) => provide(createApiClient(getTestStack().apiUrl)),

  openDevice: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async (options) => {
      const page = await browser.newPage(options);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});
