import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';

/** Runs the OpenID Connect authorization code flow with PKCE in the system browser. */
export const authorizeInBrowser: Services['authorize'] = async (provider) => {
  const nonce = randomUUID();
  const redirectUri = makeRedirectUri({ native: 'com.tallyhoop.app:/auth', path: 'auth' });
  const request = new AuthRequest({
    clientId: provider.clientId,
    scopes: provider.scopes,
    redirectUri,
    usePKCE: true,
    extraParams: { nonce },
  });

  const result = await request.promptAsync(provider);
  if (result.type === 'error') throw result.error ?? new Error('The provider refused sign-in.');
  if (result.type !== 'success') return null;

  const { code } = result.params;
  const { codeVerifier } = request;
  if (!code || !codeVerifier) throw new Error('The redirect has no code or code verifier.');
  return { code, codeVerifier, redirectUri, nonce };
};
