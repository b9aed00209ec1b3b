import { StyleSheet, View } from 'react-native';

import { ConsoleText } from '@/components/Capture/controls/ConsoleText';
import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { OverlayButton } from '@/components/Capture/controls/OverlayButton';
import { fonts, spacing } from '@/constants/tokens';
import { usePeriod } from '@/hooks/Capture/usePeriod';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { Side } from '@/utils/scoring/types';

import { ClockButton } from './ClockButton';
import { HeaderFrame } from './HeaderFrame';
import { useTeamStatus } from './useTeamStatus';

const BUTTON_PROPS = { tone: 'header', isCompact: true } as const;

function TeamStatus({ side, isNarrow }: { side: Side; isNarrow: boolean }) {
  const { name, score, foulCount, bonusLabel, accessibilityLabel } = useTeamStatus(side);
  const align = side === 'home' ? 'right' : 'left';
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.team, side === 'home' && styles.homeTeam]}
    >
      <View style={layoutStyles.fill}>
        <ConsoleText
          variant="heading"
          color="onTeam"
          align={align}
          numberOfLines={isNarrow ? 2 : 1}
          style={isNarrow && styles.narrowName}
        >
          {name}
        </ConsoleText>
        <ConsoleText variant="cell" color="onTeam" align={align}>
          Fouls {foulCount}
          {bonusLabel && (
            <ConsoleText variant="cell" color="onTeam" style={styles.bonus}>
              {` · ${bonusLabel}`}
            </ConsoleText>
          )}
        </ConsoleText>
      </View>
      <ConsoleText variant={isNarrow ? 'score' : 'scoreLarge'} color="onTeam">
        {score}
      </ConsoleText>
    </View>
  );
}

export function TabletHeader({ isNarrow = false }: { isNarrow?: boolean }) {
  const period = usePeriod();
  const tracksClock = useLocalGame(({ tracking }) => tracking.tracksClock);
  return (
    <HeaderFrame paddingX={spacing.md} paddingY={10} gap={isNarrow ? spacing.sm : spacing.md}>
      <OverlayButton
        {...BUTTON_PROPS}
        label="Exit"
        icon="chevron-back"
        overlay={{ name: 'exit' }}
      />
      <TeamStatus side="away" isNarrow={isNarrow} />
      <View style={layoutStyles.tabletRow}>
        {tracksClock && (
          <OverlayButton
            {...BUTTON_PROPS}
            label="Set"
            icon="time-outline"
            accessibilityLabel="Set clock"
            overlay={{ name: 'setClock' }}
          />
        )}
        <ClockButton />
        {tracksClock && (
          <OverlayButton
            {...BUTTON_PROPS}
            label={`End ${period.label}`}
            icon="play-skip-forward"
            overlay={{ name: 'periodEnd' }}
          />
        )}
      </View>
      <TeamStatus side="home" isNarrow={isNarrow} />
      <OverlayButton
        {...BUTTON_PROPS}
        label="Box"
        icon="stats-chart-outline"
        accessibilityLabel="Box score"
        overlay={{ name: 'boxScore' }}
      />
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  homeTeam: { flexDirection: 'row-reverse' },
  narrowName: { fontSize: 17, lineHeight: 21 },
  bonus: { fontFamily: fonts.bold },
});
