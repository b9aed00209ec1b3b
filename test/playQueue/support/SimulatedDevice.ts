import { randomUUID } from 'node:crypto';

import { ApiError } from '@/services/apiError';
import { PlayQueue } from '@/services/playQueue/PlayQueue';
import type { LocalGame, Transport } from '@/services/playQueue/types';
import type { Schema } from '@/types/api';

import { MemoryStorage } from './MemoryStorage';

export const NETWORK_ERROR = new ApiError({ kind: 'network', message: 'No response.' });

type Interceptor = <Response>(deliver: () => Promise<Response>) => Promise<Response>;

/** A scorer's device with its own storage, clock and connection to `backend`. */
export class SimulatedDevice {
  storage = new MemoryStorage();
  userId = 'user-1';
  clockSkewMs = 0;
  /** Fails every request before it reaches the server. */
  requestError: Error | null = null;
  /** Stands between the device and the server. `deliver` hands the request to the server. */
  intercept: Interceptor = (deliver) => deliver();
  readonly uploads: Schema<'PlayBatch'>[] = [];
  queue!: PlayQueue;

  /** @param advanceTime Lets pending work run for the given simulated milliseconds. */
  constructor(
    private readonly backend: Transport,
    private readonly gameId: string,
    readonly advanceTime: (durationMs?: number) => Promise<unknown>,
  ) {}

  get gameQueue() {
    return this.queue.getGame(this.gameId);
  }

  get actions() {
    return this.gameQueue.actions;
  }

  get game(): LocalGame {
    const localGame = this.gameQueue.getLocalGame();
    if (!localGame) throw new Error(`Game ${this.gameId} is not on the device.`);
    return localGame;
  }

  async launch(): Promise<void> {
    this.queue = await PlayQueue.load({
      userId: this.userId,
      storage: this.storage,
      transport: this.createTransport(),
      getDeviceTime: () => Date.now() + this.clockSkewMs,
      createId: randomUUID,
    });
    this.queue.start();
    await this.advanceTime();
  }

  async openGame(): Promise<void> {
    this.gameQueue.sync.watch();
    await this.advanceTime();
  }

  /** Kills the process, which keeps only what is in storage, and launches it again. */
  async restart(): Promise<void> {
    this.queue.stop();
    this.storage.getWriteFault = () => null;
    this.storage = new MemoryStorage(new Map(this.storage.values));
    await this.launch();
  }

  async reconnect(): Promise<void> {
    this.requestError = null;
    await this.queue.syncGames();
    await this.advanceTime();
  }

  private createTransport(): Transport {
    const launchStorage = this.storage;
    const send: Interceptor = async (deliver) => {
      // A killed process sends nothing more.
      if (this.storage !== launchStorage) throw NETWORK_ERROR;
      if (this.requestError) throw this.requestError;
      return this.intercept(deliver);
    };
    return {
      uploadBatch: (gameId, batch) => {
        this.uploads.push(batch);
        return send(() => this.backend.uploadBatch(gameId, batch));
      },
      fetchLog: (gameId, query) => send(() => this.backend.fetchLog(gameId, query)),
      fetchAssignedGames: () => send(() => this.backend.fetchAssignedGames()),
    };
  }
}
