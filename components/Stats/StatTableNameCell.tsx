import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { MAX_TABLE_FONT_SCALE } from './statTableStyles';

export type StatRowName = {
  name: string;
  /** Shown before the name. An empty string keeps the names aligned. */
  jersey?: string;
  badge?: ReactNode;
  caption?: string;
  isOnCourt?: boolean;
  isTotal?: boolean;
  onPress?: () => void;
};

type StatTableNameCellProps = { row: StatRowName; sentence: string; style: StyleProp<ViewStyle> };

/** The fixed first cell of a row. Screen readers get the whole row from it as `sentence`. */
export function StatTableNameCell({ row, sentence, style }: StatTableNameCellProps) {
  const styles = useStyles();
  const textProps = { maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE, numberOfLines: 1 };
  const content = (
    <>
      {row.jersey !== undefined && (
        <AppText {...textProps} variant="cell" color="textMuted" style={styles.jersey}>
          {row.jersey}
        </AppText>
      )}
      {row.badge && <View style={styles.badge}>{row.badge}</View>}
      <View style={styles.names}>
        <AppText
          {...textProps}
          variant={row.isTotal ? 'bodyBold' : 'bodyMedium'}
          numberOfLines={row.caption ? 1 : 2}
          style={styles.name}
        >
          {row.name}
        </AppText>
        {row.caption ? (
          <AppText {...textProps} variant="caption" color="textSecondary">
            {row.caption}
          </AppText>
        ) : null}
      </View>
      {row.isOnCourt && <View style={styles.onCourtDot} />}
    </>
  );
  if (!row.onPress) {
    return (
      <View accessible aria-label={sentence} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable role="link" aria-label={sentence} onPress={row.onPress} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  jersey: { minWidth: 19 },
  badge: { marginRight: spacing.xs },
  names: { flexShrink: 1 },
  name: { lineHeight: 17 },
  onCourtDot: { width: 6, height: 6, borderRadius: radius.full, backgroundColor: colors.green },
}));
