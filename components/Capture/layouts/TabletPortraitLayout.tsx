import { StyleSheet, View } from 'react-native';

import { layoutStyles, TABLET_GAP } from '@/components/Capture/controls/layoutStyles';
import { ActionBar } from '@/components/Capture/entry/ActionBar';
import { ConsoleCourt } from '@/components/Capture/entry/ConsoleCourt';
import { PromptBar } from '@/components/Capture/entry/PromptBar';
import { TabletHeader } from '@/components/Capture/header/TabletHeader';
import { TeamPanel } from '@/components/Capture/teams/TeamPanel';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { spacing } from '@/constants/tokens';
import { useTeamSlots, type TeamSlot } from '@/hooks/Capture/useTeamSlots';
import { DISPLAY_SIDES } from '@/utils/gameSides';
import type { Side } from '@/utils/scoring/types';

import { ConsoleBody } from './ConsoleBody';
import { TABLET_ROW_HEIGHT, type Size } from './layoutMetrics';
import { LogPanel } from './LogPanel';

const SIDE_BY_SIDE_COLUMN_COUNT = 2;
const STACKED_COLUMN_COUNT = 5;
/** With more players than this, stacked teams take fewer rows. */
const MAX_SIDE_BY_SIDE_SLOTS = 7;
/** Team, Subs and Timeout. */
const STACKED_EXTRA_CELL_COUNT = 3;
const LOG_HEIGHT = TABLET_ROW_HEIGHT + CONSOLE_TARGET_SIZE;
const HEADER_HEIGHT = 84;
const MIN_COURT_HEIGHT = 150;
/** Everything but the teams. The two rows are the prompt and the actions. */
const RESERVED_HEIGHT =
  HEADER_HEIGHT + MIN_COURT_HEIGHT + 2 * TABLET_ROW_HEIGHT + LOG_HEIGHT + spacing.xxl;

type TeamsProps = { slotsBySide: Record<Side, TeamSlot[]> };

function SideBySideTeams({ slotsBySide }: TeamsProps) {
  const cellCount = Math.max(slotsBySide.away.length, slotsBySide.home.length) + 1;
  const rowCount = Math.ceil(cellCount / SIDE_BY_SIDE_COLUMN_COUNT);
  return (
    <View style={[styles.row, { height: rowCount * TABLET_ROW_HEIGHT + CONSOLE_TARGET_SIZE }]}>
      {DISPLAY_SIDES.map((side) => (
        <TeamPanel
          key={side}
          side={side}
          slots={slotsBySide[side]}
          columnCount={SIDE_BY_SIDE_COLUMN_COUNT}
          isDense
          style={layoutStyles.fill}
        />
      ))}
    </View>
  );
}

function getStackedHeight(slots: TeamSlot[]): number {
  const rowCount = Math.ceil((slots.length + STACKED_EXTRA_CELL_COUNT) / STACKED_COLUMN_COUNT);
  return rowCount * TABLET_ROW_HEIGHT - TABLET_GAP;
}

function StackedTeams({ slotsBySide, maxHeight }: TeamsProps & { maxHeight: number }) {
  return (
    <View style={[styles.column, { maxHeight }]}>
      {DISPLAY_SIDES.map((side) => (
        <TeamPanel
          key={side}
          side={side}
          slots={slotsBySide[side]}
          columnCount={STACKED_COLUMN_COUNT}
          isDense
          hasInlineTools
          style={{ height: getStackedHeight(slotsBySide[side]), flexShrink: 1 }}
        />
      ))}
    </View>
  );
}

export function TabletPortraitLayout({ height }: Size) {
  const slotsBySide = { away: useTeamSlots('away'), home: useTeamSlots('home') };
  const isStacked = DISPLAY_SIDES.some((side) => slotsBySide[side].length > MAX_SIDE_BY_SIDE_SLOTS);
  return (
    <>
      <TabletHeader isNarrow />
      <ConsoleBody gutter={spacing.md} gap={TABLET_GAP}>
        <ConsoleCourt />
        <PromptBar />
        {isStacked ? (
          <StackedTeams slotsBySide={slotsBySide} maxHeight={height - RESERVED_HEIGHT} />
        ) : (
          <SideBySideTeams slotsBySide={slotsBySide} />
        )}
        <ActionBar isCompact />
        <LogPanel height={LOG_HEIGHT} />
      </ConsoleBody>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { gap: spacing.md },
});
