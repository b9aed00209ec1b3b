import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

const HIGHLIGHT_DURATION_MS = 800;

/** Tints the top row of a list whenever `rowCount` changes, for tablets that have no haptics. */
export function NewRowHighlight({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  const [seenRowCount, setSeenRowCount] = useState(rowCount);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSeenRowCount(rowCount), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [rowCount]);

  if (rowCount === seenRowCount) return null;
  return <View style={[StyleSheet.absoluteFill, styles.highlight]} />;
}

const useStyles = createStyles(({ colors }) => ({
  highlight: {
    height: CONSOLE_TARGET_SIZE,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
