import { expect } from '@playwright/test';

import { finalizeGame } from '@/dev/api/plays';

import { TABLET } from '../support/devices';
import { test } from '../support/fixtures';
import { getTestStack } from '../support/testStack';
import { signIn } from '../support/users';
import {
  createStartedGame,
  disconnectApi,
  expectScore,
  expectSyncState,
  fetchStoredTypes,
  getButton,
  MAYA,
  openConsole,
  reconnectApi,
  recordStat,
  recordTwo,
} from './support';

test.use(TABLET);

test('acceptance check 3: ten plays logged offline reach the server once each, in order', async ({
  page,
  context,
  operator,
}) => {
  const { game } = await createStartedGame(operator);
  await openConsole(page, operator, game.id);
  await context.setOffline(true);

  for (const stat of ['Steal', 'Block', 'Assist', 'Turnover', 'Deflection']) {
    await recordStat(page, stat, MAYA);
    await recordTwo(page, MAYA);
  }
  await expectScore(page, 'Northside Hawks', 10);
  await expectSyncState(page, 'Offline · 10 saved');
  expect(await fetchStoredTypes(operator, game.id)).toEqual([]);

  await context.setOffline(false);

  await expectSyncState(page, 'All plays sent');
  expect(await fetchStoredTypes(operator, game.id)).toEqual(
    ['stl', 'blk', 'ast', 'to', 'deflection'].flatMap((type) => [type, 'fg2_made']),
  );
});

test('an assigned game opens from a cold start without a connection', async ({
  page,
  operator,
}) => {
  const { game } = await createStartedGame(operator);
  await signIn(page, operator);
  await page.goto('/account');
  await page.waitForFunction(
    (id) => Object.keys(localStorage).some((key) => key.endsWith(`${id}/game`)),
    game.id,
  );
  await disconnectApi(page);

  await page.goto(`/score/${game.id}`);
  await recordTwo(page, MAYA);

  await expectScore(page, 'Northside Hawks', 2);
  await expectSyncState(page, 'Offline · 1 saved');
});

test('plays of a killed app are sent from any screen after it restarts', async ({
  page,
  operator,
}) => {
  const { game } = await createStartedGame(operator);
  await openConsole(page, operator, game.id);
  await disconnectApi(page);
  await recordTwo(page, MAYA);
  await expectSyncState(page, 'Offline · 1 saved');
  await page.goto('about:blank');
  await reconnectApi(page);

  await page.goto('/account');

  await expect.poll(() => fetchStoredTypes(operator, game.id)).toEqual(['fg2_made']);
});

test('a Wi-Fi login page is not taken for an acknowledgement', async ({ page, operator }) => {
  const { game } = await createStartedGame(operator);
  await openConsole(page, operator, game.id);
  await page.route(`${getTestStack().apiUrl}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Accept the terms</h1>' }),
  );

  await recordTwo(page, MAYA);
  await expectSyncState(page, 'Offline · 1 saved');
  await reconnectApi(page);

  await expectSyncState(page, 'All plays sent');
  expect(await fetchStoredTypes(operator, game.id)).toEqual(['fg2_made']);
});

test('scoring goes on with an expired session, and signing in sends the plays', async ({
  page,
  operator,
}) => {
  const { game } = await createStartedGame(operator);
  await openConsole(page, operator, game.id);
  const session = { ...operator.session, token: 'expired-token' };
  await page.evaluate(
    (value) => localStorage.setItem('tallyhoop.session', value),
    JSON.stringify(session),
  );
  await page.reload();
  await expectSyncState(page, 'Sign in');
  await recordTwo(page, MAYA);
  await expectSyncState(page, 'Sign in · 1 saved');

  await getButton(page, 'Sync: Sign in · 1 saved').click();
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign in' }).click();
  const popup = await popupEvent;
  await popup.getByRole('textbox', { name: 'Other login' }).fill(operator.login);
  await popup.getByRole('button', { name: 'Sign in' }).click();

  await expect.poll(() => fetchStoredTypes(operator, game.id)).toEqual(['fg2_made']);
});

test('a play that missed the final needs review, and is resent after a reopen', async ({
  page,
  context,
  operator,
}) => {
  const { game } = await createStartedGame(operator);
  await openConsole(page, operator, game.id);
  await context.setOffline(true);
  await recordTwo(page, MAYA);
  await finalizeGame(operator, game.id);

  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Needs review' })).toBeVisible();
  await getButton(page, 'Reopen game').click();
  await getButton(page, 'Reopen').click();
  await getButton(page, 'Sync: Needs review · 1').click();
  await getButton(page, 'Resend #12 Maya R. makes a two').click();

  await expect.poll(() => fetchStoredTypes(operator, game.id)).toEqual(['fg2_made']);
});
