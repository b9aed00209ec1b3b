import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { ConsoleState, ConsoleStore } from '@/store/consoleStore';

export const ConsoleContext = createContext<ConsoleStore | null>(null);

export function useConsole<Selection>(select: (state: ConsoleState) => Selection): Selection {
  return useStore(useRequiredContext(ConsoleContext, 'ConsoleContext'), select);
}

export function useDispatch() {
  return useConsole((state) => state.dispatch);
}

export function useOpenOverlay() {
  return useConsole((state) => state.openOverlay);
}

export function useCloseOverlay() {
  return useConsole((state) => state.closeOverlay);
}
