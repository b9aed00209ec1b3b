import { useKeepAwake } from 'expo-keep-awake';
import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { MinTargetSizeContext } from '@/contexts/MinTargetSizeContext';
import { createStyles } from '@/contexts/ThemeContext';
import { ConsoleContext } from '@/hooks/Capture/useConsole';
import { useConsoleBackButton } from '@/hooks/Capture/useConsoleBackButton';
import { useConsoleStore } from '@/hooks/Capture/useConsoleStore';

import { getLayoutName } from './layouts/layoutMetrics';
import { PhoneLandscapeLayout } from './layouts/PhoneLandscapeLayout';
import { PhonePortraitLayout } from './layouts/PhonePortraitLayout';
import { TabletLandscapeLayout } from './layouts/TabletLandscapeLayout';
import { TabletPortraitLayout } from './layouts/TabletPortraitLayout';
import { ConsoleOverlays } from './overlays/ConsoleOverlays';

const LAYOUTS = {
  tabletLandscape: TabletLandscapeLayout,
  tabletPortrait: TabletPortraitLayout,
  phoneLandscape: PhoneLandscapeLayout,
  phonePortrait: PhonePortraitLayout,
};
/** The players' buttons are at the screen's edge, where iOS would start a swipe back. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export function CaptureConsole() {
  const styles = useStyles();
  const store = useConsoleStore();
  const isMenuOpen = useStore(
    store,
    ({ overlay }) => overlay?.name === 'playMenu' || overlay?.name === 'gameMenu',
  );
  const isFocused = useIsFocused();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowSize.width - insets.left - insets.right;
  const height = windowSize.height - insets.top - insets.bottom;
  const layoutName = getLayoutName({ width, height });
  const Layout = LAYOUTS[layoutName];

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useConsoleBackButton(store);

  return (
    <ConsoleContext value={store}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && <StatusBar style="light" hidden={layoutName === 'phoneLandscape'} />}
      <MinTargetSizeContext value={CONSOLE_TARGET_SIZE}>
        <View style={styles.screen}>
          <View aria-hidden={isMenuOpen} style={styles.screen}>
            <Layout width={width} height={height} />
          </View>
          <ConsoleOverlays isPhone={layoutName.startsWith('phone')} />
        </View>
      </MinTargetSizeContext>
    </ConsoleContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
