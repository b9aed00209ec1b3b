import { useEffect, useRef, type ComponentProps } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { TRANSITION_DURATION_MS } from '@/constants/tokens';

const PULSE_SCALE = 1.2;

type ScoreTextProps = Pick<ComponentProps<typeof AppText>, 'variant' | 'color' | 'style'> & {
  score: number;
};

/** A score that pulses when it changes. Reanimated skips the pulse under reduced motion. */
export function ScoreText({ score, ...textProps }: ScoreTextProps) {
  const shownScore = useRef(score);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (shownScore.current === score) return;
    shownScore.current = score;
    const timing = { duration: TRANSITION_DURATION_MS };
    scale.set(withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)));
  }, [scale, score]);

  return (
    <Animated.View style={pulseStyle}>
      <AppText {...textProps}>{score}</AppText>
    </Animated.View>
  );
}
