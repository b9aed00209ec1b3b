import { getPeriodSeconds } from '@/utils/scoring/clock';
import type { PlayChanges } from '@/utils/scoring/corrections';
import type { ResolvedLog } from '@/utils/scoring/resolveLog';
import type { Play, PlayDraft } from '@/utils/scoring/types';
import {
  buildRestores,
  buildVoids,
  findPreviousUndoTarget,
  findUndoTarget,
  type UndoTarget,
} from '@/utils/scoring/undo';

import type { ActionRecorder, ClockChange } from './ActionRecorder';
import type { QueueContext, RosterChange, Tracking } from './types';

/** What a scorer can do to a game. Each call is one action, and returns before it is stored. */
export type GameActions = ReturnType<typeof createGameActions>;

function getPeriodStartClock(recorder: ActionRecorder, period: number): ClockChange {
  return {
    period,
    clockSec: getPeriodSeconds(recorder.getState().rules, period),
    isRunning: false,
  };
}

/** The clock directly before (`isEnded` false) or after the `period_end` of `period`. */
function getPeriodEndClock(
  recorder: ActionRecorder,
  period: number,
  isEnded: boolean,
): ClockChange {
  const { clockSec = 0, nextPeriod } = recorder.getState().draft.periodEndClocks[period] ?? {};
  if (isEnded && nextPeriod) return getPeriodStartClock(recorder, nextPeriod);
  return { period, clockSec: isEnded ? 0 : clockSec, isRunning: false };
}

function applyUndo(recorder: ActionRecorder, log: ResolvedLog, target: UndoTarget | null): void {
  if (!target) return;
  const { plays, isRestore } = target;
  const periodEnd = plays.find((play) => play.type === 'period_end');
  recorder.record({
    plays: isRestore ? buildRestores(log, plays) : buildVoids(plays),
    clock: periodEnd && getPeriodEndClock(recorder, periodEnd.period, isRestore),
  });
}

export function createGameActions(context: QueueContext, recorder: ActionRecorder) {
  function recordAction(plays: PlayDraft[]): void {
    if (plays.length > 0) recorder.record({ plays });
  }

  return {
    recordAction,

    undo(): void {
      const log = recorder.getLog();
      applyUndo(recorder, log, findUndoTarget(log, context.deviceId));
    },

    undoPrevious(): void {
      const log = recorder.getLog();
      applyUndo(recorder, log, findPreviousUndoTarget(log, context.deviceId));
    },

    voidPlays: (plays: Play[]) => recordAction(buildVoids(plays)),

    restorePlays: (plays: Play[]) => recordAction(buildRestores(recorder.getLog(), plays)),

    /** `play` is an original with its current correction applied. */
    correctPlay(play: Play, changes: PlayChanges): void {
      const { type, teamId, playerId, x, y, pointDelta, period, clockSec } = {
        ...play,
        ...changes,
      };
      recordAction([
        { type, teamId, playerId, x, y, pointDelta, period, clockSec, replacesPlayId: play.id },
      ]);
    },

    insertPlay({ id, period, clockSec }: Play, draft: PlayDraft): void {
      recordAction([{ ...draft, period, clockSec, insertAfterPlayId: id }]);
    },

    /** An omitted field keeps its current value. */
    setClock: (clock: ClockChange) => recorder.record({ clock }),

    /** `period` defaults to the clock's. */
    endPeriod(options: { startsNextPeriod: boolean; period?: number }): void {
      const { clock, draft } = recorder.getState();
      const { startsNextPeriod, period = clock.period } = options;
      const nextPeriod = startsNextPeriod ? period + 1 : null;
      const clocks = { clockSec: recorder.getClockSeconds(), nextPeriod };
      recorder.updateDraft({ periodEndClocks: { ...draft.periodEndClocks, [period]: clocks } });
      recorder.record({
        plays: [{ type: 'period_end', period, clockSec: 0 }],
        clock: getPeriodEndClock(recorder, period, true),
      });
    },

    setStarterIds: (starterIds: string[]) => recorder.updateDraft({ starterIds }),

    setTracking: (tracking: Tracking) => recorder.record({ tracking }),

    startGame(): void {
      const { players, draft, tracking } = recorder.getState();
      const starters = players.filter((player) => draft.starterIds.includes(player.id));
      const plays = starters.map(({ id, teamId }): PlayDraft => ({
        type: 'sub_in',
        teamId,
        playerId: id,
      }));
      recorder.record({
        plays: tracking.tracksSubstitutions ? plays : [],
        clock: getPeriodStartClock(recorder, 1),
      });
    },

    /** Returns the new player's id. */
    addPlayer(player: Omit<RosterChange, 'playerId'>): string {
      const playerId = context.createId();
      recorder.record({ rosterChange: { ...player, playerId } });
      return playerId;
    },

    changeJersey: (rosterChange: RosterChange) => recorder.record({ rosterChange }),

    getServerTime: () => context.serverClock.getTime(),
  };
}
