import { sortByEntryTime } from './order';
import type { ResolvedLog } from './resolveLog';
import type { Play, PlayDraft } from './types';

/** What Undo would void, or restore when `isRestore` is set. `plays` are never voids. */
export type UndoTarget = { plays: Play[]; isRestore: boolean };

export function buildVoids(plays: readonly Play[]): PlayDraft[] {
  return plays.map((play) => ({ type: 'void', targetPlayId: play.id }));
}

/** Voids every active void of `plays`: two scorers may each have voided the same play. */
export function buildRestores(log: ResolvedLog, plays: readonly Play[]): PlayDraft[] {
  const playIds = new Set<string | null>(plays.map((play) => play.id));
  return buildVoids(
    log.entries.filter((entry) => playIds.has(entry.targetPlayId) && !log.voidedIds.has(entry.id)),
  );
}

/** Follows a void or a restore to the play that it affects. Any other play is its own subject. */
function findSubject(log: ResolvedLog, play: Play): Play | undefined {
  if (play.targetPlayId === null) return play;
  const target = log.entries.findLast((entry) => entry.id === play.targetPlayId);
  return target && findSubject(log, target);
}

function getDevicePlays(log: ResolvedLog, deviceId: string): Play[] {
  return sortByEntryTime(log.entries.filter((entry) => entry.deviceId === deviceId));
}

/** Returns the reversal of the device's latest action, so that repeated presses alternate. */
export function findUndoTarget(log: ResolvedLog, deviceId: string): UndoTarget | null {
  const devicePlays = getDevicePlays(log, deviceId);
  const latestActionId = devicePlays.at(-1)?.actionId;
  const subjects = new Set(
    devicePlays
      .filter((play) => play.actionId === latestActionId)
      .flatMap((play) => findSubject(log, play) ?? []),
  );
  if (subjects.size === 0) return null;

  const activeSubjects = [...subjects].filter((play) => !log.voidedIds.has(play.id));
  return activeSubjects.length > 0
    ? { plays: activeSubjects, isRestore: false }
    : { plays: [...subjects], isRestore: true };
}

/** Directly after an Undo, returns the device's latest action that still counts. */
export function findPreviousUndoTarget(
  log: ResolvedLog,
  deviceId: string,
  undoTarget: UndoTarget | null,
): UndoTarget | null {
  if (!undoTarget?.isRestore) return null;
  const devicePlays = getDevicePlays(log, deviceId);
  if (devicePlays.at(-1)?.type !== 'void') return null;

  const activePlays = devicePlays.filter(
    (play) => play.type !== 'void' && !log.voidedIds.has(play.id),
  );
  const latestPlay = activePlays.at(-1);
  // Voiding an older play from the log is not an Undo, and offers no further step back.
  if (!latestPlay || undoTarget.plays.some((play) => play.seq < latestPlay.seq)) return null;
  return {
    plays: activePlays.filter((play) => play.actionId === latestPlay.actionId),
    isRestore: false,
  };
}
