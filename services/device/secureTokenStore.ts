import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../types';

export const SESSION_STORAGE_KEY = 'tallyhoop.session';

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(SESSION_STORAGE_KEY),
  write: (session) =>
    SecureStore.setItemAsync(SESSION_STORAGE_KEY, session, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(SESSION_STORAGE_KEY),
};
