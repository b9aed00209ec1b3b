import { router } from 'expo-router';
import { View } from 'react-native';

import { ClockText } from '@/components/Clock/ClockText';
import { ScoreText } from '@/components/Game/ScoreText';
import { AppText } from '@/components/ui/AppText';
import { LivePill } from '@/components/ui/LivePill';
import { MatchupBackground } from '@/components/ui/MatchupBackground';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { Touchable } from '@/components/ui/Touchable';
import { LIMITED_FONT_SCALE, radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useGameStatusText } from '@/hooks/Game/useGameStatusText';
import { getServerTime } from '@/store/serverTimeStore';
import type { Schema } from '@/types/api';
import { describeGame, isInProgress } from '@/utils/gameStatus';

const textProps = {
  color: 'onTeam',
  align: 'center',
  maxFontSizeMultiplier: LIMITED_FONT_SCALE,
} as const;

function FeaturedTeam({ team }: { team: Schema<'TeamSummary'> }) {
  const styles = useStyles();
  return (
    <View style={styles.team}>
      <TeamBadge team={team} size={52} hasOutline />
      <AppText {...textProps} variant="captionMedium" numberOfLines={2}>
        {team.name}
      </AppText>
    </View>
  );
}

export function FeaturedCard({ game }: { game: Schema<'GameSummary'> }) {
  const styles = useStyles();
  const status = useGameStatusText(game);
  const hasScore = status.phase !== 'scheduled';
  return (
    <Touchable
      aria-label={`Featured: ${describeGame(game, status)}`}
      onPress={() => router.push(`/g/${game.shareSlug}`)}
      style={styles.card}
    >
      <MatchupBackground awayColor={game.awayTeam.color} homeColor={game.homeTeam.color} />
      <View style={styles.heading}>
        <AppText variant="overline" color="onTeam" numberOfLines={1} style={styles.title}>
          {game.event ? `Featured · ${game.event.name}` : 'Featured'}
        </AppText>
        {isInProgress(status.phase) && <LivePill />}
      </View>
      <View style={styles.matchup}>
        <FeaturedTeam team={game.awayTeam} />
        <View style={styles.scores}>
          {hasScore && <ScoreText score={game.awayScore} variant="score" color="onTeam" />}
          <View style={styles.status}>
            <AppText {...textProps} variant="captionMedium">
              {status.label}
            </AppText>
            {status.clock && (
              <ClockText
                {...textProps}
                clock={status.clock}
                getNowMs={getServerTime}
                variant="bodyBold"
              />
            )}
            {status.detail && (
              <AppText {...textProps} variant="statValue">
                {status.detail}
              </AppText>
            )}
          </View>
          {hasScore && <ScoreText score={game.homeScore} variant="score" color="onTeam" />}
        </View>
        <FeaturedTeam team={game.homeTeam} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  heading: {
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1, letterSpacing: 1 },
  matchup: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginVertical: 'auto',
    paddingHorizontal: spacing.sm,
  },
  team: { flex: 1, alignItems: 'center', gap: spacing.xs },
  scores: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: {
    minWidth: 48,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.teamOverlay,
  },
}));
