import { router } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCoarseTime } from '@/hooks/useCoarseTime';
import type { Schema } from '@/types/api';
import { formatStartDay, formatStartTime } from '@/utils/scheduleDates';

export function GameDetails({ game }: { game: Schema<'GameSummary'> }) {
  const { event, court, startAt, timeZone } = game;
  const day = formatStartDay(startAt, timeZone, useCoarseTime());
  return (
    <Section title="Game info">
      <ListGroup>
        {event && (
          <ListRow
            icon="trophy-outline"
            title={event.name}
            description="Scores from every court"
            onPress={() => router.push(`/e/${event.slug}`)}
          />
        )}
        <ListRow
          icon="calendar-outline"
          title={`${day} at ${formatStartTime(startAt, timeZone)}`}
        />
        {court ? <ListRow icon="location-outline" title={court} /> : null}
        <ListRow icon="timer-outline" title={`${game.periods} × ${game.periodMinutes} minutes`} />
      </ListGroup>
    </Section>
  );
}
