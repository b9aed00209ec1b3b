import { expect, type Page } from '@playwright/test';

import { getData, type ApiUser } from '@/dev/api/client';
import { fetchGameLog, sendPlays } from '@/dev/api/plays';
import { buildStarterPlays, createGameScenario, type ScenarioOptions } from '@/dev/api/scenario';

import { ConsolePage, type ConsolePlayer } from '../support/ConsolePage';
import { getTestStack } from '../support/testStack';
import { signIn } from '../support/users';

const STARTER_PLAY_COUNT = 10;

export const MAYA: ConsolePlayer = { jersey: '12', teamName: 'Northside Hawks' };
export const LENA: ConsolePlayer = { jersey: '5', teamName: 'River City Storm' };

/** Creates a live game whose log holds only the starters. */
export async function createStartedGame(operator: ApiUser, options?: ScenarioOptions) {
  const scenario = await createGameScenario(operator, options);
  await sendPlays(operator, scenario.game.id, buildStarterPlays(scenario));
  return scenario;
}

export async function openConsole(page: Page, user: ApiUser, gameId: string): Promise<void> {
  await signIn(page, user);
  await page.goto(`/score/${gameId}`);
  await expectSyncState(page, 'All plays sent');
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getLogRows(page: Page, text: string | RegExp) {
  return page.getByRole('group', { name: 'Play log' }).getByRole('button', { name: text });
}

export async function expectSyncState(page: Page, label: string): Promise<void> {
  await expect(getButton(page, `Sync: ${label}`)).toBeVisible({ timeout: 30_000 });
}

export async function expectScore(page: Page, teamName: string, points: number): Promise<void> {
  await expect(page.getByRole('group', { name: `${teamName}: ${points},` })).toBeVisible();
}

export function recordStat(page: Page, stat: string, player: ConsolePlayer): Promise<void> {
  return new ConsolePage(page).recordStat(stat, player);
}

export function recordTwo(page: Page, player: ConsolePlayer): Promise<void> {
  return new ConsolePage(page).recordShot(player, { value: 2, isMade: true });
}

/** Cuts off the API and leaves the app's own files, which a phone has installed, reachable. */
export async function disconnectApi(page: Page): Promise<void> {
  await page.route(`${getTestStack().apiUrl}/**`, (route) => route.abort('internetdisconnected'));
}

export function reconnectApi(page: Page): Promise<void> {
  return page.unroute(`${getTestStack().apiUrl}/**`);
}

/** The types of the server's plays after the starters, in order of arrival. */
export async function fetchStoredTypes(user: ApiUser, gameId: string): Promise<string[]> {
  const { plays } = await fetchGameLog(user, gameId);
  return plays.slice(STARTER_PLAY_COUNT).map((play) => play.type);
}

export function fetchBoxScore(user: ApiUser, gameId: string) {
  const params = { path: { slug_or_id: gameId } };
  return getData(user.api.GET('/games/{slug_or_id}/box', { params }));
}
