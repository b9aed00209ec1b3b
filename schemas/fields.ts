import { z } from 'zod';

const MAX_NAME_LENGTH = 80;

export const optionalNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const nameSchema = optionalNameSchema.min(1, 'Enter a name.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address like name@example.com.'));

/** Text, because "0", "00" and "" are three different jerseys. */
export const jerseySchema = z
  .string()
  .trim()
  .regex(/^\d{0,2}$/, 'Use 1 or 2 digits.');

/** The server ignores case, spaces and hyphens. */
export const codeSchema = z
  .string()
  .trim()
  .min(1, 'Enter the code.')
  .max(40, 'That code is too long.');
