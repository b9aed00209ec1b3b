import { View } from 'react-native';

import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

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
  const styles = useStyles();
  const indicator = (
    <View
      style={[styles.track, value && styles.onTrack, rowProps.disabled && styles.disabledTrack]}
    >
      <View style={styles.thumb} />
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

const useStyles = createStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  onTrack: { alignItems: 'flex-end', backgroundColor: colors.blue },
  disabledTrack: { backgroundColor: colors.divider },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.onTeam },
}));
