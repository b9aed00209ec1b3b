import { expect, type Page } from '@playwright/test';

import { createGame } from '@/dev/api/builders';
import type { ApiUser } from '@/dev/api/client';

import { test } from '../support/fixtures';
import { signIn } from '../support/users';
import { createClubEvent, pressButton } from './support';

const AWAY_TEAM_NAMES = ['Bears', 'Eagles', 'Foxes', 'Lions', 'Owls', 'Pool A winner'];

async function openEvent(page: Page, operator: ApiUser) {
  const { id: eventId, organizationId } = await createClubEvent(operator);
  for (const name of AWAY_TEAM_NAMES) {
    const opponents = { homeOpponent: { name: 'Hosts' }, awayOpponent: { name } };
    await createGame(operator, { organizationId, eventId, ...opponents });
  }
  await signIn(page, operator);
  await page.goto(`/events/${eventId}`);
}

test('searching an event’s games leaves those of one team', async ({ page, operator }) => {
  await openEvent(page, operator);

  await page.getByRole('searchbox', { name: 'Find a team’s games' }).fill('owl');

  await expect(page.getByRole('button', { name: /^Score / })).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Score Owls at Hosts' })).toBeVisible();
});

test('a placeholder team is replaced by another team of the event', async ({ page, operator }) => {
  await openEvent(page, operator);
  await pressButton(page, 'Edit Pool A winner at Hosts');
  await pressButton(page, 'Choose away team');

  await pressButton(page.getByRole('dialog'), 'Eagles');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Score Eagles at Hosts' })).toHaveCount(2);
});
