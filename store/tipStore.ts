import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type TipState = {
  /** Null until storage has been read, so that a dismissed tip never flashes at start-up. */
  dismissedTipIds: string[] | null;
};

export const useTipStore = create<TipState>()(
  persist((): TipState => ({ dismissedTipIds: null }), {
    name: 'tips',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => ({
      dismissedTipIds: (stored as TipState | undefined)?.dismissedTipIds ?? [],
    }),
  }),
);

export function dismissTip(tipId: string): void {
  useTipStore.setState(({ dismissedTipIds }) => ({
    dismissedTipIds: [...(dismissedTipIds ?? []), tipId],
  }));
}
