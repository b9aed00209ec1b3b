import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

const PULSE_DURATION_MS = 700;

type SkeletonProps = { width?: DimensionValue; height: number; borderRadius?: number };

/** A pulsing placeholder. Reanimated stops the pulse when the system asks for reduced motion. */
export function Skeleton({ width = '100%', height, borderRadius = radius.sm }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.6);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.3, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.divider }, pulseStyle]}
    />
  );
}
