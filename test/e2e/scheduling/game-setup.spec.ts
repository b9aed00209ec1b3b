import { expect, type Page } from '@playwright/test';

import { createEvent } from '@/dev/api/builders';
import type { ApiUser } from '@/dev/api/client';
import { sendPlays } from '@/dev/api/plays';
import { buildStarterPlays, createGameScenario } from '@/dev/api/scenario';

import { test } from '../support/fixtures';
import { createUser, signIn } from '../support/users';
import {
  createClub,
  fetchGameRecord,
  fetchOnlyGame,
  fillField,
  pressButton,
  pressRow,
  selectOption,
} from './support';

test.use({ timezoneId: 'America/New_York' });

async function openNewGame(page: Page, operator: ApiUser, organizationId: string) {
  await signIn(page, operator);
  await page.goto(`/games/new?organizationId=${organizationId}`);
}

async function openGameEditor(page: Page, operator: ApiUser, gameId: string) {
  await signIn(page, operator);
  await page.goto(`/games/${gameId}/edit`);
}

async function scheduleGame(page: Page) {
  await pressButton(page, 'Schedule game');
  await expect(page.getByText('Game scheduled')).toBeVisible();
}

test('typing the opponent’s name is enough to schedule a game', async ({ page, operator }) => {
  await createClub(operator);
  await signIn(page, operator);
  await page.goto('/manage');

  await pressButton(page, 'Schedule a game');
  await fillField(page, 'Away team', 'Eagles');
  await scheduleGame(page);

  await expect(page.getByRole('button', { name: 'Score Eagles' })).toBeVisible();
});

test('the start time is read in the chosen time zone', async ({ page, operator }) => {
  const { organizationId } = await createClub(operator);
  await openNewGame(page, operator, organizationId);

  await fillField(page, 'Away team', 'Eagles');
  await page.getByLabel('Date', { exact: true }).fill('2030-07-04');
  await page.getByLabel('Start time').fill('18:30');
  await selectOption(page, 'Time zone', 'Pacific Time');
  await scheduleGame(page);

  expect((await fetchOnlyGame(operator, organizationId)).startAt).toBe('2030-07-05T01:30:00Z');
});

test('a preset fills in rules that stay editable', async ({ page, operator }) => {
  const { organizationId } = await createClub(operator);
  await openNewGame(page, operator, organizationId);

  await fillField(page, 'Away team', 'Eagles');
  await selectOption(page, 'Preset', 'Club halves');
  await pressButton(page, 'Customize');
  await pressButton(page, 'Increase Minutes per period');
  await scheduleGame(page);

  const { rules } = await fetchOnlyGame(operator, organizationId);
  expect(rules).toMatchObject({ periods: 2, periodMinutes: 17, oneAndOneFoulCount: 7 });
});

test('choosing an event fills in its first day, time zone and court', async ({
  page,
  operator,
}) => {
  const { organizationId } = await createClub(operator);
  const days = { startDate: '2030-01-05', endDate: '2030-01-06' };
  await createEvent(operator, { organizationId, timeZone: 'America/Chicago', ...days });
  await openNewGame(page, operator, organizationId);

  await fillField(page, 'Away team', 'Eagles');
  await selectOption(page, 'Event', 'Winter Showcase');
  await scheduleGame(page);

  const expected = { startAt: '2030-01-05T15:00:00Z', court: 'Court 1' };
  expect(await fetchOnlyGame(operator, organizationId)).toMatchObject(expected);
});

test('swapping sides moves the opponent with its jerseys', async ({ page, operator }) => {
  const { organizationId, team } = await createClub(operator);
  await openNewGame(page, operator, organizationId);

  await fillField(page, 'Away team', 'Eagles');
  await fillField(page, 'Away jersey numbers (optional)', '4, 00 12');
  await pressButton(page, 'Swap home and away');
  await scheduleGame(page);

  expect(await fetchOnlyGame(operator, organizationId)).toMatchObject({
    homeOpponent: { name: 'Eagles', jerseys: ['00', '4', '12'] },
    awayTeam: { id: team.id },
  });
});

