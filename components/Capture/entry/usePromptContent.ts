import { useShallow } from 'zustand/react/shallow';

import type { ConsoleButtonProps } from '@/components/Capture/controls/ConsoleButton';
import { getShortName } from '@/components/Capture/teams/playerText';
import { useSyncAlert } from '@/components/GameLog/sync/useSyncAlert';
import { useConsole, useDispatch, useOpenOverlay } from '@/hooks/Capture/useConsole';
import { useIsPeriodOver } from '@/hooks/Capture/useIsPeriodOver';
import { usePeriod } from '@/hooks/Capture/usePeriod';
import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { RosterPlayer } from '@/services/playQueue/types';
import type { Entry } from '@/store/entry/types';

import { describeEntry } from './describeEntry';
import { getTeamNotice } from './getTeamNotice';
import { getUnrecordedStarters } from './getUnrecordedStarters';
import { isClockLeftStopped } from './isClockLeftStopped';

export type PromptContent = {
  tone: 'idle' | 'active' | 'warning' | 'error';
  message: string;
  buttons: ConsoleButtonProps[];
};

const IDLE_CONTENT: PromptContent = {
  tone: 'idle',
  message: 'Tap the court for a shot, or pick a stat',
  buttons: [],
};

function getShooterName(entry: Entry, players: RosterPlayer[]): string | null {
  if (!('shooter' in entry) || !entry.shooter) return null;
  const player = players.find(({ id }) => id === entry.shooter?.playerId);
  return player ? getShortName(player) : 'Team';
}

/** The most urgent problem with the sync, the teams or the clock. */
function useProblemContent(): PromptContent | null {
  const actions = useGameActions();
  const openOverlay = useOpenOverlay();
  const alert = useSyncAlert(() => openOverlay({ name: 'sync' }));
  const notice = useLocalGame(useShallow(getTeamNotice));
  const starters = useLocalGame(useShallow(getUnrecordedStarters));
  const needsClockStart = useLocalGame(isClockLeftStopped);
  const alertContent = alert && {
    tone: alert.tone,
    message: alert.message,
    buttons: [alert.action],
  };

  if (alert?.tone === 'error') return alertContent;
  if (starters.length > 0) {
    const buttons = [
      { label: 'Add them', onPress: () => actions.addStarters(starters) },
      { label: 'Skip', onPress: () => actions.setStarterIds([]) },
    ];
    return { tone: 'warning', message: 'The game began without your starters.', buttons };
  }
  if (notice) {
    const onPress = () => openOverlay({ name: 'substitution', side: notice.side });
    const buttons = notice.fixLabel ? [{ label: notice.fixLabel, onPress }] : [];
    return { tone: 'warning', message: notice.message, buttons };
  }
  if (needsClockStart) {
    const buttons = [{ label: 'Start it', onPress: () => actions.setClock({ isRunning: true }) }];
    return { tone: 'warning', message: 'The clock isn’t running.', buttons };
  }
  return alertContent;
}

/** The first thing about the game that needs the scorer. */
function useReminderContent(): PromptContent | null {
  const actions = useGameActions();
  const openOverlay = useOpenOverlay();
  const previousUndoLabel = useLocalGame((state) => state.previousUndoLabel);
  const problemContent = useProblemContent();
  const isPeriodOver = useIsPeriodOver();
  const period = usePeriod();

  if (previousUndoLabel) {
    const buttons = [{ label: 'Undo that too', onPress: () => actions.undoPrevious() }];
    return { tone: 'active', message: `Undone. Before it: ${previousUndoLabel}`, buttons };
  }
  if (isPeriodOver) {
    const onPress = () => openOverlay({ name: 'periodEnd' });
    const message = 'Time is up. Add any last play first.';
    return { tone: 'active', message, buttons: [{ label: `End ${period.name}`, onPress }] };
  }
  return problemContent;
}

/** The play in progress, or else a reminder. */
export function usePromptContent(hasResultButtons: boolean): PromptContent {
  const dispatch = useDispatch();
  const entry = useConsole((state) => state.entry);
  const players = useLocalGame((state) => state.players);
  const reminder = useReminderContent();

  const shooterName = hasResultButtons ? getShooterName(entry, players) : null;
  const description = describeEntry(entry, shooterName);
  if (!description) return reminder ?? IDLE_CONTENT;

  const buttons = description.options.map(({ event, ...option }) => ({
    ...option,
    onPress: () => dispatch(event),
  }));
  // Free throw never expires, so between attempts a reminder shows. Its button replaces only the
  // last one, Done, so that Made and Miss keep their positions.
  if (reminder && entry.mode === 'freeThrow' && entry.shooter && !entry.isReboundOpen) {
    const [reminderButton] = reminder.buttons;
    return {
      ...reminder,
      buttons: reminderButton ? [...buttons.slice(0, -1), reminderButton] : buttons,
    };
  }
  const tone = entry.mode === 'hint' ? 'warning' : 'active';
  return { tone, message: description.message, buttons };
}
