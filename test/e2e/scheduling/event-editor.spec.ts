import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { ApiUser } from '@/dev/api/client';

import { test } from '../support/fixtures';
import { createUser, signIn } from '../support/users';
import { createClub, createClubEvent, fillField, pressButton, pressRow } from './support';

async function openNewEvent(page: Page, operator: ApiUser) {
  const { organizationId } = await createClub(operator);
  await signIn(page, operator);
  await page.goto(`/events/new?organizationId=${organizationId}`);
}

test('a new event gets the link that was suggested', async ({ page, operator }) => {
  const suffix = randomUUID().slice(0, 8);
  await openNewEvent(page, operator);

  await fillField(page, 'Event name', `Spring Jam ${suffix}`);
  await expect(page.getByText(`/e/spring-jam-${suffix}`)).toBeVisible();
  await pressButton(page, 'Create event');
  await pressButton(page, 'Public page');

  await expect(page).toHaveURL(`/e/spring-jam-${suffix}`);
});

test('a link that is taken is refused beside its field', async ({ page, operator }) => {
  const { slug } = await createClubEvent(operator, { slug: randomUUID().slice(0, 18) });
  await openNewEvent(page, operator);

  await fillField(page, 'Event name', 'Spring Jam');
  await fillField(page, 'Link name', slug);
  await pressButton(page, 'Create event');

  const message = `Another event already uses this link. Try “${slug}-2”.`;
  await expect(page.getByText(message)).toBeVisible();
});

test('numbered and named courts each get a row for their scorers', async ({ page, operator }) => {
  await openNewEvent(page, operator);

  await fillField(page, 'Event name', `Spring Jam ${randomUUID()}`);
  await pressButton(page, 'Add Court 1');
  await fillField(page, 'Court name', 'Main gym');
  await pressButton(page, 'Create event');
  await page.getByRole('radio', { name: 'Scorers' }).click();

  const courtRows = page.getByRole('button', { name: 'No scorer yet' });
  await expect(courtRows).toContainText(['Court 1', 'Main gym']);
});

test('a later first day takes the last day along', async ({ page, operator }) => {
  await openNewEvent(page, operator);

  await page.getByLabel('First day').fill('2090-03-04');

  await expect(page.getByLabel('Last day')).toHaveValue('2090-03-04');
});

test('full names stay off unless they are confirmed', async ({ page, operator }) => {
  await openNewEvent(page, operator);
  const fullNamesSwitch = page.getByRole('switch', { name: 'Publish full names' });

  await fullNamesSwitch.click();
  await expect(page.getByRole('dialog')).toContainText('Anyone, with no account, will see');
  await pressButton(page, 'Cancel');

  await expect(fullNamesSwitch).not.toBeChecked();
});

test('confirmed full names show on the event’s overview', async ({ page, operator }) => {
  const event = await createClubEvent(operator);
  await signIn(page, operator);
  await page.goto(`/events/${event.id}`);

  await pressRow(page, 'Edit event');
  await page.getByRole('switch', { name: 'Publish full names' }).click();
  await pressButton(page, 'Publish names');
  await pressButton(page, 'Save');

  await expect(page.getByText('Shows full names')).toBeVisible();
});

test('an invite code adds a team that the event can schedule', async ({ page, operator }) => {
  const event = await createClubEvent(operator);
  const { team } = await createClub(await createUser());
  await signIn(page, operator);
  await page.goto(`/events/${event.id}`);

  await page.getByRole('radio', { name: 'Teams' }).click();
  await fillField(page, 'Team invite code', team.inviteCode);
  await pressButton(page, 'Add team');

  await expect(page.getByText(team.name, { exact: true })).toBeVisible();
});

test('a deleted event leaves the portal', async ({ page, operator }) => {
  await createClubEvent(operator);
  await signIn(page, operator);
  await page.goto('/manage');
  await pressRow(page, 'Winter Showcase');
  await pressRow(page, 'Edit event');

  await pressRow(page, 'Delete event');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(page.getByText('Host a tournament or showcase')).toBeVisible();
});
