import { ConsoleButton, type ConsoleButtonTone } from '@/components/Capture/controls/ConsoleButton';
import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { useConsole, useDispatch } from '@/hooks/Capture/useConsole';
import type { Entry, EntryEvent, Stat } from '@/store/entry/types';

export type Action = Stat | 'freeThrow';

export const ACTIONS: Record<Action, { label: string; tone?: ConsoleButtonTone }> = {
  freeThrow: { label: 'Free throw', tone: 'green' },
  rebound: { label: 'Rebound' },
  assist: { label: 'Assist' },
  steal: { label: 'Steal' },
  block: { label: 'Block' },
  turnover: { label: 'Turnover', tone: 'orange' },
  foul: { label: 'Foul', tone: 'red' },
  charge: { label: 'Charge' },
  deflection: { label: 'Deflection' },
};
export const ALL_ACTIONS = Object.keys(ACTIONS) as Action[];
/** The actions that keep a button where there is room for only one row. */
export const FREQUENT_ACTIONS: Action[] = ['freeThrow', 'rebound', 'steal', 'turnover', 'foul'];

export function getActionEvent(action: Action): EntryEvent {
  return action === 'freeThrow'
    ? { type: 'freeThrowSelected' }
    : { type: 'statSelected', stat: action };
}

function isActionSelected(entry: Entry, action: Action): boolean {
  return entry.mode === 'stat' ? entry.stat === action : entry.mode === action;
}

export function ActionButton({ action, isCompact }: { action: Action; isCompact?: boolean }) {
  const dispatch = useDispatch();
  const isSelected = useConsole(({ entry }) => isActionSelected(entry, action));
  return (
    <ConsoleButton
      {...ACTIONS[action]}
      isCompact={isCompact}
      isSelected={isSelected}
      onPress={() => dispatch(getActionEvent(action))}
      style={layoutStyles.fill}
    />
  );
}
