import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { z } from 'zod';

import { DEFAULT_RULES } from '@/constants/rulePresets';
import type { Schema } from '@/types/api';
import { DISPLAY_SIDES } from '@/utils/gameSides';
import { getDeviceTimeZone } from '@/utils/timeZones';

import { jerseySchema, optionalNameSchema } from './fields';
import { rulesSchema } from './rules';

const EVENT_START_HOUR = 9;
const EMPTY_OPPONENT = { name: '', jerseys: '' };

function splitJerseys(text: string): string[] {
  return text.split(/[\s,;#.]+/).filter(Boolean);
}

const opponentSchema = z.object({ name: optionalNameSchema, jerseys: z.string() });

/** A side whose team id is null is the opponent typed beside it. */
export const gameFormSchema = z
  .object({
    homeTeamId: z.string().nullable(),
    homeOpponent: opponentSchema,
    awayTeamId: z.string().nullable(),
    awayOpponent: opponentSchema,
    eventId: z.string().nullable(),
    court: optionalNameSchema,
    /** Its local fields hold the date and time at the venue, whatever the device's zone. */
    startAt: z.date(),
    timeZone: z.string(),
    rules: rulesSchema,
    scorerEmails: z.array(z.string()),
    hasScorerCode: z.boolean(),
  })
  .superRefine((values, context) => {
    for (const side of DISPLAY_SIDES.filter((each) => values[`${each}TeamId`] === null)) {
      const { name, jerseys } = values[`${side}Opponent`];
      const addIssue = (field: string, message: string) =>
        context.addIssue({ code: 'custom', path: [`${side}Opponent`, field], message });
      if (!name) addIssue('name', 'Type a name, or choose a team.');
      if (!jerseySchema.array().safeParse(splitJerseys(jerseys)).success) {
        addIssue('jerseys', 'Use numbers of 1 or 2 digits, like 4 12 00.');
      }
    }
  });

export type GameFormValues = z.infer<typeof gameFormSchema>;

function buildOpponent(values: GameFormValues, side: Schema<'Side'>) {
  const { name, jerseys } = values[`${side}Opponent`];
  return values[`${side}TeamId`] ? null : { name, jerseys: splitJerseys(jerseys) };
}

export function buildGameFields(values: GameFormValues): Schema<'GameFields'> {
  const { homeTeamId, awayTeamId, eventId, timeZone, scorerEmails } = values;
  return {
    ...values.rules,
    homeTeamId,
    homeOpponent: buildOpponent(values, 'home'),
    awayTeamId,
    awayOpponent: buildOpponent(values, 'away'),
    eventId,
    court: values.court || null,
    startAt: fromZonedTime(startOfMinute(values.startAt), timeZone).toISOString(),
    timeZone,
    scorerEmails,
  };
}

function getOpponentValues(opponent: Schema<'OpponentFields'> | null) {
  if (!opponent) return EMPTY_OPPONENT;
  return { name: opponent.name, jerseys: opponent.jerseys?.join(' ') ?? '' };
}

export function getGameFormValues(game: Schema<'GameRecord'>): GameFormValues {
  return {
    homeTeamId: game.homeOpponent ? null : game.homeTeam.id,
    homeOpponent: getOpponentValues(game.homeOpponent),
    awayTeamId: game.awayOpponent ? null : game.awayTeam.id,
    awayOpponent: getOpponentValues(game.awayOpponent),
    eventId: game.event?.id ?? null,
    court: game.court ?? '',
    startAt: toZonedTime(game.startAt, game.timeZone),
    timeZone: game.timeZone,
    rules: game.rules,
    scorerEmails: game.scorerEmails,
    hasScorerCode: false,
  };
}

/** The next quarter of an hour at the venue. */
function getNextStartTime(timeZone: string): Date {
  const now = toZonedTime(new Date(), timeZone);
  return roundToNearestMinutes(now, { nearestTo: 15, roundingMethod: 'ceil' });
}

/** What a game inherits from `event`. A `startAt` outside its dates moves to its first morning. */
export function getInheritedValues(event: Schema<'ManagedEvent'>, startAt: Date) {
  const day = format(startAt, 'yyyy-MM-dd');
  const isDuringEvent = event.startDate <= day && day <= event.endDate;
  return {
    eventId: event.id,
    court: event.courts[0] ?? '',
    startAt: isDuringEvent ? startAt : setHours(parseISO(event.startDate), EVENT_START_HOUR),
    timeZone: event.timeZone,
    rules: event.rules,
  };
}

export function getNewGameFormValues(
  homeTeamId: string | null,
  event?: Schema<'ManagedEvent'>,
): GameFormValues {
  const timeZone = event?.timeZone ?? getDeviceTimeZone();
  const startAt = getNextStartTime(timeZone);
  return {
    homeTeamId,
    homeOpponent: EMPTY_OPPONENT,
    awayTeamId: null,
    awayOpponent: EMPTY_OPPONENT,
    eventId: null,
    court: '',
    startAt,
    timeZone,
    rules: DEFAULT_RULES,
    scorerEmails: [],
    hasScorerCode: false,
    ...(event && getInheritedValues(event, startAt)),
  };
}
