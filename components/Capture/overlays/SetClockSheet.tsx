import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { NumberPad } from '@/components/Capture/controls/NumberPad';
import { ClockText } from '@/components/Clock/ClockText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { formatClock } from '@/utils/gameClock';
import { getPeriodSeconds } from '@/utils/scoring/clock';

import { PeriodStepper } from './PeriodStepper';
import { TallSheet } from './TallSheet';

const MAX_DIGIT_COUNT = 4;

/** Reads digits as a scoreboard's keypad does: "142" is 1:42. */
function parseClockDigits(digits: string) {
  const minutes = Number(digits.slice(0, -2));
  const seconds = Number(digits.slice(-2));
  const text = `${minutes}:${String(seconds).padStart(2, '0')}`;
  return { text, totalSeconds: 60 * minutes + seconds, hasValidSeconds: seconds < 60 };
}

export function SetClockSheet({ onClose }: { onClose: () => void }) {
  const actions = useGameActions();
  const clock = useLocalGame((state) => state.clock);
  const rules = useLocalGame((state) => state.rules);
  const [period, setPeriod] = useState(clock.period);
  const [digits, setDigits] = useState('');
  const typedTime = parseClockDigits(digits);
  const periodSeconds = getPeriodSeconds(rules, period);
  const isValid = typedTime.hasValidSeconds && typedTime.totalSeconds <= periodSeconds;
  const error = isValid ? null : `Enter 0:00 to ${formatClock(periodSeconds)}`;
  useChangeAnnouncement(error);

  function saveClock() {
    actions.setClock({ period, clockSec: typedTime.totalSeconds });
    onClose();
  }

  return (
    <TallSheet
      onClose={onClose}
      title="Set clock"
      footer={
        <Button size="large" label="Set clock" disabled={!digits || !isValid} onPress={saveClock} />
      }
    >
      <View style={styles.row}>
        <View style={layoutStyles.fill}>
          {digits ? (
            <AppText variant="scoreLarge">{typedTime.text}</AppText>
          ) : (
            <ClockText
              variant="scoreLarge"
              color="textMuted"
              clock={clock}
              getNowMs={actions.getServerTime}
            />
          )}
          <AppText color={isValid ? 'textSecondary' : 'red'}>
            {error ?? 'Type 142 for 1:42'}
          </AppText>
        </View>
        <PeriodStepper value={period} onChange={setPeriod} />
      </View>
      <NumberPad digits={digits} maxLength={MAX_DIGIT_COUNT} onChange={setDigits} />
    </TallSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
});
