import Big, { type BigSource } from 'big.js';
import { t } from 'i18next';

import { formatNumber } from './format';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Formats minutes as "7.2 min" or, from an hour on, as "4 h 48 min". */
export function formatMinutes(minutes: BigSource): string {
  if (Big(minutes).lt(MINUTES_PER_HOUR)) return t('production.time.minutes', { minutes: formatNumber(minutes, 2) });
  const wholeMinutes = Big(minutes).round();
  const remainder = wholeMinutes.mod(MINUTES_PER_HOUR);
  const hours = formatNumber(wholeMinutes.minus(remainder).div(MINUTES_PER_HOUR));
  return remainder.eq(0)
    ? t('production.time.hours', { hours })
    : t('production.time.hoursAndMinutes', { hours, minutes: formatNumber(remainder) });
}

/** Formats seconds as whole minutes, such as "2 h 54 min". */
export const formatSeconds = (seconds: number): string => formatMinutes(Math.round(seconds / SECONDS_PER_MINUTE));

/** Formats seconds as a stopwatch does: "2:54:18". */
export function formatStopwatch(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  const wholeMinutes = Math.floor(wholeSeconds / SECONDS_PER_MINUTE);
  const padDigits = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(wholeMinutes / MINUTES_PER_HOUR);
  return `${hours}:${padDigits(wholeMinutes % MINUTES_PER_HOUR)}:${padDigits(wholeSeconds % SECONDS_PER_MINUTE)}`;
}
