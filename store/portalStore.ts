import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The id of the team, or of the whole organization, that the Manage tab shows. */
export const usePortalStore = create<{ selectedId: string | null }>()(
  persist(() => ({ selectedId: null as string | null }), {
    name: 'portal',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function selectPortalScope(selectedId: string): void {
  usePortalStore.setState({ selectedId });
}
