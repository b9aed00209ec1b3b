/** Applies this device's queued actions to the server's state. */
import type { Schema } from '@/types/api';
import { getPeriodSeconds } from '@/utils/scoring/clock';
import type { Clock } from '@/utils/scoring/types';

import type { LoggedPlay, QueuedAction, RosterPlayer, Tracking } from './types';

type ScorerGame = Schema<'ScorerGame'>;

/** The `deviceTs` of a clock that nobody has set. */
export const UNSET_CLOCK_TS = 0;

export function getLocalPlays(log: LoggedPlay[], actions: readonly QueuedAction[]): LoggedPlay[] {
  return log.concat(actions.flatMap((action) => action.plays));
}

/** The latest write wins, as on the server. */
export function getLocalClock(game: ScorerGame, actions: readonly QueuedAction[]): Clock {
  const serverClock: Clock = game.clock
    ? { ...game.clock, deviceTs: Date.parse(game.clock.deviceTs) }
    : {
        period: 1,
        clockSec: getPeriodSeconds(game.rules, 1),
        isRunning: false,
        deviceTs: UNSET_CLOCK_TS,
      };
  const localClock = actions.flatMap((action) => action.clock ?? []).at(-1);
  return localClock && localClock.deviceTs > serverClock.deviceTs ? localClock : serverClock;
}

export function getLocalTracking(game: ScorerGame, actions: readonly QueuedAction[]): Tracking {
  const { tracksClock, tracksSubstitutions } = game;
  const localTracking = actions.flatMap((action) => action.tracking ?? []).at(-1);
  return localTracking ?? { tracksClock, tracksSubstitutions };
}

/** A player who is shown by jersey number has no name to keep. */
function getDisplayName(player: RosterPlayer | undefined, jersey: string): string {
  const hasName = player && !player.displayName.startsWith('#') && player.displayName !== 'Player';
  if (hasName) return player.displayName;
  return jersey === '' ? 'Player' : `#${jersey}`;
}

export function getLocalPlayers(
  game: ScorerGame,
  actions: readonly QueuedAction[],
): RosterPlayer[] {
  const playersById = new Map<string, RosterPlayer>(
    game.players.map((player) => [player.id, player]),
  );
  for (const { playerId, teamId, jersey } of actions.flatMap(
    (action) => action.rosterChange ?? [],
  )) {
    const player = playersById.get(playerId);
    const displayName = getDisplayName(player, jersey);
    playersById.set(playerId, { id: playerId, teamId, jersey, displayName });
  }
  return [...playersById.values()];
}