test('an invite code puts another club’s team in the game', async ({ page, operator }) => {
  const { organizationId } = await createClub(operator);
  const { team: invitedTeam } = await createClub(await createUser());
  await openNewGame(page, operator, organizationId);

  await pressButton(page, 'Choose away team');
  await pressRow(page, 'Enter an invite code');
  await fillField(page, 'Team invite code', invitedTeam.inviteCode.toLowerCase());
  await pressButton(page, 'Add team');
  await scheduleGame(page);

  expect((await fetchOnlyGame(operator, organizationId)).awayTeam.id).toBe(invitedTeam.id);
});

test('a missing opponent is named beside its field', async ({ page, operator }) => {
  await openNewGame(page, operator, (await createClub(operator)).organizationId);

  await pressButton(page, 'Schedule game');

  await expect(page.getByText('Type a name, or choose a team.')).toBeVisible();
});

test('a game is rescheduled in its own time zone', async ({ page, operator }) => {
  const schedule = { startAt: '2030-01-05T16:00:00Z', timeZone: 'America/Denver' };
  const { game } = await createGameScenario(operator, { game: schedule });
  await openGameEditor(page, operator, game.id);
  await expect(page.getByLabel('Start time')).toHaveValue('09:00');

  await page.getByLabel('Start time').fill('11:15');
  await pressButton(page, 'Save');

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await fetchGameRecord(operator, game.id)).startAt).toBe('2030-01-05T18:15:00Z');
});

test('teams are locked after tip-off', async ({ page, operator }) => {
  const scenario = await createGameScenario(operator);
  await sendPlays(operator, scenario.game.id, buildStarterPlays(scenario));

  await openGameEditor(page, operator, scenario.game.id);

  await expect(page.getByRole('button', { name: 'Home team: Northside Hawks' })).toBeDisabled();
});

test('an entered score makes the game final', async ({ page, operator }) => {
  const { game } = await createGameScenario(operator);
  await openGameEditor(page, operator, game.id);

  await pressRow(page, 'Enter result');
  await fillField(page, 'Northside Hawks', '41');
  await fillField(page, 'River City Storm', '38');
  await pressButton(page, 'Save result');

  await expect(page.getByText('This game is final')).toBeVisible();
  expect(await fetchGameRecord(operator, game.id)).toMatchObject({ homeScore: 41, awayScore: 38 });
});

test('a forfeit gives the other team a 2–0 win', async ({ page, operator }) => {
  const { game } = await createGameScenario(operator);
  await openGameEditor(page, operator, game.id);

  await pressRow(page, 'Enter result');
  await page.getByRole('radio', { name: 'Forfeit' }).click();
  await page.getByRole('radio', { name: 'Northside Hawks' }).click();
  await pressButton(page, 'Save result');

  await expect(page.getByText('This game is final')).toBeVisible();
  const expected = { resultType: 'forfeit', homeScore: 0, awayScore: 2 };
  expect(await fetchGameRecord(operator, game.id)).toMatchObject(expected);
});

test('removing an entered result puts the game back on the schedule', async ({
  page,
  operator,
}) => {
  const { game } = await createGameScenario(operator);
  await operator.api.PUT('/games/{game_id}/result', {
    params: { path: { game_id: game.id } },
    body: { resultType: 'score_only', homeScore: 41, awayScore: 38 },
  });
  await openGameEditor(page, operator, game.id);

  await pressRow(page, 'Remove result');
  await pressButton(page.getByRole('dialog'), 'Remove');

  await expect(page.getByRole('button', { name: 'Enter result' })).toBeVisible();
});

test('a deleted game leaves the portal, even with unsaved edits', async ({ page, operator }) => {
  await createGameScenario(operator);
  await signIn(page, operator);
  await page.goto('/manage');
  await pressRow(page, 'Edit River City Storm');
  await fillField(page, 'Gym or court (optional)', 'Main gym');

  await pressRow(page, 'Delete game');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(page.getByText('No games yet')).toBeVisible();
});
