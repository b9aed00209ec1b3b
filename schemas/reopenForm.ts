import { z } from 'zod';

const MAX_REASON_LENGTH = 80;

export const reopenFormSchema = z.object({
  reason: z.string().trim().max(MAX_REASON_LENGTH, `Use ${MAX_REASON_LENGTH} characters or fewer.`),
});
