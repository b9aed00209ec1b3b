import { moveInsertedPlays, sortByEntryTime } from './order';
import type { Play } from './types';

export type ResolvedLog<Entry extends Play = Play> = {
  /** Every entry, voids and corrections included, in game order. */
  entries: Entry[];
  /** The entries that an active void targets. */
  voidedIds: Set<string>;
  /** The newest active correction of each original play. */
  correctionsByPlayId: Map<string, Entry>;
  /** The plays that count, in game order, each with its correction applied. */
  activePlays: Entry[];
};

/** A void that another void targets is inactive. Nothing targets that second void. */
function findVoidedIds(entries: readonly Play[]): Set<string> {
  const voids = entries.filter((entry) => entry.targetPlayId !== null);
  const targetIds = new Set(voids.map((entry) => entry.targetPlayId));
  return new Set(
    voids.flatMap(({ id, targetPlayId }) =>
      targetPlayId === null || targetIds.has(id) ? [] : [targetPlayId],
    ),
  );
}

/** The result keeps the id, position, period and clock of `original`. */
export function applyCorrection<Entry extends Play>(original: Entry, correction?: Play): Entry {
  if (!correction) return original;
  const { type, teamId, playerId, x, y, pointDelta } = correction;
  return { ...original, type, teamId, playerId, x, y, pointDelta };
}

export function resolveLog<Entry extends Play>(plays: readonly Entry[]): ResolvedLog<Entry> {
  const entries = moveInsertedPlays(sortByEntryTime(plays));
  const voidedIds = findVoidedIds(entries);
  const originals: Entry[] = [];
  const correctionsByPlayId = new Map<string, Entry>();
  for (const entry of entries) {
    if (entry.type === 'void' || voidedIds.has(entry.id)) continue;
    if (entry.replacesPlayId === null) originals.push(entry);
    else correctionsByPlayId.set(entry.replacesPlayId, entry);
  }
  const activePlays = originals.map((play) =>
    applyCorrection(play, correctionsByPlayId.get(play.id)),
  );
  return { entries, voidedIds, correctionsByPlayId, activePlays };
}
