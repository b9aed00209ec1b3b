import { expect, type Page } from '@playwright/test';

import { createOrganization, createTeam } from '@/dev/api/builders';
import type { ApiUser } from '@/dev/api/client';
import { finalizeGame, sendPlays } from '@/dev/api/plays';
import { buildPlayerPlay, createGameScenario } from '@/dev/api/scenario';

import { test } from './support/fixtures';
import { createUser, signIn } from './support/users';

const LOGO_PATH = 'dev/demo/logos/hawks.png';

async function createEmptyTeam(operator: ApiUser) {
  const organization = await createOrganization(operator);
  return createTeam(operator, { organizationId: organization.id, name: 'Northside Hawks' });
}

async function openPortal(page: Page, user: ApiUser) {
  await signIn(page, user);
  await page.goto('/manage');
}

test('acceptance check 11: a logo and a social link complete their checklist items', async ({
  page,
  operator,
}) => {
  await createEmptyTeam(operator);
  await openPortal(page, operator);
  await page.getByRole('button', { name: 'Team logo, to do' }).click();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add logo' }).click();
  await (await fileChooser).setFiles(LOGO_PATH);
  await page.getByRole('button', { name: 'Change logo' }).waitFor();
  await page.getByRole('textbox', { name: 'Social links' }).fill('instagram.com/northsidehawks');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Team logo, complete' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Social links, complete' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Roster, to do' })).toBeVisible();
});

test('an added owner gets the portal of the club', async ({ page, operator, openDevice }) => {
  const coOwner = await createUser();
  await createEmptyTeam(operator);
  await openPortal(page, operator);

  await page.getByRole('button', { name: 'Club settings' }).click();
  await page.getByRole('button', { name: 'Add an owner' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(coOwner.email);
  await page.getByRole('button', { name: 'Add owner' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  const coOwnerPage = await openDevice();
  await openPortal(coOwnerPage, coOwner);
  await expect(coOwnerPage.getByRole('button', { name: 'Northside Hawks. Switch' })).toBeVisible();
});

test('next season opens with the same roster', async ({ page, operator }) => {
  await createGameScenario(operator, { home: { season: '2030-31' }, away: { season: '2029-30' } });
  await openPortal(page, operator);

  await page.getByRole('button', { name: 'Edit team' }).click();
  await page.getByRole('button', { name: 'Start next season' }).click();
  await page.getByRole('button', { name: 'Start season' }).click();

  await expect(page.getByRole('button', { name: 'Switch team' })).toContainText('2031-32');
  await expect(page.getByText('7 players on the roster')).toBeVisible();
});

test('a team with a final game is deleted only after its name is typed', async ({
  page,
  operator,
}) => {
  const { home, game } = await createGameScenario(operator);
  await sendPlays(operator, game.id, [buildPlayerPlay(home, '12', 'fg2_made')]);
  await finalizeGame(operator, game.id);
  await signIn(page, operator);
  await page.goto(`/teams/${home.id}/edit`);
  await page.getByRole('textbox', { name: 'Season' }).fill('An unsaved edit');

  await page.getByRole('button', { name: 'Delete team' }).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('button', { name: 'Delete' })).toBeDisabled();
  await dialog.getByRole('textbox').fill('Northside Hawks');
  await dialog.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('button', { name: 'River City Storm. Switch team' })).toBeVisible();
});

test('deleting the only club returns to the empty portal', async ({ page, operator }) => {
  await createEmptyTeam(operator);
  await openPortal(page, operator);

  await page.getByRole('button', { name: 'Club settings' }).click();
  await page.getByRole('button', { name: 'Delete club' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Northside Basketball Club');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('button', { name: 'Create a club or school' })).toBeVisible();
});

test('a scorer who owns no club sees their assigned game', async ({ page, operator }) => {
  const scorer = await createUser('scorer');
  await createGameScenario(operator, { game: { scorerEmails: [scorer.email] } });

  await openPortal(page, scorer);

  await expect(page.getByRole('button', { name: /^Score River City Storm/ })).toBeVisible();
});

test('deleting the account signs out and revokes the token', async ({ page, operator }) => {
  await signIn(page, operator);
  await page.goto('/account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('DELETE');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await operator.api.GET('/me')).response.status).toBe(401);
});
