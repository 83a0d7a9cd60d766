import Big, { type BigSource } from 'big.js';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import memoize from 'lodash/memoize';

import { useSessionStore } from '@/stores/session';

import { countDaysBetween, getSiteDate, getSiteTimezone, getToday, parseDate } from './dates';

const MAX_PLACES = 6;
const locale = getLocales()[0].languageTag;
const integerFormat = new Intl.NumberFormat(locale);

export const decimalSeparator = integerFormat.format(1.5).includes(',') ? ',' : '.';

const getDateFormat = memoize(
  (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
  (options) => JSON.stringify(options),
);

/** Returns the locale's text for 1 unit of a currency, such as "$1" or "1 €". */
const getMoneyPattern = memoize((currency: string) =>
  new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1),
);

// Only the integer part passes through a number, so the decimal places stay exact.
function formatDecimal(value: BigSource, minPlaces: number, maxPlaces: number, pattern?: string): string {
  const rounded = Big(value).round(maxPlaces, Big.roundHalfUp);
  const [integerPart, fraction = ''] = rounded.abs().toFixed().split('.');
  const places = fraction.padEnd(minPlaces, '0');
  const digits = integerFormat.format(Number(integerPart)) + (places && decimalSeparator + places);
  return (rounded.lt(0) ? '−' : '') + (pattern?.replace(integerFormat.format(1), digits) ?? digits);
}

function formatCurrency(value: BigSource, maxPlaces?: number): string {
  const company = useSessionStore.getState().me?.company;
  if (!company) throw new Error('money was formatted before sign-in');
  const places = company.currency_digits;
  return formatDecimal(value, places, maxPlaces ?? places, getMoneyPattern(company.currency));
}

/** Formats an amount, rounded to the minor unit of the company's currency. */
export const formatMoney = (amount: BigSource): string => formatCurrency(amount);

/** Formats a unit price, which keeps up to six places. */
export const formatPrice = (price: BigSource): string => formatCurrency(price, MAX_PLACES);

export const formatNumber = (value: BigSource, maxPlaces = MAX_PLACES): string => formatDecimal(value, 0, maxPlaces);

export const formatQty = (qty: BigSource, unit?: string): string => formatNumber(qty) + (unit ? `\u00a0${unit}` : '');

/** Formats a percentage. A ratio without data is a dash, never 0%. */
export const formatPercent = (pct: BigSource | undefined, maxPlaces = 1): string =>
  pct === undefined ? '–' : `${formatNumber(pct, maxPlaces)}%`;

/** Formats YYYY-MM-DD; by default as "Jan 20", with the year unless it is the current one. */
export function formatDate(date: string, options?: Intl.DateTimeFormatOptions): string {
  const year = date.slice(0, 4) === getToday().slice(0, 4) ? undefined : 'numeric';
  return getDateFormat(options ?? { month: 'short', day: 'numeric', year }).format(parseDate(date));
}

export const formatTime = (timestamp: string | number): string =>
  getDateFormat({ hour: 'numeric', minute: '2-digit', timeZone: getSiteTimezone() }).format(new Date(timestamp));

/** Formats a timestamp in the site's timezone, without the date if it is today. */
export function formatDateTime(timestamp: string | number): string {
  const date = getSiteDate(timestamp);
  return date === getToday() ? formatTime(timestamp) : `${formatDate(date)}, ${formatTime(timestamp)}`;
}

/** Returns "3 days late", "Due today" or "Due Jan 20". */
export function describeDueDate(date: string): { text: string; isLate: boolean } {
  const lateDayCount = countDaysBetween(date, getToday());
  if (lateDayCount > 0) return { text: t('common.daysLate', { count: lateDayCount }), isLate: true };
  return {
    text: lateDayCount === 0 ? t('common.dueToday') : t('common.dueOn', { date: formatDate(date) }),
    isLate: false,
  };
}

/** Joins the parts of a second line, skipping empty ones. */
export const joinParts = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');
