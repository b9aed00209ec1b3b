import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/contexts/ThemeContext';

import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type ScreenProps = PropsWithChildren<ScreenHeaderProps> & {
  /** Continues the header, above the offline banner and outside the side insets. */
  subheader?: ReactNode;
};

/** The header, the offline banner and a body that fills the rest. The body does not scroll. */
export function Screen({ subheader, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {subheader}
      <OfflineBanner />
      <View style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
}));
