import { createStore, type StoreApi } from 'zustand/vanilla';

import { RecordWriter } from './RecordWriter';
import { RetryingTask } from './RetryingTask';
import type { ActionContent, GameQueueState, GameRecord, KeyValueStorage } from './types';

/** One game's record in memory, which is written to storage after every change. */
export class GameStore {
  readonly state: StoreApi<GameQueueState>;
  private readonly writer: RecordWriter;
  private readonly saveTask = new RetryingTask(() => this.attemptSave());
  private nextActionIndex: number;

  constructor(storage: KeyValueStorage, keyPrefix: string, storedRecord: GameRecord) {
    this.writer = new RecordWriter(storage, keyPrefix, storedRecord);
    this.nextActionIndex = (storedRecord.outbox.at(-1)?.index ?? -1) + 1;
    this.state = createStore<GameQueueState>(() => ({
      record: storedRecord,
      firstUnsavedIndex: this.nextActionIndex,
      hasSaveFailed: false,
      syncError: null,
      devices: [],
    }));
  }

  getRecord(): GameRecord {
    return this.state.getState().record;
  }

  /** Resolves after the first attempt to store the change. A failed attempt is retried. */
  updateRecord(changes: Partial<GameRecord>): Promise<void> {
    this.state.setState({ record: { ...this.getRecord(), ...changes } });
    return this.saveRecord();
  }

  appendActions(contents: ActionContent[]): Promise<void> {
    const actions = contents.map((content, offset) => ({
      ...content,
      index: this.nextActionIndex + offset,
      status: 'pending' as const,
    }));
    this.nextActionIndex += actions.length;
    return this.updateRecord({ outbox: [...this.getRecord().outbox, ...actions] });
  }

  saveRecord(): Promise<void> {
    return this.saveTask.run();
  }

  private async attemptSave(): Promise<boolean> {
    const firstUnsavedIndex = this.nextActionIndex;
    try {
      await this.writer.writeRecord(this.getRecord());
      this.state.setState({ firstUnsavedIndex, hasSaveFailed: false });
      return true;
    } catch {
      this.state.setState({ hasSaveFailed: true });
      return false;
    }
  }
}
