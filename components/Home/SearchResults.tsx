import { router } from 'expo-router';

import { Columns } from '@/components/Browse/Columns';
import { EventBadge } from '@/components/Event/EventBadge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateView } from '@/components/ui/StateView';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { useSearchResults } from '@/hooks/Browse/useBrowseQueries';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Schema } from '@/types/api';
import { formatDayRange } from '@/utils/scheduleDates';
import { getTeamCaption } from '@/utils/teamCaption';

const DEBOUNCE_DELAY_MS = 250;
const BADGE_SIZE = 40;

function ResultLists({ teams, events }: Schema<'SearchResults'>) {
  if (teams.length === 0 && events.length === 0) {
    return (
      <StateView
        icon="search-outline"
        title="No teams or events found"
        message="Check the spelling, or try one word of the name."
      />
    );
  }
  return (
    <Columns>
      {teams.length > 0 && (
        <Section title="Teams">
          <ListGroup>
            {teams.map((team) => (
              <ListRow
                key={team.id}
                leading={<TeamBadge team={team} size={BADGE_SIZE} />}
                title={team.name}
                description={getTeamCaption(team)}
                onPress={() => router.push(`/t/${team.id}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {events.length > 0 && (
        <Section title="Events">
          <ListGroup>
            {events.map((event) => (
              <ListRow
                key={event.id}
                leading={<EventBadge size={BADGE_SIZE} />}
                title={event.name}
                description={formatDayRange(event.startDate, event.endDate)}
                onPress={() => router.push(`/e/${event.slug}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Columns>
  );
}

export function SearchResults({ text }: { text: string }) {
  const query = useSearchResults(useDebouncedValue(text, DEBOUNCE_DELAY_MS));
  return (
    <ScreenScrollView>
      <QueryState query={query} skeleton={<SkeletonList rowHeight={64} />}>
        {(results) => <ResultLists {...results} />}
      </QueryState>
    </ScreenScrollView>
  );
}
