import { View } from 'react-native';

import { PHONE_GAP } from '@/components/Capture/controls/layoutStyles';
import { ActionPad } from '@/components/Capture/entry/ActionPad';
import { TeamTiles } from '@/components/Capture/teams/TeamTiles';
import { LatestPlayRow } from '@/components/GameLog/LatestPlayRow';
import { useTeamSlots } from '@/hooks/Capture/useTeamSlots';

import { allocateTileRows, PHONE_ROW_HEIGHT } from './layoutMetrics';

const SHORT_PAD_HEIGHT = 2 * PHONE_ROW_HEIGHT;

type PhoneControlsProps = {
  width: number;
  /** The most that the controls take to show a whole roster. */
  maxHeight: number;
  /** The most that they take to add the latest play, and then the pad's third row. */
  preferredHeight: number;
};

/** The player tiles and the action pad. */
export function PhoneControls({ width, maxHeight, preferredHeight }: PhoneControlsProps) {
  const awaySlots = useTeamSlots('away');
  const homeSlots = useTeamSlots('home');
  const rowCounts = allocateTileRows(
    { away: awaySlots.length, home: homeSlots.length },
    Math.floor((maxHeight - SHORT_PAD_HEIGHT) / PHONE_ROW_HEIGHT),
  );
  const tileHeight = (rowCounts.away + rowCounts.home) * PHONE_ROW_HEIGHT;
  const spareHeight = preferredHeight - SHORT_PAD_HEIGHT - tileHeight;
  return (
    <View style={{ flexGrow: 1, gap: PHONE_GAP }}>
      <TeamTiles side="away" slots={awaySlots} rowCount={rowCounts.away} width={width} />
      <TeamTiles side="home" slots={homeSlots} rowCount={rowCounts.home} width={width} />
      <ActionPad isShort={spareHeight < 2 * PHONE_ROW_HEIGHT} />
      {spareHeight >= PHONE_ROW_HEIGHT && <LatestPlayRow />}
    </View>
  );
}
