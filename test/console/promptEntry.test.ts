import { IDLE_ENTRY } from '@/store/entry/reduceEntry';

import {
  CANCEL,
  EXPIRE,
  LAYUP,
  LONG_SHOT,
  OFFENSIVE,
  runEvents,
  selectStat,
  tapMade,
  tapMiss,
  tapTarget,
} from './support/entryEvents';

describe('prompts', () => {
  const MAKE = [LAYUP, tapMade('home-12')];
  const MISS = [LAYUP, tapMiss('home-12')];

  test('a teammate tapped after a make gets the assist', () => {
    expect(runEvents([...MAKE, tapTarget('home-3')]).plays.at(-1)).toBe('ast home-3');
  });

  test.each(['home-12', 'away-5', 'home'])('%s cannot assist a make by home-12', (name) => {
    expect(runEvents([...MAKE, tapTarget(name)])).toMatchObject({
      isRefused: true,
      plays: ['fg2_made home-12'],
      entry: { mode: 'prompt' },
    });
  });

  test.each([
    ['home-3', 'oreb home-3'],
    ['away-5', 'dreb away-5'],
    ['away', 'dreb away'],
  ])('%s tapped after a home miss records %s', (name, expectedPlay) => {
    expect(runEvents([...MISS, tapTarget(name)]).plays.at(-1)).toBe(expectedPlay);
  });

  test.each([
    ['steal', 'to away-5'],
    ['turnover', 'stl away-5'],
  ] as const)(
    'an opponent tapped after a %s records %s and ends the play',
    (stat, expectedPlay) => {
      const { plays, entry } = runEvents([
        selectStat(stat),
        tapTarget('home-12'),
        tapTarget('away-5'),
      ]);

      expect([plays.at(-1), entry]).toEqual([expectedPlay, IDLE_ENTRY]);
    },
  );

  test.each([
    ['turnover', 'steal', ['to home-12', 'stl away-5']],
    ['steal', 'turnover', ['stl home-12', 'to away-5']],
  ] as const)(
    'a %s completed with the %s button is not asked for again',
    (first, second, plays) => {
      const events = [
        selectStat(first),
        tapTarget('home-12'),
        EXPIRE,
        selectStat(second),
        tapTarget('away-5'),
      ];

      expect(runEvents(events)).toMatchObject({ plays, entry: IDLE_ENTRY });
    },
  );

  test('an offensive foul completed with the Charge button is not asked for again', () => {
    const offensiveFoul = [selectStat('foul'), OFFENSIVE, tapTarget('home-12')];

    const { entry } = runEvents([...offensiveFoul, selectStat('charge'), tapTarget('away-5')]);

    expect(entry).toEqual(IDLE_ENTRY);
  });

  test('a steal directly after a completed steal asks for its own turnover', () => {
    const steal = [selectStat('steal'), tapTarget('home-12')];

    const { entry } = runEvents([...steal, tapTarget('away-5'), ...steal]);

    expect(entry).toMatchObject({ prompt: { kind: 'turnover' } });
  });

  test('a prompt does not block the next play', () => {
    const { plays } = runEvents([...MAKE, LONG_SHOT, tapMade('away-5')]);

    expect(plays).toEqual(['fg2_made home-12', 'fg3_made away-5']);
  });

  test('an expired prompt takes no answer', () => {
    expect(runEvents([...MAKE, EXPIRE, tapTarget('home-3')]).plays).toEqual(['fg2_made home-12']);
  });

  test('Undo closes the prompt of the play that it removes', () => {
    expect(runEvents([...MAKE, { type: 'undoTapped' }]).entry).toEqual(IDLE_ENTRY);
  });

  test('the rebound prompt resumes after a block', () => {
    const { plays } = runEvents([
      ...MISS,
      selectStat('block'),
      tapTarget('away-5'),
      tapTarget('home-3'),
    ]);

    expect(plays).toEqual(['fg2_miss home-12', 'blk away-5', 'oreb home-3']);
  });

  test('the assist prompt resumes after an and-one foul', () => {
    const { plays } = runEvents([
      ...MAKE,
      selectStat('foul'),
      tapTarget('away-5'),
      tapTarget('home-3'),
    ]);

    expect(plays).toEqual(['fg2_made home-12', 'foul away-5', 'ast home-3']);
  });

  test('the assist prompt resumes after a cancelled foul', () => {
    const { plays } = runEvents([...MAKE, selectStat('foul'), CANCEL, tapTarget('home-3')]);

    expect(plays.at(-1)).toBe('ast home-3');
  });

  test('a player tapped with nothing pending records nothing and shows a hint', () => {
    expect(runEvents([tapTarget('home-12')])).toMatchObject({ plays: [], entry: { mode: 'hint' } });
  });
});
