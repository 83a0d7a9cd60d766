import { z } from 'zod';

import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { parseDecimal } from '@/lib/schemas';
import type { Item, StockLot } from '@/services/generated';

/** What a posting needs to know of an item. */
export const stockItemSchema = z.object({
  id: z.string(),
  name: z.string(),
  unit: z.string(),
  hasIntegerQty: z.boolean(),
});
export type StockItem = z.infer<typeof stockItemSchema>;

export const toStockItem = ({
  id,
  name,
  unit = '',
  has_integer_qty: hasIntegerQty = false,
}: Item | ScannedRecord): StockItem => ({
  id,
  name,
  unit,
  hasIntegerQty,
});

export const getLotItem = (row: StockLot): StockItem => ({
  id: row.item_id,
  name: row.item_name,
  unit: row.unit,
  hasIntegerQty: row.has_integer_qty,
});

/** Returns whether qty is a fraction of an item that has only whole units. */
export const isForbiddenFraction = (item: StockItem, qty: string): boolean =>
  item.hasIntegerQty && parseDecimal(qty)?.mod(1).gt(0) === true;
