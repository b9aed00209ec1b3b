import type { ReactNode } from 'react';

import { QueryState } from '@/components/ui/QueryState';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { useManagedGames } from '@/hooks/Manage/useManagedGames';

import { PortalGameCard } from './PortalGameCard';

type ManagedGameListProps = { games: ReturnType<typeof useManagedGames>; emptyState: ReactNode };

export function ManagedGameList({ games, emptyState }: ManagedGameListProps) {
  return (
    <>
      <QueryState query={games} skeleton={<SkeletonList rowCount={2} rowHeight={150} />}>
        {(items) =>
          items.length === 0
            ? emptyState
            : items.map((game) => (
                <PortalGameCard
                  key={game.id}
                  game={game}
                  canScore={game.canScore}
                  canEdit={game.canEdit}
                />
              ))
        }
      </QueryState>
      <ShowMoreButton query={games} />
    </>
  );
}
