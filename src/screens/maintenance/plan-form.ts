import { t } from 'i18next';
import compact from 'lodash/compact';
import { z } from 'zod';

import { getSiteDate, getToday } from '@/lib/dates';
import {
  allowBlank,
  nonNegativeDecimal,
  optionalReference,
  positiveDecimal,
  requiredText,
  wholeNumber,
} from '@/lib/schemas';
import type { MaintenancePlan, MaintenancePlanInput } from '@/services/generated';

const MAX_INTERVAL_DAYS = 3650;

export const planSchema = z
  .object({
    title: requiredText,
    interval_days: allowBlank(
      wholeNumber.refine((dayCount) => dayCount >= 1 && dayCount <= MAX_INTERVAL_DAYS, {
        error: () => t('maintenance.dayRange'),
      }),
    ),
    interval_hours: allowBlank(positiveDecimal),
    last_done: z.string(),
    last_done_run_hours: allowBlank(nonNegativeDecimal),
    checklist: z.string().transform((text) => compact(text.split('\n').map((line) => line.trim()))),
    assignee: optionalReference,
    version: z.number().optional(),
  })
  .refine((plan) => plan.interval_days !== undefined || plan.interval_hours !== undefined, {
    path: ['interval_days'],
    error: () => t('maintenance.intervalRequired'),
  });

export function buildPlanValues(plan: MaintenancePlan | undefined): z.input<typeof planSchema> {
  return {
    title: plan?.title ?? '',
    interval_days: plan?.interval_days?.toString() ?? '',
    interval_hours: plan?.interval_hours ?? '',
    last_done: plan ? getSiteDate(plan.last_done) : getToday(),
    last_done_run_hours: plan?.last_done_run_hours ?? '',
    checklist: plan?.checklist.join('\n') ?? '',
    assignee: plan?.assignee_id ? { id: plan.assignee_id, name: plan.assignee_name ?? '' } : null,
    ...(plan && { version: plan.version }),
  };
}

/** An unchanged date is left out, so the server keeps the exact time. */
export function buildPlanInput(
  assetId: string,
  values: z.output<typeof planSchema>,
  storedDate: string,
): MaintenancePlanInput {
  const { assignee, last_done: date, ...fields } = values;
  const changedDate = date === storedDate ? undefined : date;
  return { ...fields, asset_id: assetId, assignee_id: assignee?.id, last_done_date: changedDate };
}
