import { router } from 'expo-router';

import { PortalGameCard } from '@/components/Portal/PortalGameCard';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateView } from '@/components/ui/StateView';
import { useManagedGames } from '@/hooks/Manage/useManagedGames';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';

const PAGE_SIZE = 20;

export function EventGamesSection({ event }: { event: Schema<'EventRecord'> }) {
  const { id: eventId, organizationId, gameCount } = event;
  const games = useManagedGames(organizationId, { eventId }, PAGE_SIZE);
  const openGameSetup = () =>
    router.push({ pathname: '/games/new', params: { organizationId, eventId } });
  const importAction = {
    label: 'Import schedule',
    onPress: () => router.push(`/events/${eventId}/import`),
  };

  return (
    <Section
      title={gameCount > 0 ? formatCount(gameCount, 'game') : 'Games'}
      action={{ label: 'New game', onPress: openGameSetup }}
    >
      {gameCount > 0 && (
        <Button variant="outline" icon="document-attach-outline" {...importAction} />
      )}
      <QueryState query={games} skeleton={<SkeletonList rowCount={2} rowHeight={150} />}>
        {(items) =>
          items.length > 0 ? (
            items.map((game) => (
              <PortalGameCard
                key={game.id}
                game={game}
                canScore={game.canScore}
                canEdit={game.canEdit}
              />
            ))
          ) : (
            <StateView
              icon="calendar-outline"
              title="No games yet"
              message="Paste the whole schedule from your spreadsheet, or add games one at a time."
              action={importAction}
            />
          )
        }
      </QueryState>
      {games.hasNextPage && (
        <Button
          variant="outline"
          label="Show more games"
          isBusy={games.isFetchingNextPage}
          onPress={games.fetchNextPage}
        />
      )}
    </Section>
  );
}
