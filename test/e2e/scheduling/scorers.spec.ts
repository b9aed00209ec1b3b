import { expect, type Page } from '@playwright/test';

import { getData } from '@/dev/api/client';
import { createGameScenario } from '@/dev/api/scenario';

import { PHONE } from '../support/devices';
import { test } from '../support/fixtures';
import { createUser, signIn } from '../support/users';
import { createClub, fillField, pressButton, pressRow } from './support';

const COURT_GAME = { event: {}, game: { court: 'Court 1' } };

async function readJoinPath(page: Page): Promise<string> {
  const link = await page.getByRole('dialog').getByText('/join/').innerText();
  return new URL(link).pathname;
}

async function joinAsNewUser(page: Page, joinPath: string) {
  await signIn(page, await createUser('volunteer'));
  await page.goto(joinPath);
  await pressButton(page, 'Join as scorer');
}

test('a new game’s scorer link lets a volunteer score it', async ({
  page,
  operator,
  openDevice,
}) => {
  const { organizationId } = await createClub(operator);
  await signIn(page, operator);
  await page.goto(`/games/new?organizationId=${organizationId}`);
  await fillField(page, 'Away team', 'Eagles');
  await page.getByRole('switch', { name: 'Get a scorer code' }).click();
  await pressButton(page, 'Schedule game');
  const volunteerPage = await openDevice(PHONE);

  await joinAsNewUser(volunteerPage, await readJoinPath(page));
  await pressRow(volunteerPage, 'Score Eagles');

  await expect(volunteerPage.getByRole('button', { name: 'Start game' })).toBeVisible();
});

test('a court’s scorer link covers that court’s games', async ({ page, operator, openDevice }) => {
  const { event } = await createGameScenario(operator, COURT_GAME);
  await signIn(page, operator);
  await page.goto(`/events/${event?.id}`);
  await page.getByRole('radio', { name: 'Scorers' }).click();
  await pressRow(page, 'Court 1');
  await pressRow(page, 'Get a scorer code');
  const volunteerPage = await openDevice(PHONE);

  await joinAsNewUser(volunteerPage, await readJoinPath(page));

  await expect(volunteerPage.getByText('You’re scoring Court 1')).toBeVisible();
  await expect(volunteerPage.getByRole('button', { name: 'Score River City Storm' })).toBeVisible();
});

test('a revoked code is refused', async ({ page, operator, openDevice }) => {
  const { game } = await createGameScenario(operator);
  await signIn(page, operator);
  await page.goto(`/games/${game.id}/edit`);
  await pressRow(page, 'Get a scorer code');
  const joinPath = await readJoinPath(page);

  await pressRow(page, 'Revoke code');
  await pressButton(page.getByRole('dialog'), 'Revoke');
  await expect(page.getByRole('button', { name: 'Get a scorer code' })).toBeVisible();
  const volunteerPage = await openDevice(PHONE);
  await joinAsNewUser(volunteerPage, joinPath);

  await expect(volunteerPage.getByText('That scorer code isn’t valid')).toBeVisible();
});

test('a code can be typed in lower case', async ({ page, operator }) => {
  const { game } = await createGameScenario(operator, { game: { hasScorerCode: true } });
  await signIn(page, await createUser('volunteer'));
  await page.goto('/manage');

  await pressRow(page, 'Enter a scorer code');
  await fillField(page, 'Scorer code', game.scorerCode?.code.toLowerCase() ?? '');
  await pressButton(page, 'Join as scorer');

  await expect(page.getByText('You’re scoring this game')).toBeVisible();
});

test('an address saved for a court gets its games', async ({ page, operator }) => {
  const { event, game } = await createGameScenario(operator, COURT_GAME);
  const scorer = await createUser('scorer');
  await signIn(page, operator);
  await page.goto(`/events/${event?.id}/scorers?court=Court 1`);

  await fillField(page, 'Scorer e-mails', scorer.email);
  await pressButton(page, 'Save');

  await expect(page.getByText('Scorers saved')).toBeVisible();
  expect((await getData(scorer.api.GET('/me/games'))).items).toMatchObject([{ id: game.id }]);
});
