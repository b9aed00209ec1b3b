import { StyleSheet, View } from 'react-native';

import { StepButtons } from '@/components/Capture/controls/StepButtons';
import { AppText } from '@/components/ui/AppText';
import { usePeriod } from '@/hooks/Capture/usePeriod';
import { getPeriodName } from '@/utils/periods';

type PeriodStepperProps = { value: number; onChange: (period: number) => void };

/** Reaches no new overtime, which only the end of a tied period starts. */
export function PeriodStepper({ value, onChange }: PeriodStepperProps) {
  const { period, periodCount } = usePeriod();
  const max = Math.max(period, periodCount);
  return (
    <View style={styles.stepper}>
      <StepButtons label="period" value={value} min={1} max={max} onChange={onChange} />
      <AppText variant="bodyMedium">{getPeriodName(value, periodCount)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ stepper: { alignItems: 'center', gap: 2 } });
