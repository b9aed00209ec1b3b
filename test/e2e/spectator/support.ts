import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getData, type ApiUser, type Schemas } from '@/dev/api/client';
import { sendPlays } from '@/dev/api/plays';
import {
  buildPlayerPlay,
  buildStarterPlays,
  createGameScenario,
  getPlayer,
  type GameScenario,
  type ScenarioOptions,
} from '@/dev/api/scenario';

/** Tests share one database, so a name that a test searches for must be its own. */
export function createUniqueName(name: string): string {
  return `${name} ${randomBytes(3).toString('hex')}`;
}

/** A live game at 0–5: Maya Rivera (#12) made a three and Jordan Kim (#7) a two in the paint. */
export async function createLiveGame(operator: ApiUser, options: ScenarioOptions = {}) {
  const scenario = await createGameScenario(operator, options);
  await sendPlays(operator, scenario.game.id, [
    ...buildStarterPlays(scenario),
    buildPlayerPlay(scenario.home, '12', 'fg3_made', { x: 0.5, y: 0.7 }),
    buildPlayerPlay(scenario.home, '7', 'fg2_made', { x: 0.5, y: 0.2 }),
  ]);
  return scenario;
}

export function scoreHomeThree(operator: ApiUser, { game, home }: GameScenario) {
  return sendPlays(operator, game.id, [buildPlayerPlay(home, '12', 'fg3_made')]);
}

export function setPrivacyMode(
  operator: ApiUser,
  { home }: GameScenario,
  jersey: string,
  privacyMode: Schemas['PrivacyMode'],
) {
  const params = { path: { player_id: getPlayer(home, jersey).id } };
  return getData(
    operator.api.PUT('/players/{player_id}/privacy', { params, body: { privacyMode } }),
  );
}

export function getScoreHeader(page: Page, homeScore: number) {
  return page.getByLabel(`River City Storm 0, Northside Hawks ${homeScore}, live`);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
