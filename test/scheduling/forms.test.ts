import { DEFAULT_RULES, RULE_PRESETS } from '@/constants/rulePresets';
import { buildEventFields, eventFormSchema, getNewEventFormValues } from '@/schemas/event';
import { buildGameFields, gameFormSchema, getNewGameFormValues } from '@/schemas/game';
import { resultFormSchema } from '@/schemas/result';
import { findRulePreset } from '@/utils/rulePresets';
import { getTimeZoneLabel } from '@/utils/timeZones';

const GAME = { ...getNewGameFormValues('team-1'), awayOpponent: { name: 'Eagles', jerseys: '' } };
const EVENT = { ...getNewEventFormValues(), name: 'Spring Jam' };

function listErrorPaths(result: { error?: { issues: { path: PropertyKey[] }[] } }) {
  return result.error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('game form', () => {
  test.each([
    ['winter', new Date(2030, 0, 5, 9, 0), '2030-01-05T15:00:00.000Z'],
    ['summer', new Date(2030, 6, 5, 9, 0), '2030-07-05T14:00:00.000Z'],
  ])('converts a %s start time with the venue’s offset on that day', (_, startAt, expected) => {
    const fields = buildGameFields({ ...GAME, startAt, timeZone: 'America/Chicago' });

    expect(fields.startAt).toBe(expected);
  });

  test('keeps jerseys 0 and 00 apart', () => {
    const awayOpponent = { name: 'Eagles', jerseys: '#0, 00 12' };

    expect(buildGameFields({ ...GAME, awayOpponent }).awayOpponent?.jerseys).toEqual([
      '0',
      '00',
      '12',
    ]);
  });

  test('refuses a three-digit jersey', () => {
    const awayOpponent = { name: 'Eagles', jerseys: '4 123' };

    const result = gameFormSchema.safeParse({ ...GAME, awayOpponent });

    expect(listErrorPaths(result)).toEqual(['awayOpponent.jerseys']);
  });

  test('drops a typed opponent once a team is chosen', () => {
    expect(buildGameFields({ ...GAME, awayTeamId: 'team-2' }).awayOpponent).toBeNull();
  });

  test('refuses a one-and-one that starts with two shots', () => {
    const rules = { ...DEFAULT_RULES, oneAndOneFoulCount: DEFAULT_RULES.bonusFoulCount };

    expect(listErrorPaths(gameFormSchema.safeParse({ ...GAME, rules }))).toEqual(['rules']);
  });
});

describe('event form', () => {
  test.each(['ab', 'a'.repeat(41), 'spring jam', 'fête'])('refuses the slug %s', (slug) => {
    expect(listErrorPaths(eventFormSchema.safeParse({ ...EVENT, slug }))).toEqual(['slug']);
  });

  test('sends the local calendar day, even late in the evening', () => {
    const startDate = new Date(2030, 0, 5, 23, 30);

    expect(buildEventFields({ ...EVENT, startDate }).startDate).toBe('2030-01-05');
  });

  test('refuses a last day before the first', () => {
    const dates = { startDate: new Date(2030, 0, 5), endDate: new Date(2030, 0, 4) };

    expect(listErrorPaths(eventFormSchema.safeParse({ ...EVENT, ...dates }))).toEqual(['endDate']);
  });
});

describe('result form', () => {
  const result = {
    resultType: 'score_only',
    homeScore: '0',
    awayScore: '38',
    forfeitingSide: null,
  };

  test.each(['', '-1', '4.5', '301'])('refuses the score "%s"', (homeScore) => {
    const parsed = resultFormSchema.safeParse({ ...result, homeScore });

    expect(listErrorPaths(parsed)).toEqual(['homeScore']);
  });

  test('requires the team that forfeited', () => {
    const parsed = resultFormSchema.safeParse({ ...result, resultType: 'forfeit' });

    expect(listErrorPaths(parsed)).toEqual(['forfeitingSide']);
  });
});

test.each(RULE_PRESETS)('the $name preset is recognized from its fields', ({ name, rules }) => {
  expect(findRulePreset({ ...rules })?.name).toBe(name);
});

test('a time zone outside the list is named after its city', () => {
  expect(getTimeZoneLabel('America/Mexico_City')).toBe('Mexico City Time');
});
