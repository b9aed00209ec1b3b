import { expect, type Page } from '@playwright/test';

import type { ApiUser } from '@/dev/api/client';
import { sendPlays } from '@/dev/api/plays';
import {
  buildPlayerPlay,
  createGameScenario,
  getPlayer,
  type ScenarioOptions,
} from '@/dev/api/scenario';

import { test } from './support/fixtures';
import { createUser, signIn } from './support/users';

/** Jordan Kim (#7) has 3 points and Maya Rivera (#12) has 2. */
async function createLiveGame(operator: ApiUser, options?: ScenarioOptions) {
  const scenario = await createGameScenario(operator, options);
  await sendPlays(operator, scenario.game.id, [
    buildPlayerPlay(scenario.home, '7', 'fg3_made'),
    buildPlayerPlay(scenario.home, '12', 'fg2_made'),
  ]);
  return scenario;
}

async function selectPrivacyMode(page: Page, label: string) {
  await page.getByRole('radio', { name: label }).click();
  await page.getByText('Saved. It applies to past games too.').waitFor();
}

test('acceptance check 5: a parent who types a claim code makes a player show only as "#7"', async ({
  page,
  operator,
  openDevice,
}) => {
  const { home, game } = await createLiveGame(operator);
  const typedCode = [...getPlayer(home, '7').claimCode.toLowerCase()].join(' ');
  await signIn(page, await createUser('parent'));
  await page.goto('/player-privacy');

  await page.getByRole('textbox', { name: 'Claim code' }).fill(typedCode);
  await page.getByRole('button', { name: 'Claim player' }).click();
  await selectPrivacyMode(page, 'Jersey only: “#7”');

  const viewer = await openDevice();
  await viewer.goto(`/g/${game.shareSlug}`);
  await expect(viewer.getByLabel(/^#7\b.* 3 points/).first()).toBeVisible();
  await expect(viewer.getByText('Jordan')).toHaveCount(0);
});

test('acceptance check 6: a player hidden through a claim link still counts in the totals', async ({
  page,
  operator,
  openDevice,
}) => {
  const { home, game } = await createLiveGame(operator);
  await signIn(page, await createUser('parent'));
  await page.goto(`/claim/${getPlayer(home, '7').claimCode}`);

  await page.getByRole('button', { name: 'Claim player' }).click();
  await selectPrivacyMode(page, 'Hidden');

  const viewer = await openDevice();
  await viewer.goto(`/g/${game.shareSlug}`);
  await expect(viewer.getByLabel(/totals.* 5 points/i)).toBeVisible();
  await expect(viewer.getByText(/Jordan|#7/)).toHaveCount(0);
});

test('acceptance check 7: turning on full names in the Event Editor publishes them', async ({
  page,
  operator,
  openDevice,
}) => {
  const { event, game } = await createLiveGame(operator, { event: {} });
  await signIn(page, operator);
  await page.goto(`/events/${event?.id}/edit`);

  await page.getByRole('switch', { name: 'Publish full names' }).click();
  await page.getByRole('button', { name: 'Publish names' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.waitForURL(({ pathname }) => !pathname.endsWith('/edit'));

  const viewer = await openDevice();
  await viewer.goto(`/g/${game.shareSlug}`);
  await expect(viewer.getByLabel(/Maya Rivera.* 2 points/).first()).toBeVisible();
});

test('an operator hides a player from the roster', async ({ page, operator, anonymousApi }) => {
  const { home } = await createGameScenario(operator);
  await signIn(page, operator);
  await page.goto(`/teams/${home.id}/roster`);

  await page.getByRole('button', { name: 'Jordan Kim' }).click();
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Jordan Kim, jersey 7, Not shown' })).toBeVisible();
  const params = { path: { player_id: getPlayer(home, '7').id } };
  expect((await anonymousApi.GET('/players/{player_id}', { params })).response.status).toBe(404);
});
