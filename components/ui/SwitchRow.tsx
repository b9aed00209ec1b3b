import { Switch, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type SwitchRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, because the platform's control alone is under 44 pt high. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const indicator = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        disabled={rowProps.disabled}
        trackColor={{ false: colors.outline, true: colors.blue }}
        thumbColor={colors.onTeam}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={value}
      disabled={rowProps.disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
