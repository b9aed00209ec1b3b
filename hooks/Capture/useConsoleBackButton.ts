import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import type { ConsoleStore } from '@/store/consoleStore';

/** Android's back button closes a menu, then cancels the play in progress, then asks to leave. */
export function useConsoleBackButton(store: ConsoleStore): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const { overlay, entry, closeOverlay, dispatch, openOverlay } = store.getState();
        if (overlay) closeOverlay();
        else if (entry.mode !== 'idle') dispatch({ type: 'cancelled' });
        else openOverlay({ name: 'exit' });
        return true;
      });
      return () => subscription.remove();
    }, [store]),
  );
}
