import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ConsoleText } from '@/components/Capture/controls/ConsoleText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useDeferredLocalGame } from '@/hooks/Scoring/useLocalGame';

import { describeSync } from './sync/describeSync';
import { SyncSheet } from './SyncSheet';

type SyncIndicatorProps = { variant: 'tile' | 'header'; style?: StyleProp<ViewStyle> };

export function SyncIndicator({ variant, style }: SyncIndicatorProps) {
  const styles = useStyles();
  const { icon, color, label, shortLabel } = describeSync(useDeferredLocalGame().sync);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Sync: ${label}`}
        onPress={() => setIsOpen(true)}
        style={[styles.indicator, styles[variant], style]}
      >
        <Icon name={icon} size={22} color={color} />
        <ConsoleText variant="captionMedium" color={color} align="center">
          {variant === 'tile' ? label : shortLabel}
        </ConsoleText>
      </Touchable>
      <SyncSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  indicator: {
    minWidth: CONSOLE_TARGET_SIZE,
    minHeight: CONSOLE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radius.md,
  },
  tile: { paddingHorizontal: spacing.xs, backgroundColor: colors.card },
  // Opaque, because no status colour has enough contrast on every team colour.
  header: { width: CONSOLE_TARGET_SIZE, backgroundColor: colors.page },
}));
