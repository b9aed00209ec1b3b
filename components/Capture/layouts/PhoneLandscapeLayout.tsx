import { ScrollView, StyleSheet, View } from 'react-native';

import { layoutStyles, PHONE_GAP } from '@/components/Capture/controls/layoutStyles';
import { ConsoleCourt } from '@/components/Capture/entry/ConsoleCourt';
import { PromptBar } from '@/components/Capture/entry/PromptBar';
import { PhoneHeader } from '@/components/Capture/header/PhoneHeader';
import { LINEUP_SIZE } from '@/constants/console';
import { spacing } from '@/constants/tokens';

import { ConsoleBody } from './ConsoleBody';
import { PHONE_ROW_HEIGHT, type Size } from './layoutMetrics';
import { PhoneControls } from './PhoneControls';

const HEADER_HEIGHT = 72;
const MIN_CONTROLS_WIDTH = LINEUP_SIZE * PHONE_ROW_HEIGHT - PHONE_GAP;

export function PhoneLandscapeLayout({ width, height }: Size) {
  const controlsWidth = Math.max(MIN_CONTROLS_WIDTH, Math.floor(width / 2));
  const controlsHeight = height - HEADER_HEIGHT - spacing.sm;
  return (
    <>
      <PhoneHeader isWide />
      <ConsoleBody gutter={spacing.xs} gap={PHONE_GAP} isRow>
        <View style={[layoutStyles.fill, styles.column]}>
          <ConsoleCourt />
          <PromptBar isPhone />
        </View>
        <View style={{ width: controlsWidth }}>
          {/* Scrolls only where system bars leave less than four rows of height. */}
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.controls}>
            <PhoneControls
              width={controlsWidth}
              maxHeight={controlsHeight}
              preferredHeight={controlsHeight}
            />
          </ScrollView>
        </View>
      </ConsoleBody>
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: PHONE_GAP },
  controls: { flexGrow: 1 },
});
