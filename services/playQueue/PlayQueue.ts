import { replaceEqualDeep } from '@tanstack/react-query';

import type { Schema } from '@/types/api';

import { GameQueue } from './GameQueue';
import { loadStoredQueue, writeDeviceRecord, type StoredQueue } from './loadStoredQueue';
import { RetryingTask } from './RetryingTask';
import { ServerClock } from './ServerClock';
import { EMPTY_RECORD } from './storageFormat';
import type { DeviceRecord, GameRecord, QueueContext, QueueDependencies } from './types';

const PREFETCHED_GAME_COUNT = 30;
const UNASSIGNED_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** One user's games on this device. It makes requests only between start() and stop(). */
export class PlayQueue {
  private readonly context: QueueContext;
  private readonly games = new Map<string, GameQueue>();
  private readonly listeners = new Set<() => void>();
  private readonly saveDeviceTask = new RetryingTask(() => this.attemptDeviceSave());
  private device: DeviceRecord;
  private isRunning = false;

  static async load(dependencies: QueueDependencies): Promise<PlayQueue> {
    return new PlayQueue(dependencies, await loadStoredQueue(dependencies));
  }

  private constructor(dependencies: QueueDependencies, { device, recordsByGameId }: StoredQueue) {
    this.device = device;
    this.context = {
      ...dependencies,
      deviceId: device.deviceId,
      isRunning: () => this.isRunning,
      serverClock: new ServerClock(
        dependencies.getDeviceTime,
        device.clockOffsetMs,
        (clockOffsetMs) => this.updateDevice({ clockOffsetMs }),
      ),
    };
    recordsByGameId.forEach((record, gameId) => this.addGame(gameId, record));
  }

  start(): void {
    this.isRunning = true;
    void this.syncGames();
  }

  stop(): void {
    this.isRunning = false;
    this.games.forEach((game) => game.sync.cancelTimer());
  }

  /** Tries at once, without waiting for a backoff, every game that is open or has work to send. */
  async syncGames(): Promise<void> {
    const games = [...this.games.values()].filter(
      (game) => game.hasWorkToSend() || game.sync.isWatched(),
    );
    await Promise.all(games.map((game) => game.sync.run()));
  }

  getGame(gameId: string): GameQueue {
    return this.games.get(gameId) ?? this.addGame(gameId, EMPTY_RECORD);
  }

  /** Calls `listener` when any game changes, until the returned function is called. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  countUnsentEntries(): number {
    return [...this.games.values()].reduce((sum, game) => sum + game.countUnsentEntries(), 0);
  }

  /** Returns the assigned games that the console can open offline. */
  getStoredGames(): Schema<'ScorerGame'>[] {
    return this.device.assignedGameIds.flatMap(
      (id) => this.getGame(id).store.getRecord().game ?? [],
    );
  }

  /** Returns the games with unsent plays, whether or not the user is still assigned to them. */
  getUnsentGames(): Schema<'ScorerGame'>[] {
    return [...this.games.values()]
      .filter((game) => game.countUnsentEntries() > 0)
      .flatMap((game) => game.store.getRecord().game ?? []);
  }

  /** Sends what it can, then removes rosters and logs except where plays are still unsent. */
  async prepareSignOut(): Promise<void> {
    await this.syncGames();
    await Promise.all([...this.games.values()].map((game) => game.pruneRecord()));
  }

  /** Fetches the assigned games, and prunes and prefetches stored ones in the background. */
  async refreshAssignedGames(): Promise<Schema<'ScorerGame'>[]> {
    const games = await this.context.transport.fetchAssignedGames();
    this.updateDevice({ assignedGameIds: games.map((game) => game.id) });
    void this.pruneGames(games).then(() => this.prefetchGames(games));
    return games;
  }

  private async prefetchGames(games: Schema<'ScorerGame'>[]): Promise<void> {
    const openGames = games.filter((game) => game.status !== 'final');
    for (const game of openGames.slice(0, PREFETCHED_GAME_COUNT)) {
      const { store, sync } = this.getGame(game.id);
      const storedGame = store.getRecord().game;
      if (replaceEqualDeep(storedGame, game) !== storedGame) await sync.run();
    }
  }

  private async pruneGames(assignedGames: Schema<'ScorerGame'>[]): Promise<void> {
    const oldestStartMs = this.context.serverClock.getTime() - UNASSIGNED_RETENTION_MS;
    for (const [gameId, gameQueue] of this.games) {
      const storedGame = gameQueue.store.getRecord().game;
      if (!storedGame) continue;
      const assignedGame = assignedGames.find((game) => game.id === gameId);
      const isFinal = (assignedGame ?? storedGame).status === 'final';
      const isAbandoned = !assignedGame && Date.parse(storedGame.startAt) < oldestStartMs;
      if (isFinal || isAbandoned) await gameQueue.pruneRecord();
    }
  }

  private addGame(gameId: string, record: GameRecord): GameQueue {
    const game = new GameQueue(this.context, gameId, record);
    game.store.state.subscribe(() => this.listeners.forEach((listener) => listener()));
    this.games.set(gameId, game);
    return game;
  }

  private updateDevice(changes: Partial<DeviceRecord>): void {
    this.device = { ...this.device, ...changes };
    void this.saveDeviceTask.run();
  }

  private attemptDeviceSave(): Promise<boolean> {
    return writeDeviceRecord(this.context, this.device).then(
      () => true,
      () => false,
    );
  }
}
