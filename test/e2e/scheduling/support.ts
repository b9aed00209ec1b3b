import type { Locator, Page } from '@playwright/test';

import { createEvent, createOrganization, createTeam } from '@/dev/api/builders';
import { getData, type ApiUser, type Schemas } from '@/dev/api/client';

export async function createClub(operator: ApiUser) {
  const { id: organizationId } = await createOrganization(operator);
  const team = await createTeam(operator, { organizationId, name: 'Northside Hawks' });
  return { organizationId, team };
}

export async function createClubEvent(
  operator: ApiUser,
  fields: Partial<Schemas['EventCreate']> = {},
) {
  const { organizationId } = await createClub(operator);
  return createEvent(operator, { organizationId, ...fields });
}

export function fetchGameRecord(operator: ApiUser, gameId: string) {
  const params = { path: { game_id: gameId } };
  return getData(operator.api.GET('/manage/games/{game_id}', { params }));
}

export async function fetchOnlyGame(operator: ApiUser, organizationId: string) {
  const params = { path: { organization_id: organizationId } };
  const { items } = await getData(
    operator.api.GET('/manage/organizations/{organization_id}/games', { params }),
  );
  const [game] = items;
  if (!game || items.length > 1) throw new Error(`Expected 1 game, found ${items.length}`);
  return fetchGameRecord(operator, game.id);
}

export function pressButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Presses a list row, whose name continues with its description. */
export function pressRow(page: Page, title: string) {
  return page.getByRole('button', { name: title }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function selectOption(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}
