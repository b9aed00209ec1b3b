import { createStore } from 'zustand';

import { playHaptic } from '@/services/haptics';
import type { PlayDraft, Side } from '@/utils/scoring/types';

import { IDLE_ENTRY, reduceEntry } from './entry/reduceEntry';
import type { Entry, EntryContext, EntryEvent } from './entry/types';

export type ConsoleOverlay =
  | { name: 'substitution' | 'roster'; side: Side }
  | {
      name:
        | 'playMenu'
        | 'gameMenu'
        | 'setClock'
        | 'setPeriod'
        | 'periodEnd'
        | 'fixScore'
        | 'boxScore'
        | 'log'
        | 'tracking'
        | 'share'
        | 'sync'
        | 'exit';
    };

export type ConsoleState = {
  entry: Entry;
  overlay: ConsoleOverlay | null;
  /** On a phone, the player tiles have given way to the two teams for one tap. */
  isTeamPickerOpen: boolean;
  dispatch: (event: EntryEvent) => void;
  openOverlay: (overlay: ConsoleOverlay) => void;
  closeOverlay: () => void;
  setTeamPickerOpen: (isTeamPickerOpen: boolean) => void;
};

type ConsoleDependencies = {
  getContext: () => EntryContext;
  recordAction: (drafts: PlayDraft[]) => void;
};

/** What the scorer is in the middle of. Recorded plays live in the play queue, not here. */
export function createConsoleStore({ getContext, recordAction }: ConsoleDependencies) {
  return createStore<ConsoleState>((set, get) => ({
    entry: IDLE_ENTRY,
    overlay: null,
    isTeamPickerOpen: false,
    dispatch(event) {
      const { entry, drafts, isRefused } = reduceEntry(get().entry, event, getContext());
      if (event.type === 'expired') return set({ entry });
      set({ entry, isTeamPickerOpen: false });
      if (drafts) recordAction(drafts);
      if (isRefused) playHaptic('refused');
      else playHaptic(drafts ? 'recorded' : 'selected');
    },
    openOverlay: (overlay) => set({ overlay, isTeamPickerOpen: false }),
    closeOverlay: () => set({ overlay: null }),
    setTeamPickerOpen: (isTeamPickerOpen) => set({ isTeamPickerOpen }),
  }));
}

export type ConsoleStore = ReturnType<typeof createConsoleStore>;
