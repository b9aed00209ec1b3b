import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { Button } from './Button';

type ShowMoreButtonProps = {
  query: Pick<
    UseInfiniteQueryResult,
    'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
  > & { fetchNextPage: () => unknown };
};

export function ShowMoreButton({ query }: ShowMoreButtonProps) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="outline"
      label={query.isFetchNextPageError ? 'Couldn’t load more. Try again' : 'Show more'}
      isBusy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
