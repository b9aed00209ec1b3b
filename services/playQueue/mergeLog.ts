import { replaceEqualDeep } from '@tanstack/react-query';

import type { Schema } from '@/types/api';
import { groupBy } from '@/utils/groupBy';

import type { ActionContent, GameRecord, LoggedPlay, QueuedAction } from './types';

function parsePlay(play: Schema<'StoredPlay'>): LoggedPlay {
  return {
    id: play.id,
    actionId: play.actionId,
    deviceId: play.deviceId,
    seq: play.seq,
    deviceTs: Date.parse(play.deviceTs),
    period: play.period,
    clockSec: play.clockSec,
    type: play.type,
    teamId: play.teamId ?? null,
    playerId: play.playerId ?? null,
    x: play.x ?? null,
    y: play.y ?? null,
    pointDelta: play.pointDelta ?? null,
    targetPlayId: play.targetPlayId ?? null,
    replacesPlayId: play.replacesPlayId ?? null,
    insertAfterPlayId: play.insertAfterPlayId ?? null,
    scorerName: play.scorerName,
  };
}

/** Drops each action that `log` includes, and sends again one that was acknowledged but is absent. */
function reconcileOutbox(outbox: QueuedAction[], log: LoggedPlay[]): QueuedAction[] {
  if (outbox.length === 0) return outbox;
  const storedIds = new Set(log.map((play) => play.id));
  return outbox.flatMap((action): QueuedAction[] => {
    const isAcknowledged = action.status === 'acknowledged';
    const isStored = action.plays.every((play) => storedIds.has(play.id));
    if (isStored && (isAcknowledged || action.plays.length > 0)) return [];
    return [isAcknowledged ? { ...action, status: 'pending' } : action];
  });
}

/**
 * Appends `newPlays` to the log. They and `game` must come from a request that started after
 * the latest acknowledgement, so that they include every acknowledged action.
 */
export function extendLog(
  record: GameRecord,
  game: Schema<'ScorerGame'>,
  newPlays: Schema<'StoredPlay'>[],
): GameRecord {
  const log = newPlays.length > 0 ? record.log.concat(newPlays.map(parsePlay)) : record.log;
  // Unchanged parts keep their references, so that an idle poll writes and derives nothing.
  return {
    ...record,
    game: replaceEqualDeep(record.game, game),
    log,
    outbox: reconcileOutbox(record.outbox, log),
  };
}

/** Rebuilds the actions that `deviceId` contributed to `log`. */
export function getDeviceActions(log: LoggedPlay[], deviceId: string): ActionContent[] {
  const devicePlays = log.filter((play) => play.deviceId === deviceId);
  return [...groupBy(devicePlays, (play) => play.actionId).values()].map((plays) => ({ plays }));
}
