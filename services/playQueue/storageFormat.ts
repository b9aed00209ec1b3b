/**
 * Version 1 of the stored format. Installed apps hold unsent plays in it, so a change needs a
 * new version in the key prefix and a migration from this one.
 *
 *   playQueue/v1/USER/device               DeviceRecord
 *   playQueue/v1/USER/GAME/game            ScorerGame
 *   playQueue/v1/USER/GAME/draft           GameDraft
 *   playQueue/v1/USER/GAME/log/PAGE        rows of PLAY_COLUMNS
 *   playQueue/v1/USER/GAME/outbox/PAGE     QueuedActions, whose plays are such rows
 *
 * Android's AsyncStorage holds 6 MB in all and cannot read back a value near 2 MB. Rows without
 * field names keep the total small, and pages keep each value small.
 */
import { groupBy } from '@/utils/groupBy';

import type { GameRecord, LoggedPlay, QueuedAction } from './types';

const LOG_PAGE_SIZE = 50;
const OUTBOX_PAGE_SIZE = 20;

const PLAY_COLUMNS = [
  'id',
  'actionId',
  'deviceId',
  'seq',
  'deviceTs',
  'period',
  'clockSec',
  'type',
  'teamId',
  'playerId',
  'x',
  'y',
  'pointDelta',
  'targetPlayId',
  'replacesPlayId',
  'insertAfterPlayId',
  'scorerName',
] as const satisfies (keyof LoggedPlay)[];

type PlayRow = unknown[];
type StoredAction = Omit<QueuedAction, 'plays'> & { plays: PlayRow[] };

/** One stored value. It needs a write when any of its immutable `items` is another object. */
export type Page = { items: readonly unknown[]; serialize: () => string };

export const EMPTY_RECORD: GameRecord = { game: null, log: [], outbox: [], draft: null };

export function getUserPrefix(userId: string): string {
  return `playQueue/v1/${userId}/`;
}

function encodePlay(play: LoggedPlay): PlayRow {
  const row = PLAY_COLUMNS.map((column) => play[column]);
  while (row.at(-1) === null) row.pop();
  return row;
}

function decodePlay(row: PlayRow): LoggedPlay {
  const fields = PLAY_COLUMNS.map((column, index) => [column, row[index] ?? null]);
  return Object.fromEntries(fields);
}

function encodeAction(action: QueuedAction): StoredAction {
  return { ...action, plays: action.plays.map(encodePlay) };
}

/**
 * Returns the record's pages by key suffix, in the order to write them. The log precedes the
 * outbox, so a play leaves the stored outbox only after it is in the stored log.
 */
export function splitIntoPages({ game, log, outbox, draft }: GameRecord): Map<string, Page> {
  const pages = new Map<string, Page>();
  for (let start = 0; start < log.length; start += LOG_PAGE_SIZE) {
    const items = log.slice(start, start + LOG_PAGE_SIZE);
    const serialize = () => JSON.stringify(items.map(encodePlay));
    pages.set(`log/${start / LOG_PAGE_SIZE}`, { items, serialize });
  }
  if (game) pages.set('game', { items: [game], serialize: () => JSON.stringify(game) });
  if (draft) pages.set('draft', { items: [draft], serialize: () => JSON.stringify(draft) });
  const getPageIndex = (action: QueuedAction) => Math.floor(action.index / OUTBOX_PAGE_SIZE);
  for (const [pageIndex, items] of groupBy(outbox, getPageIndex)) {
    const serialize = () => JSON.stringify(items.map(encodeAction));
    pages.set(`outbox/${pageIndex}`, { items, serialize });
  }
  return pages;
}

/** Reads up to the first missing or partial page, so the result is a prefix of the server's log. */
function parseLog(values: Map<string, string>): LoggedPlay[] {
  const log: LoggedPlay[] = [];
  let rows: PlayRow[];
  do {
    rows = JSON.parse(values.get(`log/${log.length / LOG_PAGE_SIZE}`) ?? '[]');
    log.push(...rows.map(decodePlay));
  } while (rows.length === LOG_PAGE_SIZE);
  return log;
}

function parseOutbox(values: Map<string, string>): QueuedAction[] {
  return [...values]
    .filter(([suffix]) => suffix.startsWith('outbox/'))
    .flatMap(([, value]): StoredAction[] => JSON.parse(value))
    .map((action) => ({ ...action, plays: action.plays.map(decodePlay) }))
    .sort((left, right) => left.index - right.index);
}

/** `values` holds one game's stored values by key suffix. */
export function parseRecord(values: Map<string, string>): GameRecord {
  return {
    game: JSON.parse(values.get('game') ?? 'null'),
    draft: JSON.parse(values.get('draft') ?? 'null'),
    log: parseLog(values),
    outbox: parseOutbox(values),
  };
}
