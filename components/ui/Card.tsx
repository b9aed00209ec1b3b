import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { Touchable } from './Touchable';

type CardProps = PropsWithChildren<{
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}>;

/** A filled container, for items that can be opened. */
export function Card({ onPress, accessibilityLabel, style, children }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.md, borderRadius: radius.sm, backgroundColor: colors.card },
}));
