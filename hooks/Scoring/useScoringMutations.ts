import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { finalizeGame, reopenGame, takeOverDevice } from '@/services/api/scoring';
import { endGame } from '@/services/playQueue/finalize';
import type { Schema } from '@/types/api';

import { useGameQueue, useLocalGame } from './useLocalGame';

/** A game's status shows in most lists and pages, so every query is marked stale. */
function useRefreshAfterStatusChange() {
  const queryClient = useQueryClient();
  const gameQueue = useGameQueue();
  return async () => {
    await gameQueue.sync.run();
    void queryClient.invalidateQueries();
  };
}

export function useTakeOver() {
  const api = useApiClient();
  const gameQueue = useGameQueue();
  const gameId = useLocalGame(({ game }) => game.id);
  const deviceId = useLocalGame((game) => game.deviceId);
  return useMutation({
    mutationFn: (retiredDeviceId: string) =>
      takeOverDevice(api, gameId, { deviceId, retiredDeviceId }),
    onSuccess: () => gameQueue.sync.run(),
  });
}

export function useFinalizeGame() {
  const api = useApiClient();
  const gameQueue = useGameQueue();
  const gameId = useLocalGame(({ game }) => game.id);
  return useMutation({
    mutationFn: async (reviewedPlayCount: number) =>
      finalizeGame(api, gameId, { playCount: await endGame(gameQueue, reviewedPlayCount) }),
    onSettled: useRefreshAfterStatusChange(),
  });
}

export function useReopenGame() {
  const api = useApiClient();
  const gameId = useLocalGame(({ game }) => game.id);
  return useMutation({
    mutationFn: (body: Schema<'ReopenRequest'>) => reopenGame(api, gameId, body),
    onSettled: useRefreshAfterStatusChange(),
  });
}
