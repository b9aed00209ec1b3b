import { View } from 'react-native';

import { LIMITED_FONT_SCALE, fonts, radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

export function LivePill() {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <AppText
        variant="overline"
        color="onTeam"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        LIVE
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.live,
  },
  label: { fontFamily: fonts.bold },
}));
