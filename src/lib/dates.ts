import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import memoize from 'lodash/memoize';

import { selectSite, useSessionStore } from '@/stores/session';

// A date-only value is a YYYY-MM-DD string. It becomes a Date only at local midnight, never through UTC.

export const parseDate = (date: string): Date => parseISO(date);

export const toIsoDate = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export const addDays = (date: string, dayCount: number): string => toIsoDate(addDaysToDate(parseDate(date), dayCount));

/** Returns a negative count if `to` is before `from`. */
export const countDaysBetween = (from: string, to: string): number =>
  differenceInCalendarDays(parseDate(to), parseDate(from));

export const getSiteTimezone = (): string | undefined => selectSite(useSessionStore.getState())?.timezone;

const getNumericFormat = memoize(
  (timeZone?: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
);

/** Returns the date at the current site of a timestamp. */
export function getSiteDate(timestamp: string | number): string {
  const [month, day, year] = getNumericFormat(getSiteTimezone()).format(new Date(timestamp)).split('/');
  return `${year}-${month}-${day}`;
}

export const getToday = (): string => getSiteDate(Date.now());
