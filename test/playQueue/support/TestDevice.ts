import { randomUUID } from 'node:crypto';

import { ApiError } from '@/services/apiError';
import { PlayQueue } from '@/services/playQueue/PlayQueue';
import type { LocalGame, Transport } from '@/services/playQueue/types';
import { FakeScoringServer } from '@/test/support/FakeScoringServer';
import type { Schema } from '@/types/api';
import type { PlayDraft, PlayType } from '@/utils/scoring/types';

import { MemoryStorage } from './MemoryStorage';

export const NETWORK_ERROR = new ApiError({ kind: 'network', message: 'No response.' });

/** Lets promises settle, and fires the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function buildDraft(type: PlayType, playerId = 'home-12'): PlayDraft {
  return { type, playerId, teamId: playerId.split('-')[0] };
}

/** A scorer's device with its own storage, clock and connection. It needs Jest's fake timers. */
export class TestDevice {
  storage = new MemoryStorage();
  userId = 'user-1';
  clockSkewMs = 0;
  /** Fails every request before it reaches the server. */
  requestError: Error | null = null;
  /** Stands between the device and the server. `deliver` hands the request to the server. */
  intercept = async <Response>(deliver: () => Response): Promise<Response> => deliver();
  createId: () => string = randomUUID;
  readonly uploads: Schema<'PlayBatch'>[] = [];
  queue!: PlayQueue;

  constructor(readonly server = new FakeScoringServer()) {}

  static async openConsole(server?: FakeScoringServer): Promise<TestDevice> {
    const device = new TestDevice(server);
    await device.launch();
    await device.openGame();
    return device;
  }

  get gameQueue() {
    return this.queue.getGame(this.server.game.id);
  }

  get actions() {
    return this.gameQueue.actions;
  }

  get game(): LocalGame {
    const localGame = this.gameQueue.getLocalGame();
    if (!localGame) throw new Error(`Game ${this.server.game.id} is not on the device.`);
    return localGame;
  }

  async launch(): Promise<void> {
    this.queue = await PlayQueue.load({
      userId: this.userId,
      storage: this.storage,
      transport: this.createTransport(),
      getDeviceTime: () => Date.now() + this.clockSkewMs,
      createId: this.createId,
    });
    this.queue.start();
    await advanceTime();
  }

  /** Returns the function that closes the game. */
  async openGame(): Promise<() => void> {
    const closeGame = this.gameQueue.sync.watch();
    await advanceTime();
    return closeGame;
  }

  /** Kills the process, which keeps only what is in storage, and launches it again. */
  async restart(): Promise<void> {
    this.queue.stop();
    this.storage.getWriteFault = () => null;
    this.storage = new MemoryStorage(new Map(this.storage.values));
    await this.launch();
  }

  /** Records each draft as an action of its own. */
  async record(...drafts: PlayDraft[]): Promise<void> {
    for (const draft of drafts) {
      this.actions.recordAction([draft]);
      await advanceTime();
    }
  }

  async reconnect(): Promise<void> {
    this.requestError = null;
    await this.queue.syncGames();
    await advanceTime();
  }

  private createTransport(): Transport {
    const launchStorage = this.storage;
    const send = async <Response>(deliver: () => Response) => {
      // A killed process sends nothing more.
      if (this.storage !== launchStorage) throw NETWORK_ERROR;
      if (this.requestError) throw this.requestError;
      return this.intercept(deliver);
    };
    return {
      uploadBatch: (_gameId, batch) => {
        this.uploads.push(batch);
        return send(() => this.server.uploadBatch(batch));
      },
      fetchLog: (gameId, query) =>
        send(() => {
          const log = this.server.getLog(query);
          return { ...log, game: { ...log.game, id: gameId } };
        }),
      fetchAssignedGames: () => send(() => [structuredClone(this.server.game)]),
    };
  }
}
