import { expect, type Page } from '@playwright/test';

import { signInLogin } from '@/dev/api/client';
import { TestStack } from '@/dev/stack/TestStack';

import { ConsolePage } from './support/ConsolePage';
import { TABLET } from './support/devices';
import { test as base } from './support/fixtures';
import { signIn } from './support/users';

const TEAM_NAME = 'Eastlake Elite';
const ROSTER_TEXT = '12 Maya Rivera\n3 Zoë Kim\n21 Imani Okafor\n7 Ava Walsh\n00 Lucía Peña';
const STARTERS = ['12', '3', '21', '7', '00'].map((jersey) => ({ jersey, teamName: TEAM_NAME }));

/** The other tests share one database, so an empty app needs a server of its own. */
const test = base.extend<{ emptyApiUrl: string }>({
  emptyApiUrl: [
    async ({ page }, provide) => {
      const stack = await TestStack.create();
      try {
        await stack.start();
        // Read-only, so that the address in the served page does not replace it.
        await page.addInitScript((value) => {
          Object.defineProperty(globalThis, 'TALLYHOOP_API_URL', { value });
        }, stack.apiUrl);
        await provide(stack.apiUrl);
      } finally {
        await stack.stop();
      }
    },
    { timeout: 120_000 },
  ],
});

test.use(TABLET);

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function createClubAndTeam(page: Page) {
  await pressButton(page, 'Create a club or school');
  await page.getByRole('textbox', { name: 'Club or school name' }).fill('Eastlake Basketball');
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Team name' }).fill(TEAM_NAME);
  await pressButton(page, 'Create team');
}

async function importRoster(page: Page) {
  await pressButton(page, 'Roster, to do');
  await pressButton(page, 'Import');
  await page.getByRole('textbox', { name: 'Paste your roster' }).fill(ROSTER_TEXT);
  await pressButton(page, 'Review');
  await pressButton(page, 'Import 5 players');
  await page.getByRole('heading', { name: 'Roster', exact: true }).waitFor();
  await pressButton(page, 'Back');
}

async function scheduleGame(page: Page) {
  await pressButton(page, 'First game, to do');
  await page.getByRole('textbox', { name: 'Away team' }).fill('Harbor Heat');
  await pressButton(page, 'Schedule game');
}

async function recordFirstBasket(page: Page) {
  const consolePage = new ConsolePage(page);
  await pressButton(page, `Score Harbor Heat at ${TEAM_NAME}`);
  await consolePage.togglePlayers(STARTERS);
  await consolePage.tap('Start game');
  await consolePage.recordShot({ jersey: '12', teamName: TEAM_NAME }, { value: 2, isMade: true });
  await consolePage.getButton('Sync: All plays sent').waitFor();
}

test('acceptance check 12: from an empty app, the first play puts the game on Home under live', async ({
  page,
  emptyApiUrl,
}) => {
  await signIn(page, await signInLogin(emptyApiUrl, 'operator'));
  await page.goto('/');
  await expect(page.getByText('No live games right now')).toBeVisible();

  await page.getByRole('tab', { name: 'Manage' }).click();
  await createClubAndTeam(page);
  await importRoster(page);
  await scheduleGame(page);
  await recordFirstBasket(page);
  await page.goto('/');

  const liveCard = page.getByRole('button', { name: `Harbor Heat 0, ${TEAM_NAME} 2, live` });
  await expect(liveCard.first()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Live now' })).toBeVisible();
});
