import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import { DEFAULT_RULES } from '@/constants/rulePresets';
import type { Schema } from '@/types/api';
import { getDeviceTimeZone } from '@/utils/timeZones';

import { nameSchema } from './fields';
import { rulesSchema } from './rules';

export const MAX_COURT_COUNT = 64;

/** An empty slug leaves the choice to the server. */
const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9-]*$/, 'Use only letters, digits and hyphens.')
  .regex(/^(.{3,40})?$/, 'Use 3 to 40 characters.');

export const eventFormSchema = z
  .object({
    name: nameSchema,
    slug: slugSchema,
    startDate: z.date(),
    endDate: z.date(),
    timeZone: z.string(),
    courts: z.array(z.string()),
    publishFullNames: z.boolean(),
    rules: rulesSchema,
  })
  .refine(({ startDate, endDate }) => startOfDay(endDate) >= startOfDay(startDate), {
    path: ['endDate'],
    message: 'The last day can’t be before the first.',
  });

export type EventFormValues = z.infer<typeof eventFormSchema>;

export function buildEventFields(values: EventFormValues): Schema<'EventFields'> {
  return {
    ...values,
    slug: values.slug || null,
    startDate: format(values.startDate, 'yyyy-MM-dd'),
    endDate: format(values.endDate, 'yyyy-MM-dd'),
  };
}

export function getEventFormValues(event: Schema<'ManagedEvent'>): EventFormValues {
  const { name, slug, timeZone, courts, publishFullNames, rules } = event;
  const dates = { startDate: parseISO(event.startDate), endDate: parseISO(event.endDate) };
  return { name, slug, timeZone, courts, publishFullNames, rules, ...dates };
}

export function getNewEventFormValues(): EventFormValues {
  const today = startOfDay(new Date());
  return {
    name: '',
    slug: '',
    startDate: today,
    endDate: today,
    timeZone: getDeviceTimeZone(),
    courts: [],
    publishFullNames: false,
    rules: DEFAULT_RULES,
  };
}
