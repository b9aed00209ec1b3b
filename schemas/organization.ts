import { z } from 'zod';

import { emailSchema, nameSchema } from './fields';

export const programTypeSchema = z.enum(['club', 'high_school']);

export const organizationFormSchema = z.object({ name: nameSchema, type: programTypeSchema });

export const ownerFormSchema = z.object({ email: emailSchema });
