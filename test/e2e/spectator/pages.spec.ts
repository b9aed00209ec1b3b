import { expect } from '@playwright/test';

import { createGame } from '@/dev/api/builders';
import type { ApiUser } from '@/dev/api/client';
import { finalizeGame } from '@/dev/api/plays';
import { getPlayer, type ScenarioOptions } from '@/dev/api/scenario';

import { test } from '../support/fixtures';
import { createUser, signIn } from '../support/users';
import { createLiveGame, openTab, scoreHomeThree } from './support';

async function createFinalGame(operator: ApiUser, options: ScenarioOptions = {}) {
  const scenario = await createLiveGame(operator, options);
  await finalizeGame(operator, scenario.game.id);
  return scenario;
}

test.describe('Event', () => {
  test('a live score under its court keeps updating', async ({ page, operator }) => {
    const scenario = await createLiveGame(operator, { event: {}, game: { court: 'Court 2' } });
    await page.goto(`/e/${scenario.event?.slug}`);
    await expect(page.getByRole('heading', { name: 'Court 2' })).toBeVisible();

    await scoreHomeThree(operator, scenario);

    const card = page.getByRole('button', { name: 'Northside Hawks 8, live' });
    await expect(card).toBeVisible({ timeout: 30_000 });
  });

  test('the day selector shows another day’s games', async ({ page, operator }) => {
    const { organization, event, home } = await createFinalGame(operator, {
      event: { startDate: '2026-03-07', endDate: '2026-03-08', timeZone: 'UTC' },
      game: { startAt: '2026-03-07T15:00:00Z' },
    });
    await createGame(operator, {
      organizationId: organization.id,
      eventId: event?.id,
      homeTeamId: home.id,
      awayOpponent: { name: 'Harbor Heat' },
      startAt: '2026-03-08T15:00:00Z',
    });
    await page.goto(`/e/${event?.slug}`);
    await expect(page.getByRole('button', { name: 'Harbor Heat at' })).toBeVisible();

    await page.getByRole('radio', { name: 'Sat, Mar 7' }).click();

    await expect(page.getByRole('button', { name: 'Northside Hawks 5, Final' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Harbor Heat at' })).toHaveCount(0);
  });

  test('a final game gives records and leaders', async ({ page, operator }) => {
    const { event } = await createFinalGame(operator, { event: {} });
    await page.goto(`/e/${event?.slug}`);

    await openTab(page, 'Teams');
    await expect(page.getByRole('link', { name: 'Northside Hawks: won 1, lost 0' })).toBeVisible();
    await openTab(page, 'Leaders');
    await expect(page.getByLabel('Maya R., Northside Hawks, 3.0 points per game')).toBeVisible();
  });

  test('a link to a deleted event says that it is no longer available', async ({ page }) => {
    await page.goto('/e/deleted-event');

    await expect(page.getByText('This game is no longer available')).toBeVisible();
  });
});

test.describe('Team', () => {
  test('the page shows the record, results and season statistics', async ({ page, operator }) => {
    const { home } = await createFinalGame(operator);

    await page.goto(`/t/${home.id}`);

    await expect(page.getByLabel('Record: won 1, lost 0')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Northside Hawks 5, Final' })).toBeVisible();
    await openTab(page, 'Stats');
    await expect(page.getByLabel(/^Team: 1 game, 5\.0 points/)).toBeVisible();
  });

  test('a roster row opens the player', async ({ page, operator }) => {
    const { home } = await createLiveGame(operator);
    await page.goto(`/t/${home.id}`);
    await openTab(page, 'Roster');

    await page.getByRole('button', { name: '#12 Maya R.' }).click();

    await expect(page).toHaveURL(`/player/${getPlayer(home, '12').id}`);
  });

  test('a coach gets a link to the stat sheets of their own team only', async ({
    page,
    operator,
  }) => {
    const coach = await createUser('coach');
    const { home, away } = await createLiveGame(operator, { home: { coachEmails: [coach.email] } });
    await signIn(page, coach);
    const sheetsLink = page.getByRole('button', { name: 'Stat sheets' });

    await page.goto(`/t/${home.id}`);
    await expect(sheetsLink).toBeVisible();

    const staffedTeamsResponse = page.waitForResponse('**/me/staffed-teams*');
    await page.goto(`/t/${away.id}`);
    await staffedTeamsResponse;
    await expect(page.getByRole('button', { name: 'Share page' })).toBeVisible();
    await expect(sheetsLink).toHaveCount(0);
  });
});

test('Player shows career totals, the game log and the shot chart', async ({ page, operator }) => {
  const { home } = await createFinalGame(operator);
  await page.goto(`/player/${getPlayer(home, '12').id}`);

  await page.getByRole('radio', { name: 'Totals' }).click();

  await expect(page.getByLabel(/^Career: 1 game, 3 points/)).toBeVisible();
  await expect(
    page.getByRole('link', { name: /^River City Storm, .*W 5–0: 3 points/ }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: 'Shot chart: 1 of 1 made' })).toBeVisible();
});
