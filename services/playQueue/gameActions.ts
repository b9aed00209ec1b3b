import { buildSubstitutionDraft } from '@/utils/scoring/buildSubstitutionDraft';
import { getPeriodSeconds } from '@/utils/scoring/clock';
import { buildCorrections, type PlayChanges } from '@/utils/scoring/corrections';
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
import type { QueueContext, RosterChange, RosterPlayer, Tracking } from './types';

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

/** Undo and Redo of a `period_end` move the clock, unless the game is past that period end. */
function getUndoClock(recorder: ActionRecorder, log: ResolvedLog, target: UndoTarget) {
  const periodEnd = target.plays.find((play) => play.type === 'period_end');
  if (!periodEnd) return undefined;
  const { period } = periodEnd;
  const clockPeriod = recorder.getState().clock.period;
  // Another scorer's end of the same period, or a later play of this device.
  const isSuperseded = log.activePlays.some((play) =>
    play.type === 'period_end'
      ? play.period >= period && play.id !== periodEnd.id
      : play.period > period && play.deviceId === periodEnd.deviceId,
  );
  const isPastPeriodEnd = target.isRestore
    ? clockPeriod !== period
    : clockPeriod > period + 1 || isSuperseded;
  return isPastPeriodEnd ? undefined : getPeriodEndClock(recorder, period, target.isRestore);
}

function applyUndo(recorder: ActionRecorder, log: ResolvedLog, target: UndoTarget | null): void {
  if (!target) return;
  recorder.record({
    plays: target.isRestore ? buildRestores(log, target.plays) : buildVoids(target.plays),
    clock: getUndoClock(recorder, log, target),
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
      const undoTarget = findUndoTarget(log, context.deviceId);
      applyUndo(recorder, log, findPreviousUndoTarget(log, context.deviceId, undoTarget));
    },

    voidPlays: (plays: Play[]) => recordAction(buildVoids(plays)),

    restorePlays: (plays: Play[]) => recordAction(buildRestores(recorder.getLog(), plays)),

    /** `play` is an original with its current correction applied. */
    correctPlay(play: Play, changes: PlayChanges): void {
      recordAction(buildCorrections(recorder.getLog().activePlays, play, changes));
    },

    insertPlay({ id, period, clockSec }: Play, draft: PlayDraft): void {
      recordAction([{ ...draft, period, clockSec, insertAfterPlayId: id }]);
    },

    /** An omitted field keeps its current value. */
    setClock: (clock: ClockChange) => recorder.record({ clock }),

    startPeriod: (period: number) =>
      recorder.record({ clock: getPeriodStartClock(recorder, period) }),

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
      const plays = starters.map((player) => buildSubstitutionDraft('sub_in', player));
      // Starters that are left in the draft would be offered if tracking is turned on later.
      if (!tracking.tracksSubstitutions) recorder.updateDraft({ starterIds: [] });
      recorder.record({
        plays: tracking.tracksSubstitutions ? plays : [],
        clock: getPeriodStartClock(recorder, 1),
      });
    },

    /** Records `starters` behind the first play of a game that another scorer has started. */
    addStarters(starters: RosterPlayer[]): void {
      const clockSec = getPeriodSeconds(recorder.getState().rules, 1);
      const insertAfterPlayId = recorder.getLog().entries[0]?.id;
      recordAction(
        starters.map((player) => ({
          ...buildSubstitutionDraft('sub_in', player),
          period: 1,
          clockSec,
          insertAfterPlayId,
        })),
      );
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
