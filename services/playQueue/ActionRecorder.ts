import { getRemainingSeconds } from '@/utils/gameClock';
import { getPeriodSeconds } from '@/utils/scoring/clock';
import { resolveLog, type ResolvedLog } from '@/utils/scoring/resolveLog';
import type { Clock, PlayDraft } from '@/utils/scoring/types';

import type { GameStore } from './GameStore';
import type { GameSync } from './GameSync';
import { getLocalClock, getLocalPlayers, getLocalPlays, getLocalTracking } from './localState';
import { isRefused } from './outbox';
import type { ActionContent, GameDraft, LoggedPlay, QueueContext } from './types';

export type ClockChange = Partial<Omit<Clock, 'deviceTs'>>;

type ActionDraft = Omit<ActionContent, 'plays' | 'clock'> & {
  plays?: PlayDraft[];
  clock?: ClockChange;
};

const EMPTY_DRAFT: GameDraft = { starterIds: [], periodEndClocks: {} };
const HALF_SECOND_MS = 500;

/** Four decimals are under a tenth of an inch, and keep stored plays short. */
function roundCoordinate(value: number | null | undefined): number | null {
  return typeof value === 'number' ? Math.round(value * 10_000) / 10_000 : null;
}

/**
 * Stamps drafts and queues them. It reads unsaved actions too, so that a tap builds on the one
 * before it even while that one's write is in progress.
 */
export class ActionRecorder {
  constructor(
    private readonly context: QueueContext,
    private readonly store: GameStore,
    private readonly sync: GameSync,
  ) {}

  getState() {
    const { game, outbox, draft } = this.store.getRecord();
    if (!game) throw new Error('An action was recorded before its game was downloaded.');
    const actions = outbox.filter((action) => !isRefused(action));
    return {
      rules: game.rules,
      draft: draft ?? EMPTY_DRAFT,
      clock: getLocalClock(game, actions),
      tracking: getLocalTracking(game, actions),
      players: getLocalPlayers(game, actions),
    };
  }

  getLog(): ResolvedLog {
    const { log, outbox } = this.store.getRecord();
    const actions = outbox.filter((action) => !isRefused(action));
    return resolveLog(getLocalPlays(log, actions));
  }

  getClockSeconds(): number {
    const { rules, clock, tracking } = this.getState();
    return tracking.tracksClock
      ? getRemainingSeconds(clock, this.context.serverClock.getTime())
      : getPeriodSeconds(rules, clock.period);
  }

  updateDraft(changes: Partial<GameDraft>): void {
    void this.store.updateRecord({ draft: { ...this.getState().draft, ...changes } });
  }

  record({ plays = [], clock, ...changes }: ActionDraft): void {
    const action = {
      ...changes,
      plays: this.stampPlays(plays),
      clock: clock && this.stampClock(clock),
    };
    // The upload also follows a failed write: with storage full, the server keeps the plays.
    // It starts in a task of its own, so that building the request does not delay the tap's paint.
    void this.store.appendActions([action]).then(() => setTimeout(() => void this.sync.run()));
  }

  private stampClock(change: ClockChange): Clock {
    const { clock } = this.getState();
    const now = this.context.serverClock.getTime();
    return {
      period: change.period ?? clock.period,
      // Rounded to the nearest second: truncation would gain half a second at every stop.
      clockSec: change.clockSec ?? getRemainingSeconds(clock, now + HALF_SECOND_MS),
      isRunning: change.isRunning ?? clock.isRunning,
      deviceTs: Math.max(now, clock.deviceTs + 1),
    };
  }

  private stampPlays(drafts: PlayDraft[]): LoggedPlay[] {
    const { deviceId, createId, serverClock } = this.context;
    const { log, outbox } = this.store.getRecord();
    let firstSeq = 1;
    let firstTs = serverClock.getTime();
    for (const play of getLocalPlays(log, outbox)) {
      if (play.deviceId === deviceId) firstSeq = Math.max(firstSeq, play.seq + 1);
      firstTs = Math.max(firstTs, play.deviceTs + 1);
    }

    const actionId = createId();
    const { period } = this.getState().clock;
    const clockSec = this.getClockSeconds();
    return drafts.map((draft, offset) => ({
      id: createId(),
      actionId,
      deviceId,
      seq: firstSeq + offset,
      deviceTs: firstTs + offset,
      period: draft.period ?? period,
      clockSec: draft.clockSec ?? clockSec,
      type: draft.type,
      teamId: draft.teamId ?? null,
      playerId: draft.playerId ?? null,
      x: roundCoordinate(draft.x),
      y: roundCoordinate(draft.y),
      pointDelta: draft.pointDelta ?? null,
      targetPlayId: draft.targetPlayId ?? null,
      replacesPlayId: draft.replacesPlayId ?? null,
      insertAfterPlayId: draft.insertAfterPlayId ?? null,
      scorerName: null,
    }));
  }
}
