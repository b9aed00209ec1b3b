import { StyleSheet, View } from 'react-native';

import { ConsoleText } from '@/components/Capture/controls/ConsoleText';
import { OverlayButton } from '@/components/Capture/controls/OverlayButton';
import { SyncIndicator } from '@/components/GameLog/SyncIndicator';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { fonts, spacing } from '@/constants/tokens';
import type { Side } from '@/utils/scoring/types';

import { ClockButton } from './ClockButton';
import { HeaderFrame } from './HeaderFrame';
import { useTeamStatus } from './useTeamStatus';

function TeamStatus({ side, isWide }: { side: Side; isWide: boolean }) {
  const { name, score, foulCount, bonusLabel, accessibilityLabel } = useTeamStatus(side);
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.team, side === 'home' && styles.homeTeam]}
    >
      {isWide && (
        <ConsoleText
          variant="heading"
          color="onTeam"
          align={side === 'home' ? 'right' : 'left'}
          style={styles.name}
        >
          {name}
        </ConsoleText>
      )}
      <View style={styles.counts}>
        <ConsoleText color="onTeam" allowFontScaling={false} style={styles.score}>
          {score}
        </ConsoleText>
        <ConsoleText color="onTeam" style={styles.caption}>
          Fouls {foulCount}
        </ConsoleText>
        <ConsoleText color="onTeam" style={[styles.caption, styles.bonus]}>
          {bonusLabel}
        </ConsoleText>
      </View>
    </View>
  );
}

/** `isWide` adds the team names, in landscape. */
export function PhoneHeader({ isWide = false }: { isWide?: boolean }) {
  return (
    <HeaderFrame paddingX={spacing.sm} paddingY={spacing.xs} gap={isWide ? spacing.sm : 2}>
      <OverlayButton
        label="Menu"
        icon="menu"
        tone="header"
        isCompact
        overlay={{ name: 'gameMenu' }}
      />
      <TeamStatus side="away" isWide={isWide} />
      <ClockButton isCompact={!isWide} />
      <TeamStatus side="home" isWide={isWide} />
      <SyncIndicator variant="header" style={styles.syncIndicator} />
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  homeTeam: { flexDirection: 'row-reverse' },
  name: { flex: 1 },
  counts: { minWidth: 54, alignItems: 'center' },
  score: { fontFamily: fonts.displayBold, fontSize: 32, lineHeight: 36, marginTop: 2 },
  caption: { fontSize: 11, lineHeight: 13 },
  // Keeps its height when empty, so that the score does not move.
  bonus: { minHeight: 13, fontFamily: fonts.bold },
  syncIndicator: { width: CONSOLE_TARGET_SIZE, height: CONSOLE_TARGET_SIZE },
});
