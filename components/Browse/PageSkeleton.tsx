import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { CONTENT_MAX_WIDTH, radius, spacing } from '@/constants/tokens';

/** The shape of the Event, Team and Player screens: a badge, a title and cards. */
export function PageSkeleton() {
  return (
    <View style={styles.page}>
      <View style={styles.banner}>
        <Skeleton width={64} height={64} borderRadius={radius.full} />
        <View style={styles.titles}>
          <Skeleton width="70%" height={24} />
          <Skeleton width="40%" height={14} />
        </View>
      </View>
      <Skeleton height={32} />
      <SkeletonList rowHeight={106} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.sm },
});
