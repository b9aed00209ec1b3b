import type { Page, Request, Route } from '@playwright/test';

import { waitUntil } from '@/dev/stack/waitUntil';
import { getTestStack } from '@/test/e2e/support/testStack';

const QUIET_PERIOD_MS = 700;

/** Returns a function that waits until the page has had no open request, streams aside, for a while. */
export function trackRequests(page: Page): () => Promise<void> {
  const openRequests = new Set<Request>();
  let lastActivityAt = 0;
  function recordEnd(request: Request) {
    if (openRequests.delete(request)) lastActivityAt = Date.now();
  }
  page.on('request', (request) => {
    if (!request.url().endsWith('/stream')) openRequests.add(request);
  });
  page.on('requestfinished', recordEnd).on('requestfailed', recordEnd);
  page.on('domcontentloaded', () => openRequests.clear());

  return () => {
    lastActivityAt = Date.now();
    const isQuiet = () => openRequests.size === 0 && Date.now() - lastActivityAt > QUIET_PERIOD_MS;
    return waitUntil('the network is idle', isQuiet, 30_000);
  };
}

/** Hands every API request but the session's own to `handleRoute`. */
export async function interceptDataRequests(page: Page, handleRoute: (route: Route) => unknown) {
  await page.route(
    ({ origin, pathname }) =>
      origin === getTestStack().apiUrl && pathname !== '/me' && !pathname.startsWith('/auth/'),
    handleRoute,
  );
}

export function fulfillWithServerError(route: Route): Promise<void> {
  return route.fulfill({
    status: 500,
    headers: { 'Access-Control-Allow-Origin': '*' },
    json: { errorCode: 'internal_error', message: 'Something went wrong.' },
  });
}
