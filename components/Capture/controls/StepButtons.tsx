import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { layoutStyles } from './layoutStyles';

type StepButtonsProps = {
  /** What the buttons change, for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

/** Console-sized minus and plus buttons. The caller shows the value. */
export function StepButtons({ label, value, min, max, onChange }: StepButtonsProps) {
  const styles = useStyles();
  const steps = [
    { verb: 'Decrease', icon: 'remove', nextValue: value - 1, disabled: value <= min },
    { verb: 'Increase', icon: 'add', nextValue: value + 1, disabled: value >= max },
  ] as const;
  return (
    <View style={layoutStyles.tabletRow}>
      {steps.map(({ verb, icon, nextValue, disabled }) => (
        <Touchable
          key={verb}
          aria-label={`${verb} ${label}`}
          disabled={disabled}
          onPress={() => onChange(nextValue)}
          style={styles.button}
        >
          <Icon name={icon} size={28} color={disabled ? 'divider' : 'text'} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: CONSOLE_TARGET_SIZE,
    height: CONSOLE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
}));
