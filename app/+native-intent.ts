/** The app's own redirect URI, or the one under Expo Go's scheme. */
const SIGN_IN_REDIRECT_PATTERN = /^(com\.tallyhoop\.app:\/+|exps?:\/\/[^/]+\/--\/)auth([?#]|$)/;

/** Android delivers the sign-in redirect as a link too. Ignoring it keeps the current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return SIGN_IN_REDIRECT_PATTERN.test(path) ? null : path;
}
