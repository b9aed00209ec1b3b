import { StyleSheet, View } from 'react-native';

import { ConsoleText, CONSOLE_MAX_FONT_SCALE } from '@/components/Capture/controls/ConsoleText';
import { ClockText } from '@/components/Clock/ClockText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { fonts, radius, spacing } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { useOpenOverlay } from '@/hooks/Capture/useConsole';
import { useIsPeriodOver } from '@/hooks/Capture/useIsPeriodOver';
import { usePeriod } from '@/hooks/Capture/usePeriod';
import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { playHaptic } from '@/services/haptics';

const MODES = {
  running: { verb: 'Stop clock', icon: 'pause' },
  stopped: { verb: 'Start clock', icon: 'play' },
  ending: { verb: 'End period', icon: 'play-skip-forward' },
} as const;

/** Starts and stops the clock. At 0:00, or in a game without a clock, it ends the period. */
export function ClockButton({ isCompact = false }: { isCompact?: boolean }) {
  const { colors } = useTheme();
  const actions = useGameActions();
  const openOverlay = useOpenOverlay();
  const period = usePeriod();
  const clock = useLocalGame((state) => state.clock);
  const tracksClock = useLocalGame(({ tracking }) => tracking.tracksClock);
  const isEnding = useIsPeriodOver() || !tracksClock;
  const clockMode = clock.isRunning ? 'running' : 'stopped';
  const { verb, icon } = MODES[isEnding ? 'ending' : clockMode];
  const timeStyle = [styles.time, isCompact && styles.compactTime];
  const periodText = isCompact ? period.label : period.name;

  function handlePress() {
    playHaptic('selected');
    if (isEnding) openOverlay({ name: 'periodEnd' });
    else actions.setClock({ isRunning: !clock.isRunning });
  }

  return (
    <Touchable
      aria-label={`${verb}, ${period.name}`}
      onPress={handlePress}
      onLongPress={tracksClock ? () => openOverlay({ name: 'setClock' }) : undefined}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors.teamOverlay }]}
    >
      <Icon name={icon} size={isCompact ? 18 : 26} color="onTeam" />
      <View style={styles.texts}>
        {tracksClock ? (
          <ClockText
            clock={clock}
            getNowMs={actions.getServerTime}
            color="onTeam"
            maxFontSizeMultiplier={CONSOLE_MAX_FONT_SCALE}
            style={timeStyle}
          />
        ) : (
          <ConsoleText color="onTeam" style={timeStyle}>
            {period.label}
          </ConsoleText>
        )}
        <ConsoleText variant="caption" color="onTeam">
          {isEnding ? 'Tap to end' : periodText}
        </ConsoleText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 156,
    height: CONSOLE_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderRadius: radius.md,
  },
  compact: { width: 98, gap: spacing.xs },
  texts: { alignItems: 'center' },
  time: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 34 },
  compactTime: { fontSize: 23, lineHeight: 28 },
});
