import { z } from 'zod';

import { PRIVACY_MODES } from '@/constants/privacyModes';

import { jerseySchema, optionalNameSchema } from './fields';

export const playerFormSchema = z
  .object({
    jersey: jerseySchema,
    firstName: optionalNameSchema,
    lastName: optionalNameSchema,
    privacyMode: z.enum(PRIVACY_MODES),
  })
  // A player who was added at the scorer's table has only a jersey.
  .refine(({ firstName, lastName, jersey }) => firstName || (jersey && !lastName), {
    path: ['firstName'],
    message: 'Enter a first name.',
  });

export type PlayerFormValues = z.infer<typeof playerFormSchema>;
