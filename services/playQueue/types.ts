import type { ApiError } from '@/services/apiError';
import type { Schema } from '@/types/api';
import type { Clock, GameRules, Play, Side, TeamState } from '@/utils/scoring/types';

import type { ServerClock } from './ServerClock';

export type Tracking = Schema<'Tracking'>;
export type RosterChange = Schema<'RosterChange'>;

/** `scorerName` is null until the play has come back in the server's log. */
export type LoggedPlay = Play & { scorerName: string | null };

/** The changes of one gesture, which are written, uploaded and rejected together. */
export type ActionContent = {
  plays: LoggedPlay[];
  clock?: Clock;
  tracking?: Tracking;
  rosterChange?: RosterChange;
};

export type QueuedAction = ActionContent & {
  /** Increases within a game's outbox. */
  index: number;
  /**
   * acknowledged: the server stored it, and it stays until the fetched log includes it.
   * setAside: rejected, and the scorer chose to leave it out. It can still be resent.
   */
  status: 'pending' | 'acknowledged' | 'rejected' | 'setAside';
  /** The server's message for a rejected action. */
  reason?: string;
  /** Sent again after review, which the server accepts even from a retired device. */
  isResend?: boolean;
};

/** Console state that never leaves the device. */
export type GameDraft = {
  starterIds: string[];
  /** By period: the clock that Undo of its `period_end` returns to, and the one after it. */
  periodEndClocks: Record<number, { clockSec: number; nextPeriod: number | null }>;
};

/** Everything that the device holds about one game. */
export type GameRecord = {
  game: Schema<'ScorerGame'> | null;
  /** A prefix of the server's log, in order of arrival. */
  log: LoggedPlay[];
  outbox: QueuedAction[];
  draft: GameDraft | null;
};

export type DeviceRecord = { deviceId: string; clockOffsetMs: number; assignedGameIds: string[] };

/** The part of AsyncStorage that the queue uses. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** Requests made as the queue's user. Each one rejects with an ApiError. */
export type Transport = {
  uploadBatch(gameId: string, batch: Schema<'PlayBatch'>): Promise<Schema<'PlayBatchResult'>>;
  fetchLog(gameId: string, query: { after: number; deviceId?: string }): Promise<Schema<'GameLog'>>;
  fetchAssignedGames(): Promise<Schema<'ScorerGame'>[]>;
};

export type QueueDependencies = {
  userId: string;
  storage: KeyValueStorage;
  transport: Transport;
  /** The device's own time, in milliseconds since the epoch. */
  getDeviceTime: () => number;
  createId: () => string;
};

/** What a user's games share. */
export type QueueContext = QueueDependencies & {
  deviceId: string;
  serverClock: ServerClock;
  isRunning: () => boolean;
};

export type GameQueueState = {
  record: GameRecord;
  /** Actions from this index on are not yet in storage. */
  firstUnsavedIndex: number;
  hasSaveFailed: boolean;
  /** Why the latest sync failed, or null if it succeeded. */
  syncError: ApiError | null;
  devices: Schema<'ScorerDevice'>[];
};

export type RosterPlayer = Pick<Schema<'ScorerPlayer'>, 'id' | 'teamId' | 'jersey' | 'displayName'>;

export type PlaySyncState = 'pending' | 'synced' | 'rejected' | 'setAside';

export type LogRow = {
  /** The entry as it was recorded. */
  entry: LoggedPlay;
  /** What the row describes: the entry with its correction, or the play that a void affects. */
  subject: LoggedPlay;
  kind: 'play' | 'correction' | 'void' | 'restore';
  isVoided: boolean;
  isCorrected: boolean;
  syncState: PlaySyncState;
  /** The score after a play that changed it. */
  score: Record<Side, number> | null;
};

export type SyncStatus = {
  state: 'sent' | 'sending' | 'offline' | 'signInRequired' | 'needsReview' | 'saveFailed';
  /** Each count is of plays and roster changes. */
  pendingCount: number;
  rejectedCount: number;
  unsavedCount: number;
  /** Also counts clock and tracking changes. */
  hasPendingActions: boolean;
};

/** One game as the console sees it: the server's state with this device's changes applied. */
export type LocalGame = {
  game: Schema<'ScorerGame'>;
  rules: GameRules;
  tracking: Tracking;
  /** Both rosters, and removed players who have plays. */
  players: RosterPlayer[];
  rosters: Record<Side, RosterPlayer[]>;
  hasStarted: boolean;
  starterIds: string[];
  teams: Record<Side, TeamState>;
  activePlays: Play[];
  /** Every entry, oldest first. Built on the first call, because a tap's result needs no rows. */
  getLogRows: () => LogRow[];
  /** How many plays of the server's log this state includes. */
  storedPlayCount: number;
  clock: Clock;
  undo: { verb: 'Undo' | 'Redo'; label: string } | null;
  previousUndoLabel: string | null;
  sync: SyncStatus;
  syncError: ApiError | null;
  reviewActions: QueuedAction[];
  deviceId: string;
  devices: Schema<'ScorerDevice'>[];
};
