import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EditorGate } from '@/components/Portal/EditorGate';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ShareSheet } from '@/components/ui/ShareSheet';
import { FORM_MAX_WIDTH } from '@/constants/tokens';
import { useEventRecord } from '@/hooks/EventEditor/useEventRecord';
import { usePortalRefresh } from '@/hooks/Manage/usePortalRefresh';
import type { Schema } from '@/types/api';
import { findRulePreset } from '@/utils/rulePresets';
import { formatDayRange } from '@/utils/scheduleDates';

import { CourtScorersSection } from './CourtScorersSection';
import { EventGamesSection } from './EventGamesSection';

const TAB_OPTIONS = [
  { value: 'games', label: 'Games' },
  { value: 'scorers', label: 'Scorers' },
];

function EventLinks({ event }: { event: Schema<'EventRecord'> }) {
  const days = formatDayRange(event.startDate, event.endDate);
  const presetName = findRulePreset(event.rules)?.name ?? 'Custom';
  return (
    <ListGroup>
      <ListRow
        icon="create-outline"
        title="Edit event"
        description={`${days} · ${presetName} rules`}
        onPress={() => router.push(`/events/${event.id}/edit`)}
      />
      <ListRow
        icon="globe-outline"
        title="View public page"
        description={
          event.publishFullNames ? 'Shows full names' : 'Shows first names and last initials'
        }
        onPress={() => router.push(`/e/${event.slug}`)}
      />
    </ListGroup>
  );
}

function EventOverview({ event }: { event: Schema<'EventRecord'> }) {
  const refreshRecords = usePortalRefresh();
  const [tab, setTab] = useState('games');
  const [isSharing, setIsSharing] = useState(false);
  return (
    <Screen
      title={event.name}
      actions={
        <IconButton icon="share-outline" label="Share event" onPress={() => setIsSharing(true)} />
      }
    >
      <ScreenScrollView maxWidth={FORM_MAX_WIDTH} onRefresh={refreshRecords}>
        <EventLinks event={event} />
        <SegmentedControl label="Show" options={TAB_OPTIONS} value={tab} onChange={setTab} />
        {tab === 'games' ? (
          <EventGamesSection event={event} />
        ) : (
          <CourtScorersSection event={event} />
        )}
      </ScreenScrollView>
      <ShareSheet
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
        title="Share event"
        subtitle="One link for every court. No account needed."
        path={`/e/${event.slug}`}
        message={`Live scores from ${event.name}:`}
      />
    </Screen>
  );
}

export function EventOverviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorGate title="Event" query={useEventRecord(id)}>
      {(event) => <EventOverview event={event} />}
    </EditorGate>
  );
}
