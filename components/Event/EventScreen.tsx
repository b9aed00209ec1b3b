import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { BANNER_BADGE_SIZE, PageBanner } from '@/components/Browse/PageBanner';
import { PageSkeleton } from '@/components/Browse/PageSkeleton';
import { RefreshFailureNotice } from '@/components/Browse/RefreshFailureNotice';
import { ShareButton } from '@/components/Browse/ShareButton';
import { SidebarLayout } from '@/components/Browse/SidebarLayout';
import { UnavailableState } from '@/components/Browse/UnavailableState';
import { AppText } from '@/components/ui/AppText';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { EVENT_COLOR } from '@/constants/colors';
import { LIMITED_FONT_SCALE } from '@/constants/tokens';
import { getAvailableData } from '@/hooks/Browse/availableData';
import { useEventPage } from '@/hooks/Browse/useBrowseQueries';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';
import { formatDayRange } from '@/utils/scheduleDates';

import { EventBadge } from './EventBadge';
import { EventGames } from './EventGames';
import { EventLeaders } from './EventLeaders';
import { EventStandings } from './EventStandings';

type Event = Schema<'EventPage'>;

const TABS = [
  { value: 'games', label: 'Games' },
  { value: 'teams', label: 'Teams' },
  { value: 'leaders', label: 'Leaders' },
];

function EventBanner({ event }: { event: Event }) {
  const facts = [
    formatDayRange(event.startDate, event.endDate),
    event.courts.length > 0 && formatCount(event.courts.length, 'court'),
    event.standings.length > 0 && formatCount(event.standings.length, 'team'),
  ];
  return (
    <PageBanner
      color={EVENT_COLOR}
      badge={<EventBadge size={BANNER_BADGE_SIZE} />}
      title={event.name}
      subtitle={
        <AppText color="onTeam" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      }
    />
  );
}

function EventTabs({ event, games }: { event: Event; games: ReactNode }) {
  const [tab, setTab] = useState('games');
  const standings = <EventStandings standings={event.standings} />;
  const leaders = <EventLeaders leaders={event.leaders} />;
  if (useIsTablet()) {
    const sidebar = (
      <>
        {leaders}
        {standings}
      </>
    );
    return <SidebarLayout sidebar={sidebar}>{games}</SidebarLayout>;
  }
  return (
    <>
      <UnderlineTabs label="Event views" options={TABS} value={tab} onChange={setTab} />
      {tab === 'games' && games}
      {tab === 'teams' && <ScreenScrollView>{standings}</ScreenScrollView>}
      {tab === 'leaders' && <ScreenScrollView>{leaders}</ScreenScrollView>}
    </>
  );
}

export function EventScreen() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  const [day, setDay] = useState<string>();
  const query = useEventPage(slug, day);
  const availableEvent = getAvailableData(query);
  return (
    <Screen
      title="Event"
      headerColor={availableEvent && EVENT_COLOR}
      subheader={availableEvent && <EventBanner event={availableEvent} />}
      actions={
        availableEvent && (
          <ShareButton
            label="Share event"
            subject={availableEvent.name}
            path={`/e/${availableEvent.slug}`}
          />
        )
      }
    >
      <QueryState
        query={query}
        skeleton={<PageSkeleton />}
        notFound={<UnavailableState noun="game" />}
      >
        {(event) => (
          <>
            <RefreshFailureNotice query={query} />
            <EventTabs
              event={event}
              games={
                <EventGames event={event} query={query} selectedDay={day} onDayChange={setDay} />
              }
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
