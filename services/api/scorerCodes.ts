import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

/** The games that a scorer code covers. */
export type ScoringScope = { gameId: string } | { eventId: string; court: string };

export async function createScorerCode(api: AxiosInstance, scope: ScoringScope) {
  if ('gameId' in scope) await api.post(`/games/${scope.gameId}/scorer-code`);
  else await api.post(`/events/${scope.eventId}/scorer-code`, { court: scope.court });
}

export async function revokeScorerCode(api: AxiosInstance, scope: ScoringScope) {
  if ('gameId' in scope) await api.delete(`/games/${scope.gameId}/scorer-code`);
  else await api.delete(`/events/${scope.eventId}/scorer-code`, { params: { court: scope.court } });
}

export async function redeemScorerCode(api: AxiosInstance, code: string) {
  return (await api.post<Schema<'RedeemedScorerCode'>>('/me/scorer-codes', { code })).data;
}
