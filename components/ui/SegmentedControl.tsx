import { View } from 'react-native';

import { LIMITED_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import type { OptionControlProps } from './options';
import { SlidingIndicator } from './SlidingIndicator';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>(props: OptionControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segmentPercentage = 100 / options.length;
  return (
    <View style={styles.track}>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        {selectedIndex >= 0 && (
          <SlidingIndicator
            left={`${selectedIndex * segmentPercentage}%`}
            width={`${segmentPercentage}%`}
            style={styles.thumb}
          />
        )}
        {options.map((option, index) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <AppText
              variant="bodyMedium"
              color={index === selectedIndex ? 'onInverse' : 'text'}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { padding: 2, borderRadius: radius.full, backgroundColor: colors.card },
  segments: { flexDirection: 'row' },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  thumb: { top: 0, bottom: 0, borderRadius: radius.full, backgroundColor: colors.inverse },
}));
