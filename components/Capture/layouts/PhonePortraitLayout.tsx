import { View } from 'react-native';

import { PHONE_GAP } from '@/components/Capture/controls/layoutStyles';
import { ConsoleCourt } from '@/components/Capture/entry/ConsoleCourt';
import { PromptBar } from '@/components/Capture/entry/PromptBar';
import { PhoneHeader } from '@/components/Capture/header/PhoneHeader';
import { spacing } from '@/constants/tokens';

import { ConsoleBody } from './ConsoleBody';
import { PHONE_ROW_HEIGHT, type Size } from './layoutMetrics';
import { PhoneControls } from './PhoneControls';

const GUTTER = spacing.sm;
const HEADER_HEIGHT = 72;
const MIN_COURT_HEIGHT = 120;
/** As a share of the width: the height at which the court spans most of the screen. */
const PREFERRED_COURT_HEIGHT_SHARE = 0.52;

export function PhonePortraitLayout({ width, height }: Size) {
  const sharedHeight = height - HEADER_HEIGHT - PHONE_ROW_HEIGHT - GUTTER;
  return (
    <>
      <PhoneHeader />
      <ConsoleBody gutter={GUTTER} gap={PHONE_GAP}>
        <ConsoleCourt />
        <PromptBar isPhone />
        <View>
          <PhoneControls
            width={width - 2 * GUTTER}
            maxHeight={sharedHeight - MIN_COURT_HEIGHT}
            preferredHeight={sharedHeight - width * PREFERRED_COURT_HEIGHT_SHARE}
          />
        </View>
      </ConsoleBody>
    </>
  );
}
