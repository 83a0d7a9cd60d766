import { t } from 'i18next';
import { z } from 'zod';

import type { AnyForm } from '@/components/form/use-submit';
import { parseDecimal } from '@/lib/schemas';
import type { Inspection, InspectionResult, InspectionResultInput } from '@/services/generated';

import { evaluateReading } from './tolerance';

const resultSchema = z
  .object({
    name: z.string(),
    kind: z.enum(['measurement', 'pass_fail']),
    is_from_template: z.boolean(),
    unit: z.string().optional(),
    min: z.string().optional(),
    max: z.string().optional(),
    value: z.string(),
    pass: z.boolean().nullable(),
  })
  .refine(({ kind, value }) => kind !== 'measurement' || parseDecimal(value) !== undefined, {
    path: ['value'],
    error: () => t('quality.readingRequired'),
  })
  .refine(({ kind, pass }) => kind !== 'pass_fail' || pass !== null, {
    path: ['pass'],
    error: () => t('quality.verdictRequired'),
  });

export const inspectionSchema = z.object({ results: z.array(resultSchema), notes: z.string(), version: z.number() });

export type InspectionValues = z.infer<typeof inspectionSchema>;
export type InspectionForm = AnyForm<InspectionValues, InspectionValues>;
type ResultValues = InspectionValues['results'][number];

export const buildResultValues = (result: InspectionResult): ResultValues => ({
  ...result,
  value: result.value ?? '',
  pass: result.kind === 'pass_fail' ? (result.pass ?? null) : null,
});

export const buildInspectionValues = ({ results, notes, version }: Inspection): InspectionValues => ({
  results: results.map(buildResultValues),
  notes,
  version,
});

/** A measurement always sends a unit, which marks an added check without limits or a reading as a measurement. */
export function buildResultInputs(results: ResultValues[]): InspectionResultInput[] {
  return results.map(({ name, kind, unit = '', min, max, value, pass }) =>
    kind === 'measurement' ? { name, unit, min, max, value: value || undefined } : { name, pass: pass ?? undefined },
  );
}

export function countVerdicts(results: ResultValues[]): { passedCount: number; failedCount: number } {
  const verdicts = results.map((result) =>
    result.kind === 'measurement' ? evaluateReading(result.value, result)?.isPass : result.pass,
  );
  return {
    passedCount: verdicts.filter((isPass) => isPass === true).length,
    failedCount: verdicts.filter((isPass) => isPass === false).length,
  };
}
