import { expect, type Page } from '@playwright/test';

import { followTarget } from '@/dev/api/builders';
import { getData, type ApiUser } from '@/dev/api/client';
import { finalizeGame, sendPlays } from '@/dev/api/plays';
import { buildPlayerPlay, createGameScenario, type GameScenario } from '@/dev/api/scenario';

import { test } from './support/fixtures';
import { readPushes } from './support/pushes';
import { createUser, signIn } from './support/users';

async function playGame(operator: ApiUser, { game, home }: GameScenario) {
  await sendPlays(operator, game.id, [buildPlayerPlay(home, '12', 'fg3_made')]);
  await finalizeGame(operator, game.id);
}

async function waitForAlertTitles(user: ApiUser, expectedTitles: string[]) {
  await expect
    .poll(async () => (await getData(user.api.GET('/me/alerts'))).items.map(({ title }) => title))
    .toEqual(expectedTitles);
}

async function followWithNewDevice(page: Page) {
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/me/push-tokens') && response.status() === 204,
  );
  await page.getByRole('button', { name: 'Follow this game', exact: true }).click();
  return (await registration).request().postDataJSON().token as string;
}

test('acceptance check 8: a follower gets a tip-off push and then a final push', async ({
  page,
  operator,
}) => {
  const scenario = await createGameScenario(operator);
  await signIn(page, await createUser('follower'));
  await page.goto(`/g/${scenario.game.shareSlug}`);
  const token = await followWithNewDevice(page);

  await playGame(operator, scenario);

  await expect
    .poll(() => readPushes(scenario.game.id))
    .toMatchObject([
      { tokens: [token], title: 'Tip-off' },
      { tokens: [token], title: 'Final', body: 'River City Storm 0, Northside Hawks 3.' },
    ]);
});

test('an anonymous spectator signs in and finds the game followed', async ({ page, operator }) => {
  const { game } = await createGameScenario(operator);
  const { login } = await createUser('follower');
  await page.goto(`/g/${game.shareSlug}`);

  await page.getByRole('button', { name: 'Follow this game' }).click();
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign in' }).click();
  const popup = await popupEvent;
  await popup.getByRole('textbox', { name: 'Other login' }).fill(login);
  await popup.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('Following this game')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unfollow this game' })).toBeVisible();
  await expect(page).toHaveURL(`/g/${game.shareSlug}`);
});

test('the bell leads to an alert, which opens its game', async ({ page, operator }) => {
  const scenario = await createGameScenario(operator);
  await followTarget(operator, 'team', scenario.home.id);
  await playGame(operator, scenario);
  await waitForAlertTitles(operator, ['Final', 'Tip-off']);
  await signIn(page, operator);
  await page.goto('/');

  await page.getByRole('button', { name: 'Alerts, 2 unread' }).click();
  await page.getByRole('button', { name: /^Final\. River City Storm 0/ }).click();

  await expect(page).toHaveURL(`/g/${scenario.game.id}`);
  await expect(page.getByText('Maya R.').first()).toBeVisible();
});

test('an alert that is turned off is not sent', async ({ page, operator }) => {
  const scenario = await createGameScenario(operator);
  await followTarget(operator, 'team', scenario.home.id);
  await signIn(page, operator);
  await page.goto('/alert-settings');

  await page.getByRole('switch', { name: 'Tip-off' }).click();
  await expect(page.getByText('Close finish, Final, Buzzer final')).toBeVisible();
  await playGame(operator, scenario);

  await waitForAlertTitles(operator, ['Final']);
});
