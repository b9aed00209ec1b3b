import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH, fonts, MIN_TOUCH_TARGET, spacing } from '@/constants/tokens';
import { goBack } from '@/utils/navigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_FULL_SIZE_TITLE_LENGTH = 22;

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

type HeaderTitleProps = { title: string; isTabRoot?: boolean; isColored: boolean };

function HeaderTitle({ title, isTabRoot, isColored }: HeaderTitleProps) {
  const pushedStyle = [
    isColored && styles.coloredTitle,
    title.length > MAX_FULL_SIZE_TITLE_LENGTH && styles.longTitle,
  ];
  return (
    <AppText
      role="heading"
      variant={isTabRoot ? 'display' : 'heading'}
      color={isColored ? 'onTeam' : 'text'}
      align={isTabRoot ? 'left' : 'center'}
      numberOfLines={2}
      style={isTabRoot ? styles.uppercase : pushedStyle}
    >
      {title}
    </AppText>
  );
}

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
            <HeaderTitle title={title} isTabRoot={isTabRoot} isColored={isColored} />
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
  coloredTitle: {
    fontFamily: fonts.displayBold,
    fontSize: 17,
    lineHeight: 24,
    textTransform: 'uppercase',
  },
  longTitle: { fontSize: 16, lineHeight: 22 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
