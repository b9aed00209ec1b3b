import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';

export const PHONE_GAP = spacing.xs;
export const TABLET_GAP = 6;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  phoneRow: { flexDirection: 'row', gap: PHONE_GAP },
  tabletRow: { flexDirection: 'row', gap: TABLET_GAP },
});
