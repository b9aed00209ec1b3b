import { IDLE_ENTRY } from '@/store/entry/reduceEntry';
import type { EntryEvent } from '@/store/entry/types';

import {
  EXPIRE,
  LAYUP,
  OFFENSIVE,
  runEvents,
  selectStat,
  tapMade,
  tapMiss,
  tapTarget,
  TECHNICAL,
} from './support/entryEvents';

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
  const TEAM_FOUL: EntryEvent = { type: 'quickPlayTapped', side: 'away', playType: 'foul' };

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

  test.each([
    ['Technical', TECHNICAL, ['technical_foul away']],
    ['Offensive', OFFENSIVE, ['foul away', 'to away']],
  ])('its Foul tile takes the selected %s', (_name, variant, expectedPlays) => {
    const { plays } = runEvents([selectStat('foul'), variant, TEAM_FOUL], WITHOUT_ROSTER);

    expect(plays).toEqual(expectedPlays);
  });

  test('its one-tap and-one foul keeps the assist prompt open', () => {
    const { plays } = runEvents(
      [LAYUP, tapMade('home-12'), TEAM_FOUL, tapTarget('home-3')],
      WITHOUT_ROSTER,
    );

    expect(plays).toEqual(['fg2_made home-12', 'foul away', 'ast home-3']);
  });
});
