import { expect, type Page } from '@playwright/test';

import { createOrganization, createTeam } from '@/dev/api/builders';
import type { ApiUser } from '@/dev/api/client';

import { test } from './support/fixtures';
import { signIn } from './support/users';

const ROSTER_CSV = 'First name,Last name,Number\nMaya,Rivera,0\nZoë,Kim,00\n';

async function openEmptyRoster(page: Page, operator: ApiUser) {
  const organization = await createOrganization(operator);
  const team = await createTeam(operator, { organizationId: organization.id, name: 'Hawks' });
  await signIn(page, operator);
  await page.goto(`/teams/${team.id}/roster`);
}

async function importRosterFile(page: Page) {
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV' }).click();
  const file = { name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER_CSV) };
  await (await fileChooser).setFiles(file);
  await page.getByRole('button', { name: 'Import 2 players' }).click();
}

/** Types each value into whichever input has the focus, which must be the named, empty one. */
async function typePlayer(page: Page, valuesByLabel: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await expect(page.getByRole('textbox', { name })).toBeFocused();
    await expect(page.getByRole('textbox', { name })).toBeEmpty();
    await page.keyboard.type(`${value}\n`);
  }
}

test('players are typed one after another with only the keyboard', async ({ page, operator }) => {
  await openEmptyRoster(page, operator);
  await page.getByRole('button', { name: 'Add players' }).click();

  await typePlayer(page, { 'First name': 'Maya', 'Last name': 'Rivera', Jersey: '12' });
  await typePlayer(page, { 'First name': 'Zoe', 'Last name': 'Kim', Jersey: '3' });

  await expect(page.getByText('Added Zoe Kim · 2 players on the roster')).toBeVisible();
});

test('a player is removed from their sheet after a confirmation', async ({ page, operator }) => {
  await openEmptyRoster(page, operator);
  await importRosterFile(page);

  await page.getByRole('button', { name: 'Zoë Kim, jersey 00' }).click();
  await page.getByRole('button', { name: 'Remove player' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: ', jersey ' })).toHaveText([/Maya Rivera/]);
});

test('pasted text is reviewed and then saved', async ({ page, operator }) => {
  await openEmptyRoster(page, operator);

  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('textbox', { name: 'Paste your roster' }).fill('12 Maya Rivera\n3 Zoë Kim');
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Import 2 players' }).click();

  await expect(page.getByRole('button', { name: 'Zoë Kim, jersey 3' })).toBeVisible();
});

test('importing a file twice adds no duplicates', async ({ page, operator }) => {
  await openEmptyRoster(page, operator);
  await importRosterFile(page);

  await importRosterFile(page);

  await expect(page.getByText('0 players added, 2 already on the roster')).toBeVisible();
  await expect(page.getByRole('button', { name: ', jersey ' })).toHaveCount(2);
});
