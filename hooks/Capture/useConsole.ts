import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { ConsoleState, ConsoleStore } from '@/store/consoleStore';

export const ConsoleContext = createContext<ConsoleStore | null>(null);

function useConsoleContext(): ConsoleStore {
  return useRequiredContext(ConsoleContext, 'ConsoleContext');
}

export function useConsole<Selection>(select: (state: ConsoleState) => Selection): Selection {
  return useStore(useConsoleContext(), select);
}

// The store's functions never change, so these hooks need no subscription.
export function useDispatch() {
  return useConsoleContext().getInitialState().dispatch;
}

export function useOpenOverlay() {
  return useConsoleContext().getInitialState().openOverlay;
}

export function useCloseOverlay() {
  return useConsoleContext().getInitialState().closeOverlay;
}
