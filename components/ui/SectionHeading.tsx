import { View } from 'react-native';

import { LIMITED_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type SectionHeadingProps = {
  title: string;
  subtitle?: string;
  action?: { label: string; onPress: () => void };
};

export function SectionHeading({ title, subtitle, action }: SectionHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="cell" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="bodyBold" color="blue" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  titles: { flex: 1 },
  // The negative margin keeps the heading's height the same with and without an action.
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    marginVertical: -spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
