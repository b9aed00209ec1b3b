import { ActionPad } from '@/components/Capture/entry/ActionPad';
import { TeamTiles } from '@/components/Capture/teams/TeamTiles';
import { LatestPlayRow } from '@/components/GameLog/LatestPlayRow';
import { MIN_TOUCH_TARGET } from '@/constants/tokens';
import { useTeamSlots } from '@/hooks/Capture/useTeamSlots';

import { allocateTileRows, PHONE_ROW_HEIGHT } from './layoutMetrics';

const SHORT_PAD_HEIGHT = 2 * PHONE_ROW_HEIGHT;

/**
 * The player tiles and the action pad, in at most `maxHeight`. Players get the space first, then
 * the latest play, then the pad's third row.
 */
export function PhoneControls({ width, maxHeight }: { width: number; maxHeight: number }) {
  const awaySlots = useTeamSlots('away');
  const homeSlots = useTeamSlots('home');
  const tileHeight = maxHeight - SHORT_PAD_HEIGHT;
  const rowCounts = allocateTileRows(
    { away: awaySlots.length, home: homeSlots.length },
    Math.floor(tileHeight / PHONE_ROW_HEIGHT),
  );
  const spareHeight = tileHeight - (rowCounts.away + rowCounts.home) * PHONE_ROW_HEIGHT;
  return (
    <>
      <TeamTiles side="away" slots={awaySlots} rowCount={rowCounts.away} width={width} />
      <TeamTiles side="home" slots={homeSlots} rowCount={rowCounts.home} width={width} />
      <ActionPad isShort={spareHeight < MIN_TOUCH_TARGET + PHONE_ROW_HEIGHT} />
      {spareHeight >= MIN_TOUCH_TARGET && <LatestPlayRow />}
    </>
  );
}
