import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/services/playQueue/GameSync';

import { advanceTime, buildClock, buildPlay, renderConsole } from './support/renderConsole';

const STARTER_OFFER = 'The game began without your starters.';
const ADJUSTMENT_WARNING = /Check with the other scorer first/;

test('the period end sheet closes when the other scorer ends the period', async () => {
  const driver = await renderConsole({ game: { clock: buildClock(1, 3) } });
  await driver.tap('End 1st');

  driver.server.game.clock = buildClock(2, 480);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.queryByText(/Does the scoreboard agree/)).not.toBeOnTheScreen();
});

describe('a score adjustment', () => {
  test('warns that the other scorer may have unsent plays', async () => {
    const driver = await renderConsole();
    await driver.tap('End 1st');

    await driver.tap('Increase score, River City Storm');

    expect(screen.getByText(ADJUSTMENT_WARNING)).toBeOnTheScreen();
  });

  test('has no warning for a sole scorer', async () => {
    const driver = await renderConsole({ game: { tracksSubstitutions: false } });
    await driver.tap('End 1st');

    await driver.tap('Increase score, River City Storm');

    expect(screen.queryByText(ADJUSTMENT_WARNING)).not.toBeOnTheScreen();
  });
});

describe('starters chosen before the other scorer started the game', () => {
  async function renderLateStart() {
    const driver = await renderConsole({ hasStarted: false });
    await driver.tap(/^#5 /, 'checkbox');
    driver.server.addPlays([buildPlay('sub_in', 'home-12'), buildPlay('fg2_made', 'home-12')]);
    await advanceTime(POLL_INTERVAL_MS);
    return driver;
  }

  test('are added at the tip-off', async () => {
    const driver = await renderLateStart();

    await driver.tap('Add them');

    expect((await driver.getNewPlays()).slice(2)).toMatchObject([
      { type: 'sub_in', playerId: 'away-5', clockSec: 480, insertAfterPlayId: 'other-1' },
    ]);
  });

  test.each(['Add them', 'Skip'])('are not offered again after %s', async (buttonName) => {
    const driver = await renderLateStart();

    await driver.tap(buttonName);

    expect(screen.queryByText(STARTER_OFFER)).not.toBeOnTheScreen();
  });
});
