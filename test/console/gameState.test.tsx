import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { BackHandler } from 'react-native';

import { PROMPT_TIMEOUT_MS } from '@/constants/console';
import { HIGH_SCHOOL_RULES } from '@/test/support/scorerGame';

import { advanceTime, buildPlay, renderConsole } from './support/renderConsole';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

function buildFouls(playerId: string, foulCount: number) {
  return Array.from({ length: foulCount }, () => buildPlay('foul', playerId));
}

afterEach(() => jest.clearAllMocks());

describe('prompts', () => {
  test('a prompt expires after a few seconds', async () => {
    const driver = await renderConsole();
    driver.tapCourt('layup');
    await driver.tap(/^Made: #12 /);
    expect(screen.getByText(/^Assist\?/)).toBeOnTheScreen();

    await advanceTime(PROMPT_TIMEOUT_MS);

    expect(screen.queryByText(/^Assist\?/)).not.toBeOnTheScreen();
  });

  test('a player tap with nothing pending shows a hint and an error haptic', async () => {
    const driver = await renderConsole();

    await driver.tap(/^#12 Maya R\., /);

    expect(screen.getByText('First tap the court or a stat, then the player.')).toBeOnTheScreen();
    expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Error);
  });

  test('after a free throw, only its shooter’s row can score the next one', async () => {
    const driver = await renderConsole();
    await driver.tap('Free throw');
    await driver.tap(/^Miss: #12 /);

    await advanceTime(PROMPT_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: /^Made: / })).toHaveAccessibleName(/#12 /);
  });

  test('a recorded play is confirmed by a haptic', async () => {
    const driver = await renderConsole();

    await driver.tap('Steal');
    await driver.tap(/^#12 Maya R\., /);

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  test('after an Undo, the prompt bar undoes the action before it too', async () => {
    const driver = await renderConsole();
    driver.tapCourt('layup');
    await driver.tap(/^Made: #12 /);
    await driver.tap(/^#3 Zoë K\., /);
    await driver.tap(/^Undo: Assist/);

    await driver.tap('Undo that too');

    expect(screen.getByLabelText(/^Northside Hawks: 0,/)).toBeOnTheScreen();
  });
});

describe('fouls and timeouts', () => {
  test('the fifth team foul puts the opponent in the bonus', async () => {
    await renderConsole({ plays: [...buildFouls('home-12', 3), ...buildFouls('home-3', 2)] });

    expect(screen.getByLabelText('River City Storm: 0, team fouls 0, bonus')).toBeOnTheScreen();
  });

  test('the one-and-one follows the game’s rules', async () => {
    const rules = { ...HIGH_SCHOOL_RULES, oneAndOneFoulCount: 2 };

    await renderConsole({ game: { rules }, plays: buildFouls('home-12', 2) });

    expect(screen.getByText(/1-AND-1/)).toBeOnTheScreen();
  });

  test('a phone marks a player who is one foul from fouling out', async () => {
    await renderConsole({ windowSize: 'phone', plays: buildFouls('home-12', 4) });

    expect(screen.getByRole('button', { name: /^#12 Maya R\., / })).toHaveTextContent(/4F/);
  });

  test('a technical counts toward fouling out', async () => {
    const driver = await renderConsole({ plays: buildFouls('home-12', 4) });

    for (const name of ['Foul', 'Technical', /^#12 Maya R\., /]) await driver.tap(name);

    expect(screen.getByText('#12 Maya R. has fouled out.')).toBeOnTheScreen();
  });

  test('a timeout lowers the count that is left', async () => {
    const driver = await renderConsole();

    await driver.tap('Timeout, Northside Hawks, 5 left');

    expect(
      screen.getByRole('button', { name: 'Timeout, Northside Hawks, 4 left' }),
    ).toBeOnTheScreen();
  });
});

test('the box score is one tap away and includes unsent plays', async () => {
  const driver = await renderConsole();
  driver.server.failure = 'networkError';
  driver.tapCourt('three');
  await driver.tap(/^Made: #12 /);

  await driver.tap('Box score');

  expect(screen.getByLabelText(/^Totals.* 3 points/)).toBeOnTheScreen();
});

describe('leaving', () => {
  async function renderWithBackButton() {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const driver = await renderConsole();
    // The system calls the newest listener first, until one handles the press.
    const getListeners = () => addListener.mock.calls.map(([, listener]) => listener).reverse();
    const pressBack = () =>
      act(
        () =>
          void getListeners().some((listener) =>
            listener({ type: 'hardwareBackPress', timeStamp: 0 }),
          ),
      );
    return { ...driver, pressBack };
  }

  test('Android back cancels the play in progress', async () => {
    const driver = await renderWithBackButton();
    driver.tapCourt('layup');

    driver.pressBack();

    expect(screen.getByText('Tap the court for a shot, or pick a stat')).toBeOnTheScreen();
  });

  test('Android back with nothing pending asks before leaving', async () => {
    const driver = await renderWithBackButton();

    driver.pressBack();

    expect(screen.getByText('Leave the console?')).toBeOnTheScreen();
  });

  test.each([
    ['tabletLandscape', 'Exit'],
    ['tabletLandscape', 'More'],
    ['smallPhone', 'Menu'],
  ] as const)('in the %s layout, %s offers to finish the game', async (windowSize, buttonName) => {
    const driver = await renderConsole({ windowSize });

    await driver.tap(buttonName);
    await driver.tap('Finish game');

    expect(driver.getPathname()).toBe('/score/game-1/finalize');
  });

  test('a final game opens its read-only summary', async () => {
    const driver = await renderConsole({ game: { status: 'final' } });

    expect(driver.getPathname()).toBe('/score/game-1/finalize');
  });
});
