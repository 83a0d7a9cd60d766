import { z } from 'zod';

import { DEFAULT_UNIT, itemIdentitySchema } from '@/components/item-identity-fields';
import { padPrice } from '@/components/priced-lines/line-values';
import { allowBlank, nonNegativeDecimal, optionalReference, optionalText, wholeNumber } from '@/lib/schemas';
import type { Item, ItemInput } from '@/services/generated';

const optionalDecimal = allowBlank(nonNegativeDecimal);

export const itemSchema = itemIdentitySchema
  .extend({
    has_integer_qty: z.boolean().optional(),
    barcode: optionalText,
    price: optionalDecimal,
    cost: optionalDecimal,
    supplier: optionalReference,
    lead_time_days: allowBlank(wholeNumber),
    reorder_point: optionalDecimal,
    safety_stock: optionalDecimal,
    min_order_qty: optionalDecimal,
    order_multiple: optionalDecimal,
    version: z.number().optional(),
  })
  .transform(({ supplier, ...fields }): ItemInput => ({ ...fields, supplier_id: supplier?.id }));

export type ItemValues = z.input<typeof itemSchema>;

const omitZero = (value: string | number | undefined): string => (Number(value ?? 0) === 0 ? '' : String(value));

/** A new item has no has_integer_qty, so the server derives it from the unit. */
export function buildItemValues(item: Partial<Item>): ItemValues {
  return {
    sku: item.sku ?? '',
    name: item.name ?? '',
    type: item.type ?? 'raw',
    unit: item.unit ?? DEFAULT_UNIT,
    barcode: item.barcode ?? '',
    price: padPrice(omitZero(item.price)),
    cost: padPrice(omitZero(item.cost)),
    supplier: item.supplier_id ? { id: item.supplier_id, name: item.supplier_name ?? '' } : null,
    lead_time_days: omitZero(item.lead_time_days),
    reorder_point: omitZero(item.reorder_point),
    safety_stock: omitZero(item.safety_stock),
    min_order_qty: omitZero(item.min_order_qty),
    order_multiple: omitZero(item.order_multiple),
    ...(item.id && { has_integer_qty: item.has_integer_qty, version: item.version }),
  };
}
