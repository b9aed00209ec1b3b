import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Schema } from '@/types/api';

import { FeaturedCard } from './FeaturedCard';

type FeaturedGamesProps = { games: Schema<'GameSummary'>[] };

const GAP = spacing.md;
/** How much of the next card shows, as the cue that the row scrolls. */
const NEXT_CARD_VISIBLE_WIDTH = 14;

function FeaturedCarousel({ games }: FeaturedGamesProps) {
  const insets = useSafeAreaInsets();
  const screenWidth = useWindowDimensions().width - insets.left - insets.right;
  const cardWidth = screenWidth - 2 * GAP - NEXT_CARD_VISIBLE_WIDTH;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + GAP}
      decelerationRate="fast"
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.gutter]}
    >
      {games.map((game) => (
        <View key={game.id} style={{ width: cardWidth }}>
          <FeaturedCard game={game} />
        </View>
      ))}
    </ScrollView>
  );
}

/** A carousel on a phone, and the first two side by side on a tablet. */
export function FeaturedGames({ games }: FeaturedGamesProps) {
  const isTablet = useIsTablet();
  if (games.length === 0) return null;
  if (!isTablet && games.length > 1) return <FeaturedCarousel games={games} />;
  return (
    <View style={styles.row}>
      {games.slice(0, 2).map((game) => (
        <View key={game.id} style={styles.column}>
          <FeaturedCard game={game} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -GAP },
  gutter: { paddingHorizontal: GAP },
  row: { flexDirection: 'row', gap: GAP, paddingTop: spacing.xs },
  column: { flex: 1 },
});
