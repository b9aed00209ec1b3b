import { expect, type Page } from '@playwright/test';

import type { ApiUser } from '@/dev/api/client';

import { test } from '../support/fixtures';
import { signIn } from '../support/users';
import { createClubEvent, fillField, pressButton } from './support';

const HEADER = 'Date,Time,Court,Home,Away';
const FIRST_ROW = '2030-01-05,9:00 AM,Court 1,Northside Hawks,Eagles';

/** Two days of nine start times on four courts. */
function buildWeekendCsv(): string {
  const rows = ['2030-01-05', '2030-01-06'].flatMap((day) =>
    [9, 10, 11, 12, 13, 14, 15, 16, 17].flatMap((hour) =>
      [1, 2, 3, 4].map((court) => `${day},${hour}:00,Court ${court},Home ${court},Away ${court}`),
    ),
  );
  return [HEADER, ...rows].join('\n');
}

async function openImport(page: Page, operator: ApiUser) {
  const event = await createClubEvent(operator, { startDate: '2030-01-05', endDate: '2030-01-06' });
  await signIn(page, operator);
  await page.goto(`/events/${event.id}`);
  await pressButton(page, 'Import schedule');
}

async function reviewRows(page: Page, ...rows: string[]) {
  await fillField(page, 'Paste your schedule', [HEADER, ...rows].join('\n'));
  await pressButton(page, 'Review');
}

test('a pasted schedule is reviewed and then saved', async ({ page, operator }) => {
  await openImport(page, operator);

  await reviewRows(page, FIRST_ROW);
  await expect(page.getByText('1 team will be added by name only')).toBeVisible();
  await pressButton(page, 'Import 1 game');

  await expect(page.getByRole('button', { name: 'Score Eagles' })).toBeVisible();
});

test('a 72-game weekend takes one import', async ({ page, operator }) => {
  await openImport(page, operator);

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV' }).click();
  const file = {
    name: 'weekend.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(buildWeekendCsv()),
  };
  await (await fileChooser).setFiles(file);
  await pressButton(page, 'Import 72 games');

  await expect(page.getByRole('heading', { name: '72 games', exact: true })).toBeVisible();
});

test('a double-booked court is named by row, and the text is kept', async ({ page, operator }) => {
  await openImport(page, operator);

  await reviewRows(page, FIRST_ROW, '2030-01-05,9:00 AM,Court 1,Owls,Bears');

  await expect(page.getByText('Row 3', { exact: true })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Paste your schedule' })).toHaveValue(/Owls/);
});
