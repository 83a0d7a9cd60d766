import { Gs1Error } from './gs1-error';

/** Converts the YYMMDD value of `ai` to YYYY-MM-DD. Day 00 is the last day of the month. */
export function convertDate(ai: string, value: string, currentYear: number): string {
  const year = resolveYear(Number(value.slice(0, 2)), currentYear);
  const month = Number(value.slice(2, 4));
  const day = Number(value.slice(4, 6));
  if (month < 1 || month > 12) throw new Gs1Error('invalid_month', ai);
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (day > dayCount) throw new Gs1Error('invalid_day', ai);
  return `${year}-${value.slice(2, 4)}-${String(day || dayCount).padStart(2, '0')}`;
}

/** Chooses the century that puts the year between 49 years before and 50 years after `currentYear`. */
function resolveYear(twoDigitYear: number, currentYear: number): number {
  const difference = twoDigitYear - (currentYear % 100);
  if (difference >= 51) return currentYear + difference - 100;
  if (difference <= -50) return currentYear + difference + 100;
  return currentYear + difference;
}
