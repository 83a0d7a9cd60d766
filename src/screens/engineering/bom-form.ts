import Big from 'big.js';
import { t } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  allowBlank,
  nonNegativeDecimal,
  optionalText,
  percent,
  positiveDecimal,
  type Reference,
  requiredReference,
  wholeNumber,
} from '@/lib/schemas';
import type { Bom, BomInput } from '@/services/generated';
import { zOperationSeq } from '@/services/generated/zod.gen';

const SEQ_STEP = 10;

const lineSchema = z
  .object({
    item: z.object({ id: z.string(), name: z.string(), sku: z.string(), unit: z.string() }),
    qty_per: positiveDecimal,
    scrap_pct: allowBlank(percent),
  })
  .transform(({ item, ...fields }) => ({ ...fields, item_id: item.id }));

const operationSchema = z
  .object({
    seq: wholeNumber.refine((seq) => zOperationSeq.safeParse(seq).success, {
      error: () => t('engineering.editor.seqRange'),
    }),
    name: optionalText,
    work_centre: requiredReference,
    minutes_per_unit: nonNegativeDecimal,
  })
  .transform(({ work_centre: workCentre, ...fields }) => ({ ...fields, work_centre_id: workCentre.id }));

export const bomSchema = z
  .object({
    item: requiredReference,
    lines: z.array(lineSchema),
    operations: z.array(operationSchema),
    version: z.number().optional(),
  })
  .superRefine(({ lines, operations }, context) => {
    if (lines.length + operations.length === 0) {
      context.addIssue({ code: 'custom', path: ['lines'], message: t('engineering.editor.needsContent') });
    }
    operations.forEach(({ seq }, index) => {
      if (operations.findIndex((other) => other.seq === seq) === index) return;
      const path = ['operations', index, 'seq'];
      context.addIssue({ code: 'custom', path, message: t('engineering.editor.duplicateSeq') });
    });
  })
  .transform(({ item, ...fields }): BomInput => ({ ...fields, item_id: item.id }));

export type BomValues = z.input<typeof bomSchema>;
export type BomControl = Control<BomValues, unknown, BomInput>;

export const buildEmptyBomValues = (item: Reference | null): BomValues => ({ item, lines: [], operations: [] });

/** Only a draft has a version in the form: any other revision is the starting point of a new draft. */
export function buildBomValues(bom: Bom): BomValues {
  return {
    item: { id: bom.item_id, name: bom.item_name },
    lines: bom.lines.map((line) => ({
      item: { id: line.item_id, name: line.item_name, sku: line.sku, unit: line.unit },
      qty_per: line.qty_per,
      scrap_pct: Big(line.scrap_pct).eq(0) ? '' : line.scrap_pct,
    })),
    operations: bom.operations.map((operation) => ({
      seq: String(operation.seq),
      name: operation.name,
      work_centre: { id: operation.work_centre_id, name: operation.work_centre_name },
      minutes_per_unit: operation.minutes_per_unit,
    })),
    ...(bom.status === 'draft' && { version: bom.version }),
  };
}

/** Returns the next multiple of 10 after the highest number in use. */
export function getNextSeq(operations: BomValues['operations']): string {
  const highestSeq = Math.max(0, ...operations.map(({ seq }) => Number(seq) || 0));
  return String((Math.floor(highestSeq / SEQ_STEP) + 1) * SEQ_STEP);
}
