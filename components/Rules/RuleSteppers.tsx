import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { spacing } from '@/constants/tokens';
import type { Schema } from '@/types/api';

type GameRules = Schema<'GameRules'>;
type CountField = Exclude<keyof GameRules, 'threePointArc'>;

const COUNT_FIELDS: { name: CountField; label: string; min: number; max: number }[] = [
  { name: 'periods', label: 'Periods', min: 1, max: 8 },
  { name: 'periodMinutes', label: 'Minutes per period', min: 1, max: 30 },
  { name: 'overtimeMinutes', label: 'Overtime minutes', min: 1, max: 10 },
  { name: 'oneAndOneFoulCount', label: 'One-and-one from team foul', min: 0, max: 20 },
  { name: 'bonusFoulCount', label: 'Two shots from team foul', min: 1, max: 20 },
  { name: 'foulOutCount', label: 'Fouls to foul out', min: 1, max: 10 },
  { name: 'timeoutCount', label: 'Timeouts per game', min: 0, max: 10 },
  { name: 'overtimeTimeoutCount', label: 'Extra timeouts per overtime', min: 0, max: 5 },
];

const ARC_OPTIONS = [
  { value: 'high_school', label: 'High school' },
  { value: 'fiba', label: 'FIBA' },
] as const;

type RuleSteppersProps = { rules: GameRules; onChange: (rules: GameRules) => void };

export function RuleSteppers({ rules, onChange }: RuleSteppersProps) {
  function setCount(name: CountField, count: number) {
    // The stepper shows the absence of a one-and-one as its lowest value.
    const isOff = name === 'oneAndOneFoulCount' && count === 0;
    onChange({ ...rules, [name]: isOff ? null : count });
  }

  return (
    <View style={styles.steppers}>
      {COUNT_FIELDS.map(({ name, ...stepperProps }) => (
        <Stepper
          key={name}
          {...stepperProps}
          value={rules[name] ?? 0}
          formatValue={(count) => (count === 0 ? 'None' : String(count))}
          onChange={(count) => setCount(name, count)}
        />
      ))}
      <FieldFrame label="Three-point line">
        <SegmentedControl
          label="Three-point line"
          options={ARC_OPTIONS}
          value={rules.threePointArc}
          onChange={(threePointArc) => onChange({ ...rules, threePointArc })}
        />
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({ steppers: { gap: spacing.sm } });
