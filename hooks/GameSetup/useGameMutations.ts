import { useManageMutation } from '@/hooks/Manage/useManageMutation';
import {
  createGame,
  deleteGame,
  enterResult,
  redeemInviteCode,
  updateGame,
} from '@/services/api/games';
import { reopenGame } from '@/services/api/scoring';
import type { Schema } from '@/types/api';

export function useCreateGame() {
  return useManageMutation(createGame);
}

export function useUpdateGame(gameId: string) {
  return useManageMutation((api, fields: Schema<'GameFields'>) => updateGame(api, gameId, fields));
}

/** `onDeleted` runs before the refetch, so that the editor closes before its record is gone. */
export function useDeleteGame(gameId: string, onDeleted: () => void) {
  return useManageMutation((api) => deleteGame(api, gameId).then(onDeleted));
}

/** `onEntered` runs before the refetch, which replaces the form with the final game. */
export function useEnterResult(gameId: string, onEntered: () => void) {
  return useManageMutation((api, result: Schema<'GameResult'>) =>
    enterResult(api, gameId, result).then(onEntered),
  );
}

export function useRemoveResult(gameId: string) {
  return useManageMutation((api) => reopenGame(api, gameId, { reason: 'Entered result removed' }));
}

export function useRedeemInviteCode(organizationId: string) {
  return useManageMutation((api, code: string) => redeemInviteCode(api, organizationId, code));
}
