import type { ConsoleButtonProps } from '@/components/Capture/controls/ConsoleButton';
import {
  ACTIONS,
  ALL_ACTIONS,
  FREQUENT_ACTIONS,
  getActionEvent,
} from '@/components/Capture/entry/ActionButton';
import type { IconName } from '@/components/ui/Icon';
import { useCloseOverlay, useDispatch, useOpenOverlay } from '@/hooks/Capture/useConsole';
import { useOpenFinalize } from '@/hooks/Capture/useOpenFinalize';
import { usePeriod } from '@/hooks/Capture/usePeriod';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { ConsoleOverlay } from '@/store/consoleStore';
import type { EntryEvent } from '@/store/entry/types';

export type MenuSection = { title: string; items: ConsoleButtonProps[] };

/** The plays without a button of their own. A phone may lack the less frequent stats, too. */
export function usePlaySection(isPhone: boolean): MenuSection {
  const dispatch = useDispatch();
  const closeOverlay = useCloseOverlay();

  function buildItem(label: string, event: EntryEvent, detail?: string): ConsoleButtonProps {
    function onPress() {
      closeOverlay();
      dispatch(event);
    }
    return { label, detail, onPress };
  }

  const actions = isPhone ? ALL_ACTIONS.filter((action) => !FREQUENT_ACTIONS.includes(action)) : [];
  const items = [
    ...actions.map((action) => buildItem(ACTIONS[action].label, getActionEvent(action))),
    buildItem('2-pointer', { type: 'unlocatedShotSelected', value: 2 }, 'No location'),
    buildItem('3-pointer', { type: 'unlocatedShotSelected', value: 3 }, 'No location'),
  ];
  return { title: 'Plays', items };
}

export function useGameSection(): MenuSection {
  const openOverlay = useOpenOverlay();
  const openFinalize = useOpenFinalize();
  const period = usePeriod();
  const tracksClock = useLocalGame(({ tracking }) => tracking.tracksClock);

  function buildItem(label: string, icon: IconName, overlay: ConsoleOverlay): ConsoleButtonProps {
    return { label, icon, onPress: () => openOverlay(overlay) };
  }

  const items: ConsoleButtonProps[] = [
    tracksClock
      ? buildItem('Set clock', 'time-outline', { name: 'setClock' })
      : buildItem('Set period', 'time-outline', { name: 'setPeriod' }),
    buildItem(`End ${period.label}`, 'play-skip-forward-outline', { name: 'periodEnd' }),
    buildItem('Fix score', 'create-outline', { name: 'fixScore' }),
    buildItem('Log', 'list-outline', { name: 'log' }),
    buildItem('Rosters', 'shirt-outline', { name: 'roster', side: 'away' }),
    buildItem('Tracking', 'options-outline', { name: 'tracking' }),
    buildItem('Share', 'qr-code-outline', { name: 'share' }),
    buildItem('Exit', 'exit-outline', { name: 'exit' }),
    { label: 'Finish game', icon: 'flag', tone: 'inverse', onPress: openFinalize },
  ];
  return { title: 'Game', items };
}
