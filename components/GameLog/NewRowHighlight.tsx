import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  ReduceMotion,
} from 'react-native-reanimated';

import { MIN_TOUCH_TARGET, radius, TRANSITION_DURATION_MS } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

const HIGHLIGHT_DURATION_MS = 600;

/** Tints the top row of a list whenever `rowCount` changes, for tablets that have no haptics. */
export function NewRowHighlight({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(0, { duration: TRANSITION_DURATION_MS });
    opacity.set(1);
    opacity.set(withDelay(HIGHLIGHT_DURATION_MS, fadeOut, ReduceMotion.Never));
  }, [opacity, rowCount]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, animatedStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  highlight: {
    height: MIN_TOUCH_TARGET,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
