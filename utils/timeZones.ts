/** Hermes has no Intl.supportedValuesOf, so the app offers a fixed list and the device's zone. */
const TIME_ZONE_LABELS: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
  'America/Halifax': 'Atlantic Time',
  'America/Puerto_Rico': 'Puerto Rico Time',
  'Europe/London': 'UK Time',
  'Europe/Paris': 'Central European Time',
  'Europe/Athens': 'Eastern European Time',
  'Asia/Manila': 'Philippine Time',
  'Australia/Sydney': 'Sydney Time',
};

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "Central Time", or "Mexico City Time" for a zone outside the list. */
export function getTimeZoneLabel(timeZone: string): string {
  const city = timeZone.includes('/') && timeZone.split('/').at(-1)?.replaceAll('_', ' ');
  return TIME_ZONE_LABELS[timeZone] ?? (city ? `${city} Time` : timeZone);
}

/** The zones to choose from, which always include the device's and `currentTimeZone`. */
export function listTimeZones(currentTimeZone: string): string[] {
  return [...new Set([getDeviceTimeZone(), ...Object.keys(TIME_ZONE_LABELS), currentTimeZone])];
}
