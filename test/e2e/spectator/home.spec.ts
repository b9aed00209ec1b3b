import { expect, type Page } from '@playwright/test';

import { createGameScenario } from '@/dev/api/scenario';

import { test } from '../support/fixtures';
import { getTestStack } from '../support/testStack';
import { createLiveGame, createUniqueName, scoreHomeThree } from './support';

/** Lists a game ahead of the live games of other tests, which start now. */
const EARLY_START = { startAt: '2020-01-01T12:00:00Z' };

function getLiveCard(page: Page, homeName: string, homeScore: number) {
  const name = new RegExp(`^River City Storm 0, ${homeName} ${homeScore}, live`);
  return page.getByRole('button', { name });
}

test('a live score on Home keeps updating', async ({ page, operator }) => {
  const name = createUniqueName('Hawks');
  const scenario = await createLiveGame(operator, { home: { name }, game: EARLY_START });
  await page.goto('/');
  await expect(getLiveCard(page, name, 5)).toBeVisible();

  await scoreHomeThree(operator, scenario);

  await expect(getLiveCard(page, name, 8)).toBeVisible({ timeout: 30_000 });
});

test('a card on Home opens its game', async ({ page, operator }) => {
  const name = createUniqueName('Hawks');
  const { game } = await createLiveGame(operator, { home: { name }, game: EARLY_START });
  await page.goto('/');

  await getLiveCard(page, name, 5).click();

  await expect(page).toHaveURL(`/g/${game.shareSlug}`);
});

test('Home shows its cached lists with a banner when started offline', async ({
  page,
  context,
  operator,
}) => {
  const name = createUniqueName('Hawks');
  await createLiveGame(operator, { home: { name }, game: EARLY_START });
  await page.goto('/');
  await page.waitForFunction((text) => localStorage.getItem('queryCache')?.includes(text), name);

  // A browser must load the bundle, which a phone has installed, before it goes offline.
  await page.route(`${getTestStack().apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await context.setOffline(true);

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(getLiveCard(page, name, 5)).toBeVisible();
});

test('a dismissed tip stays dismissed after a restart', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Dismiss tip: Never miss a tip-off' }).click();

  await page.reload();

  await expect(page.getByText('Bring the family along')).toBeVisible();
  await expect(page.getByText('Never miss a tip-off')).toHaveCount(0);
});

test('search finds a team without its accents and opens its page', async ({ page, operator }) => {
  const name = createUniqueName('Águilas');
  const { home } = await createGameScenario(operator, { home: { name } });
  await page.goto('/');

  await page.getByRole('searchbox').fill(name.replace('Á', 'a'));
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

  await expect(page).toHaveURL(`/t/${home.id}`);
});
