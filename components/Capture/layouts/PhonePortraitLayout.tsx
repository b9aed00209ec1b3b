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
/** Below this share of the width, the court no longer spans most of it. */
const MIN_COURT_HEIGHT_SHARE = 0.52;

export function PhonePortraitLayout({ width, height }: Size) {
  const reservedHeight = HEADER_HEIGHT + width * MIN_COURT_HEIGHT_SHARE + PHONE_ROW_HEIGHT + GUTTER;
  return (
    <>
      <PhoneHeader />
      <ConsoleBody gutter={GUTTER} gap={PHONE_GAP}>
        <ConsoleCourt />
        <PromptBar isPhone />
        <PhoneControls width={width - 2 * GUTTER} maxHeight={height - reservedHeight} />
      </ConsoleBody>
    </>
  );
}
