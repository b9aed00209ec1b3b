import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { ConsoleText } from './ConsoleText';
import { layoutStyles } from './layoutStyles';

const CONTENT_COLORS = { team: 'onTeam', muted: 'text', inverse: 'onInverse' } as const;

export type PlayerTileTone = keyof typeof CONTENT_COLORS;

type PlayerTileProps = {
  /** A jersey number, or another short mark such as "+2". */
  title: string;
  caption: string;
  teamColor: string;
  tone: PlayerTileTone;
  accessibilityLabel: string;
  onPress: () => void;
  /** When defined, the tile is a checkbox. */
  isChecked?: boolean;
  /** Shown in a red badge. */
  warning?: string;
};

export function PlayerTile(props: PlayerTileProps) {
  const { title, caption, teamColor, tone, isChecked, warning } = props;
  const styles = useStyles();
  const contentColor = CONTENT_COLORS[tone];
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={props.accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => props.onPress()}
      style={[
        layoutStyles.fill,
        styles.tile,
        styles[tone],
        tone === 'team' && { backgroundColor: teamColor },
      ]}
    >
      {title ? (
        <ConsoleText variant={title.length > 2 ? 'scoreSmall' : 'display'} color={contentColor}>
          {title}
        </ConsoleText>
      ) : (
        <Icon name="person" size={28} color={contentColor} />
      )}
      <ConsoleText variant="captionMedium" color={contentColor}>
        {caption}
      </ConsoleText>
      {warning ? (
        <View style={styles.badge}>
          <ConsoleText variant="overline" color="onStatus">
            {warning}
          </ConsoleText>
        </View>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  tile: {
    minHeight: CONSOLE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  team: { borderColor: isDark ? colors.teamOutline : colors.transparent },
  muted: { backgroundColor: colors.card },
  inverse: { backgroundColor: colors.inverse },
  badge: {
    position: 'absolute',
    top: -1,
    right: -1,
    paddingHorizontal: spacing.xs,
    borderTopRightRadius: radius.md,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: colors.red,
  },
}));
