import Big from 'big.js';
import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { buildLineValues, describeLineChanges, pricedLinesSchema } from '@/components/priced-lines';
import { buildNewLine, type NewLineTerms } from '@/components/priced-lines/line-values';
import { addDays, getToday } from '@/lib/dates';
import { optionalText, type Reference, requiredReference } from '@/lib/schemas';
import type { Item, PurchaseOrder, PurchaseOrderInput } from '@/services/generated';

const DEFAULT_LEAD_DAYS = 7;

export const orderSchema = z
  .object({
    supplier: requiredReference,
    expected_date: z.string(),
    notes: optionalText,
    lines: pricedLinesSchema,
    version: z.number().optional(),
  })
  .transform(({ supplier, lines, ...fields }): Omit<PurchaseOrderInput, 'site_id'> => ({
    ...fields,
    supplier_id: supplier.id,
    lines: lines.map(({ id, item, qty, price, date }) => ({ id, item_id: item.id, qty, price, expected_date: date })),
  }));

export type OrderValues = z.input<typeof orderSchema>;

export function buildOrderValues(order: PurchaseOrder): OrderValues {
  const { expected_date, notes, version } = order;
  return {
    supplier: { id: order.supplier_id, name: order.supplier_name },
    expected_date,
    notes,
    lines: order.lines.map((line) =>
      buildLineValues(line, line.expected_date === expected_date ? '' : line.expected_date),
    ),
    version,
  };
}

/** Returns the smallest quantity that the supplier sells, at their last price or else at the item's cost. */
export function getDefaultTerms(item: Item, lastPrice: string | undefined): NewLineTerms {
  const minimum = Big(item.min_order_qty).gt(0) ? Big(item.min_order_qty) : Big(1);
  const multiple = Big(item.order_multiple);
  const qty = multiple.gt(0) ? minimum.div(multiple).round(0, Big.roundUp).times(multiple) : minimum;
  return { qty: qty.toFixed(), price: lastPrice ?? item.cost ?? '' };
}

export function buildNewOrderValues(supplier: Reference | null, item?: Item, lastPrice?: string): OrderValues {
  return {
    supplier,
    expected_date: addDays(getToday(), item?.lead_time_days || DEFAULT_LEAD_DAYS),
    notes: '',
    lines: item ? [buildNewLine(item, getDefaultTerms(item, lastPrice), false)] : [],
  };
}

/** Words what someone else saved while this user was editing. */
export function describeOrderChanges(previous: OrderValues, latest: OrderValues): string[] {
  const fields = [
    ['supplier', t('purchasing.supplier')],
    ['expected_date', t('purchasing.orders.expected')],
    ['notes', t('purchasing.orders.notes')],
  ] as const;
  return [
    ...fields
      .filter(([name]) => !isEqual(previous[name], latest[name]))
      .map(([, field]) => t('purchasing.orders.changed', { field })),
    ...describeLineChanges(previous.lines, latest.lines),
  ];
}
