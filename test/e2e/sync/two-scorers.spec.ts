import { expect, type Page } from '@playwright/test';

import type { ApiUser } from '@/dev/api/client';

import { TABLET } from '../support/devices';
import { test } from '../support/fixtures';
import { createUser } from '../support/users';
import {
  createStartedGame,
  expectScore,
  expectSyncState,
  fetchStoredTypes,
  getButton,
  getLogRows,
  LENA,
  MAYA,
  openConsole,
  recordTwo,
} from './support';

test.use(TABLET);

async function openBothConsoles(operatorPage: Page, scorerPage: Page, operator: ApiUser) {
  const scorer = await createUser('scorer');
  const { game } = await createStartedGame(operator, { game: { scorerEmails: [scorer.email] } });
  await Promise.all([
    openConsole(operatorPage, operator, game.id),
    openConsole(scorerPage, scorer, game.id),
  ]);
  return { game, scorer };
}

test('two scorers see each other’s plays, each with its scorer', async ({
  page,
  openDevice,
  operator,
}) => {
  const scorerPage = await openDevice(TABLET);
  const { scorer } = await openBothConsoles(page, scorerPage, operator);

  await recordTwo(page, MAYA);
  await recordTwo(scorerPage, LENA);

  await expect(getLogRows(page, 'Lena F. makes a two')).toContainText(`Scored by ${scorer.login}`);
  await expectScore(scorerPage, 'Northside Hawks', 2);
});

test('a play re-entered after a take-over is not counted twice', async ({
  page,
  openDevice,
  operator,
}) => {
  const scorerPage = await openDevice(TABLET);
  const { game, scorer } = await openBothConsoles(page, scorerPage, operator);
  await scorerPage.context().setOffline(true);
  await recordTwo(scorerPage, LENA);

  await getButton(page, 'Sync: All plays sent').click();
  await getButton(page, `Take over from ${scorer.login}`).click();
  await getButton(page, 'Take over').click();
  await expect(page.getByText('Taken over')).toBeVisible();
  await getButton(page, 'Close').click();
  await recordTwo(page, LENA);
  await scorerPage.context().setOffline(false);

  await expectSyncState(scorerPage, 'Needs review · 1');
  await expect(getLogRows(scorerPage, 'Lena F. makes a two')).toHaveCount(2);
  await expectScore(scorerPage, 'River City Storm', 2);
  expect(await fetchStoredTypes(operator, game.id)).toEqual(['fg2_made']);
});
