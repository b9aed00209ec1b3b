import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH, fonts, MIN_TOUCH_TARGET, spacing } from '@/constants/tokens';
import { goBack } from '@/utils/navigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export type ScreenHeaderProps = {
  title: string;
  /** Replaces the title text, for example with a switcher. */
  titleContent?: ReactNode;
  /** A tab's first screen has a large leading title and no back button. */
  isTabRoot?: boolean;
  actions?: ReactNode;
  /** A team colour. With it or with headerBackground, the header's content is white. */
  headerColor?: string;
  headerBackground?: ReactNode;
};

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, titleContent, isTabRoot, actions, headerColor, headerBackground } = props;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isColored = Boolean(headerColor ?? headerBackground);
  const contentColor = isColored ? 'onTeam' : 'text';
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.header, insetStyle, { backgroundColor: headerColor }]}>
      {isColored && isFocused && <StatusBar style="light" />}
      {headerBackground}
      <View style={styles.bar}>
        {!isTabRoot && (
          <View style={styles.side}>
            <IconButton icon="chevron-back" label="Back" color={contentColor} onPress={goBack} />
          </View>
        )}
        <View style={[styles.title, isTabRoot && styles.tabRootTitle]}>
          {titleContent ?? (
            <AppText
              role="heading"
              variant={isTabRoot ? 'display' : 'heading'}
              color={contentColor}
              numberOfLines={1}
              style={isTabRoot ? styles.uppercase : isColored && styles.coloredTitle}
            >
              {title}
            </AppText>
          )}
        </View>
        <View style={[styles.actions, !isTabRoot && styles.side]}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden' },
  bar: {
    minHeight: 56,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  // Both sides grow equally from the width of two buttons, which keeps the title centred.
  side: { flexGrow: 1, flexBasis: 2 * MIN_TOUCH_TARGET },
  title: { flexShrink: 1 },
  tabRootTitle: { flexGrow: 1, paddingLeft: spacing.sm },
  uppercase: { textTransform: 'uppercase', letterSpacing: 0.5 },
  coloredTitle: { fontFamily: fonts.displayBold, fontSize: 17, textTransform: 'uppercase' },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
