import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SidebarLayout } from '@/components/Browse/SidebarLayout';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StateView } from '@/components/ui/StateView';
import { spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useGameFeed } from '@/hooks/Game/useGameFeed';
import type { Schema } from '@/types/api';
import { groupBy } from '@/utils/groupBy';
import { getPeriodName } from '@/utils/periods';

import { GameLeaders } from '../box/GameLeaders';
import { GameLineScore } from '../box/GameLineScore';
import { LeadChart } from '../box/LeadChart';
import { FeedPlayRow } from './FeedPlayRow';

function groupNewestFirst(plays: Schema<'FeedRow'>[]) {
  return [...groupBy([...plays].reverse(), (play) => play.period)]
    .map(([period, data]) => ({ key: String(period), period, data }))
    .sort((first, second) => second.period - first.period);
}

export function PlaysTab({ game }: { game: Schema<'GameDocument'> }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  const feed = useGameFeed(game);
  const sidebar = (
    <>
      <GameLineScore game={game} />
      <LeadChart game={game} />
      <GameLeaders game={game} />
    </>
  );
  return (
    <SidebarLayout sidebar={sidebar}>
      <SectionList
        // The document's own plays fill the screen while the older ones load below them.
        sections={groupNewestFirst(feed.data ?? game.latestPlays)}
        stickySectionHeadersEnabled
        initialNumToRender={16}
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <SectionHeading title={getPeriodName(section.period, game.periods)} />
          </View>
        )}
        renderItem={({ item }) => <FeedPlayRow game={game} play={item} />}
        ListEmptyComponent={
          <StateView
            icon="list-outline"
            title="No plays yet"
            message="Each play appears here as the scorer records it."
          />
        }
        ListFooterComponent={<QueryState query={feed}>{() => null}</QueryState>}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </SidebarLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
  heading: { paddingTop: spacing.md, backgroundColor: colors.page },
}));
