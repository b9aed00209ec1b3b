import { StyleSheet, View } from 'react-native';

import { layoutStyles, TABLET_GAP } from '@/components/Capture/controls/layoutStyles';
import { ActionBar } from '@/components/Capture/entry/ActionBar';
import { ConsoleCourt } from '@/components/Capture/entry/ConsoleCourt';
import { PromptBar } from '@/components/Capture/entry/PromptBar';
import { TabletHeader } from '@/components/Capture/header/TabletHeader';
import { TeamPanel } from '@/components/Capture/teams/TeamPanel';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { spacing } from '@/constants/tokens';
import { useTeamSlots } from '@/hooks/Capture/useTeamSlots';
import { DISPLAY_SIDES } from '@/utils/gameSides';

import { ConsoleBody } from './ConsoleBody';
import { TABLET_ROW_HEIGHT, type Size } from './layoutMetrics';
import { LogPanel } from './LogPanel';

const COLUMN_COUNT = 2;
const LOG_HEIGHT = TABLET_ROW_HEIGHT + CONSOLE_TARGET_SIZE;
/** The header, the smallest court, the prompt, the teams' tools, the actions and the log. */
const RESERVED_HEIGHT = 84 + 200 + 3 * TABLET_ROW_HEIGHT + LOG_HEIGHT + 2 * spacing.md;

export function TabletPortraitLayout({ height }: Size) {
  const slotsBySide = { away: useTeamSlots('away'), home: useTeamSlots('home') };
  const cellCount = Math.max(slotsBySide.away.length, slotsBySide.home.length) + 1;
  const rowsHeight = Math.ceil(cellCount / COLUMN_COUNT) * TABLET_ROW_HEIGHT;
  const panelHeight = Math.min(rowsHeight, height - RESERVED_HEIGHT) + CONSOLE_TARGET_SIZE;
  return (
    <>
      <TabletHeader isNarrow />
      <ConsoleBody gutter={spacing.md} gap={TABLET_GAP}>
        <ConsoleCourt />
        <PromptBar />
        <View style={[styles.panels, { height: panelHeight }]}>
          {DISPLAY_SIDES.map((side) => (
            <TeamPanel
              key={side}
              side={side}
              slots={slotsBySide[side]}
              columnCount={COLUMN_COUNT}
              isDense
              style={layoutStyles.fill}
            />
          ))}
        </View>
        <ActionBar isCompact />
        <LogPanel height={LOG_HEIGHT} />
      </ConsoleBody>
    </>
  );
}

const styles = StyleSheet.create({ panels: { flexDirection: 'row', gap: spacing.lg } });
