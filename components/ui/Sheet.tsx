import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { LIMITED_FONT_SCALE, radius, spacing, TRANSITION_DURATION_MS } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const SHEET_MAX_WIDTH = 640;
const HANDLE_HEIGHT = 20;
const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen and adds no ScrollView, for content that is its own list. */
  isFullHeight?: boolean;
  /** Turn off when onClose may keep the sheet open, for example to confirm a discard. */
  canSwipeToClose?: boolean;
  /** For a sheet at the app's root, which may open while another sheet is open. */
  isAppWide?: boolean;
}>;

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function OpenSheet(props: SheetProps) {
  const { onClose, title, subtitle, footer, isFullHeight, canSwipeToClose = true } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState(useWindowDimensions().height);
  const maxHeight = availableHeight - insets.top - HANDLE_HEIGHT - spacing.xxl;
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  return (
    <Overlay label={title} onDismiss={onClose} isAppWide={props.isAppWide}>
      <View
        style={styles.column}
        onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={canSwipeToClose}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={styles.sheet}
          onClose={onClose}
        >
          <BottomSheetView>
            <View style={[{ maxHeight, paddingBottom }, isFullHeight && { height: maxHeight }]}>
              <View style={styles.header}>
                <View style={styles.titles}>
                  <AppText role="heading" variant="title" numberOfLines={2}>
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText color="textSecondary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                <IconButton
                  icon="close"
                  label="Close"
                  size={CONSOLE_TARGET_SIZE}
                  onPress={onClose}
                />
              </View>
              {isFullHeight ? (
                <View style={[styles.fill, styles.content]}>{props.children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {props.children}
                </ScrollView>
              )}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

/** A bottom sheet sized to its content. Its children are mounted only while it is open. */
export function Sheet(props: SheetProps) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

const useStyles = createStyles(({ colors, isDark }) => ({
  column: { flex: 1, width: '100%', maxWidth: SHEET_MAX_WIDTH, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
    boxShadow: isDark ? `0 0 0 1px ${colors.divider}` : undefined,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleIndicator: {
    width: 38,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  titles: { flex: 1, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
