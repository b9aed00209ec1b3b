import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

/** A table keeps a fixed row height, so its text scales less than body text. */
export const MAX_TABLE_FONT_SCALE = 1.4;

export const useStatTableStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  stripedRow: { backgroundColor: colors.card },
  totalRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
  nameCell: { gap: spacing.xs, paddingLeft: spacing.md },
}));
