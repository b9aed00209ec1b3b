import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { CONTENT_MAX_WIDTH, spacing } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { addAlpha } from '@/utils/teamColors';

type PageBannerProps = {
  /** The colour of the screen's header, which the banner continues. */
  color: string;
  badge: ReactNode;
  title: string;
  subtitle: ReactNode;
  trailing?: ReactNode;
};

export const BANNER_BADGE_SIZE = 64;

/** Names the team, event or player at the top of its screen. */
export function PageBanner({ color, badge, title, subtitle, trailing }: PageBannerProps) {
  const { teamShade } = useTheme().colors;
  const insets = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: color, paddingLeft: insets.left, paddingRight: insets.right }}>
      <LinearGradient
        colors={[addAlpha(teamShade, 0), addAlpha(teamShade, 0.35)]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.content}>
        {badge}
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant="scoreSmall"
            color="onTeam"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {subtitle}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  texts: { flex: 1 },
  title: { lineHeight: 30 },
});
