import { StyleSheet, View } from 'react-native';

import { ClockText } from '@/components/Clock/ClockText';
import { AppText } from '@/components/ui/AppText';
import { LivePill } from '@/components/ui/LivePill';
import { LIMITED_FONT_SCALE, spacing } from '@/constants/tokens';
import { getServerTime } from '@/store/serverTimeStore';
import { isInProgress, type GameStatusText } from '@/utils/gameStatus';

export function GameCardStatus({ phase, label, detail, clock }: GameStatusText) {
  if (isInProgress(phase)) {
    return (
      <View style={styles.liveStatus}>
        <LivePill />
        <AppText
          variant="captionMedium"
          color={phase === 'break' ? 'red' : 'text'}
          align="center"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {clock ? `${label} · ` : label}
          {clock && (
            <ClockText
              clock={clock}
              getNowMs={getServerTime}
              variant="captionMedium"
              color="red"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            />
          )}
        </AppText>
      </View>
    );
  }
  const isScheduled = phase === 'scheduled';
  return (
    <>
      <AppText
        variant={isScheduled ? 'caption' : 'bodyMedium'}
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {label}
      </AppText>
      <AppText
        variant={isScheduled ? 'bodyMedium' : 'caption'}
        color={isScheduled ? 'text' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {detail}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ liveStatus: { alignItems: 'center', gap: spacing.xs } });
