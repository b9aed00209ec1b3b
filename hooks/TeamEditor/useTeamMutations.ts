import { useManageMutation } from '@/hooks/Manage/useManageMutation';
import {
  deleteTeam,
  regenerateInviteCode,
  revokeGrant,
  startNextSeason,
} from '@/services/api/teams';

/** `onDeleted` runs before the refetch, so that the editor closes before its record is gone. */
export function useDeleteTeam(teamId: string, onDeleted: () => void) {
  return useManageMutation((api, confirmationName: string) =>
    deleteTeam(api, teamId, confirmationName).then(onDeleted),
  );
}

export function useStartNextSeason(teamId: string) {
  return useManageMutation((api) => startNextSeason(api, teamId));
}

export function useRegenerateInviteCode(teamId: string) {
  return useManageMutation((api) => regenerateInviteCode(api, teamId));
}

export function useRevokeGrant(teamId: string) {
  return useManageMutation((api, organizationId: string) =>
    revokeGrant(api, teamId, organizationId),
  );
}
