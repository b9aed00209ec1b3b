import { StyleSheet, View } from 'react-native';

import { CONTENT_MAX_WIDTH, spacing } from '@/constants/tokens';

import { Skeleton } from './Skeleton';

type SkeletonListProps = {
  rowCount?: number;
  rowHeight?: number;
  /** Adds the screen's gutter, for use outside a ScreenScrollView. */
  hasGutter?: boolean;
};

export function SkeletonList({ rowCount = 4, rowHeight = 72, hasGutter }: SkeletonListProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, hasGutter && styles.gutter]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', gap: spacing.md },
  gutter: { padding: spacing.md },
});
