import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarButton } from '@/components/Browse/CalendarButton';
import { ActionRow } from '@/components/Browse/ActionRow';
import { GameSectionList } from '@/components/Browse/GameSectionList';
import { FollowButton } from '@/components/Following/FollowButton';
import { QueryState } from '@/components/ui/QueryState';
import { Select } from '@/components/ui/Select';
import { StateView } from '@/components/ui/StateView';
import { spacing } from '@/constants/tokens';
import type { Schema } from '@/types/api';
import { groupGamesByCourt } from '@/utils/eventCourts';
import { formatStartTime } from '@/utils/scheduleDates';

import { DaySelector } from './DaySelector';

type EventGamesProps = {
  event: Schema<'EventPage'>;
  query: UseQueryResult;
  selectedDay: string | undefined;
  onDayChange: (day: string) => void;
};

/** Below this many courts, scrolling is quicker than filtering. */
const MIN_FILTERED_COURT_COUNT = 4;

function getCaption({ status, startAt, timeZone, homeTeam, awayTeam }: Schema<'GameSummary'>) {
  // A scheduled game's card already shows its time.
  const startTime = status !== 'scheduled' && formatStartTime(startAt, timeZone);
  return [startTime, homeTeam.ageGroup ?? awayTeam.ageGroup].filter(Boolean).join(' · ');
}

export function EventGames({ event, query, selectedDay, onDayChange }: EventGamesProps) {
  const [selectedCourt, setSelectedCourt] = useState<string | null>(null);
  // While another day loads, `event` still holds the previous day's games.
  const isLoadingDay = query.isPlaceholderData;
  const courts = groupGamesByCourt(event);
  const courtFilter = courts.some(({ court }) => court === selectedCourt) ? selectedCourt : null;
  const visibleCourts = courts.filter(({ court }) => courtFilter === null || court === courtFilter);
  const sections = visibleCourts.map(({ court, games }) => ({
    key: court,
    heading: { title: court },
    games,
  }));

  const header = (
    <View style={styles.header}>
      <ActionRow>
        <FollowButton
          target={{ type: 'event', id: event.id }}
          variant="labelled"
          label="Follow all"
        />
        <CalendarButton path={`/events/${event.slug}/calendar.ics`} />
      </ActionRow>
      <DaySelector
        days={event.days}
        day={(isLoadingDay && selectedDay) || event.day}
        onChange={onDayChange}
      />
      {courts.length >= MIN_FILTERED_COURT_COUNT && (
        <Select<string | null>
          label="Court"
          options={[
            { value: null, label: 'All courts' },
            ...courts.map(({ court }) => ({ value: court, label: court })),
          ]}
          value={courtFilter}
          onChange={setSelectedCourt}
        />
      )}
    </View>
  );
  const emptyState = (
    <QueryState query={{ ...query, data: isLoadingDay ? undefined : event }}>
      {() => (
        <StateView
          icon="calendar-outline"
          title="No games yet"
          message="The schedule appears here once the organizer adds it."
        />
      )}
    </QueryState>
  );
  return (
    <GameSectionList
      header={header}
      sections={isLoadingDay ? [] : sections}
      emptyState={emptyState}
      columnCount={1}
      getCaption={getCaption}
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingTop: spacing.md } });
