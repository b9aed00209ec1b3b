import { useWindowDimensions } from 'react-native';

import { TABLET_BREAKPOINT } from '@/constants/tokens';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_BREAKPOINT;
}
