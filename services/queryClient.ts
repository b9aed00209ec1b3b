import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { ApiError } from './apiError';
import { CACHE_MAX_AGE_MS } from './queryPersister';

const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 400;

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  const status = error instanceof ApiError ? error.status : null;
  const isRefusal = status !== null && status >= 400 && status < 500;
  return !isRefusal && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A shorter gcTime would drop persisted queries before they expire.
        gcTime: CACHE_MAX_AGE_MS,
        retry: shouldRetryQuery,
        retryDelay: (failureCount) => RETRY_DELAY_MS * 2 ** failureCount,
      },
      // A paused mutation would be sent long after the user left its form.
      mutations: { networkMode: 'always' },
    },
  });
}

function setOnlineState({ isConnected }: Network.NetworkState): void {
  // Not isInternetReachable: a venue's network can reach the API and fail the system's probe.
  onlineManager.setOnline(isConnected !== false);
}

/** Reports connectivity and foreground changes to React Query. Returns the unsubscribe function. */
export function subscribeToDeviceState(): () => void {
  const refreshOnlineState = () => void Network.getNetworkStateAsync().then(setOnlineState);
  const networkSubscription = Network.addNetworkStateListener(setOnlineState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    // Connectivity events are not delivered in the background.
    if (appState === 'active') refreshOnlineState();
  });
  refreshOnlineState();
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
