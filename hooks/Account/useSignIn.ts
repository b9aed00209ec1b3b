import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSessionStore } from '@/contexts/SessionContext';
import { exchangeAuthorizationCode, fetchAuthProvider } from '@/services/api/accounts';
import { saveSession } from '@/services/sessionStore';

/** Signs in through the provider. Closing its page is not an error and changes nothing. */
export function useSignIn(onSignedIn?: () => void) {
  const api = useApiClient();
  const store = useSessionStore();
  const { authorize, tokenStore } = useServices();
  return useMutation({
    mutationFn: async () => {
      const authorization = await authorize(await fetchAuthProvider(api));
      if (!authorization) return;
      await saveSession(store, tokenStore, await exchangeAuthorizationCode(api, authorization));
      onSignedIn?.();
    },
  });
}
