import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { manageKeys } from '@/hooks/Manage/manageKeys';
import { useManageMutation } from '@/hooks/Manage/useManageMutation';
import {
  claimPlayer,
  fetchClaimedPlayers,
  linkPlayers,
  setPrivacyMode,
} from '@/services/api/players';
import type { Schema } from '@/types/api';

/** One child: their newest roster entry, which the API lists first, and all their entries. */
export type ClaimedChild = Schema<'ClaimedPlayer'> & { entries: Schema<'ClaimedPlayer'>[] };

function groupByChild(players: Schema<'ClaimedPlayer'>[]): ClaimedChild[] {
  const childrenByProfileId = new Map<string, ClaimedChild>();
  for (const player of players) {
    const child = childrenByProfileId.get(player.profileId);
    if (child) child.entries.push(player);
    else childrenByProfileId.set(player.profileId, { ...player, entries: [player] });
  }
  return [...childrenByProfileId.values()];
}

export function useClaimedChildren() {
  const api = useApiClient();
  return useQuery({
    queryKey: manageKeys.claimedPlayers(),
    queryFn: () => fetchClaimedPlayers(api),
    select: groupByChild,
  });
}

export function useClaimPlayer() {
  return useManageMutation(claimPlayer);
}

export function useSetPrivacyMode(playerId: string) {
  return useManageMutation((api, mode: Schema<'PrivacyMode'>) =>
    setPrivacyMode(api, playerId, mode),
  );
}

export function useLinkPlayers(playerId: string) {
  return useManageMutation((api, otherPlayerId: string) =>
    linkPlayers(api, playerId, otherPlayerId),
  );
}
