import { View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import type { OptionControlProps } from './options';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>(props: OptionControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="bodyMedium"
              color={isSelected ? 'onInverse' : 'text'}
              align="center"
              numberOfLines={2}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
  selectedSegment: { backgroundColor: colors.inverse },
}));
