import { router } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { LIMITED_FONT_SCALE, spacing } from '@/constants/tokens';
import type { Follow } from '@/services/api/follows';
import { getFollowName } from '@/utils/follows';

import { FollowBadge } from './FollowBadge';

const BADGE_SIZE = 72;
const ITEM_WIDTH = 92;

function Favorite({ follow }: { follow: Follow }) {
  const name = getFollowName(follow);
  const { event, targetId } = follow;
  return (
    <Touchable
      aria-label={`${name}, ${follow.targetType}`}
      onPress={() => router.push(event ? `/e/${event.slug}` : `/t/${targetId}`)}
      style={styles.item}
    >
      <FollowBadge follow={follow} size={BADGE_SIZE} />
      <AppText
        variant="captionMedium"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

/** The followed teams, then the followed events. */
export function FavoritesRail({ follows }: { follows: Follow[] }) {
  const favorites = [
    ...follows.filter(({ team }) => team),
    ...follows.filter(({ event }) => event),
  ];
  if (favorites.length === 0) return null;
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={favorites}
      keyExtractor={(follow) => follow.targetId}
      renderItem={({ item }) => <Favorite follow={item} />}
      style={styles.rail}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The rail scrolls under the screen's gutter.
  rail: { marginHorizontal: -spacing.md },
  content: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
