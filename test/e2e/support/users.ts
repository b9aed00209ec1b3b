import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

import { signInLogin, type ApiUser } from '@/dev/api/client';

import { getTestStack } from './testStack';

const SESSION_STORAGE_KEY = 'tallyhoop.session';

/** Creates an account that no other test uses. */
export function createUser(loginPrefix = 'user'): Promise<ApiUser> {
  return signInLogin(getTestStack().apiUrl, `${loginPrefix}-${randomBytes(4).toString('hex')}`);
}

/** Stores the user's session before the page's next load, once, so that signing out lasts. */
export async function signIn(page: Page, user: ApiUser): Promise<void> {
  await page.addInitScript(
    ({ key, session, markerKey }) => {
      if (location.protocol !== 'http:' || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'stored');
      localStorage.setItem(key, JSON.stringify(session));
    },
    { key: SESSION_STORAGE_KEY, session: user.session, markerKey: `e2e.${user.login}` },
  );
}
