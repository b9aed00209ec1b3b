const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };
const PERIOD_NOUNS: Record<number, string> = { 2: 'half', 4: 'quarter' };

/** "4th", "OT" or "2OT". `periodCount` is the number of regulation periods. */
export function getPeriodLabel(period: number, periodCount: number): string {
  const overtimeNumber = period - periodCount;
  if (overtimeNumber <= 0) return `${period}${ORDINAL_SUFFIXES[period] ?? 'th'}`;
  return overtimeNumber === 1 ? 'OT' : `${overtimeNumber}OT`;
}

/** "4th quarter", "2nd half", "3rd period", "Overtime" or "2OT". */
export function getPeriodName(period: number, periodCount: number): string {
  if (period === periodCount + 1) return 'Overtime';
  const label = getPeriodLabel(period, periodCount);
  return period > periodCount ? label : `${label} ${PERIOD_NOUNS[periodCount] ?? 'period'}`;
}

/** The period's name inside a sentence, where "overtime" has no capital. */
export function getInlinePeriodName(period: number, periodCount: number): string {
  return period === periodCount + 1 ? 'overtime' : getPeriodName(period, periodCount);
}

/** "Halftime" or "End 3rd": the break that follows `period`. */
export function getBreakLabel(period: number, periodCount: number): string {
  return period * 2 === periodCount ? 'Halftime' : `End ${getPeriodLabel(period, periodCount)}`;
}
