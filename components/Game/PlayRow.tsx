import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TitledTeam } from '@/components/Stats/TeamTitleBar';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { LIMITED_FONT_SCALE, MAX_FONT_SCALE, radius, spacing } from '@/constants/tokens';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';
import { formatClock } from '@/utils/gameClock';

type Category = 'score' | 'miss' | 'foul' | 'turnover' | 'other';

const CATEGORY_STYLES: Record<Category, { color: ColorName; icon?: IconName }> = {
  score: { color: 'green', icon: 'basketball' },
  miss: { color: 'textMuted', icon: 'close-circle-outline' },
  foul: { color: 'red', icon: 'hand-left' },
  turnover: { color: 'orange', icon: 'swap-horizontal' },
  other: { color: 'text' },
};
const BADGE_SIZE = 26;

type PlayRowProps = {
  category: Category;
  text: string;
  detail?: string | null;
  clockSec: number | null;
  team: TitledTeam | null;
  /** The score after the play, if the play changed it. */
  score?: Pick<Schema<'GameSummary'>, 'awayScore' | 'homeScore'>;
  /** Mutes the row and strikes its text through. */
  isVoided?: boolean;
  /** Has the console's target size, and text that scales less. */
  isInConsole?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function PlayRow(props: PlayRowProps) {
  const { category, text, detail, clockSec, team, score, isVoided, isInConsole, onPress } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon } = CATEGORY_STYLES[category];
  const color = isVoided ? 'textMuted' : CATEGORY_STYLES[category].color;
  const Container = onPress ? Touchable : View;
  const maxFontScale = isInConsole ? LIMITED_FONT_SCALE : MAX_FONT_SCALE;
  const clockText = clockSec === null ? null : formatClock(clockSec);
  const scoreSentence = score && `${score.awayScore} to ${score.homeScore}`;
  const label = [clockText, team?.name, text, detail, scoreSentence].filter(Boolean).join(', ');
  return (
    <Container
      accessible
      aria-label={label}
      onPress={onPress}
      style={[styles.row, isInConsole && styles.consoleRow]}
    >
      <View style={[styles.bar, icon && { backgroundColor: colors[color] }]} />
      {clockText && (
        <AppText
          variant="caption"
          maxFontSizeMultiplier={maxFontScale}
          color="textSecondary"
          style={styles.clock}
        >
          {clockText}
        </AppText>
      )}
      <View style={styles.badge}>{team && <TeamBadge team={team} size={BADGE_SIZE} />}</View>
      <View style={styles.texts}>
        <View style={styles.headline}>
          {icon && <Icon name={icon} size={16} color={color} />}
          <AppText
            variant={icon ? 'bodyMedium' : 'body'}
            maxFontSizeMultiplier={maxFontScale}
            color={color}
            style={[styles.text, isVoided && styles.voidedText]}
          >
            {text}
          </AppText>
        </View>
        {detail ? (
          <AppText variant="caption" maxFontSizeMultiplier={maxFontScale} color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {score && (
        <AppText variant="statValue" style={styles.score}>
          {`${score.awayScore}–${score.homeScore}`}
        </AppText>
      )}
      {props.trailing}
    </Container>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  consoleRow: { minHeight: CONSOLE_TARGET_SIZE, paddingVertical: spacing.xs },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: radius.full },
  clock: { minWidth: 32 },
  badge: { width: BADGE_SIZE },
  texts: { flex: 1 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  voidedText: { textDecorationLine: 'line-through' },
  score: { fontSize: 17 },
}));
