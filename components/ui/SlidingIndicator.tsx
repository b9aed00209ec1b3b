import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/tokens';

const TIMING = { duration: TRANSITION_DURATION_MS };

type Length = number | `${number}%`;
type SlidingIndicatorProps = { left: Length; width: Length; style: StyleProp<ViewStyle> };

/** Marks the selected option. Under reduced motion, Reanimated moves it without the slide. */
export function SlidingIndicator({ left, width, style }: SlidingIndicatorProps) {
  const frameStyle = useAnimatedStyle(() => ({
    left: withTiming(left, TIMING),
    width: withTiming(width, TIMING),
  }));
  return <Animated.View style={[styles.indicator, style, frameStyle]} />;
}

const styles = StyleSheet.create({ indicator: { position: 'absolute', pointerEvents: 'none' } });
