import { LINEUP_SIZE } from '@/constants/console';
import type { Play } from '@/utils/scoring/types';

/**
 * Returns the players on court by slot, with null for a vacancy. A substitute takes the slot of
 * the player who left, so that the other players' buttons keep their positions.
 */
export function getLineupSlots(
  activePlays: readonly Pick<Play, 'type' | 'teamId' | 'playerId'>[],
  teamId: string,
): (string | null)[] {
  let slots = Array<string | null>(LINEUP_SIZE).fill(null);
  for (const { type, playerId, teamId: playTeamId } of activePlays) {
    if (playTeamId !== teamId) continue;
    if (type === 'sub_out') slots = slots.map((id) => (id === playerId ? null : id));
    if (type === 'sub_in' && !slots.includes(playerId)) {
      const vacantIndex = slots.indexOf(null);
      slots[vacantIndex === -1 ? slots.length : vacantIndex] = playerId;
    }
  }
  const extraPlayerIds = slots.slice(LINEUP_SIZE).filter((id) => id !== null);
  const lineup = slots.slice(0, LINEUP_SIZE).map((id) => id ?? extraPlayerIds.shift() ?? null);
  return [...lineup, ...extraPlayerIds];
}
