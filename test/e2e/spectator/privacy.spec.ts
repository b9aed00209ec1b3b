import { expect } from '@playwright/test';

import { sendPlays } from '@/dev/api/plays';
import { buildPlayerPlay, getPlayer } from '@/dev/api/scenario';

import { test } from '../support/fixtures';
import { getTestStack } from '../support/testStack';
import { createLiveGame, openTab, setPrivacyMode } from './support';

test('acceptance check 5: a jersey-only player shows only as "#7"', async ({ page, operator }) => {
  const scenario = await createLiveGame(operator);
  await setPrivacyMode(operator, scenario, '7', 'jersey_only');

  await page.goto(`/g/${scenario.game.shareSlug}`);

  await expect(page.getByRole('link', { name: /^#7, on court: 2 points/ })).toHaveText('#7');
  await expect(page.getByText(/Jordan|Kim/)).toHaveCount(0);
});

test('acceptance check 6: a hidden player is absent and counted in the total', async ({
  page,
  operator,
}) => {
  const scenario = await createLiveGame(operator);
  await setPrivacyMode(operator, scenario, '12', 'hidden');

  await page.goto(`/g/${scenario.game.shareSlug}`);

  await expect(page.getByLabel(/^Totals: 5 points/)).toBeVisible();
  await expect(page.getByLabel(/Maya|number 12|: 3 points/)).toHaveCount(0);
});

test('acceptance check 7: an event that publishes full names shows them', async ({
  page,
  operator,
}) => {
  const { game } = await createLiveGame(operator, { event: { publishFullNames: true } });

  await page.goto(`/g/${game.shareSlug}`);

  await expect(page.getByRole('link', { name: /^Maya Rivera, number 12/ })).toBeVisible();
});

test('an opt-out reaches the older plays of an open Game screen', async ({ page, operator }) => {
  const scenario = await createLiveGame(operator);
  // These push Maya's three out of the streamed document, so that only the feed holds it.
  const laterPlays = Array.from({ length: 25 }, () => buildPlayerPlay(scenario.away, '5', 'to'));
  await sendPlays(operator, scenario.game.id, laterPlays);
  await page.goto(`/g/${scenario.game.shareSlug}`);
  await openTab(page, 'Plays');
  await expect(page.getByText('Maya R. makes a three')).toBeVisible();

  await setPrivacyMode(operator, scenario, '12', 'hidden');

  await expect(page.getByText('Player makes a three')).toBeVisible();
  await expect(page.getByText('Maya')).toHaveCount(0);
});

test('an opt-out reaches an open web page', async ({ page, operator }) => {
  const scenario = await createLiveGame(operator);
  await page.goto(`${getTestStack().apiUrl}/g/${scenario.game.shareSlug}`);
  await expect(page.getByText('Maya R. makes a three')).toBeVisible();

  await setPrivacyMode(operator, scenario, '12', 'hidden');

  await expect(page.getByText('Player makes a three')).toBeVisible();
  await expect(page.getByText('Maya')).toHaveCount(0);
});

test('a cached Player screen disappears after an opt-out', async ({ page, operator }) => {
  const scenario = await createLiveGame(operator);
  await page.goto(`/player/${getPlayer(scenario.home, '12').id}`);
  await page.getByRole('link', { name: 'Northside Hawks' }).click();
  await expect(page.getByRole('tab', { name: 'Roster' })).toBeVisible();

  await setPrivacyMode(operator, scenario, '12', 'hidden');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('This player is no longer available')).toBeVisible();
  await expect(page.getByText('Maya')).toHaveCount(0);
});
