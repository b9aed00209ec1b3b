import { screen } from '@testing-library/react-native';

import { advanceTime, buildClock, buildPlay, renderConsole } from './support/renderConsole';

const CLOCK_REMINDER = 'The clock isn’t running.';

describe('a stopped clock', () => {
  function renderWithShots(shotCount: number) {
    const shot = { ...buildPlay('fg2_made', 'home-12'), period: 1, clockSec: 300 };
    const plays = Array.from({ length: shotCount }, () => shot);
    return renderConsole({ game: { clock: buildClock(1, 300) }, plays });
  }

  test('needs no reminder after one shot', async () => {
    await renderWithShots(1);

    expect(screen.queryByText(CLOCK_REMINDER)).not.toBeOnTheScreen();
  });

  test('can be started from the reminder that follows a second shot', async () => {
    const driver = await renderWithShots(2);

    await driver.tap('Start it');

    expect(screen.getByRole('button', { name: /^Stop clock/ })).toBeOnTheScreen();
    expect(screen.queryByText(CLOCK_REMINDER)).not.toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  async function renderWithExpiredSession() {
    const driver = await renderConsole();
    driver.server.failure = { status: 401, body: { errorCode: 'unauthorized', message: '' } };
    await driver.tap(/^Timeout, Northside/);
    await advanceTime(1000);
    return driver;
  }

  test('is reported in the prompt bar, so that no button moves', async () => {
    await renderWithExpiredSession();

    expect(screen.getByTestId('prompt')).toHaveTextContent(/Your sign-in has run out/);
  });

  test('gives way to the play in progress', async () => {
    const driver = await renderWithExpiredSession();

    await driver.tap('Foul');

    expect(screen.getByTestId('prompt')).toHaveTextContent('Who fouled?');
  });
});

describe('between free throws', () => {
  test('Undo offers the action before it', async () => {
    const driver = await renderConsole();
    for (const name of ['Free throw', /^Made: #12 /, /^Made: #12 /]) await driver.tap(name);

    await driver.tap(/^Undo: /);

    expect(screen.getByRole('button', { name: 'Undo that too' })).toBeOnTheScreen();
  });

  test('a reminder without a button keeps Done, so that Made and Miss do not move', async () => {
    const plays = Array.from({ length: 5 }, () => buildPlay('foul', 'away-5'));
    const game = { tracksSubstitutions: false };
    const driver = await renderConsole({ windowSize: 'phone', game, plays });

    for (const name of ['Free throw', /^#12 /]) await driver.tap(name);

    expect(screen.getAllByRole('button', { name: /^(Made|Miss|Done)$/ })).toHaveLength(3);
  });

  test('a phone keeps Made and Miss beside a foul-out', async () => {
    const plays = Array.from({ length: 5 }, () => buildPlay('foul', 'away-5'));
    const driver = await renderConsole({ windowSize: 'phone', plays });

    for (const name of ['Free throw', /^#12 /]) await driver.tap(name);

    expect(screen.getAllByRole('button', { name: /^(Made|Miss|Sub out)$/ })).toHaveLength(3);
  });
});
