import { replaceEqualDeep } from '@tanstack/react-query';

import { ApiError } from '@/services/apiError';

import type { GameStore } from './GameStore';
import { extendLog, getDeviceActions } from './mergeLog';
import {
  applyResults,
  buildBatchBody,
  isRefusal,
  rejectBatch,
  replaceActions,
  selectBatch,
} from './outbox';
import { RetryingTask } from './RetryingTask';
import type { QueueContext, QueuedAction } from './types';

export const POLL_INTERVAL_MS = 3_000;

const UNEXPECTED_RESPONSE_ERROR = new ApiError({
  kind: 'foreign',
  message: 'Tallyhoop’s answer couldn’t be read.',
});

/** Uploads one game's outbox in order, then fetches what the server's log has gained. */
export class GameSync {
  private watcherCount = 0;
  private readonly task = new RetryingTask(
    () => this.attemptSync(),
    () => (this.isWatched() && this.context.isRunning() ? POLL_INTERVAL_MS : null),
  );

  constructor(
    private readonly context: QueueContext,
    private readonly gameId: string,
    private readonly store: GameStore,
  ) {}

  /** Resolves after one attempt. A failed attempt is retried with backoff. */
  run(): Promise<void> {
    return this.task.run();
  }

  cancelTimer(): void {
    this.task.cancelTimer();
  }

  isWatched(): boolean {
    return this.watcherCount > 0;
  }

  /** Polls the server's log until the returned function is called. */
  watch(): () => void {
    this.watcherCount += 1;
    void this.run();
    return () => void (this.watcherCount -= 1);
  }

  private async attemptSync(): Promise<boolean> {
    if (!this.context.isRunning()) return true;
    try {
      await this.uploadOutbox();
      await this.fetchLog();
      this.store.state.setState({ syncError: null });
      return this.selectBatch().length === 0;
    } catch (error) {
      const syncError = error instanceof ApiError ? error : UNEXPECTED_RESPONSE_ERROR;
      this.store.state.setState({ syncError });
      const hasWork = this.isWatched() || this.selectBatch().length > 0;
      return !hasWork || !this.context.isRunning();
    }
  }

  private selectBatch(): QueuedAction[] {
    return selectBatch(this.store.getRecord().outbox);
  }

  private async uploadOutbox(): Promise<void> {
    for (let batch = this.selectBatch(); batch.length > 0; batch = this.selectBatch()) {
      const updates = await this.uploadBatch(batch);
      void this.store.updateRecord({
        outbox: replaceActions(this.store.getRecord().outbox, updates),
      });
    }
  }

  /** Returns the actions with their new status, or throws if the outcome is unknown. */
  private async uploadBatch(batch: QueuedAction[]): Promise<QueuedAction[]> {
    const { transport, serverClock, deviceId } = this.context;
    const body = buildBatchBody(batch, deviceId);
    try {
      const response = await serverClock.measureRequest(() =>
        transport.uploadBatch(this.gameId, body),
      );
      if (response.results.length !== body.plays?.length) throw UNEXPECTED_RESPONSE_ERROR;
      return applyResults(batch, response);
    } catch (error) {
      if (isRefusal(error)) return rejectBatch(batch, error.message);
      throw error;
    }
  }

  private async fetchLog(): Promise<void> {
    const { transport, serverClock, deviceId } = this.context;
    const { log } = this.store.getRecord();
    // The request overlaps the local log by one play, which shows that the server still has it.
    const overlap = log.slice(-1);
    const response = await serverClock.measureRequest(() =>
      transport.fetchLog(this.gameId, {
        after: log.length - overlap.length,
        deviceId: this.isWatched() ? deviceId : undefined,
      }),
    );
    // The log was pruned during the request, so the response no longer continues it.
    if (this.store.getRecord().log !== log) return this.fetchLog();
    const newPlays = response.plays.slice(overlap.length);
    if (overlap.some((play) => play.id !== response.plays[0]?.id)) return this.reloadLog();

    const { devices } = this.store.state.getState();
    this.store.state.setState({ devices: replaceEqualDeep(devices, response.devices) });
    void this.store.updateRecord(extendLog(this.store.getRecord(), response.game, newPlays));
  }

  /** The server has lost plays, as after a restore from a backup: this device sends its own again. */
  private async reloadLog(): Promise<void> {
    const { log } = this.store.getRecord();
    await this.store.appendActions(getDeviceActions(log, this.context.deviceId));
    await this.store.updateRecord({ log: [] });
    await this.fetchLog();
  }
}
