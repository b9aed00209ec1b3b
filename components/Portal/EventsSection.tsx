import { router } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useManagedEvents } from '@/hooks/Manage/useManagedEvents';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';
import { formatDayRange } from '@/utils/scheduleDates';

function describeEvent({ startDate, endDate, courts }: Schema<'ManagedEvent'>): string {
  const days = formatDayRange(startDate, endDate);
  return courts.length > 0 ? `${days} · ${formatCount(courts.length, 'court')}` : days;
}

export function EventsSection({ organizationId }: { organizationId: string }) {
  const events = useManagedEvents(organizationId);
  const openEventForm = () => router.push(`/events/new?organizationId=${organizationId}`);
  return (
    <Section title="Events" action={{ label: 'New event', onPress: openEventForm }}>
      <QueryState query={events} skeleton={<SkeletonList rowCount={1} rowHeight={64} />}>
        {(items) => (
          <ListGroup>
            {items.length === 0 && (
              <ListRow
                icon="trophy-outline"
                title="Host a tournament or showcase"
                description="Every court and game on one page, with one link"
                onPress={openEventForm}
              />
            )}
            {items.map((event) => (
              <ListRow
                key={event.id}
                icon="trophy-outline"
                title={event.name}
                description={describeEvent(event)}
                onPress={() => router.push(`/events/${event.id}`)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </Section>
  );
}
