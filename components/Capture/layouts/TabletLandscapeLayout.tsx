import { StyleSheet, View } from 'react-native';

import { layoutStyles, TABLET_GAP } from '@/components/Capture/controls/layoutStyles';
import { ActionBar } from '@/components/Capture/entry/ActionBar';
import { ConsoleCourt } from '@/components/Capture/entry/ConsoleCourt';
import { PromptBar } from '@/components/Capture/entry/PromptBar';
import { TabletHeader } from '@/components/Capture/header/TabletHeader';
import { TeamPanel } from '@/components/Capture/teams/TeamPanel';
import { spacing } from '@/constants/tokens';
import { useTeamSlots } from '@/hooks/Capture/useTeamSlots';
import type { Side } from '@/utils/scoring/types';

import { ConsoleBody } from './ConsoleBody';
import type { Size } from './layoutMetrics';
import { LogPanel } from './LogPanel';

/** More players than this take two columns. */
const MAX_SINGLE_COLUMN_SLOTS = 6;
const PANEL_WIDTH_SHARE = 0.22;
/** Two columns of Made and Miss buttons. */
const MIN_DENSE_PANEL_WIDTH = 270;
const LOG_HEIGHT_SHARE = 0.25;

function SidePanel({ side, windowWidth }: { side: Side; windowWidth: number }) {
  const slots = useTeamSlots(side);
  const isDense = slots.length > MAX_SINGLE_COLUMN_SLOTS;
  const width = Math.max(windowWidth * PANEL_WIDTH_SHARE, isDense ? MIN_DENSE_PANEL_WIDTH : 0);
  return (
    <TeamPanel
      side={side}
      slots={slots}
      columnCount={isDense ? 2 : 1}
      isDense={isDense}
      style={{ width }}
    />
  );
}

export function TabletLandscapeLayout({ width, height }: Size) {
  return (
    <>
      <TabletHeader />
      <ConsoleBody gutter={spacing.md} gap={spacing.sm}>
        <View style={styles.columns}>
          <SidePanel side="away" windowWidth={width} />
          <View style={[layoutStyles.fill, styles.center]}>
            <ConsoleCourt />
            <PromptBar />
            <LogPanel height={Math.round(height * LOG_HEIGHT_SHARE)} />
          </View>
          <SidePanel side="home" windowWidth={width} />
        </View>
        <ActionBar />
      </ConsoleBody>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.md },
  center: { gap: TABLET_GAP },
});
