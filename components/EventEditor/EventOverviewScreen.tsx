import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EditorGate } from '@/components/Portal/EditorGate';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ShareSheet } from '@/components/ui/ShareSheet';
import { FORM_MAX_WIDTH } from '@/constants/tokens';
import { useEventRecord } from '@/hooks/EventEditor/useEventRecord';
import { usePortalRefresh } from '@/hooks/Manage/usePortalRefresh';
import type { Schema } from '@/types/api';

import { CourtScorersSection } from './CourtScorersSection';
import { EventGamesSection } from './EventGamesSection';
import { EventSummary } from './EventSummary';
import { InvitedTeamsSection } from './InvitedTeamsSection';

const TITLE = 'Manage event';
const TAB_OPTIONS = [
  { value: 'games', label: 'Games' },
  { value: 'teams', label: 'Teams' },
  { value: 'scorers', label: 'Scorers' },
];

function EventOverview({ event }: { event: Schema<'EventRecord'> }) {
  const refreshRecords = usePortalRefresh();
  const [tab, setTab] = useState('games');
  const [isSharing, setIsSharing] = useState(false);
  return (
    <Screen
      title={TITLE}
      actions={
        <IconButton icon="share-outline" label="Share event" onPress={() => setIsSharing(true)} />
      }
    >
      <ScreenScrollView maxWidth={FORM_MAX_WIDTH} onRefresh={refreshRecords}>
        <EventSummary event={event} />
        <SegmentedControl label="Show" options={TAB_OPTIONS} value={tab} onChange={setTab} />
        {tab === 'games' && <EventGamesSection event={event} />}
        {tab === 'teams' && <InvitedTeamsSection organizationId={event.organizationId} />}
        {tab === 'scorers' && <CourtScorersSection event={event} />}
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
    <EditorGate title={TITLE} query={useEventRecord(id)}>
      {(event) => <EventOverview event={event} />}
    </EditorGate>
  );
}
