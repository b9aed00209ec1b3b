import { View } from 'react-native';

import { ConsoleButton } from '@/components/Capture/controls/ConsoleButton';
import { layoutStyles, PHONE_GAP } from '@/components/Capture/controls/layoutStyles';
import { OverlayButton } from '@/components/Capture/controls/OverlayButton';
import { TileGrid } from '@/components/Capture/controls/TileGrid';
import { useConsole } from '@/hooks/Capture/useConsole';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';

import { ActionButton, ALL_ACTIONS, FREQUENT_ACTIONS } from './ActionButton';
import { UndoButton } from './UndoButton';

const COLUMN_COUNT = 5;
const TILE_PROPS = { isCompact: true, style: layoutStyles.fill };

/** One button for both teams, whose sheet has a team switch. */
function LineupButton() {
  const tracksSubstitutions = useLocalGame(({ tracking }) => tracking.tracksSubstitutions);
  const side = useLocalGame(({ rosters }) => (rosters.away.length > 0 ? 'away' : 'home'));
  return (
    <OverlayButton
      {...TILE_PROPS}
      label={tracksSubstitutions ? 'Subs' : 'Roster'}
      icon="people-outline"
      overlay={{ name: tracksSubstitutions ? 'substitution' : 'roster', side }}
    />
  );
}

function TeamPickerButton() {
  const isOpen = useConsole((state) => state.isTeamPickerOpen);
  const setTeamPickerOpen = useConsole((state) => state.setTeamPickerOpen);
  return (
    <ConsoleButton
      {...TILE_PROPS}
      label="Team"
      detail="Timeout"
      icon="shirt-outline"
      accessibilityLabel="Team play or timeout"
      isSelected={isOpen}
      onPress={() => setTeamPickerOpen(!isOpen)}
    />
  );
}

/** The phone's actions and tools: three rows, or two when `isShort` leaves the rest to More. */
export function ActionPad({ isShort }: { isShort: boolean }) {
  const moreButton = (
    <OverlayButton
      {...TILE_PROPS}
      label="More"
      icon={isShort ? 'ellipsis-horizontal' : undefined}
      overlay={{ name: 'playMenu' }}
    />
  );
  const logButton = (
    <OverlayButton {...TILE_PROPS} label="Log" icon="list-outline" overlay={{ name: 'log' }} />
  );
  return (
    <View style={{ flexGrow: isShort ? 2 : 3 }}>
      <TileGrid columnCount={COLUMN_COUNT} gap={PHONE_GAP}>
        {(isShort ? FREQUENT_ACTIONS : ALL_ACTIONS).map((action) => (
          <ActionButton key={action} action={action} isCompact />
        ))}
        {!isShort && moreButton}
        <LineupButton />
        <TeamPickerButton />
        {isShort ? moreButton : logButton}
        <OverlayButton
          {...TILE_PROPS}
          label="Box"
          icon="stats-chart-outline"
          accessibilityLabel="Box score"
          overlay={{ name: 'boxScore' }}
        />
        <UndoButton {...TILE_PROPS} />
      </TileGrid>
    </View>
  );
}
