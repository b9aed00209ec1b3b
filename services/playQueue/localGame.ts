import { replaceEqualDeep } from '@tanstack/react-query';

import type { Schema } from '@/types/api';
import { deriveGame } from '@/utils/scoring/deriveGame';
import { getActionLabel } from '@/utils/scoring/labels';
import { findPreviousUndoTarget, findUndoTarget } from '@/utils/scoring/undo';

import {
  getLocalClock,
  getLocalPlayers,
  getLocalPlays,
  getLocalTracking,
  UNSET_CLOCK_TS,
} from './localState';
import { createLogRowsCache, type LogRowsCache } from './logRows';
import { isRefused } from './outbox';
import { getSyncStatus, isDurable } from './syncStatus';
import type { GameQueueState, LocalGame, LoggedPlay, QueuedAction } from './types';

type DerivationInput = { game: Schema<'ScorerGame'>; log: LoggedPlay[]; actions: QueuedAction[] };

function isSameInput(left: DerivationInput, right: DerivationInput): boolean {
  return (
    left.game === right.game &&
    left.log === right.log &&
    left.actions.length === right.actions.length &&
    left.actions.every((action, index) => action === right.actions[index])
  );
}

function deriveFromLog(input: DerivationInput, deviceId: string, getLogRows: LogRowsCache) {
  const { game, log, actions } = input;
  const countedActions = actions.filter((action) => !isRefused(action));
  const clock = getLocalClock(game, countedActions);
  const tracking = getLocalTracking(game, countedActions);
  const players = getLocalPlayers(game, countedActions);
  const derived = deriveGame({
    plays: getLocalPlays(log, countedActions),
    homeTeamId: game.homeTeam.id,
    awayTeamId: game.awayTeam.id,
    rules: game.rules,
    tracksClock: tracking.tracksClock,
    period: clock.period,
  });

  const undoTarget = findUndoTarget(derived, deviceId);
  const previousTarget = findPreviousUndoTarget(derived, deviceId, undoTarget);
  const removedIds = new Set(game.players.filter((player) => player.isRemoved).map(({ id }) => id));
  // A removed player stays selectable while on court, so that they can be substituted.
  const getRoster = (teamId: string, onCourtIds: string[]) =>
    players.filter(
      ({ id, teamId: playerTeamId }) =>
        playerTeamId === teamId && (!removedIds.has(id) || onCourtIds.includes(id)),
    );

  return {
    game,
    rules: game.rules,
    tracking,
    clock,
    players,
    rosters: {
      home: getRoster(game.homeTeam.id, derived.teams.home.onCourtPlayerIds),
      away: getRoster(game.awayTeam.id, derived.teams.away.onCourtPlayerIds),
    },
    hasStarted:
      game.status !== 'scheduled' ||
      derived.entries.length > 0 ||
      clock.deviceTs !== UNSET_CLOCK_TS,
    teams: derived.teams,
    activePlays: derived.activePlays,
    getLogRows: () => getLogRows(derived, actions, game.homeTeam.id),
    storedPlayCount: log.length,
    undo: undoTarget && {
      verb: undoTarget.isRestore ? 'Redo' : 'Undo',
      label: getActionLabel(undoTarget.plays, players),
    },
    previousUndoLabel: previousTarget && getActionLabel(previousTarget.plays, players),
    reviewActions: actions.filter(isRefused),
  } satisfies Partial<LocalGame>;
}

/** New `activePlays` are taken as they are, because comparing them walks the whole game. */
function shareUnchangedParts(previous: LocalGame | undefined, next: LocalGame): LocalGame {
  if (!previous) return next;
  const { activePlays } = next;
  const base = activePlays === previous.activePlays ? previous : { ...previous, activePlays };
  return replaceEqualDeep(base, next);
}

/**
 * Returns a selector of the console's view, which is null until the game has been downloaded.
 * The log is derived again only when it changed. Unchanged parts other than `activePlays` and
 * `getLogRows` then keep their references.
 */
export function createLocalGameSelector(deviceId: string) {
  const getLogRows = createLogRowsCache();
  let previous: { input: DerivationInput; localGame: LocalGame } | undefined;

  return function selectLocalGame(state: GameQueueState): LocalGame | null {
    const { game, log, outbox, draft } = state.record;
    if (!game) return null;

    const input = { game, log, actions: outbox.filter((action) => isDurable(action, state)) };
    const derived =
      previous && isSameInput(previous.input, input)
        ? previous.localGame
        : deriveFromLog(input, deviceId, getLogRows);
    const localGame = shareUnchangedParts(previous?.localGame, {
      ...derived,
      starterIds: draft?.starterIds ?? [],
      sync: getSyncStatus(state),
      syncError: state.syncError,
      deviceId,
      devices: state.devices,
    });
    previous = { input, localGame };
    return localGame;
  };
}
