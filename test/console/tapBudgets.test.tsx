import { buildScorerGame } from '@/test/support/scorerGame';

import { renderConsole, type ConsoleDriver } from './support/renderConsole';

async function getOutcome(driver: ConsoleDriver) {
  return { tapCount: driver.getTapCount(), plays: await driver.getPlayNames() };
}

describe.each(['tabletLandscape', 'tabletPortrait'] as const)('on a %s', (windowSize) => {
  test('a located shot takes 2 taps', async () => {
    const driver = await renderConsole({ windowSize });

    driver.tapCourt('three');
    await driver.tap(/^Made: #12 /);

    expect(await getOutcome(driver)).toEqual({ tapCount: 2, plays: ['fg3_made home-12'] });
  });

  test('a shot with its assist takes 3 taps', async () => {
    const driver = await renderConsole({ windowSize });

    driver.tapCourt('layup');
    await driver.tap(/^Made: #12 /);
    await driver.tap(/^#3 Zoë K\., /);

    expect(await getOutcome(driver)).toEqual({
      tapCount: 3,
      plays: ['fg2_made home-12', 'ast home-3'],
    });
  });
});

describe('on a tablet', () => {
  test('a shot with its rebound takes 3 taps', async () => {
    const driver = await renderConsole();

    driver.tapCourt('layup');
    await driver.tap(/^Miss: #12 /);
    await driver.tap(/^#5 Nora B\., /);

    expect(await getOutcome(driver)).toEqual({
      tapCount: 3,
      plays: ['fg2_miss home-12', 'dreb away-5'],
    });
  });

  test.each([
    ['Rebound', 'dreb'],
    ['Assist', 'ast'],
    ['Steal', 'stl'],
    ['Block', 'blk'],
    ['Turnover', 'to'],
    ['Foul', 'foul'],
    ['Charge', 'charge'],
    ['Deflection', 'deflection'],
  ])('%s takes 2 taps', async (label, type) => {
    const driver = await renderConsole();

    await driver.tap(label);
    await driver.tap(/^#12 Maya R\., /);

    expect(await getOutcome(driver)).toEqual({ tapCount: 2, plays: [`${type} home-12`] });
  });

  test('two free throws take 3 taps', async () => {
    const driver = await renderConsole();

    await driver.tap('Free throw');
    await driver.tap(/^Miss: #12 /);
    await driver.tap(/^Made: #12 /);

    expect(await getOutcome(driver)).toEqual({
      tapCount: 3,
      plays: ['ft_miss home-12', 'ft_made home-12'],
    });
  });

  test('one substitution takes 4 taps', async () => {
    const driver = await renderConsole();

    await driver.tap('Subs, Northside Hawks');
    await driver.tap(/^#12 /, 'checkbox');
    await driver.tap(/^#15 /, 'checkbox');
    await driver.tap('Confirm substitution');

    expect(await getOutcome(driver)).toEqual({
      tapCount: 4,
      plays: ['sub_out home-12', 'sub_in home-15'],
    });
  });

  test('a timeout takes 1 tap, and its Undo 1 more', async () => {
    const driver = await renderConsole();

    await driver.tap(/^Timeout, Northside Hawks/);
    await driver.tap(/^Undo: /);

    expect(await getOutcome(driver)).toEqual({ tapCount: 2, plays: ['timeout home', 'void'] });
  });

  test('a bench player’s shot takes 2 taps when substitutions are not tracked', async () => {
    const driver = await renderConsole({ game: { tracksSubstitutions: false } });

    driver.tapCourt('layup');
    await driver.tap(/^Made: #15 /);

    expect(await getOutcome(driver)).toEqual({ tapCount: 2, plays: ['fg2_made home-15'] });
  });

  test.each([
    ['+1', 'ft_made'],
    ['+2', 'fg2_made'],
    ['+3', 'fg3_made'],
    ['Foul', 'foul'],
  ])('%s for an opponent without a roster takes 1 tap', async (label, type) => {
    const players = buildScorerGame().players.filter(({ teamId }) => teamId === 'home');
    const driver = await renderConsole({ game: { players } });

    await driver.tap(`${label}, River City Storm`);

    expect(await getOutcome(driver)).toEqual({ tapCount: 1, plays: [`${type} away`] });
  });
});

describe('on a phone', () => {
  test.each(['phone', 'smallPhone', 'phoneLandscape'] as const)(
    'a shot takes 3 taps in the %s layout',
    async (windowSize) => {
      const driver = await renderConsole({ windowSize });

      driver.tapCourt('three');
      await driver.tap(/^#12 Maya R\., /);
      await driver.tap('Made');

      expect(await getOutcome(driver)).toEqual({ tapCount: 3, plays: ['fg3_made home-12'] });
    },
  );

  test('two free throws take 4 taps', async () => {
    const driver = await renderConsole({ windowSize: 'phone' });

    await driver.tap('Free throw');
    await driver.tap(/^#12 Maya R\., /);
    await driver.tap('Miss');
    await driver.tap('Made');

    expect(await getOutcome(driver)).toEqual({
      tapCount: 4,
      plays: ['ft_miss home-12', 'ft_made home-12'],
    });
  });

  test('a team turnover takes 3 taps', async () => {
    const driver = await renderConsole({ windowSize: 'phone' });

    await driver.tap('Turnover');
    await driver.tap('Team play or timeout');
    await driver.tap('Team, Northside Hawks');

    expect(await getOutcome(driver)).toEqual({ tapCount: 3, plays: ['to home'] });
  });

  test('a stat without a button on a small phone takes 3 taps', async () => {
    const driver = await renderConsole({ windowSize: 'smallPhone' });

    await driver.tap('More');
    await driver.tap('Block');
    await driver.tap(/^#12 Maya R\., /);

    expect(await getOutcome(driver)).toEqual({ tapCount: 3, plays: ['blk home-12'] });
  });
});
