import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConsoleButton } from '@/components/Capture/controls/ConsoleButton';
import { layoutStyles, TABLET_GAP } from '@/components/Capture/controls/layoutStyles';
import { TileGrid } from '@/components/Capture/controls/TileGrid';
import { AppText } from '@/components/ui/AppText';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import type { MenuSection } from './useMenuSections';

const COLUMN_COUNT = 3;
const MENU_MAX_WIDTH = 480;

type ConsoleMenuProps = { sections: MenuSection[]; onClose: () => void };

/**
 * A view over the console and not a native modal: it appears without an animation, and its items
 * can open a sheet at once, which iOS refuses while another modal is being dismissed.
 */
export function ConsoleMenu({ sections, onClose }: ConsoleMenuProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    paddingRight: insets.right + spacing.sm,
  };
  return (
    <View
      aria-modal
      role="dialog"
      aria-label="Menu"
      style={[StyleSheet.absoluteFill, styles.overlay, insetStyle]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View onAccessibilityEscape={onClose} style={styles.menu}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.sections}>
          {sections.map(({ title, items }) => (
            <View key={title} style={styles.section}>
              <AppText role="heading" variant="overline" color="textSecondary">
                {title}
              </AppText>
              <TileGrid columnCount={Math.min(COLUMN_COUNT, items.length)} gap={TABLET_GAP}>
                {items.map((item) => (
                  <ConsoleButton key={item.label} {...item} style={layoutStyles.fill} />
                ))}
              </TileGrid>
            </View>
          ))}
        </ScrollView>
        <ConsoleButton label="Close" tone="outline" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingLeft: spacing.sm,
    backgroundColor: colors.scrim,
  },
  menu: {
    width: '100%',
    maxWidth: MENU_MAX_WIDTH,
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.xl,
    backgroundColor: colors.page,
  },
  sections: { gap: spacing.md },
  section: { gap: spacing.xs },
}));
