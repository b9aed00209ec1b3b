import {
  CANCEL,
  EXPIRE,
  FREE_THROW,
  LAYUP,
  LONG_SHOT,
  runEvents,
  selectStat,
  tapMade,
  tapMiss,
  tapTarget,
  TECHNICAL,
} from './support/entryEvents';

describe('shots', () => {
  test('a shot records the tapped location', () => {
    const { actions } = runEvents([LAYUP, tapMade('home-12')]);

    expect(actions).toEqual([
      [{ type: 'fg2_made', teamId: 'home', playerId: 'home-12', x: 0.5, y: 0.15 }],
    ]);
  });

  test('a tap beyond the arc is a three', () => {
    expect(runEvents([LONG_SHOT, tapMiss('home-12')]).plays).toEqual(['fg3_miss home-12']);
  });

  test('the override turns a three into a two', () => {
    const { plays } = runEvents([LONG_SHOT, { type: 'shotValueToggled' }, tapMade('home-12')]);

    expect(plays).toEqual(['fg2_made home-12']);
  });

  test('a second court tap moves the pending shot', () => {
    expect(runEvents([LONG_SHOT, LAYUP, tapMade('home-12')]).plays).toEqual(['fg2_made home-12']);
  });

  test('a shot can be entered without a location', () => {
    const { actions } = runEvents([
      { type: 'unlocatedShotSelected', value: 3 },
      tapMade('home-12'),
    ]);

    expect(actions).toEqual([[{ type: 'fg3_made', teamId: 'home', playerId: 'home-12' }]]);
  });

  test('the shooter can be chosen before the result', () => {
    const { plays } = runEvents([
      LAYUP,
      tapTarget('home-12'),
      { type: 'resultTapped', isMade: true },
    ]);

    expect(plays).toEqual(['fg2_made home-12']);
  });

  test('a cancelled shot records nothing', () => {
    expect(runEvents([LAYUP, CANCEL, tapMade('home-12')]).plays).toEqual([]);
  });

  test('a pending shot does not expire', () => {
    expect(runEvents([LAYUP, EXPIRE, tapMade('home-12')]).plays).toEqual(['fg2_made home-12']);
  });
});

describe('free throws', () => {
  test('Free throw stays selected between attempts', () => {
    const { plays } = runEvents([FREE_THROW, tapMiss('home-12'), tapMade('home-12')]);

    expect(plays).toEqual(['ft_miss home-12', 'ft_made home-12']);
  });

  test.each([
    ['the rebound offer expires', EXPIRE],
    ['Undo is tapped', { type: 'undoTapped' }],
    ['it is tapped again', FREE_THROW],
  ] as const)('Free throw stays selected when %s', (_name, event) => {
    const { entry } = runEvents([FREE_THROW, tapMiss('home-12'), event]);

    expect(entry).toMatchObject({ mode: 'freeThrow', isReboundOpen: false });
  });

  test('a player tapped after a missed attempt gets the rebound', () => {
    const { plays } = runEvents([FREE_THROW, tapMiss('home-12'), tapTarget('away-5')]);

    expect(plays).toEqual(['ft_miss home-12', 'dreb away-5']);
  });

  test('the shooter tapped again after a miss stays at the line', () => {
    const events = [
      FREE_THROW,
      tapMiss('home-12'),
      tapTarget('home-12'),
      { type: 'resultTapped', isMade: true } as const,
    ];

    expect(runEvents(events).plays).toEqual(['ft_miss home-12', 'ft_made home-12']);
  });

  test('an opponent tapped after the rebound offer has expired gets the hint', () => {
    const { entry } = runEvents([FREE_THROW, tapMiss('home-12'), EXPIRE, tapTarget('away-5')]);

    expect(entry).toEqual({ mode: 'hint' });
  });

  test('a shooter from the wrong team can be replaced before the first attempt', () => {
    const { entry } = runEvents([FREE_THROW, tapTarget('home-12'), tapTarget('away-5')]);

    expect(entry).toMatchObject({ shooter: { playerId: 'away-5' } });
  });

  test.each([
    ['made', tapMade('home-12')],
    ['missed', tapMiss('home-12')],
  ])('a %s technical free throw has no rebound or assist prompt', (_name, attempt) => {
    const technicalFoul = [selectStat('foul'), TECHNICAL, tapTarget('away-5')];

    const { entry } = runEvents([...technicalFoul, FREE_THROW, attempt]);

    expect(entry).toMatchObject({ mode: 'freeThrow', isReboundOpen: false });
  });
});
