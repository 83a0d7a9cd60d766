import Big from 'big.js';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { optionalText, parseDecimal, positiveDecimal, requiredReference } from '@/lib/schemas';
import type { InvoiceRow } from '@/services/generated';

export const paymentSchema = z.object({
  customer: requiredReference,
  amount: positiveDecimal,
  received_date: z.string(),
  reference: optionalText,
  /** Null selects all of the customer's unpaid invoices. */
  invoice_ids: z.array(z.string()).nullable(),
});

type UnpaidInvoice = Pick<InvoiceRow, 'id' | 'number' | 'due_date' | 'open_amount'>;

export interface Share<Invoice = UnpaidInvoice> {
  invoice: Invoice;
  isSelected: boolean;
  amount: Big;
}

/** Spreads a typed amount over the selected invoices, earliest due date first. The rest is customer credit. */
export function spreadPayment<Invoice extends UnpaidInvoice>(
  amountText: string,
  invoices: Invoice[],
  selectedIds: string[] | null,
): { shares: Share<Invoice>[]; credit: Big } {
  const typedAmount = parseDecimal(amountText);
  let remaining = typedAmount?.gt(0) ? typedAmount : Big(0);
  const shares = sortBy(invoices, 'due_date', 'number').map((invoice) => {
    const isSelected = selectedIds?.includes(invoice.id) ?? true;
    const limit = Big(isSelected ? invoice.open_amount : 0);
    const amount = remaining.lt(limit) ? remaining : limit;
    remaining = remaining.minus(amount);
    return { invoice, isSelected, amount };
  });
  return { shares, credit: remaining };
}
