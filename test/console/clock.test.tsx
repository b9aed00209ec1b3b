import { screen } from '@testing-library/react-native';

import * as AppTextModule from '@/components/ui/AppText';

import {
  advanceTime,
  buildClock,
  buildPlay,
  renderConsole,
  type ConsoleDriver,
} from './support/renderConsole';

const HOME_BASKET = buildPlay('fg2_made', 'home-12');

async function typeClock(driver: ConsoleDriver, digits: string) {
  await driver.tap('Set clock');
  for (const digit of digits) await driver.tap(digit);
}

describe('clock', () => {
  test('a stopped clock holds the time that was left', async () => {
    const driver = await renderConsole({ game: { clock: buildClock(1, 300) } });

    await driver.tap(/^Start clock/);
    await advanceTime(10_000);
    await driver.tap(/^Stop clock/);
    await advanceTime(10_000);

    expect(screen.getByText('4:50')).toBeOnTheScreen();
  });

  test('the clock is right after 3 minutes in the background', async () => {
    const driver = await renderConsole({ game: { clock: buildClock(1, 300) } });
    await driver.tap(/^Start clock/);

    // No timer fires while the app is suspended.
    jest.setSystemTime(Date.now() + 180_000);
    await advanceTime(200);

    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });

  test('a tick re-renders only the clock', async () => {
    const driver = await renderConsole({ game: { clock: buildClock(1, 300) } });
    await driver.tap(/^Start clock/);
    const renderText = jest.spyOn(AppTextModule, 'AppText');
    // Lets the upload of the clock change finish.
    await advanceTime(1500);
    renderText.mockClear();

    await advanceTime(1000);

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['4:58']);
    renderText.mockRestore();
  });

  test('typed digits set the clock', async () => {
    const driver = await renderConsole();

    await typeClock(driver, '142');
    await driver.tap('Set clock');

    expect(screen.getByText('1:42')).toBeOnTheScreen();
  });

  test.each(['801', '175'])('the digits %s cannot be set in an 8 minute period', async (digits) => {
    const driver = await renderConsole();

    await typeClock(driver, digits);

    expect(screen.getAllByRole('button', { name: 'Set clock' }).at(-1)).toBeDisabled();
  });

  test('a timeout stops the clock', async () => {
    const driver = await renderConsole();
    await driver.tap(/^Start clock/);

    await driver.tap(/^Timeout, Northside Hawks/);

    expect(screen.getByRole('button', { name: /^Start clock/ })).toBeOnTheScreen();
  });

  test('the prompt bar offers to end the period when time is up', async () => {
    const driver = await renderConsole({ game: { clock: buildClock(1, 2) } });

    await driver.tap(/^Start clock/);
    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'End 1st quarter' })).toBeOnTheScreen();
  });
});

describe('period end', () => {
  test('an agreed score starts the next period with a full clock', async () => {
    const driver = await renderConsole({ game: { clock: buildClock(1, 3) } });

    await driver.tap('End 1st');
    await driver.tap('Yes, go to 2nd quarter');

    expect(await driver.getPlayNames()).toEqual(['period_end']);
    expect(driver.server.game.clock).toMatchObject({ period: 2, clockSec: 480, isRunning: false });
  });

  test('a difference from the scoreboard is an adjustment in the period that ended', async () => {
    const driver = await renderConsole({ plays: [HOME_BASKET] });

    await driver.tap('End 1st');
    await driver.tap('Decrease score, Northside Hawks');
    await driver.tap('Adjust and go to 2nd quarter');

    expect(await driver.getNewPlays()).toMatchObject([
      { type: 'score_adjustment', teamId: 'home', pointDelta: -1, period: 1 },
      { type: 'period_end', period: 1 },
    ]);
  });

  test('a tie after regulation goes to an overtime of its own length', async () => {
    const driver = await renderConsole({ game: { clock: buildClock(4, 30) } });

    await driver.tap('End 4th');
    await driver.tap('Yes, go to overtime');

    expect(screen.getByRole('button', { name: 'Start clock, Overtime' })).toHaveTextContent(/4:00/);
  });

  test('a lead after regulation opens Finalize', async () => {
    const driver = await renderConsole({
      game: { clock: buildClock(4, 30) },
      plays: [HOME_BASKET],
    });

    await driver.tap('End 4th');
    await driver.tap('Yes, finish game');

    expect(driver.getPathname()).toBe('/score/game-1/finalize');
  });

  test('a game without a clock can return to an earlier period', async () => {
    const driver = await renderConsole({ game: { tracksClock: false, clock: buildClock(2, 480) } });

    for (const name of ['More', 'Set period', 'Decrease period', 'Set period'])
      await driver.tap(name);

    expect(screen.getByRole('button', { name: 'End period, 1st quarter' })).toBeOnTheScreen();
  });

  test('a game without a clock ends its periods from the header', async () => {
    const driver = await renderConsole({ windowSize: 'phone', game: { tracksClock: false } });

    await driver.tap('End period, 1st quarter');
    await driver.tap('Yes, go to 2nd quarter');

    expect(screen.getByRole('button', { name: 'End period, 2nd quarter' })).toBeOnTheScreen();
  });
});
