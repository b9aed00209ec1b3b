import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useGameStatusText } from '@/hooks/Game/useGameStatusText';
import type { Schema } from '@/types/api';
import { DISPLAY_SIDES, getOppositeSide, getScore, getTeam } from '@/utils/gameSides';
import { describeGame, getGameCaption, getLosingSide } from '@/utils/gameStatus';

import { GameCardStatus } from './GameCardStatus';

type GameCardProps = {
  game: Schema<'GameSummary'>;
  /** Defaults to the event, court and age group. */
  caption?: string;
  /** Controls in a row under the teams, such as a button that opens the console. */
  action?: ReactNode;
  /** Defaults to opening the Game screen. */
  onPress?: () => void;
};

const CARET_SIZE = 12;

function TeamRow({ game, side }: { game: Schema<'GameSummary'>; side: Schema<'Side'> }) {
  const styles = useStyles();
  const team = getTeam(game, side);
  const losingSide = getLosingSide(game);
  const color = losingSide === side ? 'textMuted' : 'text';
  return (
    <View style={styles.teamRow}>
      <TeamBadge team={team} size={28} />
      <AppText variant="label" color={color} numberOfLines={2} style={styles.teamName}>
        {team.name}
      </AppText>
      {game.status !== 'scheduled' && (
        <AppText variant="scoreSmall" color={color}>
          {getScore(game, side)}
        </AppText>
      )}
      {losingSide === getOppositeSide(side) && (
        <View style={styles.caret}>
          <Icon name="caret-back" size={CARET_SIZE} />
        </View>
      )}
    </View>
  );
}

export function GameCard(props: GameCardProps) {
  const { game, caption = getGameCaption(game), action, onPress } = props;
  const styles = useStyles();
  const status = useGameStatusText(game);
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[describeGame(game, status), caption].filter(Boolean).join('. ')}
        onPress={() => (onPress ? onPress() : router.push(`/g/${game.shareSlug}`))}
        style={styles.summary}
      >
        {caption ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </AppText>
        ) : null}
        <View style={styles.columns}>
          <View style={styles.teams}>
            {DISPLAY_SIDES.map((side) => (
              <TeamRow key={side} game={game} side={side} />
            ))}
          </View>
          <View style={styles.status}>
            <GameCardStatus {...status} />
          </View>
        </View>
      </Touchable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radius.sm, backgroundColor: colors.card },
  summary: { gap: spacing.xs, paddingVertical: spacing.md, paddingLeft: spacing.md },
  columns: { flexDirection: 'row' },
  teams: { flex: 1, gap: spacing.xs },
  teamRow: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  teamName: { flex: 1, lineHeight: 19 },
  // The offset hides the glyph's side bearing, so that the caret touches the rule.
  caret: { position: 'absolute', right: -3 },
  status: {
    width: 100,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  action: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
