import { ScrollView, StyleSheet, View } from 'react-native';

import { layoutStyles, PHONE_GAP } from '@/components/Capture/controls/layoutStyles';
import { TileGrid } from '@/components/Capture/controls/TileGrid';
import { CONSOLE_TARGET_SIZE, LINEUP_SIZE } from '@/constants/console';
import { useConsole } from '@/hooks/Capture/useConsole';
import type { TeamSlot } from '@/hooks/Capture/useTeamSlots';
import type { Side } from '@/utils/scoring/types';

import { QuickPlayTile } from './QuickPlayTile';
import { PlayerTargetTile, TeamTargetTile } from './TargetTile';
import { TimeoutButton } from './TimeoutButton';
import { VacancyButton } from './VacancyButton';

/** When the tiles scroll, part of the next column shows. */
const SCROLLING_VISIBLE_COLUMNS = 4.6;

function SlotTile({ side, slot }: { side: Side; slot: TeamSlot }) {
  switch (slot.kind) {
    case 'player':
      return <PlayerTargetTile side={side} player={slot.player} />;
    case 'vacancy':
      return <VacancyButton side={side} />;
    case 'quickPlay':
      return <QuickPlayTile side={side} playType={slot.playType} />;
  }
}

function TeamPicker({ side }: { side: Side }) {
  const setTeamPickerOpen = useConsole((state) => state.setTeamPickerOpen);
  return (
    <View style={[layoutStyles.fill, layoutStyles.phoneRow]}>
      <View style={styles.teamTile}>
        <TeamTargetTile side={side} />
      </View>
      <TimeoutButton side={side} onRecorded={() => setTeamPickerOpen(false)} />
    </View>
  );
}

type TeamTilesProps = { side: Side; slots: TeamSlot[]; rowCount: number; width: number };

/** A team's buttons on a phone. They scroll sideways when `rowCount` rows of five are too few. */
export function TeamTiles({ side, slots, rowCount, width }: TeamTilesProps) {
  const isTeamPickerOpen = useConsole((state) => state.isTeamPickerOpen);
  const columnCount = Math.max(LINEUP_SIZE, Math.ceil(slots.length / rowCount));
  const gridWidth =
    columnCount === LINEUP_SIZE ? width : (width / SCROLLING_VISIBLE_COLUMNS) * columnCount;
  const height = rowCount * (CONSOLE_TARGET_SIZE + PHONE_GAP) - PHONE_GAP;
  return (
    <View style={{ height, flexGrow: rowCount }}>
      {isTeamPickerOpen && <TeamPicker side={side} />}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        style={isTeamPickerOpen && layoutStyles.hidden}
      >
        <View style={{ width: gridWidth }}>
          <TileGrid columnCount={columnCount} gap={PHONE_GAP}>
            {slots.map((slot) => (
              <SlotTile key={slot.key} side={side} slot={slot} />
            ))}
            {slots.length < LINEUP_SIZE && <TeamTargetTile side={side} />}
          </TileGrid>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ teamTile: { flex: 2 } });
