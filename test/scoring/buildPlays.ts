import type { Play } from '@/utils/scoring/types';

export type PartialPlay = Pick<Play, 'type'> & Partial<Play>;

/** Completes each play with the defaults that test/scoring-cases/README.md lists. */
export function buildPlays(plays: PartialPlay[]): Play[] {
  return plays.map((play, index) => ({
    id: `p${index + 1}`,
    actionId: `p${index + 1}`,
    deviceId: 'a',
    seq: index + 1,
    deviceTs: index + 1,
    period: 1,
    clockSec: 480,
    teamId: null,
    playerId: null,
    x: null,
    y: null,
    pointDelta: null,
    targetPlayId: null,
    replacesPlayId: null,
    insertAfterPlayId: null,
    ...play,
  }));
}
