import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/tokens';

/** The system's text size as a factor from 1 to `maxScale`, for lengths that must fit text. */
export function useFontScale(maxScale = MAX_FONT_SCALE): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), maxScale);
}
