import { IDLE_ENTRY, reduceEntry } from '@/store/entry/reduceEntry';
import type { EntryContext, EntryEvent, Stat, Target } from '@/store/entry/types';
import type { PlayDraft } from '@/utils/scoring/types';

const LAYUP: EntryEvent = { type: 'courtTapped', location: { x: 0.5, y: 0.15 } };
const LONG_SHOT: EntryEvent = { type: 'courtTapped', location: { x: 0.5, y: 0.7 } };
const FREE_THROW: EntryEvent = { type: 'freeThrowSelected' };
const OFFENSIVE: EntryEvent = { type: 'variantToggled', variant: 'offensive' };
const TECHNICAL: EntryEvent = { type: 'variantToggled', variant: 'technical' };
const EXPIRE: EntryEvent = { type: 'expired' };
const CANCEL: EntryEvent = { type: 'cancelled' };

/** "home-12" is a player, and "home" is the team. */
function parseTarget(name: string): Target {
  return {
    side: name.startsWith('home') ? 'home' : 'away',
    playerId: name.includes('-') ? name : null,
  };
}

const selectStat = (stat: Stat): EntryEvent => ({ type: 'statSelected', stat });
const tapTarget = (name: string): EntryEvent => ({
  type: 'targetTapped',
  target: parseTarget(name),
});
const tapMade = (name: string): EntryEvent => ({
  type: 'resultTapped',
  isMade: true,
  target: parseTarget(name),
});
const tapMiss = (name: string): EntryEvent => ({
  type: 'resultTapped',
  isMade: false,
  target: parseTarget(name),
});

function runEvents(events: EntryEvent[], { hasAwayRoster = true } = {}) {
  const actions: PlayDraft[][] = [];
  let entry = IDLE_ENTRY;
  let isRefused = false;
  for (const event of events) {
    const context: EntryContext = {
      arc: 'high_school',
      teams: {
        home: { id: 'home', hasRoster: true },
        away: { id: 'away', hasRoster: hasAwayRoster },
      },
      activePlays: actions.flat().map(({ type, teamId = null }) => ({ type, teamId })),
    };
    const transition = reduceEntry(entry, event, context);
    if (transition.drafts) actions.push(transition.drafts);
    entry = transition.entry;
    isRefused = transition.isRefused ?? false;
  }
  const plays = actions.flat().map((draft) => `${draft.type} ${draft.playerId ?? draft.teamId}`);
  return { entry, isRefused, actions, plays };
}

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

  test.each([
    ['made', tapMade('home-12')],
    ['missed', tapMiss('home-12')],
  ])('a %s technical free throw has no rebound or assist prompt', (_name, attempt) => {
    const technicalFoul = [selectStat('foul'), TECHNICAL, tapTarget('away-5')];

    const { entry } = runEvents([...technicalFoul, FREE_THROW, attempt]);

    expect(entry).toMatchObject({ mode: 'freeThrow', isReboundOpen: false });
  });
});

describe('stats', () => {
  test('an offensive foul is a foul and a turnover in one action', () => {
    const { actions } = runEvents([selectStat('foul'), OFFENSIVE, tapTarget('home-12')]);

    expect(actions).toMatchObject([[{ type: 'foul' }, { type: 'to' }]]);
  });

  test('a defender tapped after an offensive foul gets the charge', () => {
    const { plays } = runEvents([
      selectStat('foul'),
      OFFENSIVE,
      tapTarget('home-12'),
      tapTarget('away-5'),
    ]);

    expect(plays.at(-1)).toBe('charge away-5');
  });

  test('an opponent tapped after a charge gets the offensive foul', () => {
    const { plays } = runEvents([selectStat('charge'), tapTarget('away-5'), tapTarget('home-12')]);

    expect(plays).toEqual(['charge away-5', 'foul home-12', 'to home-12']);
  });

  test('a technical on the team is a bench technical', () => {
    const { plays } = runEvents([selectStat('foul'), TECHNICAL, tapTarget('home')]);

    expect(plays).toEqual(['technical_foul home']);
  });

  test('tapping the selected stat again cancels it', () => {
    expect(runEvents([selectStat('steal'), selectStat('steal')]).entry).toEqual(IDLE_ENTRY);
  });

  test.each([
    ['its own miss', [LAYUP, tapMiss('home-12'), EXPIRE], 'oreb'],
    [
      'its own blocked miss',
      [LAYUP, tapMiss('home-12'), selectStat('block'), tapTarget('away-5')],
      'oreb',
    ],
    ['the opponent’s miss', [LAYUP, tapMiss('away-5'), EXPIRE], 'dreb'],
    ['a miss that was already rebounded', [LAYUP, tapMiss('home-12'), tapTarget('away-5')], 'dreb'],
    ['no recorded shot', [], 'dreb'],
  ])('the Rebound button after %s decides the kind', (_name, earlierEvents, expectedType) => {
    const { plays } = runEvents([...earlierEvents, selectStat('rebound'), tapTarget('home-3')]);

    expect(plays.at(-1)).toBe(`${expectedType} home-3`);
  });

  test('a rebound can be marked offensive when its miss was not recorded', () => {
    const { plays } = runEvents([selectStat('rebound'), OFFENSIVE, tapTarget('home-3')]);

    expect(plays).toEqual(['oreb home-3']);
  });
});

describe('an opponent without a roster', () => {
  const WITHOUT_ROSTER = { hasAwayRoster: false };

  test('scores in one tap', () => {
    const { plays } = runEvents(
      [{ type: 'quickPlayTapped', side: 'away', playType: 'fg3_made' }],
      WITHOUT_ROSTER,
    );

    expect(plays).toEqual(['fg3_made away']);
  });

  test.each([
    ['an assist', [LAYUP, tapMade('away')]],
    ['a steal', [selectStat('turnover'), tapTarget('home-12')]],
  ])('is not asked for %s', (_name, events) => {
    expect(runEvents(events, WITHOUT_ROSTER).entry).toEqual(IDLE_ENTRY);
  });

  test('takes the turnover of a steal as a team', () => {
    const { plays } = runEvents(
      [selectStat('steal'), tapTarget('home-12'), tapTarget('away')],
      WITHOUT_ROSTER,
    );

    expect(plays).toEqual(['stl home-12', 'to away']);
  });

  test('its one-tap and-one foul keeps the assist prompt open', () => {
    const foul: EntryEvent = { type: 'quickPlayTapped', side: 'away', playType: 'foul' };

    const { plays } = runEvents(
      [LAYUP, tapMade('home-12'), foul, tapTarget('home-3')],
      WITHOUT_ROSTER,
    );

    expect(plays).toEqual(['fg2_made home-12', 'foul away', 'ast home-3']);
  });
});
