import { StyleSheet, View } from 'react-native';

import { ClockText } from '@/components/Clock/ClockText';
import { AppText } from '@/components/ui/AppText';
import { LivePill } from '@/components/ui/LivePill';
import { fonts, LIMITED_FONT_SCALE, spacing } from '@/constants/tokens';
import { useGameStatusText } from '@/hooks/Game/useGameStatusText';
import { getServerTime } from '@/store/serverTimeStore';
import type { Schema } from '@/types/api';
import { describeGame, isInProgress } from '@/utils/gameStatus';

import { ScoreHeaderSide, type TeamSituation } from './ScoreHeaderSide';

type ScoreHeaderProps = {
  /** With `home` and `away`, a game in progress also shows timeouts and the bonus. */
  game: Schema<'GameSummary'> & Partial<Record<Schema<'Side'>, TeamSituation>>;
};

const MAX_WIDTH = 820;
const textProps = { align: 'center', maxFontSizeMultiplier: LIMITED_FONT_SCALE } as const;

export function ScoreHeader({ game }: ScoreHeaderProps) {
  const status = useGameStatusText(game);
  const { phase, label, detail, clock } = status;
  const isLive = isInProgress(phase);
  const isScheduled = phase === 'scheduled';
  return (
    <View style={styles.header}>
      <ScoreHeaderSide game={game} side="away" situation={isLive ? game.away : undefined} />
      <View accessible aria-label={describeGame(game, status)} style={styles.status}>
        {isLive && <LivePill />}
        <AppText
          {...textProps}
          variant="bodyMedium"
          color={phase === 'break' ? 'red' : isScheduled ? 'textSecondary' : 'text'}
        >
          {label}
        </AppText>
        {clock && (
          <ClockText
            {...textProps}
            clock={clock}
            getNowMs={getServerTime}
            variant="label"
            color="red"
            style={styles.clock}
          />
        )}
        {detail && (
          <AppText
            {...textProps}
            variant={isScheduled ? 'statValue' : 'caption'}
            color={isScheduled ? 'text' : 'textSecondary'}
          >
            {detail}
          </AppText>
        )}
      </View>
      <ScoreHeaderSide game={game} side="home" situation={isLive ? game.home : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  clock: { fontFamily: fonts.bold },
  status: {
    minWidth: 58,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
