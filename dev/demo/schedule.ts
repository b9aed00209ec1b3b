import { addDays, addMinutes, roundToNearestMinutes, set } from 'date-fns';

import type { DemoTeamKey } from './clubs';

export const COURTS = ['Main Gym', 'Court 2', 'Court 3'];

export type DemoGame = {
  home: DemoTeamKey;
  away: DemoTeamKey;
  startAt: Date;
  /** The share of the game that has been played: 0 is scheduled and 1 is final. */
  progress: number;
  /** Set on the games of the event. */
  courtIndex?: number;
};

export function buildSchedule(now: Date): DemoGame[] {
  const offsetDays = (days: number, hours: number) =>
    set(addDays(now, days), { hours, minutes: 0, seconds: 0, milliseconds: 0 });
  const offsetMinutes = (minutes: number) =>
    roundToNearestMinutes(addMinutes(now, minutes), { nearestTo: 15 });

  return [
    { home: 'hawks', away: 'lynx', startAt: offsetDays(-15, 18), progress: 1 },
    { home: 'comets', away: 'hawks', startAt: offsetDays(-8, 11), progress: 1 },
    { home: 'storm', away: 'summit', startAt: offsetDays(-1, 9), progress: 1, courtIndex: 0 },
    { home: 'falcons', away: 'comets', startAt: offsetDays(-1, 9), progress: 1, courtIndex: 1 },
    { home: 'lynx', away: 'bison', startAt: offsetDays(-1, 11), progress: 1, courtIndex: 2 },
    { home: 'hawks', away: 'heat', startAt: offsetDays(-1, 11), progress: 1, courtIndex: 0 },
    { home: 'hawks', away: 'storm', startAt: offsetMinutes(-60), progress: 0.87, courtIndex: 0 },
    { home: 'heat', away: 'summit', startAt: offsetMinutes(-45), progress: 0.6, courtIndex: 1 },
    { home: 'comets', away: 'lynx', startAt: offsetMinutes(-30), progress: 0.35, courtIndex: 2 },
    { home: 'falcons', away: 'bison', startAt: offsetMinutes(45), progress: 0, courtIndex: 1 },
    { home: 'hawks', away: 'summit', startAt: offsetMinutes(90), progress: 0, courtIndex: 0 },
    { home: 'storm', away: 'comets', startAt: offsetMinutes(90), progress: 0, courtIndex: 2 },
    { home: 'heat', away: 'lynx', startAt: offsetDays(1, 10), progress: 0, courtIndex: 0 },
    { home: 'bison', away: 'storm', startAt: offsetDays(1, 10), progress: 0, courtIndex: 1 },
    { home: 'bison', away: 'hawks', startAt: offsetDays(6, 14), progress: 0 },
  ];
}
