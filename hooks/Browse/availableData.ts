import { hasErrorStatus } from '@/services/apiError';

/** A query's data, unless the resource was deleted after that data was cached. */
export function getAvailableData<Data>(query: { data: Data | undefined; error: unknown }) {
  return hasErrorStatus(query.error, 404) ? undefined : query.data;
}
