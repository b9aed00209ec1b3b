import { moveInsertedPlays, sortByEntryTime } from '@/utils/scoring/order';
import { getPoints } from '@/utils/scoring/playTypes';
import { applyCorrection, type ResolvedLog } from '@/utils/scoring/resolveLog';

import { isRefused } from './outbox';
import type { LoggedPlay, LogRow, PlaySyncState, QueuedAction } from './types';

function getSyncStatesByPlayId(actions: readonly QueuedAction[]): Map<string, PlaySyncState> {
  return new Map(
    actions.flatMap(({ plays, status }) =>
      plays.map((play) => [play.id, status === 'acknowledged' ? 'synced' : status] as const),
    ),
  );
}

function getScoresByPlayId(activePlays: LoggedPlay[], homeTeamId: string) {
  const scoresByPlayId = new Map<string, LogRow['score']>();
  const score = { home: 0, away: 0 };
  for (const play of activePlays) {
    const points = getPoints(play);
    if (points === 0) continue;
    score[play.teamId === homeTeamId ? 'home' : 'away'] += points;
    scoresByPlayId.set(play.id, { ...score });
  }
  return scoresByPlayId;
}

function getKind(entry: LoggedPlay, target: LoggedPlay | undefined): LogRow['kind'] {
  if (entry.type === 'void') return target?.type === 'void' ? 'restore' : 'void';
  return entry.replacesPlayId === null ? 'play' : 'correction';
}

function isSameRow(left: LogRow, right: LogRow): boolean {
  return (
    left.entry === right.entry &&
    left.subject === right.subject &&
    left.isVoided === right.isVoided &&
    left.syncState === right.syncState &&
    left.score?.home === right.score?.home &&
    left.score?.away === right.score?.away
  );
}

/** Reuses the rows that are plainly unchanged, which is cheaper than comparing them deeply. */
function reuseRows(previousRows: LogRow[], rows: LogRow[]): LogRow[] {
  return rows.map((row, index) => {
    const previousRow = previousRows[index];
    return previousRow && isSameRow(previousRow, row) ? previousRow : row;
  });
}

/** Lists the entries of `log` in game order, with the refused ones of `actions` among them. */
function buildLogRows(
  log: ResolvedLog<LoggedPlay>,
  actions: readonly QueuedAction[],
  homeTeamId: string,
): LogRow[] {
  const refusedPlays = actions.filter(isRefused).flatMap((action) => action.plays);
  const entries =
    refusedPlays.length === 0
      ? log.entries
      : moveInsertedPlays(sortByEntryTime([...log.entries, ...refusedPlays]));
  const targetIds = new Set(entries.map((entry) => entry.targetPlayId));
  const targetsById = new Map<string | null, LoggedPlay>(
    entries.filter((entry) => targetIds.has(entry.id)).map((entry) => [entry.id, entry]),
  );
  const syncStates = getSyncStatesByPlayId(actions);
  const scores = getScoresByPlayId(log.activePlays, homeTeamId);

  return entries.map((entry) => {
    const target = targetsById.get(entry.targetPlayId);
    const subject = (target && targetsById.get(target.targetPlayId)) ?? target ?? entry;
    return {
      entry,
      subject: applyCorrection(subject, log.correctionsByPlayId.get(subject.id)),
      kind: getKind(entry, target),
      isVoided: log.voidedIds.has(entry.id),
      isCorrected: log.correctionsByPlayId.has(entry.id),
      syncState: syncStates.get(entry.id) ?? 'synced',
      score: scores.get(entry.id) ?? null,
    };
  });
}

export type LogRowsCache = typeof buildLogRows;

/** Returns a `buildLogRows` that builds once per `log`, and keeps unchanged rows' references. */
export function createLogRowsCache(): LogRowsCache {
  let cachedLog: ResolvedLog<LoggedPlay> | undefined;
  let rows: LogRow[] = [];
  return function getLogRows(log, actions, homeTeamId) {
    if (log !== cachedLog) rows = reuseRows(rows, buildLogRows(log, actions, homeTeamId));
    cachedLog = log;
    return rows;
  };
}
