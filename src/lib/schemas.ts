import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';

// The form counterparts of the request schemas in server/api/common.yaml. Form values are strings, with '' for a blank.

const DECIMAL_PATTERN = /^-?\d{1,12}(\.\d{1,6})?$/;

/** Returns typed text as a number, or undefined while it is blank or incomplete. */
export const parseDecimal = (text: string | undefined): Big | undefined =>
  text && DECIMAL_PATTERN.test(text) ? Big(text) : undefined;

function createDecimalSchema(isInRange: (value: Big) => boolean, getMessage: () => string) {
  return z.string().refine(
    (text) => {
      const value = parseDecimal(text);
      return value !== undefined && isInRange(value);
    },
    { error: getMessage },
  );
}

export const signedDecimal = createDecimalSchema(
  () => true,
  () => t('fieldErrors.signed_decimal'),
);
export const nonNegativeDecimal = createDecimalSchema(
  (value) => value.gte(0),
  () => t('fieldErrors.non_negative_decimal'),
);
export const positiveDecimal = createDecimalSchema(
  (value) => value.gt(0),
  () => t('fieldErrors.positive_decimal'),
);
export const percent = createDecimalSchema(
  (value) => value.gte(0) && value.lte(100),
  () => t('fieldErrors.percent'),
);

export const wholeNumber = z
  .string()
  .regex(/^\d{1,9}$/, { error: () => t('fieldErrors.whole_number') })
  .transform(Number);

export const requiredText = z
  .string()
  .trim()
  .min(1, { error: () => t('fieldErrors.required') });

export const email = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: () => t('fieldErrors.email_address') }));

export const requiredPassword = z.string().min(1, { error: () => t('fieldErrors.required') });

export const newPassword = z.string().min(8, { error: () => t('fieldErrors.short_password') });

/** Accepts a blank, and outputs it as undefined. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional());
}

export const optionalText = allowBlank(z.string());

/** A picked record: its id for the request and its name for the field. */
export const optionalReference = z.object({ id: z.string(), name: z.string() }).nullable();
export type Reference = NonNullable<z.infer<typeof optionalReference>>;

export const requiredReference = optionalReference.transform((reference, context) => {
  if (reference) return reference;
  context.addIssue({ code: 'custom', message: t('fieldErrors.choose') });
  return z.NEVER;
});
