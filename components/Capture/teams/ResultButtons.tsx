import { View } from 'react-native';

import { ConsoleText } from '@/components/Capture/controls/ConsoleText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

type ResultButtonsProps = {
  jersey: string;
  name: string;
  /** Names the shooter for screen readers. */
  label: string;
  teamColor: string;
  isDense: boolean;
  onPress: (isMade: boolean) => void;
};

/** A player's row split into Made and Miss. */
export function ResultButtons(props: ResultButtonsProps) {
  const { jersey, name, label, teamColor, isDense, onPress } = props;
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Made: ${label}`}
        onPress={() => onPress(true)}
        style={[
          styles.made,
          isDense ? styles.denseMade : styles.wideMade,
          { backgroundColor: teamColor },
        ]}
      >
        <ConsoleText
          variant={isDense ? 'scoreSmall' : 'display'}
          color="onTeam"
          style={!isDense && styles.jersey}
        >
          {isDense ? jersey || name : jersey}
        </ConsoleText>
        <View style={!isDense && styles.texts}>
          <ConsoleText variant="bodyBold" color="onTeam">
            MADE
          </ConsoleText>
          {!isDense && (
            <ConsoleText variant="caption" color="onTeam">
              {name}
            </ConsoleText>
          )}
        </View>
        {!isDense && <Icon name="checkmark-circle" size={22} color="onTeam" />}
      </Touchable>
      <Touchable aria-label={`Miss: ${label}`} onPress={() => onPress(false)} style={styles.miss}>
        <Icon name="close" size={22} />
        <ConsoleText variant="captionMedium">MISS</ConsoleText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  row: { flex: 1, flexDirection: 'row', gap: 3 },
  made: {
    flex: 1,
    minWidth: CONSOLE_TARGET_SIZE,
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: isDark ? colors.teamOutline : colors.transparent,
  },
  wideMade: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.sm },
  denseMade: { justifyContent: 'center' },
  jersey: { minWidth: 36 },
  texts: { flex: 1 },
  miss: {
    width: '32%',
    minWidth: CONSOLE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
  },
}));
