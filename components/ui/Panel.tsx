import { View, type ViewProps } from 'react-native';

import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

/** An outlined container without padding, for tables and other data. */
export function Panel({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.panel, style]} {...rest} />;
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
}));
