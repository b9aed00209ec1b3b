/** Pure transitions of a game's outbox. */
import { ApiError } from '@/services/apiError';
import type { Schema } from '@/types/api';

import type { ActionContent, LoggedPlay, QueuedAction } from './types';

// Below the API's limits of 500 plays and 120 roster changes, so a slow uplink meets the timeout.
const BATCH_PLAY_COUNT = 200;
const MAX_BATCH_ACTIONS = 120;
const RETRYABLE_STATUSES = [401, 408, 429];
const DEFAULT_REASON = 'Tallyhoop didn’t accept this.';

export function isRefused(action: QueuedAction): boolean {
  return action.status === 'rejected' || action.status === 'setAside';
}

export function isUnsent(action: QueuedAction): boolean {
  return action.status === 'pending' || action.status === 'rejected';
}

/** Counts plays and roster changes. A clock or tracking change is not something to lose. */
export function countEntries(actions: readonly ActionContent[]): number {
  return actions.reduce(
    (sum, action) => sum + action.plays.length + (action.rosterChange ? 1 : 0),
    0,
  );
}

/** Returns the oldest pending actions that fit one request. */
export function selectBatch(outbox: readonly QueuedAction[]): QueuedAction[] {
  const batch: QueuedAction[] = [];
  let playCount = 0;
  for (const action of outbox.filter(({ status }) => status === 'pending')) {
    if (playCount >= BATCH_PLAY_COUNT || batch.length === MAX_BATCH_ACTIONS) break;
    if (batch.some(({ isResend }) => isResend !== action.isResend)) break;
    batch.push(action);
    playCount += action.plays.length;
  }
  return batch;
}

function serializePlay({ scorerName, ...play }: LoggedPlay): Schema<'NewPlay'> {
  return { ...play, deviceTs: new Date(play.deviceTs).toISOString() };
}

export function buildBatchBody(batch: QueuedAction[], deviceId: string): Schema<'PlayBatch'> {
  const clock = batch.flatMap((action) => action.clock ?? []).at(-1);
  return {
    deviceId,
    isResend: batch.some((action) => action.isResend),
    plays: batch.flatMap((action) => action.plays).map(serializePlay),
    rosterChanges: batch.flatMap((action) => action.rosterChange ?? []),
    clock: clock && { ...clock, deviceTs: new Date(clock.deviceTs).toISOString() },
    tracking: batch.flatMap((action) => action.tracking ?? []).at(-1),
  };
}

function rejectAction(action: QueuedAction, reason: string | null | undefined): QueuedAction {
  // A refused clock or tracking change has nothing to review: the server's value replaces it.
  if (countEntries([action]) === 0) return { ...action, status: 'acknowledged' };
  return { ...action, status: 'rejected', reason: reason ?? DEFAULT_REASON };
}

export function rejectBatch(batch: QueuedAction[], reason: string): QueuedAction[] {
  return batch.map((action) => rejectAction(action, reason));
}

/** Returns the actions of `batch` with the status that `response` gives each. */
export function applyResults(
  batch: QueuedAction[],
  response: Schema<'PlayBatchResult'>,
): QueuedAction[] {
  const playResults = [...response.results];
  const rosterResults = [...response.rosterResults];
  return batch.map((action) => {
    const results = [
      ...playResults.splice(0, action.plays.length),
      ...rosterResults.splice(0, action.rosterChange ? 1 : 0),
    ];
    const rejection = results.find((result) => result.status === 'rejected');
    return rejection
      ? rejectAction(action, rejection.message)
      : { ...action, status: 'acknowledged' };
  });
}

/** Adds the refused voids and corrections of `actions`, so that a play returns as it was left. */
export function includeLaterEdits(
  outbox: readonly QueuedAction[],
  actions: readonly QueuedAction[],
): QueuedAction[] {
  const includedActions: QueuedAction[] = [];
  const includedPlayIds = new Set<string | null>();
  for (const action of outbox.filter(isRefused)) {
    const isEdit = action.plays.some((play) =>
      includedPlayIds.has(play.targetPlayId ?? play.replacesPlayId),
    );
    if (!isEdit && !actions.some(({ index }) => index === action.index)) continue;
    includedActions.push(action);
    action.plays.forEach(({ id }) => includedPlayIds.add(id));
  }
  return includedActions;
}

export function replaceActions(outbox: QueuedAction[], updates: QueuedAction[]): QueuedAction[] {
  const updatesByIndex = new Map(updates.map((action) => [action.index, action]));
  return outbox.map((action) => updatesByIndex.get(action.index) ?? action);
}

/** Whether the API itself refused the request, so that sending it again would not help. */
export function isRefusal(error: unknown): error is ApiError & { status: number } {
  if (!(error instanceof ApiError) || error.kind !== 'api' || error.status === null) return false;
  return error.status >= 400 && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status);
}
