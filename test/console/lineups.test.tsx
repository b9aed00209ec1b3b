import { screen } from '@testing-library/react-native';

import { buildScorerGame } from '@/test/support/scorerGame';

import { buildPlay, renderConsole, type ConsoleDriver } from './support/renderConsole';

async function substitute(driver: ConsoleDriver, jerseys: string[]) {
  await driver.tap('Subs, Northside Hawks');
  for (const jersey of jerseys) await driver.tap(new RegExp(`^#${jersey}\\b`), 'checkbox');
  await driver.tap('Confirm substitution');
}

function getHomeJerseys(): string[] {
  const rows = screen.getAllByRole('button', { name: /^#\d+.*, Northside Hawks, \d+ point/ });
  return rows.map((row) => row.props.accessibilityLabel.match(/\d+/)[0]);
}

describe('before tip-off', () => {
  test('choosing starters sends nothing', async () => {
    const driver = await renderConsole({ hasStarted: false });

    await driver.tap(/^#12 /, 'checkbox');

    expect(await driver.getPlayNames()).toEqual([]);
  });

  test('Start game subs the starters in', async () => {
    const driver = await renderConsole({ hasStarted: false });
    await driver.tap(/^#12 /, 'checkbox');
    await driver.tap(/^#5 /, 'checkbox');

    await driver.tap('Start game');

    expect(await driver.getPlayNames()).toEqual(['sub_in home-12', 'sub_in away-5']);
  });

  test('a game started without substitutions shows the whole roster, with 0 and 00 distinct', async () => {
    const driver = await renderConsole({ hasStarted: false });
    await driver.tap('Track substitutions', 'switch');

    await driver.tap('Start game');

    expect(getHomeJerseys()).toEqual(['12', '3', '7', '21', '00', '0', '15']);
  });
});

describe('substitutions', () => {
  test('replacing all five players is one action and one Undo', async () => {
    const extraPlayers = ['40', '41', '42'].map((jersey) => ({
      id: `home-${jersey}`,
      teamId: 'home',
      jersey,
      displayName: `#${jersey}`,
      isRemoved: false,
    }));
    const driver = await renderConsole({
      game: { players: [...buildScorerGame().players, ...extraPlayers] },
    });
    await driver.tap('Subs, Northside Hawks');
    await driver.tap('All out');
    for (const name of [/^#0 /, /^#15 /, /^#40/, /^#41/, /^#42/])
      await driver.tap(name, 'checkbox');
    await driver.tap('Confirm substitution');
    expect(getHomeJerseys()).toEqual(['0', '15', '40', '41', '42']);

    await driver.tap(/^Undo: /);

    expect(getHomeJerseys()).toEqual(['12', '3', '7', '21', '00']);
  });

  test('a player who subs in and out between free throws leaves five on court', async () => {
    const driver = await renderConsole();

    await substitute(driver, ['3', '15']);
    await substitute(driver, ['15', '3']);

    expect(getHomeJerseys()).toEqual(['12', '3', '7', '21', '00']);
  });

  test('Free throw stays selected across a substitution', async () => {
    const driver = await renderConsole();
    await driver.tap('Free throw');
    await driver.tap(/^Made: #12 /);

    await substitute(driver, ['3', '15']);

    expect(screen.getByRole('button', { name: /^Made: #12 / })).toBeOnTheScreen();
  });

  test.each([
    [4, '3'],
    [6, '15'],
  ])('a substitution that leaves %i on court is flagged', async (onCourtCount, jersey) => {
    const driver = await renderConsole();

    await substitute(driver, [jersey]);

    expect(screen.getByText(`${onCourtCount} on court for Northside Hawks.`)).toBeOnTheScreen();
  });

  test('Undo of a false substitution clears the flag', async () => {
    const driver = await renderConsole();
    await substitute(driver, ['15']);

    await driver.tap(/^Undo: /);

    expect(screen.queryByText(/6 on court/)).not.toBeOnTheScreen();
  });

  test('the flag opens that team’s substitutions in one tap', async () => {
    const driver = await renderConsole({ plays: [buildPlay('sub_out', 'home-3')] });

    await driver.tap('Fix lineup');

    expect(screen.getByRole('tab', { name: 'Northside Hawks' })).toBeSelected();
  });
});

describe('roster changes while offline', () => {
  test('an added player can be credited, and is uploaded before their play', async () => {
    const driver = await renderConsole({ game: { tracksSubstitutions: false } });
    driver.server.failure = 'networkError';
    await driver.tap('Roster, Northside Hawks');
    for (const name of [/^Add player/, '4', '2', 'Add to roster', 'Close']) await driver.tap(name);
    await driver.tap('Steal');
    await driver.tap(/^#42, /);

    await driver.reconnect();

    const addedPlayer = driver.server.game.players.find(({ jersey }) => jersey === '42');
    expect(await driver.getPlayNames()).toEqual([`stl ${addedPlayer?.id}`]);
  });

  test('a changed jersey shows at once', async () => {
    const driver = await renderConsole({ game: { tracksSubstitutions: false } });
    driver.server.failure = 'networkError';
    await driver.tap('Roster, Northside Hawks');

    for (const name of [/^#12 /, '4', '2', 'Save jersey', 'Close']) await driver.tap(name);

    expect(screen.getByRole('button', { name: /^#42 Maya R\./ })).toBeOnTheScreen();
  });

  test('a new player cannot take a teammate’s jersey', async () => {
    const driver = await renderConsole();
    await driver.tap('Subs, Northside Hawks');

    for (const name of [/^Add player/, '1', '2']) await driver.tap(name);

    expect(screen.getByRole('button', { name: 'Add to roster' })).toBeDisabled();
  });
});
