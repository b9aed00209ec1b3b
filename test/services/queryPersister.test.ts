import { dehydrate, QueryClient } from '@tanstack/react-query';

import {
  CACHE_MAX_AGE_MS,
  CACHE_MAX_LENGTH,
  createPersistOptions,
  deserializeCache,
  serializeCache,
} from '@/services/queryPersister';

jest.useFakeTimers();

function createPersistingClient() {
  const queryClient = new QueryClient();
  queryClient.setQueryDefaults(['games'], { meta: { persist: true } });
  return queryClient;
}

function serializeClient(queryClient: QueryClient): string {
  const clientState = dehydrate(queryClient, createPersistOptions().dehydrateOptions);
  return serializeCache({ buster: '', timestamp: Date.now(), clientState });
}

function getRestoredKeys(json: string) {
  return deserializeCache(json).clientState.queries.map((query) => query.queryKey);
}

test('only allow-listed queries are stored', () => {
  const queryClient = createPersistingClient();
  queryClient.setQueryData(['games'], []);
  queryClient.setQueryData(['roster'], []);

  expect(getRestoredKeys(serializeClient(queryClient))).toEqual([['games']]);
});

test('a query expires by its own age, however recently the cache was written', () => {
  const queryClient = createPersistingClient();
  queryClient.setQueryData(['games', 'old'], [], { updatedAt: Date.now() - CACHE_MAX_AGE_MS + 1 });
  queryClient.setQueryData(['games', 'new'], []);
  const json = serializeClient(queryClient);

  jest.advanceTimersByTime(1);

  expect(getRestoredKeys(json)).toEqual([['games', 'new']]);
});

test('the oldest queries are dropped when the cache is over its size limit', () => {
  const queryClient = createPersistingClient();
  const largeData = 'x'.repeat(CACHE_MAX_LENGTH / 2);
  queryClient.setQueryData(['games', 'old'], largeData, { updatedAt: Date.now() - 1 });
  queryClient.setQueryData(['games', 'new'], largeData);

  expect(getRestoredKeys(serializeClient(queryClient))).toEqual([['games', 'new']]);
});
