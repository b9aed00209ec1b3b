import { View } from 'react-native';

import { fonts, radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

export function LivePill() {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <AppText variant="overline" color="onTeam" maxFontSizeMultiplier={1.3} style={styles.label}>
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
