import { View } from 'react-native';

import { TeamBadge } from '@/components/ui/TeamBadge';
import { Touchable } from '@/components/ui/Touchable';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useTeam } from '@/hooks/Capture/useTeam';
import { DISPLAY_SIDES } from '@/utils/gameSides';
import type { Side } from '@/utils/scoring/types';

import { ConsoleText } from './ConsoleText';

type TeamSwitchProps = { value: Side; onChange: (side: Side) => void };

function TeamTab({ side, value, onChange }: TeamSwitchProps & { side: Side }) {
  const styles = useStyles();
  const team = useTeam(side);
  const isSelected = side === value;
  return (
    <Touchable
      role="tab"
      aria-label={team.name}
      aria-selected={isSelected}
      onPress={() => onChange(side)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <TeamBadge team={team} />
      <ConsoleText
        variant="label"
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={2}
        style={styles.name}
      >
        {team.name}
      </ConsoleText>
    </Touchable>
  );
}

export function TeamSwitch(props: TeamSwitchProps) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Team" style={styles.tabs}>
      {DISPLAY_SIDES.map((side) => (
        <TeamTab key={side} side={side} {...props} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: CONSOLE_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderColor: colors.card,
  },
  selectedTab: { borderColor: colors.text },
  name: { flexShrink: 1 },
}));
