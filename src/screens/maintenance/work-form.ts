import { z } from 'zod';

import type { AnyForm } from '@/components/form/use-submit';
import { allowBlank, optionalText, positiveDecimal, requiredText, wholeNumber } from '@/lib/schemas';
import type { MaintenanceJob, MaintenanceWorkInput } from '@/services/generated';

const partSchema = z.object({
  item_id: z.string(),
  item_name: z.string(),
  unit: z.string(),
  available_qty: z.string(),
  qty: positiveDecimal,
});

export const workSchema = z
  .object({
    title: requiredText,
    due_date: z.string(),
    checklist: z.array(z.object({ title: z.string(), done: z.boolean() })),
    parts: z.array(partSchema),
    downtime_min: allowBlank(wholeNumber),
    expected_up_date: optionalText,
    notes: z.string(),
    version: z.number(),
  })
  .transform(({ parts, ...fields }): MaintenanceWorkInput => ({
    ...fields,
    parts: parts.map(({ item_id, qty }) => ({ item_id, qty })),
  }));

export type WorkControl = AnyForm<z.input<typeof workSchema>, MaintenanceWorkInput>['control'];

export const buildWorkValues = (job: MaintenanceJob): z.input<typeof workSchema> => ({
  title: job.title,
  due_date: job.due_date,
  checklist: job.checklist,
  parts: job.parts,
  downtime_min: job.downtime_min > 0 ? String(job.downtime_min) : '',
  expected_up_date: job.expected_up_date ?? '',
  notes: job.notes,
  version: job.version,
});
