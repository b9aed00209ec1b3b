import { View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type StepperProps = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
};

export function Stepper(props: StepperProps) {
  const { label, value, onChange, min, max, step = 1, formatValue = String } = props;
  const styles = useStyles();
  useChangeAnnouncement(`${label}: ${formatValue(value)}`);
  return (
    <View style={styles.row}>
      <AppText variant="bodyLarge" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.control}>
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <AppText variant="label" align="center" style={styles.value}>
          {formatValue(value)}
        </AppText>
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  value: { minWidth: 56 },
}));
