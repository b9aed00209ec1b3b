import type { Page } from '@playwright/test';

import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import type { ApiUser } from '@/dev/api/client';
import { sendPlays } from '@/dev/api/plays';
import { createGameScenario, type ScenarioOptions } from '@/dev/api/scenario';
import { simulatePlays } from '@/dev/demo/simulatePlays';
import { ConsolePage } from '@/test/e2e/support/ConsolePage';

import { ALL_STATES, defineScreens, type Screen } from './support/defineScreens';

const LOGIN = 'console-scorer';
const SHOOTER_NAME = /^#\d+.*, Northside Hawks($|, \d+ point)/;

type Interaction = (consolePage: ConsolePage, isTablet: boolean) => Promise<unknown>;

function buildScheduledGamePath(options?: ScenarioOptions) {
  return async ({ user }: { user: ApiUser }) =>
    `/score/${(await createGameScenario(user, options)).game.id}`;
}

async function buildLiveGamePath({ user }: { user: ApiUser }) {
  const scenario = await createGameScenario(user);
  await sendPlays(user, scenario.game.id, simulatePlays(scenario, { progress: 0.9 }));
  return `/score/${scenario.game.id}`;
}

function buildLiveScreen(name: string, interaction: Interaction): Screen {
  return {
    name: `console-${name}`,
    path: buildLiveGamePath,
    login: LOGIN,
    minTargetSize: CONSOLE_TARGET_SIZE,
    interact: ({ page, isTablet }) => interaction(new ConsolePage(page), isTablet),
  };
}

function buildMenuScreen(name: string, itemName: string | RegExp): Screen {
  return buildLiveScreen(name, (consolePage) => consolePage.tap('More', itemName));
}

async function startWithoutSubstitutions({ page }: { page: Page }) {
  await page.getByRole('switch', { name: 'Track substitutions' }).tap();
  await new ConsolePage(page).tap('Start game');
}

defineScreens([
  { name: 'console-start', path: buildScheduledGamePath(), login: LOGIN },
  {
    name: 'console',
    path: buildLiveGamePath,
    login: LOGIN,
    states: ALL_STATES,
    minTargetSize: CONSOLE_TARGET_SIZE,
  },
  {
    name: 'console-without-opponent-roster',
    path: buildScheduledGamePath({ away: { players: [] } }),
    login: LOGIN,
    minTargetSize: CONSOLE_TARGET_SIZE,
    interact: startWithoutSubstitutions,
  },
  {
    name: 'console-not-assigned',
    path: ({ demo }) => `/score/${demo.liveGame.id}`,
    login: 'follower',
  },
  buildLiveScreen('shot', async (consolePage, isTablet) => {
    await consolePage.tapCourt(3);
    if (!isTablet) await consolePage.tap(SHOOTER_NAME);
  }),
  buildLiveScreen('assist-prompt', async (consolePage, isTablet) => {
    await consolePage.tapCourt(3);
    await consolePage.tap(...(isTablet ? [/^Made: #.*, Northside Hawks/] : [SHOOTER_NAME, 'Made']));
  }),
  buildLiveScreen('foul', (consolePage) => consolePage.tap('Foul')),
  buildLiveScreen('substitution', (consolePage) => consolePage.tap(/^Subs/)),
  buildLiveScreen('add-player', (consolePage) => consolePage.tap(/^Subs/, /^Add player/, '8')),
  buildLiveScreen('box-score', (consolePage) => consolePage.tap('Box score')),
  buildLiveScreen('menu', (consolePage) => consolePage.tap('More')),
  buildMenuScreen('set-clock', 'Set clock'),
  buildMenuScreen('period-end', /^End /),
  buildMenuScreen('fix-score', 'Fix score'),
  buildLiveScreen('fix-score-warning', (consolePage) =>
    consolePage.tap('More', 'Fix score', /^Increase score, North/),
  ),
  buildLiveScreen('set-period', async (consolePage) => {
    await consolePage.tap('More', 'Tracking');
    await consolePage.page.getByRole('switch', { name: 'Run the clock' }).tap();
    await consolePage.tap('Close', 'More', 'Set period');
  }),
  buildLiveScreen('free-throw', async (consolePage, isTablet) => {
    await consolePage.tap('Free throw');
    await consolePage.tap(...(isTablet ? [/^Miss: #.*, Northside Hawks/] : [SHOOTER_NAME, 'Miss']));
  }),
  buildMenuScreen('rosters', 'Rosters'),
  buildMenuScreen('tracking', 'Tracking'),
  buildMenuScreen('exit', 'Exit'),
]);
