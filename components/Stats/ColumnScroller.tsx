import { LinearGradient } from 'expo-linear-gradient';
import { useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { addAlpha } from '@/utils/teamColors';

const FADE_WIDTH = 20;

/** Scrolls a table's columns sideways, fading the edge behind which more of them lie. */
export function ColumnScroller({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const maxOffset = contentWidth - viewportWidth;
  return (
    <View aria-hidden style={styles.viewport}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) =>
          setIsAtEnd(nativeEvent.contentOffset.x >= maxOffset - FADE_WIDTH)
        }
        contentContainerStyle={styles.content}
      >
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {maxOffset > 1 && !isAtEnd && (
        <LinearGradient
          colors={[addAlpha(colors.page, 0), colors.page]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.fade}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1 },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
});
