const AUGUST_MONTH_INDEX = 7;

/** The August-to-July season that contains `date`, such as "2026-27". */
export function getSeasonName(date: Date): string {
  const startYear = date.getFullYear() - (date.getMonth() < AUGUST_MONTH_INDEX ? 1 : 0);
  return `${startYear}-${String(startYear + 1).slice(-2)}`;
}
