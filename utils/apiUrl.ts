/** Returns the origin of the configured API address, or throws if there is none. */
export function parseApiUrl(value: unknown): string {
  if (typeof value !== 'string' || !/^https?:\/\/./.test(value)) {
    throw new Error(`TALLYHOOP_API_URL must be an http(s) URL at build time; got ${value}.`);
  }
  return new URL(value).origin;
}
