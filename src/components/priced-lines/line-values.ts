import Big from 'big.js';
import { t } from 'i18next';
import type { Control, FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { allowBlank, nonNegativeDecimal, optionalText, parseDecimal, percent, positiveDecimal } from '@/lib/schemas';
import type { PricedAmounts } from '@/lib/totals';
import type { Item } from '@/services/generated';
import { useSessionStore } from '@/stores/session';

const MAX_LINE_COUNT = 500;

const itemSchema = z.object({
  id: z.string(),
  name: z.string(),
  sku: z.string(),
  unit: z.string(),
  has_integer_qty: z.boolean(),
  /** Absent for a service. */
  available_qty: z.string().optional(),
  /** Shows the line's margin. */
  unit_cost: z.string().optional(),
});

const lineSchema = z
  .object({
    /** Absent on a line that is not stored yet. */
    id: z.string().optional(),
    item: itemSchema,
    qty: positiveDecimal,
    price: nonNegativeDecimal,
    discount_pct: allowBlank(percent),
    tax_rate_pct: allowBlank(percent),
    /** The line's own date, or a blank to follow the document's. */
    date: optionalText,
  })
  .refine(({ item, qty }) => !isFractionOfAPiece(item, qty), {
    path: ['qty'],
    error: () => t('fieldErrors.whole_number'),
  });

/** The schema of a form's `lines`. */
export const pricedLinesSchema = z
  .array(lineSchema)
  .min(1, { error: () => t('sales.lines.required') })
  .max(MAX_LINE_COUNT, { error: () => t('fieldErrors.too_many') });

export type PricedLineValues = z.input<typeof lineSchema>;
export type LinesControl = Control<{ lines: PricedLineValues[] }, unknown, FieldValues>;

/** The control of any form that has `lines`. */
export type DocumentControl<Values extends { lines: PricedLineValues[] }> = Control<Values, unknown, FieldValues>;

/** Narrows a form to its lines, since react-hook-form cannot resolve field paths of a generic form. */
export const selectLinesControl = <Values extends { lines: PricedLineValues[] }>(control: DocumentControl<Values>) =>
  control as unknown as LinesControl;

interface StoredLine {
  id: string;
  item_id: string;
  item_name: string;
  sku: string;
  unit: string;
  has_integer_qty: boolean;
  is_service?: boolean;
  available_qty?: string;
  unit_cost?: string;
  qty: string;
  price?: string;
  discount_pct?: string;
  tax_rate_pct?: string;
}

/** Converts a stored line. Pass date only if it differs from the document's. */
export function buildLineValues(line: StoredLine, date = ''): PricedLineValues {
  const { item_id: id, item_name: name, sku, unit, has_integer_qty, unit_cost } = line;
  const available_qty = line.is_service ? undefined : line.available_qty;
  return {
    id: line.id,
    item: { id, name, sku, unit, has_integer_qty, available_qty, unit_cost },
    qty: line.qty,
    price: padPrice(line.price ?? ''),
    discount_pct: Big(line.discount_pct ?? 0).eq(0) ? '' : (line.discount_pct ?? ''),
    tax_rate_pct: line.tax_rate_pct ?? '',
    date,
  };
}

export type NewLineTerms = Pick<PricedLineValues, 'qty' | 'price'>;

export function buildNewLine(item: Item, terms: NewLineTerms, showsMargin: boolean): PricedLineValues {
  const { id, name, sku, unit, has_integer_qty } = item;
  const available_qty = item.type === 'service' ? undefined : item.available_qty;
  const unit_cost = showsMargin ? item.cost : undefined;
  return {
    item: { id, name, sku, unit, has_integer_qty, available_qty, unit_cost },
    qty: terms.qty,
    price: padPrice(terms.price),
    discount_pct: '',
    tax_rate_pct: '',
    date: '',
  };
}

/** Returns a line's amounts, or the first field that keeps it out of the total, with its message. */
export function parseLine(line: PricedLineValues, defaultTaxRatePct = '0'): ParsedLine {
  const { data, error } = lineSchema.safeParse(line);
  if (!data) return { issue: { field: String(error.issues[0]?.path[0]), message: error.issues[0]?.message ?? '' } };
  const { qty, price, discount_pct = '0', tax_rate_pct = defaultTaxRatePct } = data;
  return { amounts: { qty, price, discount_pct, tax_rate_pct } };
}

interface ParsedLine {
  amounts?: PricedAmounts;
  issue?: { field: string; message: string };
}

/** Writes a price with at least the currency's decimal places: 389.00. */
export function padPrice(text: string): string {
  const digits = useSessionStore.getState().me?.company.currency_digits ?? 0;
  const price = parseDecimal(text);
  return price?.round(digits).eq(price) ? price.toFixed(digits) : text;
}

function isFractionOfAPiece(item: z.infer<typeof itemSchema>, qty: string): boolean {
  return item.has_integer_qty && parseDecimal(qty)?.mod(1).gt(0) === true;
}
