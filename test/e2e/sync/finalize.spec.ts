import { expect } from '@playwright/test';

import { finalizeGame, sendPlays } from '@/dev/api/plays';
import { buildPlayerPlay } from '@/dev/api/scenario';

import { TABLET } from '../support/devices';
import { test } from '../support/fixtures';
import { waitForMail } from '../support/mail';
import { signIn } from '../support/users';
import {
  createStartedGame,
  expectSyncState,
  fetchBoxScore,
  fetchStoredTypes,
  getButton,
  MAYA,
  openConsole,
  recordTwo,
} from './support';

test.use(TABLET);

test('finalizing ends the period, locks the game and mails the coach', async ({
  page,
  operator,
}) => {
  const coachEmail = `coach.${operator.email}`;
  const { game } = await createStartedGame(operator, { home: { coachEmails: [coachEmail] } });
  await openConsole(page, operator, game.id);
  await recordTwo(page, MAYA);
  await getButton(page, 'Exit').click();
  await getButton(page, 'Finish game').click();
  await expect(page.getByText(coachEmail)).toBeVisible();

  await getButton(page, 'Finalize game').click();
  await getButton(page, 'Yes, finalize').click();

  await expect(page.getByText('This game is final and read-only.')).toBeVisible();
  expect(await fetchStoredTypes(operator, game.id)).toEqual(['fg2_made', 'period_end']);
  expect(await waitForMail(coachEmail)).toHaveLength(1);
});

test('a play that arrives during the confirmation has to be confirmed too', async ({
  page,
  operator,
}) => {
  const { game, away } = await createStartedGame(operator);
  await signIn(page, operator);
  await page.goto(`/score/${game.id}/finalize`);
  await getButton(page, 'Finalize game').click();
  await sendPlays(operator, game.id, [buildPlayerPlay(away, '5', 'fg3_made')]);

  await getButton(page, 'Yes, finalize').click();
  await expect(page.getByRole('dialog')).toContainText('More plays have arrived');
  await expect(page.getByRole('dialog')).toContainText('River City Storm 3');
  await getButton(page, 'Yes, finalize').click();

  await expect
    .poll(() => fetchBoxScore(operator, game.id))
    .toMatchObject({ status: 'final', awayScore: 3 });
});

test('an operator reopens a final game, and sees that in its history', async ({
  page,
  operator,
}) => {
  const { game } = await createStartedGame(operator);
  await finalizeGame(operator, game.id);
  await signIn(page, operator);
  await page.goto(`/score/${game.id}`);

  await getButton(page, 'Reopen game').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Missed a free throw');
  await getButton(page, 'Reopen').click();
  await expectSyncState(page, 'All plays sent');
  await page.goto(`/score/${game.id}/finalize`);

  await expect(page.getByText(`Reopened by ${operator.login}`)).toBeVisible();
  await expect(page.getByText('Missed a free throw')).toBeVisible();
});
