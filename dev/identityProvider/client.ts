/** The one client that the local provider knows. These values protect nothing. */
export const OIDC_CLIENT = {
  id: 'tallyhoop-dev',
  secret: 'tallyhoop-dev-client-secret',
  redirectUri: 'com.tallyhoop.app:/auth',
};
