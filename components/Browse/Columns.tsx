import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/useIsTablet';

/** Gives each child an equal column on a tablet, and stacks them on a phone. */
export function Columns({ children }: PropsWithChildren) {
  if (!useIsTablet()) return children;
  return (
    <View style={styles.columns}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1, gap: spacing.xl },
});
