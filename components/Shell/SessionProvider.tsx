import { useState, type PropsWithChildren } from 'react';

import { SignInSheet } from '@/components/SignIn/SignInSheet';
import { useServices } from '@/contexts/ServicesContext';
import { SessionContext, type SignOutTask } from '@/contexts/SessionContext';
import { useAccountCacheReset } from '@/hooks/Account/useAccountCacheReset';
import { useSessionRenewal } from '@/hooks/Account/useSessionRenewal';
import { clearSession, type SessionStore } from '@/services/sessionStore';

const SIGN_OUT_TASK_TIMEOUT_MS = 3000;

async function runSignOutTasks(tasks: Set<SignOutTask>): Promise<void> {
  const timeout = new Promise((resolve) => setTimeout(resolve, SIGN_OUT_TASK_TIMEOUT_MS));
  await Promise.race([Promise.allSettled([...tasks].map((runTask) => runTask())), timeout]);
}

export function SessionProvider({ store, children }: PropsWithChildren<{ store: SessionStore }>) {
  const { tokenStore } = useServices();
  const [signOutTasks] = useState(() => new Set<SignOutTask>());
  const [signInRequest, setSignInRequest] = useState<{ onSignedIn?: () => void } | null>(null);
  useSessionRenewal(store);
  useAccountCacheReset(store);

  function requireSignIn(onSignedIn?: () => void) {
    if (store.getState().status === 'signedIn') onSignedIn?.();
    else setSignInRequest({ onSignedIn });
  }

  function completeSignIn() {
    setSignInRequest(null);
    signInRequest?.onSignedIn?.();
  }

  async function signOut() {
    await runSignOutTasks(signOutTasks);
    await clearSession(store, tokenStore);
  }

  return (
    <SessionContext value={{ store, signOutTasks, requireSignIn, signOut }}>
      {children}
      <SignInSheet
        isOpen={signInRequest !== null}
        onClose={() => setSignInRequest(null)}
        onSignedIn={completeSignIn}
      />
    </SessionContext>
  );
}
