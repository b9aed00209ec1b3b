import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PushPermissionNotice } from '@/components/Alerts/PushPermissionNotice';
import { GameSectionList } from '@/components/Browse/GameSectionList';
import { RefreshFailureNotice } from '@/components/Browse/RefreshFailureNotice';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateView } from '@/components/ui/StateView';
import { spacing } from '@/constants/tokens';
import { useFollowedGames, useFollows } from '@/hooks/Following/useFollowQueries';

import { FavoritesRail } from './FavoritesRail';

const NO_FOLLOWS_STATE = (
  <StateView
    icon="star-outline"
    title="Nothing followed yet"
    message="Tap the star on a team, game or event to keep it here and get its alerts."
    action={{ label: 'Find a team', onPress: () => router.navigate('/') }}
  />
);
const NO_GAMES_STATE = (
  <StateView
    icon="calendar-outline"
    title="No games coming up"
    message="Games appear here as soon as they’re scheduled."
  />
);
const SKELETON = <SkeletonList hasGutter rowHeight={106} />;

export function FollowedGames() {
  const followsQuery = useFollows();
  const gamesQuery = useFollowedGames();
  const follows = followsQuery.data ?? [];
  const header = (
    <View style={styles.header}>
      <FavoritesRail follows={follows} />
      <PushPermissionNotice />
    </View>
  );
  return (
    <QueryState query={followsQuery} skeleton={SKELETON}>
      {() => (
        <>
          <RefreshFailureNotice query={gamesQuery} />
          <QueryState query={gamesQuery} skeleton={SKELETON}>
            {({ live, upcoming, finals }) => (
              <GameSectionList
                header={follows.length > 0 ? header : undefined}
                sections={[
                  { key: 'live', heading: { title: 'Live now' }, games: live },
                  { key: 'upcoming', heading: { title: 'Upcoming' }, games: upcoming },
                  { key: 'finals', heading: { title: 'Finals' }, games: finals },
                ]}
                emptyState={follows.length > 0 ? NO_GAMES_STATE : NO_FOLLOWS_STATE}
                onRefresh={() => Promise.all([followsQuery.refetch(), gamesQuery.refetch()])}
              />
            )}
          </QueryState>
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
