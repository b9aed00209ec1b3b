import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { createGame } from '@/dev/api/builders';
import { getData, type ApiUser } from '@/dev/api/client';
import { finalizeGame, sendPlays } from '@/dev/api/plays';
import { buildPlayerPlay, createGameScenario, type GameScenario } from '@/dev/api/scenario';

import { test } from './support/fixtures';
import { waitForMail } from './support/mail';
import { createUser, signIn } from './support/users';

async function finalizeNewGame(operator: ApiUser, scenario: GameScenario, opponentName: string) {
  const game = await createGame(operator, {
    organizationId: scenario.organization.id,
    homeTeamId: scenario.home.id,
    awayOpponent: { name: opponentName },
  });
  await sendPlays(operator, game.id, [buildPlayerPlay(scenario.home, '12', 'fg3_made')]);
  await finalizeGame(operator, game.id);
}

async function downloadFile(page: Page, buttonName: RegExp): Promise<string> {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await downloadEvent).path(), 'utf8');
}

test('acceptance check 9: finalizing locks the game and mails both coaches', async ({
  page,
  operator,
}) => {
  const coaches = await Promise.all([createUser('coach'), createUser('coach')]);
  const coachEmails = coaches.map(({ email }) => email).sort();
  const { game, home } = await createGameScenario(operator, { home: { coachEmails } });
  const play = buildPlayerPlay(home, '12', 'fg3_made');
  await sendPlays(operator, game.id, [play]);
  await signIn(page, operator);

  await page.goto(`/score/${game.id}/finalize`);
  await page.getByRole('button', { name: 'Finalize game' }).click();
  await page.getByRole('button', { name: 'Yes, finalize' }).click();

  for (const email of coachEmails) {
    expect(await waitForMail(email)).toMatchObject([
      { attachments: [{ mimeType: 'application/pdf' }] },
    ]);
  }
  await expect
    .poll(async () => (await getData(coaches[0].api.GET('/sheets'))).items)
    .toMatchObject([{ gameId: game.id, sentTo: coachEmails }]);
  await expect(sendPlays(operator, game.id, [play])).rejects.toThrow('game_final');
});

test('acceptance check 10: a fourth export opens Subscription and succeeds after a purchase', async ({
  page,
  operator,
}) => {
  const coach = await createUser('coach');
  const scenario = await createGameScenario(operator, { home: { coachEmails: [coach.email] } });
  for (const name of ['Aces', 'Bolts', 'Comets', 'Dragons']) {
    await finalizeNewGame(operator, scenario, name);
  }
  const { items: sheets } = await getData(coach.api.GET('/sheets'));
  for (const { id } of sheets.slice(1)) {
    await getData(coach.api.POST('/sheets/export', { body: { sheetId: id } }));
  }
  await signIn(page, coach);
  await page.goto('/sheets');
  await expect(page.getByText('3 of 3 used')).toBeVisible();

  await page.getByRole('button', { name: /vs Dragons/ }).click();
  await page.getByRole('button', { name: /Export verified copy/ }).click();
  await expect(page.getByRole('heading', { name: 'Subscription' })).toBeVisible();
  const pdf = await downloadFile(page, /^Subscribe/);

  expect(pdf).toMatch(/^%PDF/);
  await expect(page.getByText('Unlimited verified exports')).toBeVisible();
  await expect(page.getByRole('button', { name: /vs Dragons.*Verified/ })).toBeVisible();
});

test('a coach saves the free files of a season and a game', async ({ page, operator }) => {
  await finalizeNewGame(operator, await createGameScenario(operator), 'Aces');
  await signIn(page, operator);
  await page.goto('/sheets');

  expect(await downloadFile(page, /Season spreadsheet/)).toContain('Maya Rivera');
  await page.getByRole('button', { name: /vs Aces/ }).click();
  expect(await downloadFile(page, /Stat sheet PDF/)).toMatch(/^%PDF/);
  expect(await downloadFile(page, /Game spreadsheet/)).toContain('Maya Rivera');
  expect(await downloadFile(page, /MaxPreps file/)).toMatch(/^Jersey\|Points/);
});
