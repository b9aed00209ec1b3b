import type { AxiosInstance } from 'axios';

import { ApiError } from '@/services/apiError';
import type { SessionStore } from '@/services/sessionStore';
import type { Schema } from '@/types/api';

import type { Transport } from './types';

const ASSIGNED_GAME_LIMIT = 100;

const SIGNED_OUT_ERROR = new ApiError({
  kind: 'api',
  status: 401,
  message: 'Sign in again to continue.',
});

/** Sends requests only with a token of `userId`, so that no play is sent as another user. */
export function createTransport(
  api: AxiosInstance,
  sessionStore: SessionStore,
  userId: string,
): Transport {
  function getHeaders() {
    const { user, token } = sessionStore.getState();
    if (user?.id !== userId || !token) throw SIGNED_OUT_ERROR;
    return { Authorization: `Bearer ${token}` };
  }

  return {
    async uploadBatch(gameId, batch) {
      return (await api.post(`/games/${gameId}/plays`, batch, { headers: getHeaders() })).data;
    },
    async fetchLog(gameId, params) {
      return (await api.get(`/games/${gameId}/log`, { params, headers: getHeaders() })).data;
    },
    async fetchAssignedGames() {
      const config = { params: { limit: ASSIGNED_GAME_LIMIT }, headers: getHeaders() };
      return (await api.get<Schema<'Page_ScorerGame_'>>('/me/games', config)).data.items;
    },
  };
}
