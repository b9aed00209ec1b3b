import { ActionRecorder } from './ActionRecorder';
import { createGameActions, type GameActions } from './gameActions';
import { GameStore } from './GameStore';
import { GameSync } from './GameSync';
import { createLocalGameSelector } from './localGame';
import { countEntries, includeLaterEdits, isRefused, isUnsent, replaceActions } from './outbox';
import { EMPTY_RECORD, getUserPrefix } from './storageFormat';
import type { GameQueueState, GameRecord, LocalGame, QueueContext, QueuedAction } from './types';

/** One user's queue for one game. */
export class GameQueue {
  readonly store: GameStore;
  readonly sync: GameSync;
  readonly actions: GameActions;
  private readonly selectLocalGame: (state: GameQueueState) => LocalGame | null;
  private readonly listeners = new Set<() => void>();
  private notifiedGame: LocalGame | null = null;
  private selection: { state: GameQueueState; localGame: LocalGame | null } | undefined;

  constructor(context: QueueContext, gameId: string, storedRecord: GameRecord) {
    const keyPrefix = `${getUserPrefix(context.userId)}${gameId}/`;
    this.store = new GameStore(context.storage, keyPrefix, storedRecord);
    this.sync = new GameSync(context, gameId, this.store);
    this.actions = createGameActions(context, new ActionRecorder(context, this.store, this.sync));
    this.selectLocalGame = createLocalGameSelector(context.deviceId);
    this.store.state.subscribe(() => this.notifyListeners());
  }

  /** Calls `listener` when `getLocalGame` has a new result, which most store changes do not cause. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns null until the game has been downloaded. */
  getLocalGame(): LocalGame | null {
    const state = this.store.state.getState();
    if (this.selection?.state !== state) {
      this.selection = { state, localGame: this.selectLocalGame(state) };
    }
    return this.selection.localGame;
  }

  countUnsentEntries(): number {
    return countEntries(this.store.getRecord().outbox.filter(isUnsent));
  }

  hasWorkToSend(): boolean {
    return this.store
      .getRecord()
      .outbox.some(({ status }) => status === 'pending' || status === 'acknowledged');
  }

  /** Returns refused actions to `pending`, with their ids and order. */
  async resendActions(actions: QueuedAction[]): Promise<void> {
    const resentActions = includeLaterEdits(this.store.getRecord().outbox, actions);
    await this.updateActions(resentActions, { status: 'pending', isResend: true });
    await this.sync.run();
  }

  /** Stops asking for a review of refused actions. They stay on the device. */
  setActionsAside(actions: QueuedAction[]): Promise<void> {
    return this.updateActions(actions, { status: 'setAside' });
  }

  /** Frees the storage of everything that the server can supply again, unless it is in use. */
  async pruneRecord(): Promise<void> {
    const { outbox } = this.store.getRecord();
    if (this.sync.isWatched() || outbox.some(isUnsent)) return;
    await this.store.updateRecord({ ...EMPTY_RECORD, outbox: outbox.filter(isRefused) });
  }

  private notifyListeners(): void {
    if (this.listeners.size === 0) return;
    const localGame = this.getLocalGame();
    if (localGame === this.notifiedGame) return;
    this.notifiedGame = localGame;
    this.listeners.forEach((listener) => listener());
  }

  private updateActions(actions: QueuedAction[], changes: Partial<QueuedAction>): Promise<void> {
    const updates = actions.map((action) => ({ ...action, ...changes }));
    const outbox = replaceActions(this.store.getRecord().outbox, updates);
    return this.store.updateRecord({ outbox });
  }
}
