import { expect, type Page } from '@playwright/test';

import type { ApiUser } from '@/dev/api/client';

import { TABLET } from '../support/devices';
import { test } from '../support/fixtures';
import {
  createStartedGame,
  expectScore,
  fetchBoxScore,
  fetchStoredTypes,
  getButton,
  getLogRows,
  LENA,
  MAYA,
  openConsole,
  recordStat,
  recordTwo,
} from './support';

test.use(TABLET);

async function fetchPoints(user: ApiUser, gameId: string) {
  const { players } = (await fetchBoxScore(user, gameId)).home;
  const scorers = players.filter(({ stats }) => stats.points > 0);
  return Object.fromEntries(scorers.map(({ jersey, stats }) => [jersey, stats.points]));
}

/** Records a two for #12 and opens its corrections. */
async function openShot(page: Page, operator: ApiUser) {
  const { game } = await createStartedGame(operator);
  await openConsole(page, operator, game.id);
  await recordTwo(page, MAYA);
  await getLogRows(page, 'makes a two').click();
  return game;
}

test('acceptance check 4: Undo twice voids a foul and restores it, in three entries', async ({
  page,
  operator,
}) => {
  const { game } = await createStartedGame(operator);
  await openConsole(page, operator, game.id);
  await recordStat(page, 'Foul', MAYA);
  const foulText = getLogRows(page, 'foul').getByText('#12 Maya R. foul', { exact: true });

  await getButton(page, 'Undo: Foul #12').click();
  await expect(foulText).toHaveCSS('text-decoration-line', 'line-through');

  await getButton(page, 'Redo: Foul #12').click();
  await expect(foulText).toHaveCSS('text-decoration-line', 'none');
  await expect(getLogRows(page, '#12 Maya R. foul')).toHaveCount(3);
  await expect.poll(() => fetchStoredTypes(operator, game.id)).toEqual(['foul', 'void', 'void']);
  expect((await fetchBoxScore(operator, game.id)).home.totals.fouls).toBe(1);
});

test('each new play is in view at the top of the log', async ({ page, operator }) => {
  const { game } = await createStartedGame(operator);
  await openConsole(page, operator, game.id);
  await getLogRows(page, 'comes in').last().scrollIntoViewIfNeeded();

  for (const stat of ['Block', 'Deflection']) {
    await recordStat(page, stat, MAYA);

    await expect(getLogRows(page, stat)).toBeInViewport({ ratio: 0.9 });
  }
});

test('a shot is moved to a player on the bench', async ({ page, operator }) => {
  const game = await openShot(page, operator);

  await getButton(page, 'Change player').click();
  await page.getByRole('dialog').getByRole('button', { name: '#00 Zoe' }).click();

  await expect.poll(() => fetchPoints(operator, game.id)).toEqual({ '00': 2 });
});

test('a make is changed to a miss', async ({ page, operator }) => {
  const game = await openShot(page, operator);

  await getButton(page, 'Change result').click();
  await getButton(page, 'Missed two').click();

  await expect
    .poll(async () => (await fetchBoxScore(operator, game.id)).home.totals)
    .toMatchObject({ points: 0, fg2Attempted: 1 });
});

test('a shot moved behind the arc becomes a three', async ({ page, operator }) => {
  const game = await openShot(page, operator);

  await getButton(page, 'Change location').click();
  await getButton(page, 'New shot location').click({ position: { x: 20, y: 20 } });

  await expect.poll(() => fetchPoints(operator, game.id)).toEqual({ '12': 3 });
});

test('a missed assist is inserted behind its shot', async ({ page, operator }) => {
  const { game } = await createStartedGame(operator);
  await openConsole(page, operator, game.id);
  await recordTwo(page, MAYA);
  await recordStat(page, 'Foul', LENA);

  await getLogRows(page, 'makes a two').click();
  await getButton(page, 'Insert a missed play after this').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Assist' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '#7 Jordan' }).click();

  await expect
    .poll(async () => (await fetchBoxScore(operator, game.id)).latestPlays.at(-2))
    .toMatchObject({ type: 'fg2_made', detail: 'Assist: Jordan K.' });
});

test('a play is voided and restored from its row', async ({ page, operator }) => {
  await openShot(page, operator);

  await getButton(page, 'Void this play').click();
  await expectScore(page, 'Northside Hawks', 0);
  await getLogRows(page, 'Voided: #12').click();
  await getButton(page, 'Restore this play').click();

  await expectScore(page, 'Northside Hawks', 2);
});
