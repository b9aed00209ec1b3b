import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { Touchable } from '@/components/ui/Touchable';
import { LIMITED_FONT_SCALE, radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Schema } from '@/types/api';
import { getScore, getTeam } from '@/utils/gameSides';
import { getLosingSide } from '@/utils/gameStatus';
import { formatCount } from '@/utils/formatCount';

import { ScoreText } from './ScoreText';

export type TeamSituation = { bonus: 'none' | 'one_and_one' | 'two_shots'; timeoutsLeft: number };

type ScoreHeaderSideProps = {
  game: Schema<'GameSummary'>;
  side: Schema<'Side'>;
  situation?: TeamSituation;
};

const BONUS_LABELS = { none: null, one_and_one: '1 and 1', two_shots: 'Bonus' };

function Situation({ bonus, timeoutsLeft }: TeamSituation) {
  const styles = useStyles();
  const label = [`${formatCount(timeoutsLeft, 'timeout')} left`, BONUS_LABELS[bonus]];
  return (
    <View accessible aria-label={label.filter(Boolean).join(', ')} style={styles.situation}>
      <View style={styles.timeouts}>
        {Array.from({ length: timeoutsLeft }, (_, index) => (
          <View key={index} style={styles.timeout} />
        ))}
      </View>
      <AppText variant="overline" color="yellow" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {BONUS_LABELS[bonus]}
      </AppText>
    </View>
  );
}

/** One team's half of the score header. The home half mirrors the away half. */
export function ScoreHeaderSide({ game, side, situation }: ScoreHeaderSideProps) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const team = getTeam(game, side);
  const color = getLosingSide(game) === side ? 'textMuted' : 'text';
  const hasThreeDigits = Math.max(game.homeScore, game.awayScore) >= 100;
  const direction = side === 'home' && styles.mirrored;
  return (
    <View style={[styles.side, direction]}>
      <Touchable
        role="link"
        aria-label={team.name}
        disabled={!team.hasPage}
        onPress={() => router.push(`/t/${team.id}`)}
        style={isTablet ? [styles.tabletTeam, direction] : styles.team}
      >
        <TeamBadge team={team} size={isTablet || game.status === 'scheduled' ? 60 : 48} />
        <AppText
          variant={isTablet ? 'heading' : 'captionMedium'}
          color={color}
          align={isTablet ? (side === 'home' ? 'right' : 'left') : 'center'}
          numberOfLines={2}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.name}
        >
          {team.name}
        </AppText>
      </Touchable>
      {game.status !== 'scheduled' && (
        <View style={[styles.score, isTablet && styles.tabletScore]}>
          <ScoreText
            score={getScore(game, side)}
            variant={isTablet ? 'scoreLarge' : 'score'}
            color={color}
            style={!isTablet && !hasThreeDigits && styles.twoDigitScore}
          />
          {situation && <Situation {...situation} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  side: { flex: 1, flexDirection: 'row', alignItems: 'flex-start' },
  mirrored: { flexDirection: 'row-reverse' },
  team: { flex: 1, alignItems: 'center', gap: spacing.xs },
  tabletTeam: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
  score: { minWidth: 52, alignItems: 'center' },
  twoDigitScore: { fontSize: 42, lineHeight: 52 },
  tabletScore: { minWidth: 96 },
  situation: { minHeight: 22, alignItems: 'center', gap: spacing.xs },
  timeouts: {
    minHeight: 3,
    maxWidth: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 2,
  },
  timeout: { width: 6, height: 3, borderRadius: radius.full, backgroundColor: colors.textMuted },
}));
