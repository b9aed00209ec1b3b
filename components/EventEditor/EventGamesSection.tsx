import { router } from 'expo-router';

import { ManagedGameList } from '@/components/Portal/ManagedGameList';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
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
      <ManagedGameList
        games={games}
        emptyState={
          <StateView
            icon="calendar-outline"
            title="No games yet"
            message="Paste the whole schedule from your spreadsheet, or add games one at a time."
            action={importAction}
          />
        }
      />
    </Section>
  );
}
