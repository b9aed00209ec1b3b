import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { CONTENT_MAX_WIDTH, radius, spacing } from '@/constants/tokens';

export function GameSkeleton() {
  return (
    <View style={styles.page}>
      <View style={styles.scoreHeader}>
        <Skeleton width={48} height={48} borderRadius={radius.full} />
        <Skeleton width={160} height={44} />
        <Skeleton width={48} height={48} borderRadius={radius.full} />
      </View>
      <Skeleton height={32} />
      <Skeleton height={120} />
      <SkeletonList rowCount={6} rowHeight={36} />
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
  scoreHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: spacing.sm,
  },
});
