import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage, hasErrorStatus, isNotFound } from '@/services/apiError';

import { SkeletonList } from './SkeletonList';
import { StateView } from './StateView';

export type DisplayedQuery<Data> = Pick<UseQueryResult, 'error' | 'fetchStatus'> & {
  data: Data | undefined;
  refetch: () => unknown;
};

type QueryStateProps<Data> = {
  query: DisplayedQuery<Data>;
  skeleton?: ReactNode;
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, cached or fresh, or else the state that explains its absence. */
export function QueryState<Data>({ query, skeleton, notFound, children }: QueryStateProps<Data>) {
  // These two take precedence over cached data, which the user may no longer see.
  if (isNotFound(query.error)) {
    return notFound ?? <StateView icon="search-outline" title="This is no longer available" />;
  }
  if (hasErrorStatus(query.error, 403)) {
    const message = getErrorMessage(query.error);
    return <StateView icon="lock-closed-outline" title="You don’t have access" message={message} />;
  }
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') {
    return (
      <StateView
        icon="cloud-offline-outline"
        title="No connection"
        message="This will load as soon as you’re back online."
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <StateView
        icon="alert-circle-outline"
        title="Couldn’t load this"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  return skeleton ?? <SkeletonList hasGutter />;
}
