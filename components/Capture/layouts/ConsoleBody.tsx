import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type ConsoleBodyProps = PropsWithChildren<{ gutter: number; gap: number; isRow?: boolean }>;

/** The area under the header, clear of the home indicator and any notch. */
export function ConsoleBody({ gutter, gap, isRow, children }: ConsoleBodyProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        flexDirection: isRow ? 'row' : 'column',
        gap,
        paddingTop: gap,
        paddingBottom: Math.max(insets.bottom, gutter),
        paddingLeft: insets.left + gutter,
        paddingRight: insets.right + gutter,
      }}
    >
      {children}
    </View>
  );
}
