import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { OIDC_CLIENT } from './client';

/** Returns a function that sends a request with the cookies so far, and gives its redirect target. */
function createRedirectFollower() {
  const cookies = new Map<string, string>();
  return async (url: URL, init: RequestInit = {}): Promise<URL> => {
    const headers = { Cookie: [...cookies.values()].join('; ') };
    const response = await fetch(url, { ...init, headers, redirect: 'manual' });
    const body = await response.text();
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.split('=')[0] ?? '', header.split(';')[0] ?? '');
    }
    const location = response.headers.get('Location');
    if (!location)
      throw new Error(`Expected a redirect from ${url}, got ${response.status}: ${body}`);
    return new URL(location, url);
  };
}

/** Completes the local provider's login page without a browser. Returns a sign-in request body. */
export async function authorizeLogin(authorizationEndpoint: string, login: string) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const nonce = randomUUID();
  const authorizationUrl = new URL(authorizationEndpoint);
  authorizationUrl.search = new URLSearchParams({
    client_id: OIDC_CLIENT.id,
    redirect_uri: OIDC_CLIENT.redirectUri,
    response_type: 'code',
    scope: 'openid email profile',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    nonce,
  }).toString();

  const followRedirect = createRedirectFollower();
  const loginUrl = await followRedirect(authorizationUrl);
  const body = new URLSearchParams({ login });
  const resumeUrl = await followRedirect(loginUrl, { method: 'POST', body });
  const callbackUrl = await followRedirect(resumeUrl);

  const code = callbackUrl.searchParams.get('code');
  if (!code) throw new Error(`The provider returned no code for ${login}: ${callbackUrl}`);
  return { code, codeVerifier, nonce, redirectUri: OIDC_CLIENT.redirectUri };
}
