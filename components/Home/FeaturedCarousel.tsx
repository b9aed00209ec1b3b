import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH, spacing } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Schema } from '@/types/api';

import { FeaturedCard } from './FeaturedCard';

const GAP = spacing.md;
/** How much narrower the visible cards are while the edge of another one shows beside them. */
const OVERFLOW_HINT_WIDTH = 16;

export function FeaturedCarousel({ games }: { games: Schema<'GameSummary'>[] }) {
  const insets = useSafeAreaInsets();
  const screenWidth = useWindowDimensions().width - insets.left - insets.right;
  const visibleCount = Math.min(useIsTablet() ? 2 : 1, games.length);
  if (games.length === 0) return null;

  const hintWidth = games.length > visibleCount ? OVERFLOW_HINT_WIDTH : 0;
  const cardPitch = (Math.min(screenWidth, CONTENT_MAX_WIDTH) - GAP - hintWidth) / visibleCount;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardPitch}
      decelerationRate="fast"
      style={styles.scroller}
      contentContainerStyle={styles.cards}
    >
      {games.map((game) => (
        <View key={game.id} style={{ width: cardPitch - GAP }}>
          <FeaturedCard game={game} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -GAP },
  cards: { gap: GAP, paddingHorizontal: GAP, paddingTop: spacing.xs },
});
