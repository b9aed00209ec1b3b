import { View } from 'react-native';

import { StepButtons } from '@/components/Capture/controls/StepButtons';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useTeam } from '@/hooks/Capture/useTeam';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import type { LocalGame } from '@/services/playQueue/types';
import { DISPLAY_SIDES } from '@/utils/gameSides';
import type { Side } from '@/utils/scoring/types';

import type { ScoreCheck } from './useScoreCheck';

/** The server's limit for one `score_adjustment`. */
const MAX_POINT_DELTA = 200;

/** The devices are unknown after an offline start, so the log's authors count too. */
function isScoredByOthers({ deviceId, devices, activePlays }: LocalGame): boolean {
  const retiredIds = devices.filter((device) => device.isRetired).map((device) => device.deviceId);
  return [...devices, ...activePlays].some(
    (source) => source.deviceId !== deviceId && !retiredIds.includes(source.deviceId),
  );
}

function ScoreStepper({ side, scoreCheck }: { side: Side; scoreCheck: ScoreCheck }) {
  const styles = useStyles();
  const team = useTeam(side);
  const score = scoreCheck.scores[side];
  const pointDelta = scoreCheck.pointDeltas[side];
  const loggedScore = score - pointDelta;
  const differenceText = `${pointDelta > 0 ? '+' : '−'}${Math.abs(pointDelta)} adjustment`;
  useChangeAnnouncement(`${team.name}: ${score}`);
  return (
    <View style={styles.card}>
      <View style={styles.team}>
        <TeamBadge team={team} size={28} />
        <AppText variant="bodyMedium" numberOfLines={2} style={styles.name}>
          {team.name}
        </AppText>
      </View>
      <AppText variant="scoreLarge">{score}</AppText>
      <AppText variant="captionMedium" color={pointDelta === 0 ? 'textMuted' : 'orange'}>
        {pointDelta === 0 ? 'As recorded' : differenceText}
      </AppText>
      <StepButtons
        label={`score, ${team.name}`}
        value={score}
        min={Math.max(0, loggedScore - MAX_POINT_DELTA)}
        max={loggedScore + MAX_POINT_DELTA}
        onChange={(value) => scoreCheck.setScore(side, value)}
      />
    </View>
  );
}

export function ScoreSteppers({ scoreCheck }: { scoreCheck: ScoreCheck }) {
  const styles = useStyles();
  const hasOtherScorer = useLocalGame(isScoredByOthers);
  return (
    <>
      <View style={styles.row}>
        {DISPLAY_SIDES.map((side) => (
          <ScoreStepper key={side} side={side} scoreCheck={scoreCheck} />
        ))}
      </View>
      {/* Shown from the start, because a sheet that grew would move the buttons under a finger. */}
      {hasOtherScorer && (
        <Notice
          tone={scoreCheck.hasDifference ? 'warning' : 'info'}
          message="Check with the other scorer first. Points that they haven’t sent yet would count twice."
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.lg,
  },
  team: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
}));
