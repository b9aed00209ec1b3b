import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/ui/ToastHost';
import { ApiClientContext } from '@/contexts/ApiClientContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { createApiClient } from '@/services/apiClient';
import { createQueryClient, subscribeToDeviceState } from '@/services/queryClient';
import { createPersistOptions } from '@/services/queryPersister';
import { createSessionStore, restoreSession } from '@/services/sessionStore';
import type { Services } from '@/services/types';

import { PlayQueueProvider } from './PlayQueueProvider';
import { SessionProvider } from './SessionProvider';

/** Renders its children once the stored session is known, so no screen flashes signed out. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [sessionStore] = useState(createSessionStore);
  const [api] = useState(() => createApiClient(services, sessionStore));
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const isRestoring = useStore(sessionStore, (state) => state.status === 'restoring');

  useEffect(() => subscribeToDeviceState(), []);
  useEffect(() => {
    void restoreSession(sessionStore, services.tokenStore);
  }, [sessionStore, services.tokenStore]);

  if (isRestoring) return null;
  return (
    <ServicesContext value={services}>
      <ApiClientContext value={api}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ThemeProvider>
                  <SessionProvider store={sessionStore}>
                    <PlayQueueProvider>{children}</PlayQueueProvider>
                  </SessionProvider>
                  <ToastHost />
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistQueryClientProvider>
      </ApiClientContext>
    </ServicesContext>
  );
}
