import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';

/** A row of buttons that scrolls sideways through the screen's gutters. */
export function ActionRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.buttons}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.md },
  buttons: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
});
