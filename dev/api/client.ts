import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/types/api.generated';

import { authorizeLogin } from '../identityProvider/authorize';
import { getLoginEmail } from '../identityProvider/logins';

export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;
export type ApiUser = {
  login: string;
  email: string;
  session: Schemas['UserSession'];
  api: ApiClient;
};

export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl: apiUrl, headers });
}

/** Returns the body of a successful reply, and throws on any other. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

/** Signs in through the local provider, which creates the account on first use. */
export async function signInLogin(apiUrl: string, login: string): Promise<ApiUser> {
  const anonymousApi = createApiClient(apiUrl);
  const provider = await getData(anonymousApi.GET('/auth/provider'));
  // The endpoint names the address that a phone needs. This process shares the API's host.
  const authorizationUrl = new URL(provider.authorizationEndpoint);
  authorizationUrl.hostname = new URL(apiUrl).hostname;
  const body = await authorizeLogin(authorizationUrl.href, login);
  const session = await getData(anonymousApi.POST('/auth/signin', { body }));
  const api = createApiClient(apiUrl, session.token);
  return { login, email: getLoginEmail(login), session, api };
}
