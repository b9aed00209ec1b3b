import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import OidcProvider, { type Configuration } from 'oidc-provider';

import { listen, type RunningServer } from '../stack/network';
import { OIDC_CLIENT } from './client';
import { LOGIN_PAGE } from './loginPage';
import { getLoginEmail, getLoginName, LOGIN_PATTERN } from './logins';

const LIFETIME_SECONDS = 600;
const SESSION_COOKIE_PATTERN = /\b_session[\w.]*=[^;]*;? ?/g;

function createConfiguration(): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [
      {
        client_id: OIDC_CLIENT.id,
        client_secret: OIDC_CLIENT.secret,
        application_type: 'native',
        redirect_uris: [OIDC_CLIENT.redirectUri],
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, login) => ({
      accountId: login,
      claims: () => ({
        sub: login,
        name: getLoginName(login),
        email: getLoginEmail(login),
        email_verified: true,
      }),
    }),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  };
}

async function handleLogin(
  provider: OidcProvider,
  request: IncomingMessage,
  response: ServerResponse,
) {
  const login = new URLSearchParams(await text(request)).get('login')?.toLowerCase() ?? '';
  if (!new RegExp(`^${LOGIN_PATTERN}$`).test(login)) {
    response.setHeader('Content-Type', 'text/html; charset=utf-8').end(LOGIN_PAGE);
    return;
  }
  const { params } = await provider.interactionDetails(request, response);
  const grant = new provider.Grant({ accountId: login, clientId: OIDC_CLIENT.id });
  grant.addOIDCScope(String(params.scope));
  await provider.interactionFinished(request, response, {
    login: { accountId: login },
    consent: { grantId: await grant.save() },
  });
}

function createProvider(issuer: string, publicOrigin: string): OidcProvider {
  const provider = new OidcProvider(issuer, createConfiguration());

  // The addresses of Expo Go and of the browser build differ from one machine to the next.
  provider.Client.prototype.redirectUriAllowed = (uri) =>
    uri === OIDC_CLIENT.redirectUri || /^(exp|http):\/\//.test(uri);

  // The API reads the discovery document on loopback, but a phone opens the authorization endpoint.
  provider.use(async (context, next) => {
    await next();
    if (context.oidc?.route === 'discovery') {
      context.body.authorization_endpoint = `${publicOrigin}/auth`;
    }
  });
  return provider;
}

/** Starts an OpenID Connect provider that signs in any login without a password. */
export function startIdentityProvider(options: {
  issuer: string;
  publicOrigin: string;
  bindHost: string;
  port: number;
}): Promise<RunningServer> {
  const provider = createProvider(options.issuer, options.publicOrigin);
  const handleProviderRequest = provider.callback();
  const server = createServer((request, response) => {
    // Without a remembered session, every sign-in offers the choice of logins.
    request.headers.cookie = request.headers.cookie?.replace(SESSION_COOKIE_PATTERN, '');
    if (!request.url?.startsWith('/interaction/')) {
      void handleProviderRequest(request, response);
      return;
    }
    handleLogin(provider, request, response).catch(() => {
      response.writeHead(400).end('This sign-in has expired. Close the page and try again.');
    });
  });
  return listen(server, options.bindHost, options.port);
}
