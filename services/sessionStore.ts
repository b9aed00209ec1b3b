import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Schema } from '@/types/api';

import type { TokenStore } from './types';

type SessionState = {
  /** expired: the token is no longer valid, but the user and their cached data are kept. */
  status: 'restoring' | 'signedOut' | 'signedIn' | 'expired';
  user: Schema<'Account'> | null;
  token: string | null;
  expiresAt: string | null;
};

export type SessionStore = StoreApi<SessionState>;

const SIGNED_OUT: SessionState = { status: 'signedOut', user: null, token: null, expiresAt: null };

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ ...SIGNED_OUT, status: 'restoring' }));
}

export function expireSession(store: SessionStore): void {
  store.setState({ status: 'expired', token: null });
}

async function readStoredSession(tokenStore: TokenStore): Promise<Schema<'UserSession'> | null> {
  try {
    return JSON.parse((await tokenStore.read()) ?? 'null');
  } catch (error) {
    // Android cannot decrypt a value that was restored from another device's backup.
    console.warn('The stored session is unreadable; starting signed out.', error);
    return null;
  }
}

/** Loads the stored token and user without a request, so a cold start works offline. */
export async function restoreSession(store: SessionStore, tokenStore: TokenStore): Promise<void> {
  const session = await readStoredSession(tokenStore);
  if (!session) return store.setState(SIGNED_OUT);
  const hasExpired = Date.parse(session.expiresAt) <= Date.now();
  store.setState(
    hasExpired
      ? { ...session, status: 'expired', token: null }
      : { ...session, status: 'signedIn' },
  );
}

export async function saveSession(
  store: SessionStore,
  tokenStore: TokenStore,
  session: Schema<'UserSession'>,
): Promise<void> {
  await tokenStore.write(JSON.stringify(session));
  store.setState({ ...session, status: 'signedIn' });
}

export async function clearSession(store: SessionStore, tokenStore: TokenStore): Promise<void> {
  await tokenStore.clear();
  store.setState(SIGNED_OUT);
}
