import { expect } from '@playwright/test';

import { lightColors } from '@/constants/colors';

import { ConsolePage } from '../support/ConsolePage';
import { PHONE, TABLET } from '../support/devices';
import { test } from '../support/fixtures';
import { createStartedGame, openConsole } from '../sync/support';

const LIVE_UPDATE_TIMEOUT_MS = 5000;

function toCssColor(hexColor: string): string {
  const channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
  return `rgb(${channels.join(', ')})`;
}

test.use(TABLET);

test('acceptance check 2: a three by #12 reaches a second device within 5 s, as a green play', async ({
  page,
  operator,
  openDevice,
}) => {
  const scenario = await createStartedGame(operator);
  const viewer = await openDevice(PHONE);
  await viewer.goto(`/g/${scenario.game.shareSlug}`);
  await viewer.getByRole('tab', { name: 'Plays' }).click();
  await openConsole(page, operator, scenario.game.id);
  const consolePage = new ConsolePage(page);

  await consolePage.tapCourt(3);
  await consolePage.tapResult({ jersey: '12', teamName: scenario.home.name }, true);

  const playLine = viewer.getByText('Maya R. makes a three');
  await expect(playLine).toBeVisible({ timeout: LIVE_UPDATE_TIMEOUT_MS });
  await expect(playLine).toHaveCSS('color', toCssColor(lightColors.green));
  await expect(viewer.getByLabel(/^River City Storm 0, Northside Hawks 3, live/)).toBeVisible();
});
