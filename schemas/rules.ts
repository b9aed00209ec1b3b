import { z } from 'zod';

import type { Schema } from '@/types/api';

/** The steppers keep each number in range, so only their relation needs a check. */
export const rulesSchema = z
  .custom<Schema<'GameRules'>>()
  .refine(
    (rules) => (rules.oneAndOneFoulCount ?? 0) < rules.bonusFoulCount,
    'The one-and-one must start before two shots do.',
  );
