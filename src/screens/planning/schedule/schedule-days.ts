import Big, { type BigSource } from 'big.js';
import { t } from 'i18next';

import { addDays, parseDate } from '@/lib/dates';
import { formatDate, formatNumber, formatQty } from '@/lib/format';
import type { ScheduleDay, ScheduleEntry } from '@/services/generated';

export const DAYS_PER_WEEK = 7;

export const getMonday = (date: string): string => addDays(date, -((parseDate(date).getDay() + 6) % DAYS_PER_WEEK));

/** Formats a week's range, which can wrap only at its dash. */
export const formatWeek = (monday: string): string =>
  [monday, addDays(monday, DAYS_PER_WEEK - 1)]
    .map((date) => formatDate(date, { month: 'short', day: 'numeric' }).replaceAll(' ', '\u00a0'))
    .join(' – ');

export const formatLongDay = (date: string): string =>
  formatDate(date, { weekday: 'long', month: 'long', day: 'numeric' });

/** Rounds up, so that a load above capacity never reads as equal to it. */
export const formatLoad = (minutes: BigSource): string => formatNumber(Big(minutes).round(0, Big.roundUp));

export const hasWork = ({ loads }: ScheduleDay): boolean => loads.some(({ entries }) => entries.length > 0);

export const hasOverload = ({ loads }: ScheduleDay): boolean => loads.some(({ is_overloaded }) => is_overloaded);

/** Returns "4 × 55 min", or "part of 1,200 min" for an operation that spans several days. */
export function describeWork({ minutes, total_minutes, remaining_qty, minutes_per_unit }: ScheduleEntry): string {
  return Big(minutes).eq(total_minutes)
    ? t('planning.schedule.work', { qty: formatQty(remaining_qty), minutes: formatNumber(minutes_per_unit, 2) })
    : t('planning.schedule.partOfWork', { minutes: formatLoad(total_minutes) });
}
