import { groupBy } from '@/utils/groupBy';

import type { Play } from './types';

function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function compareWithinDevice(left: Play, right: Play): number {
  return left.seq - right.seq || left.deviceTs - right.deviceTs || compareText(left.id, right.id);
}

function compareAcrossDevices(left: Play, right: Play): number {
  return left.deviceTs - right.deviceTs || compareText(left.deviceId, right.deviceId);
}

function mergeByTime<Entry extends Play>(left: Entry[], right: Entry[]): Entry[] {
  const merged: Entry[] = [];
  let rightIndex = 0;
  for (const leftPlay of left) {
    let rightPlay = right[rightIndex];
    while (rightPlay && compareAcrossDevices(rightPlay, leftPlay) < 0) {
      merged.push(rightPlay);
      rightIndex += 1;
      rightPlay = right[rightIndex];
    }
    merged.push(leftPlay);
  }
  return merged.concat(right.slice(rightIndex));
}

/** Interleaves the devices by time. A device's own order survives a jump of its clock. */
export function sortByEntryTime<Entry extends Play>(plays: readonly Entry[]): Entry[] {
  return [...groupBy(plays, (play) => play.deviceId).values()]
    .map((devicePlays) => devicePlays.sort(compareWithinDevice))
    .reduce(mergeByTime, []);
}

/** Moves each inserted play directly behind its anchor. One without a known anchor stays. */
export function moveInsertedPlays<Entry extends Play>(plays: Entry[]): Entry[] {
  if (plays.every((play) => play.insertAfterPlayId === null)) return plays;

  const ids = new Set(plays.map((play) => play.id));
  const playsByAnchorId = groupBy([...plays].reverse(), ({ insertAfterPlayId }) =>
    insertAfterPlayId !== null && ids.has(insertAfterPlayId) ? insertAfterPlayId : null,
  );

  // Depth-first, with an explicit stack: a chain of inserts can exceed the call stack.
  const stack = playsByAnchorId.get(null) ?? [];
  const ordered: Entry[] = [];
  for (let play = stack.pop(); play; play = stack.pop()) {
    ordered.push(play);
    stack.push(...(playsByAnchorId.get(play.id) ?? []));
  }
  return ordered;
}
