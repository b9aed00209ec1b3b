import type { Schema } from '@/types/api';

import type { Shooting } from './statFormat';

/** A field goal attempt. A two that was recorded without a court tap has no location or zone. */
export type Shot = {
  isMade: boolean;
  x: number | null;
  y: number | null;
  zone: Schema<'ShotZone'> | null;
};

const ZONES = [
  { zone: 'paint', name: 'Paint' },
  { zone: 'mid_range', name: 'Mid-range' },
  { zone: 'three', name: 'Three' },
] as const;

export function countShots(shots: Shot[]): Shooting {
  return { made: shots.filter((shot) => shot.isMade).length, attempted: shots.length };
}

/** One total for each zone, and one more if any shot has no zone. */
export function getZoneTotals(shots: Shot[]): { name: string; shooting: Shooting }[] {
  const countZone = (zone: Shot['zone']) => countShots(shots.filter((shot) => shot.zone === zone));
  const totals = ZONES.map(({ zone, name }) => ({ name, shooting: countZone(zone) }));
  const unlocated = countZone(null);
  return unlocated.attempted ? [...totals, { name: 'Other twos', shooting: unlocated }] : totals;
}

type ShotFilter = { side: Schema<'Side'>; playerId: string | null; period: number | null };

const FIELD_GOAL_TYPES: Schema<'PlayType'>[] = ['fg2_made', 'fg2_miss', 'fg3_made', 'fg3_miss'];

/** The field goal attempts in `plays` that match `filter`, in which null matches everything. */
export function selectShots(plays: Schema<'FeedRow'>[], filter: ShotFilter): Shot[] {
  return plays
    .filter(
      (play) =>
        FIELD_GOAL_TYPES.includes(play.type) &&
        play.side === filter.side &&
        (filter.playerId === null || play.playerId === filter.playerId) &&
        (filter.period === null || play.period === filter.period),
    )
    .map(({ category, x, y, zone }) => ({ isMade: category === 'score', x, y, zone }));
}
