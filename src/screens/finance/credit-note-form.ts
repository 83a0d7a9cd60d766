import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';

import { formatMoney, formatQty } from '@/lib/format';
import { parseDecimal, requiredText } from '@/lib/schemas';
import type { CreditNoteInput, Invoice, InvoiceLine } from '@/services/generated';

/** Each mode is named after the line field that it sends. */
export const CREDIT_MODES = ['qty', 'net_amount'] as const;
export type CreditMode = (typeof CREDIT_MODES)[number];

const valuesSchema = z.object({
  reason: requiredText,
  mode: z.enum(CREDIT_MODES),
  reopens_order: z.boolean(),
  /** One entry per invoice line. The request leaves out blank ones, so its indexes differ from these. */
  entries: z.array(z.object({ qty: z.string(), net_amount: z.string() })),
});

export type CreditNoteValues = z.input<typeof valuesSchema>;

export const getUncredited = (line: InvoiceLine): Record<CreditMode, Big> => ({
  qty: Big(line.qty).minus(line.qty_credited),
  net_amount: Big(line.net_amount).minus(line.credited_net_amount),
});

function describeEntryError(line: InvoiceLine, mode: CreditMode, text: string): string | undefined {
  const value = parseDecimal(text || '0');
  const limit = getUncredited(line)[mode];
  if (!value || value.lt(0)) return t('fieldErrors.non_negative_decimal');
  if (value.lte(limit)) return undefined;
  return t('finance.atMost', { limit: mode === 'qty' ? formatQty(limit, line.unit) : formatMoney(limit) });
}

export function createCreditNoteSchema(invoice: Invoice) {
  return valuesSchema.transform(({ reason, mode, reopens_order, entries }, context): CreditNoteInput => {
    const lines = invoice.lines.flatMap((line, index) => {
      const text = entries[index]?.[mode] ?? '';
      const message = describeEntryError(line, mode, text);
      if (message) context.addIssue({ code: 'custom', path: ['entries', index, mode], message });
      return parseDecimal(text)?.gt(0) ? [{ invoice_line_id: line.id, [mode]: text }] : [];
    });
    return { invoice_id: invoice.id, reason, reopens_order: mode === 'qty' && reopens_order, lines };
  });
}

/** Starts by crediting everything that remains. */
export function buildCreditNoteValues(invoice: Invoice): CreditNoteValues {
  const entries = invoice.lines.map((line) => ({ qty: getUncredited(line).qty.toFixed(), net_amount: '' }));
  return { reason: '', mode: 'qty', reopens_order: false, entries };
}

/** Previews the net that the server credits for one entry. */
export function computeCreditNet(line: InvoiceLine, mode: CreditMode, text: string | undefined, places: number): Big {
  const value = parseDecimal(text) ?? Big(0);
  const uncredited = getUncredited(line);
  if (mode === 'net_amount') return value;
  return uncredited.qty.eq(0) ? Big(0) : uncredited.net_amount.times(value).div(uncredited.qty).round(places);
}
