import { createContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { SessionStore } from '@/services/sessionStore';

import { useRequiredContext } from './useRequiredContext';

export type SignOutTask = () => Promise<unknown>;

type SessionContextValue = {
  store: SessionStore;
  signOutTasks: Set<SignOutTask>;
  /** Runs `onSignedIn` at once if signed in, and otherwise after the sign-in sheet succeeds. */
  requireSignIn: (onSignedIn?: () => void) => void;
  signOut: () => Promise<void>;
};

export const SessionContext = createContext<SessionContextValue | null>(null);

/** The session for code outside React, such as the play queue. */
export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionContext').store;
}

export function useSession() {
  const { store, requireSignIn, signOut } = useRequiredContext(SessionContext, 'SessionContext');
  const status = useStore(store, (state) => state.status);
  const user = useStore(store, (state) => state.user);
  return { status, user, requireSignIn, signOut };
}

/** Runs `task` while the token is still valid. A failed or slow task does not block sign-out. */
export function useBeforeSignOut(task: SignOutTask): void {
  const { signOutTasks } = useRequiredContext(SessionContext, 'SessionContext');
  const runLatestTask = useEffectEvent(task);
  useEffect(() => {
    const runTask = () => runLatestTask();
    signOutTasks.add(runTask);
    return () => void signOutTasks.delete(runTask);
  }, [signOutTasks]);
}
