import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { isAccessRefused } from './apiError';

/** A player who opts out must disappear from other people's devices within this time. */
export const CACHE_MAX_AGE_MS = 24 * 60 * 60 * 1000;
/** Android cannot read a row above about 2 MB, and the play queue shares the same database. */
export const CACHE_MAX_LENGTH = 900_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isFresh(query: PersistedQuery): boolean {
  return Date.now() - query.state.dataUpdatedAt < CACHE_MAX_AGE_MS;
}

/** Serializes the newest queries that fit in CACHE_MAX_LENGTH characters. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .filter(isFresh)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: PersistedQuery[] = [];
  let remainingLength = CACHE_MAX_LENGTH;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength > remainingLength) continue;
    remainingLength -= queryLength;
    // A failed refetch keeps its data; the error itself does not survive serialization.
    queries.push({ ...query, state: { ...query.state, status: 'success', error: null } });
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Expires each query by its own age. The library's maxAge restarts at every write. */
export function deserializeCache(json: string): PersistedClient {
  const client: PersistedClient = JSON.parse(json);
  const queries = client.clientState.queries.filter(isFresh);
  return { ...client, clientState: { mutations: [], queries } };
}

/** Only queries with `meta: { persist: true }` are stored, and not once the API refused them. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  return meta?.persist === true && state.data !== undefined && !isAccessRefused(state.error);
}

export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'queryCache',
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}
