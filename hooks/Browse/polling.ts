import { isNotFound } from '@/services/apiError';

export const POLL_INTERVAL_MS = 10_000;

/** A refetchInterval that stops once the resource is deleted. */
export function getPollInterval(query: { state: { error: Error | null } }): number | false {
  return isNotFound(query.state.error) ? false : POLL_INTERVAL_MS;
}
