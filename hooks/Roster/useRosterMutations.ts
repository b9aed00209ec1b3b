import { useManageMutation } from '@/hooks/Manage/useManageMutation';
import type { PlayerFormValues } from '@/schemas/player';
import {
  createPlayer,
  deletePlayer,
  importRoster,
  regenerateClaimCode,
  removeGuardian,
  setPrivacyMode,
  updatePlayer,
} from '@/services/api/players';
import type { Schema } from '@/types/api';

export function useCreatePlayer(teamId: string) {
  return useManageMutation((api, values: PlayerFormValues) => createPlayer(api, teamId, values));
}

export function useUpdatePlayer(player: Schema<'PlayerRecord'>) {
  return useManageMutation(async (api, { privacyMode, ...fields }: PlayerFormValues) => {
    // Privacy goes first, so that a new name is never public under the previous mode.
    if (privacyMode !== player.privacyMode) await setPrivacyMode(api, player.id, privacyMode);
    await updatePlayer(api, player.id, fields);
  });
}

export function useDeletePlayer(playerId: string) {
  return useManageMutation((api) => deletePlayer(api, playerId));
}

export function useRegenerateClaimCode(playerId: string) {
  return useManageMutation((api) => regenerateClaimCode(api, playerId));
}

export function useRemoveGuardian(playerId: string) {
  return useManageMutation((api, userId: string) => removeGuardian(api, playerId, userId));
}

export function useImportRoster(teamId: string) {
  return useManageMutation((api, players: Schema<'ImportedPlayer'>[]) =>
    importRoster(api, teamId, players),
  );
}
