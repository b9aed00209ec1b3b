import { z } from 'zod';

import type { Schema } from '@/types/api';
import { DISPLAY_SIDES } from '@/utils/gameSides';
import { getLosingSide } from '@/utils/gameStatus';

const MAX_SCORE = 300;

/** The high school rules record a forfeit as 2–0. */
export const FORFEIT_SCORE = 2;

export const resultFormSchema = z
  .object({
    resultType: z.enum(['score_only', 'forfeit']),
    homeScore: z.string().trim(),
    awayScore: z.string().trim(),
    forfeitingSide: z.enum(DISPLAY_SIDES).nullable(),
  })
  .superRefine((values, context) => {
    const addIssue = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (values.resultType === 'forfeit') {
      if (!values.forfeitingSide) addIssue('forfeitingSide', 'Choose the team that forfeited.');
      return;
    }
    for (const field of ['awayScore', 'homeScore'] as const) {
      const isValid = /^\d+$/.test(values[field]) && Number(values[field]) <= MAX_SCORE;
      if (!isValid) addIssue(field, `Enter a score from 0 to ${MAX_SCORE}.`);
    }
  });

export type ResultFormValues = z.infer<typeof resultFormSchema>;

export function buildGameResult(values: ResultFormValues): Schema<'GameResult'> {
  const getScore = (side: Schema<'Side'>) => {
    if (values.resultType === 'score_only') return Number(values[`${side}Score`]);
    return side === values.forfeitingSide ? 0 : FORFEIT_SCORE;
  };
  return {
    resultType: values.resultType,
    homeScore: getScore('home'),
    awayScore: getScore('away'),
  };
}

export function getResultFormValues(game: Schema<'GameSummary'>): ResultFormValues {
  const hasScore = game.resultType === 'score_only';
  const isForfeit = game.resultType === 'forfeit';
  return {
    resultType: isForfeit ? 'forfeit' : 'score_only',
    homeScore: hasScore ? String(game.homeScore) : '',
    awayScore: hasScore ? String(game.awayScore) : '',
    forfeitingSide: isForfeit ? getLosingSide(game) : null,
  };
}
