import { router } from 'expo-router';
import { useState } from 'react';

import { ManagedGameList } from '@/components/Portal/ManagedGameList';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import { useManagedGames } from '@/hooks/Manage/useManagedGames';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';

const PAGE_SIZE = 20;
const MIN_SEARCHABLE_GAME_COUNT = 6;
const DEBOUNCE_DELAY_MS = 250;

export function EventGamesSection({ event }: { event: Schema<'EventRecord'> }) {
  const { id: eventId, organizationId, gameCount } = event;
  const [searchText, setSearchText] = useState('');
  const teamName = useDebouncedValue(searchText.trim(), DEBOUNCE_DELAY_MS);
  const games = useManagedGames(organizationId, { eventId, teamName }, PAGE_SIZE);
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
      {(gameCount >= MIN_SEARCHABLE_GAME_COUNT || searchText !== '') && (
        <SearchField label="Find a team’s games" text={searchText} onChangeText={setSearchText} />
      )}
      <ManagedGameList
        games={games}
        emptyState={
          teamName ? (
            <StateView
              icon="search-outline"
              title={`No games for “${teamName}”`}
              message="Check the spelling, or try part of the team’s name."
            />
          ) : (
            <StateView
              icon="calendar-outline"
              title="No games yet"
              message="Paste the whole schedule from your spreadsheet, or add games one at a time."
              action={importAction}
            />
          )
        }
      />
    </Section>
  );
}
