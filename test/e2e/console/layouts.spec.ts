import { expect, type Page } from '@playwright/test';

import { CONSOLE_TARGET_SIZE } from '@/constants/console';

import { ConsolePage } from '../support/ConsolePage';
import { test } from '../support/fixtures';
import { createStartedGame, openConsole } from '../sync/support';

const VIEWPORTS = [
  { width: 1024, height: 768 },
  { width: 744, height: 1089 },
  { width: 390, height: 763 },
  { width: 360, height: 640 },
  { width: 640, height: 360 },
];

/** The boxes of the console's controls. Rows of the log, which are list items, are left out. */
function getTargets(page: Page) {
  return page
    .getByRole('button', { name: /^(?!.*(comes in|steal\b))/ })
    .evaluateAll((buttons) =>
      buttons.map((button) => button.getBoundingClientRect().toJSON() as DOMRect),
    );
}

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test('every target is 64 pt or more, on screen, and stays in position after a play', async ({
      page,
      operator,
    }) => {
      const scenario = await createStartedGame(operator);
      await openConsole(page, operator, scenario.game.id);
      const consolePage = new ConsolePage(page);
      const player = { jersey: '12', teamName: scenario.home.name };
      await consolePage.getPlayerButton(player).waitFor();
      const targets = await getTargets(page);

      await consolePage.tap('Steal');
      await consolePage.tapPlayer(player);
      await consolePage.getButton(/^Undo: Steal/).waitFor();

      expect(
        targets.filter(({ width, height }) => Math.min(width, height) < CONSOLE_TARGET_SIZE),
      ).toEqual([]);
      expect(
        targets.filter(({ right, bottom }) => right > viewport.width || bottom > viewport.height),
      ).toEqual([]);
      expect(await getTargets(page)).toEqual(targets);
    });
  });
}
