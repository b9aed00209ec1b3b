const SIGN_IN_REDIRECT_PATTERN = /\/auth(\?|$)/;

/** Android delivers the sign-in redirect as a link too. Ignoring it keeps the current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return SIGN_IN_REDIRECT_PATTERN.test(path) ? null : path;
}
