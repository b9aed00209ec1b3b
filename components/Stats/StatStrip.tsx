import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/constants/colors';
import { LIMITED_FONT_SCALE } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

type StripStat = {
  label: string;
  value: string;
  /** Read out instead of an abbreviated `label`. */
  spokenLabel?: string;
  color?: ColorName;
};

type StatStripProps = { stats: StripStat[]; variant?: 'statValue' | 'display' };

/** A few headline numbers in equal columns. */
export function StatStrip({ stats, variant = 'statValue' }: StatStripProps) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value, spokenLabel = label, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${spokenLabel}: ${value}`}
          style={[styles.stat, index > 0 && styles.ruled]}
        >
          <AppText variant={variant} color={color}>
            {value}
          </AppText>
          <AppText
            variant="overline"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row' },
  stat: { flex: 1, alignItems: 'center' },
  ruled: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
