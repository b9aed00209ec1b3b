import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

export const useThemeStore = create<{ preference: ThemePreference }>()(
  persist(() => ({ preference: 'system' as ThemePreference }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference });
}
