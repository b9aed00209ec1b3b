import { replaceEqualDeep, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useServices } from '@/contexts/ServicesContext';
import { browseKeys } from '@/hooks/Browse/browseKeys';
import { getPollInterval } from '@/hooks/Browse/polling';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { fetchGameDocument } from '@/services/api/browse';
import { hasErrorStatus } from '@/services/apiError';
import { subscribeToGameStream } from '@/services/gameStream';
import { setServerTime } from '@/store/serverTimeStore';
import type { Schema } from '@/types/api';

type GameDocument = Schema<'GameDocument'>;

/** A poll's response can arrive after a newer stream event, so the highest version wins. */
function keepHighestVersion(cached: unknown, incoming: unknown): unknown {
  const cachedVersion = (cached as GameDocument | undefined)?.gameVersion ?? 0;
  const isOlder = (incoming as GameDocument).gameVersion < cachedVersion;
  return isOlder ? cached : replaceEqualDeep(cached, incoming);
}

/** A game's public document: streamed while the screen is visible, and polled after a drop. */
export function useLiveGame(slugOrId: string) {
  const api = useApiClient();
  const { apiUrl, openStream } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [isStreaming, setIsStreaming] = useState(false);

  const query = useQuery({
    queryKey: browseKeys.game(slugOrId),
    queryFn: async () => {
      const { game, serverTime } = await fetchGameDocument(api, slugOrId);
      if (serverTime) setServerTime(serverTime);
      return game;
    },
    structuralSharing: keepHighestVersion,
    refetchInterval: !isStreaming && getPollInterval,
    subscribed: isFocused,
    meta: { persist: true },
  });
  const shouldStream = isFocused && isForeground && isOnline && !hasErrorStatus(query.error, 404);

  useEffect(() => {
    if (!shouldStream) return;
    const queryKey = browseKeys.game(slugOrId);
    const closeStream = subscribeToGameStream({
      url: `${apiUrl}/games/${encodeURIComponent(slugOrId)}/stream`,
      openStream,
      onHeartbeat: ({ serverTime }) => setServerTime(serverTime),
      onGame: (game) => {
        queryClient.setQueryData(queryKey, game);
        setIsStreaming(true);
      },
      onDrop: () => {
        setIsStreaming(false);
        // The server also closes the stream of a deleted game, which only a request can tell.
        void queryClient.invalidateQueries({ queryKey });
      },
    });
    return () => {
      closeStream();
      setIsStreaming(false);
    };
  }, [apiUrl, openStream, queryClient, shouldStream, slugOrId]);

  return query;
}
