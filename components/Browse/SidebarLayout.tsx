import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { CONTENT_MAX_WIDTH } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/useIsTablet';

/** Shows `sidebar` beside a list on a tablet, each scrolling on its own. A phone omits it. */
export function SidebarLayout({ sidebar, children }: PropsWithChildren<{ sidebar: ReactNode }>) {
  if (!useIsTablet()) return children;
  return (
    <View style={styles.layout}>
      <View style={styles.main}>{children}</View>
      <View style={styles.sidebar}>
        <ScreenScrollView>{sidebar}</ScreenScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {
    flex: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  main: { flex: 11 },
  sidebar: { flex: 9 },
});
