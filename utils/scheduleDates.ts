const DAY_MS = 86_400_000;

// Constructing an Intl.DateTimeFormat is slow on Hermes, and a list formats many dates.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatInstant(instant: string | number, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat('en-US', options);
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** "10:30 AM" at the venue, with the zone's name when the device is in another time zone. */
export function formatStartTime(startAt: string, timeZone: string): string {
  const options = { hour: 'numeric', minute: '2-digit' } as const;
  const venueTime = formatInstant(startAt, { ...options, timeZone });
  if (venueTime === formatInstant(startAt, options)) return venueTime;
  return formatInstant(startAt, { ...options, timeZone, timeZoneName: 'short' });
}

/** "Jan 9" at the venue. */
export function formatShortDate(startAt: string, timeZone: string): string {
  return formatInstant(startAt, { timeZone, month: 'short', day: 'numeric' });
}

/** "Today", "Tomorrow", "Yesterday" or "Sat, Jan 9" at the venue. */
export function formatStartDay(startAt: string, timeZone: string, nowMs: number): string {
  const isOnDay = (dayOffset: number) =>
    formatInstant(startAt, { timeZone }) ===
    formatInstant(nowMs + dayOffset * DAY_MS, { timeZone });
  if (isOnDay(0)) return 'Today';
  if (isOnDay(1)) return 'Tomorrow';
  if (isOnDay(-1)) return 'Yesterday';
  return formatInstant(startAt, { timeZone, weekday: 'short', month: 'short', day: 'numeric' });
}

/** "Sat, Jan 9" for `day`, a YYYY-MM-DD date. */
export function formatDay(day: string): string {
  return formatInstant(day, { timeZone: 'UTC', weekday: 'short', month: 'short', day: 'numeric' });
}

/** "Jan 9, 2027", "Jan 9–10, 2027" or "Jan 30 – Feb 1, 2027" for two YYYY-MM-DD dates. */
export function formatDayRange(startDay: string, endDay: string): string {
  const start = formatShortDate(startDay, 'UTC');
  const year = endDay.slice(0, 4);
  if (startDay === endDay) return `${start}, ${year}`;
  const isSameMonth = startDay.slice(0, 7) === endDay.slice(0, 7);
  if (isSameMonth) return `${start}–${Number(endDay.slice(8))}, ${year}`;
  return `${start} – ${formatShortDate(endDay, 'UTC')}, ${year}`;
}

/** "January 9, 2027" on this device. */
export function formatLongDate(instant: string): string {
  return formatInstant(instant, { year: 'numeric', month: 'long', day: 'numeric' });
}
