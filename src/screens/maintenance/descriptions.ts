import { t } from 'i18next';
import compact from 'lodash/compact';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { countDaysBetween, getToday } from '@/lib/dates';
import { describeDueDate, formatDate, formatNumber } from '@/lib/format';
import type {
  AssetStatus,
  ChecklistEntry,
  MaintenanceJob,
  MaintenanceJobKind,
  MaintenancePlan,
} from '@/services/generated';

export const ASSET_TONES: Record<AssetStatus, Tone> = {
  running: 'green',
  due: 'amber',
  down: 'red',
  archived: 'slate',
};

export const JOB_ICONS: Record<MaintenanceJobKind, IconName> = {
  planned: RECORD_ICONS.maintenance_plan,
  breakdown: 'alert-octagon',
  repair: RECORD_ICONS.maintenance_job,
};

export const formatRunHours = (hours: string): string => t('maintenance.hours', { hours: formatNumber(hours, 1) });

export function describeInterval({ interval_days: dayCount, interval_hours: hours }: MaintenancePlan): string {
  const intervals = compact([dayCount && t('common.days', { count: dayCount }), hours && formatRunHours(hours)]);
  return t('maintenance.every', { interval: intervals.join(t('maintenance.or')) });
}

export function describeNextService({ next_due_date: date, remaining_hours: hours }: MaintenancePlan): string {
  const moments = compact([
    date && formatDate(date),
    hours && t('maintenance.inHours', { hours: formatRunHours(hours) }),
  ]);
  return t('maintenance.next', { when: moments.join(t('maintenance.or')) });
}

/** Returns how much of the interval has passed, from 0. Of two intervals, the one that is further along counts. */
export function getElapsedShare(plan: MaintenancePlan): number {
  const { interval_days: dayCount, next_due_date: date, interval_hours: hours, remaining_hours: remainingHours } = plan;
  const dayShare = dayCount && date ? 1 - countDaysBetween(getToday(), date) / dayCount : 0;
  const hourShare = hours && remainingHours ? 1 - Number(remainingHours) / Number(hours) : 0;
  return Math.max(dayShare, hourShare, 0);
}

export function describeJobState(job: MaintenanceJob): { label: string; tone: Tone } {
  if (job.status === 'done') return { label: t('maintenance.jobStatuses.done'), tone: 'green' };
  if (job.status === 'cancelled') return { label: t('maintenance.jobStatuses.cancelled'), tone: 'slate' };
  if (job.status === 'in_progress') return { label: t('maintenance.jobStatuses.in_progress'), tone: 'violet' };
  if (job.down_since) return { label: t('maintenance.statuses.down'), tone: 'red' };
  return { label: describeDueDate(job.due_date).text, tone: job.is_overdue ? 'red' : 'blue' };
}

export const describeProgress = (checklist: ChecklistEntry[]): string =>
  t('maintenance.progress', { doneCount: checklist.filter(({ done }) => done).length, totalCount: checklist.length });
