import { expect } from '@playwright/test';

import { getData } from '@/dev/api/client';
import { sendPlays } from '@/dev/api/plays';
import { createGameScenario } from '@/dev/api/scenario';

import { test } from '../support/fixtures';
import { getTestStack } from '../support/testStack';
import { createLiveGame, getScoreHeader, openTab, scoreHomeThree } from './support';

const POLL_TIMEOUT_MS = 30_000;

test('acceptance check 1: a shared link shows the live box score without sign-in', async ({
  page,
  operator,
}) => {
  const { game } = await createLiveGame(operator);

  await page.goto(`/g/${game.shareSlug}`);

  await expect(getScoreHeader(page, 5)).toBeVisible();
  await expect(page.getByRole('link', { name: /^Maya R\., number 12.*: 3 points/ })).toBeVisible();
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
});

test('a scheduled game turns into a box score at tip-off', async ({ page, operator }) => {
  const scenario = await createGameScenario(operator);
  await page.goto(`/g/${scenario.game.shareSlug}`);
  await expect(page.getByText('Waiting for tip-off')).toBeVisible();

  await scoreHomeThree(operator, scenario);

  await expect(getScoreHeader(page, 3)).toBeVisible();
});

test('a voided play leaves the Plays tab', async ({ page, operator }) => {
  const scenario = await createGameScenario(operator);
  const [play] = await scoreHomeThree(operator, scenario);
  await page.goto(`/g/${scenario.game.shareSlug}`);
  await openTab(page, 'Plays');
  await expect(page.getByText('Maya R. makes a three')).toBeVisible();

  await sendPlays(operator, scenario.game.id, [{ type: 'void', targetPlayId: play?.id }]);

  await expect(page.getByText('No plays yet')).toBeVisible();
});

test('the shot chart narrows to one player', async ({ page, operator }) => {
  const { game } = await createLiveGame(operator);
  await page.goto(`/g/${game.shareSlug}`);
  await openTab(page, 'Shots');
  await page.getByRole('radio', { name: 'Northside Hawks' }).click();
  await expect(page.getByRole('img', { name: 'Shot chart: 2 of 2 made' })).toBeVisible();

  await page.getByRole('button', { name: 'Player: All players' }).click();
  await page.getByRole('radio', { name: '#7 Jordan K.' }).click();

  await expect(page.getByRole('img', { name: 'Shot chart: 1 of 1 made' })).toBeVisible();
  await expect(page.getByLabel('Paint: 1 of 1')).toBeVisible();
});

test('a lineup shows its plus/minus', async ({ page, operator }) => {
  const { game } = await createLiveGame(operator);
  await page.goto(`/g/${game.shareSlug}`);

  await openTab(page, 'Lineups');

  await expect(page.getByLabel(/^Lineup: .*Lena F\./)).toBeVisible();
  await expect(page.getByLabel('Plus-minus: −5')).toBeVisible();
});

test('the screen polls without the stream, and streams again once it can', async ({
  page,
  operator,
}) => {
  const scenario = await createLiveGame(operator);
  await page.route('**/stream', (route) => route.abort());
  await page.goto(`/g/${scenario.game.shareSlug}`);
  await expect(getScoreHeader(page, 5)).toBeVisible();

  await scoreHomeThree(operator, scenario);
  await expect(getScoreHeader(page, 8)).toBeVisible({ timeout: POLL_TIMEOUT_MS });

  await page.route('**/box', (route) => route.abort());
  await page.unroute('**/stream');
  await scoreHomeThree(operator, scenario);
  await expect(getScoreHeader(page, 11)).toBeVisible({ timeout: POLL_TIMEOUT_MS });
});

test('the screen catches up after losing its connection', async ({ page, context, operator }) => {
  const scenario = await createLiveGame(operator);
  await page.goto(`/g/${scenario.game.shareSlug}`);
  await expect(getScoreHeader(page, 5)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();

  await scoreHomeThree(operator, scenario);
  await context.setOffline(false);

  await expect(getScoreHeader(page, 8)).toBeVisible();
});

test('Copy link copies the game’s public address', async ({ page, context, operator }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { game } = await createLiveGame(operator);
  await page.goto(`/g/${game.id}`);
  await page.getByRole('button', { name: 'Share game' }).click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();

  await page.getByRole('button', { name: 'Copy link' }).click();

  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText).toBe(`${getTestStack().apiUrl}/g/${game.shareSlug}`);
});

test('Back from a cold-started link goes to Home', async ({ page, operator }) => {
  const { game } = await createLiveGame(operator);
  await page.goto(`/g/${game.shareSlug}`);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('an open game that is deleted is no longer available', async ({ page, operator }) => {
  const { game } = await createGameScenario(operator);
  await page.goto(`/g/${game.shareSlug}`);
  await expect(page.getByText('Waiting for tip-off')).toBeVisible();

  const params = { path: { game_id: game.id } };
  await getData(operator.api.DELETE('/games/{game_id}', { params }));

  const message = page.getByText('This game is no longer available');
  await expect(message).toBeVisible({ timeout: POLL_TIMEOUT_MS });
});
