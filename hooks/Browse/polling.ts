import { hasErrorStatus } from '@/services/apiError';

export const POLL_INTERVAL_MS = 10_000;

/** A refetchInterval that stops once the resource is deleted. */
export function getPollInterval(query: { state: { error: Error | null } }): number | false {
  return hasErrorStatus(query.state.error, 404) ? false : POLL_INTERVAL_MS;
}
