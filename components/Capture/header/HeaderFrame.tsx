import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MatchupBackground } from '@/components/ui/MatchupBackground';
import { useTeam } from '@/hooks/Capture/useTeam';

type HeaderFrameProps = PropsWithChildren<{ paddingX: number; paddingY: number; gap: number }>;

/** The two teams' colours, extending under the status bar and any notch. */
export function HeaderFrame({ paddingX, paddingY, gap, children }: HeaderFrameProps) {
  const insets = useSafeAreaInsets();
  const spacingStyle = {
    gap,
    paddingTop: insets.top + paddingY,
    paddingBottom: paddingY,
    paddingLeft: insets.left + paddingX,
    paddingRight: insets.right + paddingX,
  };
  return (
    <View style={[styles.header, spacingStyle]}>
      <MatchupBackground awayColor={useTeam('away').color} homeColor={useTeam('home').color} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', alignItems: 'center' } });
