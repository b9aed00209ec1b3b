import { View } from 'react-native';

import { ConsoleText, UntruncatedText } from '@/components/Capture/controls/ConsoleText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useDispatch } from '@/hooks/Capture/useConsole';
import { useTeam } from '@/hooks/Capture/useTeam';
import type { RosterPlayer } from '@/services/playQueue/types';
import type { Side } from '@/utils/scoring/types';

import { getTargetLabel } from './playerText';

export type RowProps = {
  side: Side;
  /** Null for the team's own row. */
  player: RosterPlayer | null;
  isDense: boolean;
};

/** A player's row split into Made and Miss. */
export function ResultButtons({ side, player, isDense }: RowProps) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const team = useTeam(side);
  const target = { side, playerId: player?.id ?? null };
  const jersey = player?.jersey ?? '';
  const name = player?.displayName ?? 'Team';
  const label = getTargetLabel(player, team.name);
  const madeText = (
    <UntruncatedText variant="bodyBold" color="onTeam">
      MADE
    </UntruncatedText>
  );
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Made: ${label}`}
        onPress={() => dispatch({ type: 'resultTapped', isMade: true, target })}
        style={[
          styles.made,
          isDense ? styles.denseMade : styles.wideMade,
          { backgroundColor: team.color },
        ]}
      >
        {isDense ? (
          <>
            <ConsoleText variant="scoreSmall" color="onTeam">
              {jersey || name}
            </ConsoleText>
            {madeText}
          </>
        ) : (
          <>
            <UntruncatedText variant="display" color="onTeam" style={styles.jersey}>
              {jersey}
            </UntruncatedText>
            <View style={styles.texts}>
              {madeText}
              <ConsoleText variant="caption" color="onTeam">
                {name}
              </ConsoleText>
            </View>
            <Icon name="checkmark-circle" size={22} color="onTeam" />
          </>
        )}
      </Touchable>
      <Touchable
        aria-label={`Miss: ${label}`}
        onPress={() => dispatch({ type: 'resultTapped', isMade: false, target })}
        style={styles.miss}
      >
        <Icon name="close" size={22} />
        <UntruncatedText variant="captionMedium">MISS</UntruncatedText>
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
