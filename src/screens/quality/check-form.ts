import { t } from 'i18next';
import { z } from 'zod';

import type { IconName } from '@/components/ui';
import { formatNumber, formatQty, joinParts } from '@/lib/format';
import { allowBlank, optionalText, parseDecimal, positiveDecimal, requiredText, signedDecimal } from '@/lib/schemas';
import type { CheckKind, InspectionCheck } from '@/services/generated';

export const CHECK_ICONS: Record<CheckKind, IconName> = { measurement: 'ruler', pass_fail: 'eye-check' };

export function createCheckSchema(otherNames: string[]) {
  const isUnused = (name: string) => !otherNames.some((other) => other.toLowerCase() === name.toLowerCase());
  return z
    .object({
      name: requiredText.refine(isUnused, { error: () => t('fieldErrors.duplicate') }),
      kind: z.enum(['measurement', 'pass_fail']),
      unit: optionalText,
      min: allowBlank(signedDecimal),
      max: allowBlank(signedDecimal),
    })
    .refine(({ kind, min, max }) => kind === 'pass_fail' || !areReversed(min, max), {
      path: ['max'],
      error: () => t('quality.maxBelowMin'),
    })
    .transform((check): InspectionCheck =>
      check.kind === 'pass_fail' ? { name: check.name, kind: check.kind } : check,
    );
}

function areReversed(min: string | undefined, max: string | undefined): boolean {
  const minimum = parseDecimal(min);
  return Boolean(minimum && parseDecimal(max)?.lt(minimum));
}

export function describeCheck({ kind, unit, min, max }: InspectionCheck): string {
  if (min && max) return t('quality.limitRange', { min: formatNumber(min), max: formatQty(max, unit) });
  if (min) return t('quality.limitLabels.min', { value: formatQty(min, unit) });
  if (max) return t('quality.limitLabels.max', { value: formatQty(max, unit) });
  return joinParts(t(`quality.kinds.${kind}`), unit);
}

/** Accepts a positive quantity up to maxQty. */
export const createQtySchema = (maxQty: string, unit: string) =>
  positiveDecimal.refine((text) => !parseDecimal(text)?.gt(maxQty), {
    error: () => t('quality.atMost', { qty: formatQty(maxQty, unit) }),
  });
