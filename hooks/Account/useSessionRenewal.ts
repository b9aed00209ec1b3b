import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useServices } from '@/contexts/ServicesContext';
import { renewSession } from '@/services/api/accounts';
import { saveSession, type SessionStore } from '@/services/sessionStore';

/** Tokens last 30 days, so this renews one at most once a day. */
const RENEWAL_THRESHOLD_MS = 29 * 24 * 60 * 60 * 1000;

/** Renews the token at start-up, on return to the foreground and on reconnection. */
export function useSessionRenewal(store: SessionStore): void {
  const api = useApiClient();
  const { tokenStore } = useServices();

  useEffect(() => {
    async function renewIfDue() {
      const { token, expiresAt } = store.getState();
      if (!token || !expiresAt || Date.parse(expiresAt) - Date.now() > RENEWAL_THRESHOLD_MS) return;
      const session = await renewSession(api);
      const isSameSession = store.getState().token === token;
      if (isSameSession) await saveSession(store, tokenStore, session);
    }

    function attemptRenewal(isActive: boolean) {
      // The current token stays valid after a failure, and the next event tries again.
      if (isActive) renewIfDue().catch(() => undefined);
    }

    attemptRenewal(true);
    const unsubscribeFromFocus = focusManager.subscribe(attemptRenewal);
    const unsubscribeFromOnline = onlineManager.subscribe(attemptRenewal);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromOnline();
    };
  }, [api, store, tokenStore]);
}
