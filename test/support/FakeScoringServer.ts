import type { Schema } from '@/types/api';
import { groupBy } from '@/utils/groupBy';

import type { FakeResponse, FakeRoutes } from './fakeApi';
import { buildScorerGame } from './scorerGame';

type NewPlay = Schema<'NewPlay'>;
type Result = Omit<Schema<'UploadResult'>, 'id'>;

const OTHER_DEVICE_ID = 'other-device';

function buildRejection(errorCode: string, message: string): Result {
  return { status: 'rejected', errorCode, message };
}

/** One game's scoring routes in memory. End-to-end tests cover the same flows on the real API. */
export class FakeScoringServer {
  game: Schema<'ScorerGame'>;
  plays: Schema<'StoredPlay'>[] = [];
  devices: Schema<'ScorerDevice'>[] = [];
  /** When set, `routes` respond with it instead of reaching the game. */
  failure: FakeResponse | null = null;

  constructor(overrides: Partial<Schema<'ScorerGame'>> = {}) {
    this.game = buildScorerGame(overrides);
  }

  get routes(): FakeRoutes {
    const path = `/games/${this.game.id}`;
    const respond = (getBody: () => unknown) => this.failure ?? { body: getBody() };
    return {
      'GET /me/games': () => respond(() => ({ items: [this.game], nextOffset: null })),
      [`GET ${path}/log`]: ({ params }) => respond(() => this.getLog(params)),
      [`POST ${path}/plays`]: ({ body }) =>
        respond(() => this.uploadBatch(body as Schema<'PlayBatch'>)),
    };
  }

  /** Stores each play as an action of another scorer, whose name is Sam Lee. */
  addPlays(drafts: (Pick<NewPlay, 'type'> & Partial<NewPlay>)[]): void {
    const plays = drafts.map((draft, index) => {
      const seq = this.plays.length + index + 1;
      const id = `other-${seq}`;
      const deviceTs = new Date(Date.now() + index).toISOString();
      return {
        id,
        actionId: id,
        deviceId: OTHER_DEVICE_ID,
        seq,
        deviceTs,
        period: 1,
        clockSec: 480,
        ...draft,
      };
    });
    this.uploadBatch({ deviceId: OTHER_DEVICE_ID, plays });
  }

  retireDevice(deviceId: string): void {
    this.devices = this.devices.map((device) =>
      device.deviceId === deviceId ? { ...device, isRetired: true } : device,
    );
  }

  getLog({ after = 0, deviceId }: { after?: number; deviceId?: string }): Schema<'GameLog'> {
    if (deviceId) this.recordSync(deviceId);
    return structuredClone({
      game: this.game,
      plays: this.plays.slice(after),
      playCount: this.plays.length,
      devices: this.devices,
      serverTime: new Date().toISOString(),
    });
  }

  uploadBatch(batch: Partial<Schema<'PlayBatch'>>): Schema<'PlayBatchResult'> {
    const { plays = [], rosterChanges = [], deviceId } = batch;
    if (deviceId) this.recordSync(deviceId);
    const refusal = this.findRefusal(batch);
    const rosterResults = rosterChanges.map((change) => ({
      id: change.playerId,
      ...(refusal ?? this.changeRoster(change)),
    }));
    const results = [...groupBy(plays, (play) => play.actionId).values()].flatMap((action) => {
      const result = this.storeAction(action, refusal);
      return action.map(({ id }) => ({ id, ...result }));
    });
    if (this.game.status !== 'final') this.applyState(batch);
    const { status } = this.game;
    const serverTime = new Date().toISOString();
    return { results, rosterResults, playCount: this.plays.length, status, serverTime };
  }

  private findRefusal({ deviceId, isResend }: Partial<Schema<'PlayBatch'>>): Result | null {
    if (this.game.status === 'final') return buildRejection('game_final', 'This game is final.');
    const isRetired = this.devices.some(
      (device) => device.deviceId === deviceId && device.isRetired,
    );
    return isRetired && !isResend
      ? buildRejection('device_retired', 'Another device took over.')
      : null;
  }

  private storeAction(action: NewPlay[], refusal: Result | null): Result {
    const isStored = (id: string) => this.plays.some((play) => play.id === id);
    if (action.every((play) => isStored(play.id))) return { status: 'duplicate' };
    if (refusal) return refusal;
    const references = action.map(
      (play) => play.targetPlayId ?? play.replacesPlayId ?? play.insertAfterPlayId,
    );
    if (references.some((id) => id && !isStored(id))) {
      return buildRejection('unknown_reference', 'The play that this one refers to is missing.');
    }
    if (
      action.some(
        ({ playerId }) => playerId && !this.game.players.some(({ id }) => id === playerId),
      )
    ) {
      return buildRejection('unknown_player', 'This player is not on the roster.');
    }
    this.plays.push(
      ...action.map((play) => ({ ...play, scorerUserId: null, scorerName: 'Sam Lee' })),
    );
    this.game.status = 'live';
    return { status: 'accepted' };
  }

  private changeRoster({ playerId, teamId, jersey }: Schema<'RosterChange'>): Result {
    const player = this.game.players.find(({ id }) => id === playerId);
    if (player) player.jersey = jersey;
    else
      this.game.players.push({
        id: playerId,
        teamId,
        jersey,
        displayName: `#${jersey}`,
        isRemoved: false,
      });
    return { status: 'accepted' };
  }

  private applyState({ clock, tracking }: Partial<Schema<'PlayBatch'>>): void {
    Object.assign(this.game, tracking);
    if (!clock) return;
    const deviceTs = new Date(Math.min(Date.parse(clock.deviceTs), Date.now())).toISOString();
    if (deviceTs >= (this.game.clock?.deviceTs ?? '')) this.game.clock = { ...clock, deviceTs };
  }

  private recordSync(deviceId: string): void {
    const isRetired = this.devices.some(
      (device) => device.deviceId === deviceId && device.isRetired,
    );
    this.devices = [
      { deviceId, scorerName: 'Sam Lee', lastSyncAt: new Date().toISOString(), isRetired },
      ...this.devices.filter((device) => device.deviceId !== deviceId),
    ];
  }
}
