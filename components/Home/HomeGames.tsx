import { StyleSheet, View } from 'react-native';

import { GameSectionList } from '@/components/Browse/GameSectionList';
import { buildPagedSection } from '@/components/Browse/pagedSection';
import { RefreshFailureNotice } from '@/components/Browse/RefreshFailureNotice';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateView } from '@/components/ui/StateView';
import { CONTENT_MAX_WIDTH, radius, spacing } from '@/constants/tokens';
import { useHomePage } from '@/hooks/Browse/useBrowseQueries';

import { FeaturedGames } from './FeaturedGames';
import { TipCards } from './TipCards';

function HomeSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={132} borderRadius={radius.lg} />
      <Skeleton width={96} height={24} />
      <SkeletonList rowCount={3} rowHeight={106} />
    </View>
  );
}

const NO_LIVE_GAMES = (
  <StateView
    icon="basketball-outline"
    title="No live games right now"
    message="Games appear here at tip-off. Search for your team to see its schedule."
  />
);

export function HomeGames() {
  const query = useHomePage();
  return (
    <>
      <RefreshFailureNotice query={query} />
      <QueryState query={query} skeleton={<HomeSkeleton />}>
        {({ featured, live, upcoming, finals }) => (
          <GameSectionList
            header={
              <>
                <FeaturedGames games={featured} />
                <TipCards />
              </>
            }
            sections={[
              {
                ...buildPagedSection('Live now', live, { status: 'live' }),
                emptyState: NO_LIVE_GAMES,
              },
              buildPagedSection('Upcoming', upcoming, { status: 'scheduled' }),
              buildPagedSection('Finals', finals, { status: 'final' }),
            ]}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.xl,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
