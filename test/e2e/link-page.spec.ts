import { expect } from '@playwright/test';

import type { ApiUser } from '@/dev/api/client';
import { sendPlays } from '@/dev/api/plays';
import { buildPlayerPlay, createGameScenario } from '@/dev/api/scenario';

import { test } from './support/fixtures';
import { getTestStack } from './support/testStack';

const POLL_TIMEOUT_MS = 30_000;

async function createGamePage(operator: ApiUser) {
  const { game, home } = await createGameScenario(operator);
  return {
    url: `${getTestStack().apiUrl}/g/${game.shareSlug}`,
    scoreThree: () => sendPlays(operator, game.id, [buildPlayerPlay(home, '12', 'fg3_made')]),
  };
}

test('the page for a game link shows a new play', async ({ page, operator }) => {
  const { url, scoreThree } = await createGamePage(operator);
  await page.goto(url);

  await scoreThree();

  await expect(page.getByText('Maya R. makes a three')).toBeVisible();
});

test('the page polls when its stream is unreachable', async ({ page, operator }) => {
  const { url, scoreThree } = await createGamePage(operator);
  await page.route('**/stream', (route) => route.abort());
  await page.goto(url);

  await scoreThree();

  await expect(page.getByText('Maya R. makes a three')).toBeVisible({ timeout: POLL_TIMEOUT_MS });
});
