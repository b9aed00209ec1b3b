import type { Page } from '@playwright/test';

import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import type { ApiUser } from '@/dev/api/client';
import { finalizeGame, sendPlays } from '@/dev/api/plays';
import { buildPlayerPlay, createGameScenario } from '@/dev/api/scenario';
import {
  createStartedGame,
  disconnectApi,
  getButton,
  getLogRows,
  LENA,
  MAYA,
  reconnectApi,
  recordStat,
} from '@/test/e2e/sync/support';

import { defineScreens, type Screen } from './support/defineScreens';

const LOGIN = 'table-official';

/** A tied game with a voided and a corrected play. */
async function createScoredGame(user: ApiUser): Promise<string> {
  const coachEmails = ['carla.mendes@example.com', 'assistant.coach@example.com'];
  const { game, home, away } = await createStartedGame(user, { home: { coachEmails } });
  const period = 4;
  const [, , shot, foul] = await sendPlays(user, game.id, [
    buildPlayerPlay(away, '5', 'fg3_made', { period: 2 }),
    buildPlayerPlay(away, '10', 'to', { period, clockSec: 151 }),
    buildPlayerPlay(home, '12', 'fg2_made', { period, clockSec: 135, x: 0.2, y: 0.4 }),
    buildPlayerPlay(home, '3', 'foul', { period, clockSec: 118 }),
  ]);
  await sendPlays(user, game.id, [
    { type: 'void', targetPlayId: foul?.id, period, clockSec: 118 },
    buildPlayerPlay(home, '12', 'fg3_made', {
      period,
      clockSec: 135,
      x: 0.1,
      y: 0.5,
      replacesPlayId: shot?.id,
    }),
  ]);
  return game.id;
}

async function openLog(page: Page, isTablet: boolean) {
  if (!isTablet) await getButton(page, 'Log').click();
}

function defineConsoleScreen(name: string, interact: Screen['interact']): Screen {
  return {
    name,
    login: LOGIN,
    minTargetSize: CONSOLE_TARGET_SIZE,
    path: async ({ user }) => `/score/${await createScoredGame(user)}`,
    interact,
  };
}

function defineCorrectionScreen(name: string, buttonName?: string): Screen {
  return defineConsoleScreen(name, async ({ page, isTablet }) => {
    await openLog(page, isTablet);
    await getLogRows(page, 'Corrected: #12').click();
    if (buttonName) await getButton(page, buttonName).click();
  });
}

const getGameId = (page: Page) => new URL(page.url()).pathname.split('/')[2] ?? '';

defineScreens([
  defineConsoleScreen('play-log', ({ page, isTablet }) => openLog(page, isTablet)),
  defineCorrectionScreen('correction'),
  defineCorrectionScreen('correction-player', 'Change player'),
  defineCorrectionScreen('correction-location', 'Change location'),
  defineCorrectionScreen('correction-insert', 'Insert a missed play after this'),
  defineConsoleScreen('correction-assist', async ({ page, isTablet }) => {
    await recordStat(page, 'Assist', { ...MAYA, jersey: '7' });
    await openLog(page, isTablet);
    await getLogRows(page, 'Corrected: #12').click();
    await getButton(page, 'Void this play').click();
    await getButton(page, 'Void the assist').waitFor();
  }),
  {
    name: 'late-starters',
    login: LOGIN,
    minTargetSize: CONSOLE_TARGET_SIZE,
    path: async ({ user }) => `/score/${(await createGameScenario(user)).game.id}`,
    async interact({ page, user }) {
      await page.getByRole('checkbox', { name: /^#5 / }).tap();
      await sendPlays(user, getGameId(page), [{ type: 'period_end', period: 1, clockSec: 480 }]);
      await getButton(page, 'Add them').waitFor();
    },
  },
  defineConsoleScreen('sync-offline', async ({ page }) => {
    await disconnectApi(page);
    await recordStat(page, 'Steal', MAYA);
    await getButton(page, /^Sync: Offline/).click();
  }),
  defineConsoleScreen('sync-sign-in', async ({ page }) => {
    const json = { errorCode: 'session_expired', message: 'Sign in again.' };
    await page.route('**/plays', (route) => route.fulfill({ status: 401, json }));
    await recordStat(page, 'Steal', MAYA);
    await getButton(page, /^Sync: Sign in/).waitFor();
  }),
  {
    ...defineConsoleScreen('final-needs-review', async ({ page, user }) => {
      await disconnectApi(page);
      await recordStat(page, 'Steal', MAYA);
      await recordStat(page, 'Foul', LENA);
      await finalizeGame(user, getGameId(page));
      await reconnectApi(page);
      await page.getByRole('heading', { name: 'Needs review' }).waitFor({ timeout: 30_000 });
    }),
    // The console gives way to the Finalize screen.
    minTargetSize: undefined,
  },
  {
    name: 'finalize',
    login: LOGIN,
    path: async ({ user }) => `/score/${await createScoredGame(user)}/finalize`,
    states: ['loading', 'error', 'offline', 'signed-out'],
  },
  {
    name: 'finalize-confirm',
    login: LOGIN,
    path: async ({ user }) => `/score/${await createScoredGame(user)}/finalize`,
    interact: ({ page }) => getButton(page, 'Finalize game').click(),
  },
  {
    name: 'finalize-not-started',
    login: LOGIN,
    path: async ({ user }) => `/score/${(await createGameScenario(user)).game.id}/finalize`,
  },
  {
    name: 'final-reopen',
    login: LOGIN,
    path: async ({ user }) => {
      const gameId = await createScoredGame(user);
      await finalizeGame(user, gameId);
      return `/score/${gameId}`;
    },
    interact: ({ page }) => getButton(page, 'Reopen game').click(),
  },
]);
