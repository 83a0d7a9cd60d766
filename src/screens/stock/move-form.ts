import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';

import { formatQty, joinParts } from '@/lib/format';
import { optionalText, positiveDecimal, requiredReference } from '@/lib/schemas';
import type { StockLot } from '@/services/generated';
import type { PostingDraft } from '@/services/postings';

import { getLotItem, isForbiddenFraction, type StockItem, stockItemSchema } from './stock-item';

export const moveSchema = z
  .object({
    item: stockItemSchema.nullable().pipe(z.custom<StockItem>(Boolean, { error: () => t('fieldErrors.choose') })),
    from_location: requiredReference,
    to_location: requiredReference,
    lot: optionalText,
    qty: positiveDecimal,
    quarantine_first: z.boolean(),
  })
  .refine((move) => move.from_location.id !== move.to_location.id, {
    path: ['to_location'],
    error: () => t('errors.same_location'),
  })
  .refine((move) => !isForbiddenFraction(move.item, move.qty), { path: ['qty'], error: () => t('errors.not_integer') });

export type MoveValues = z.input<typeof moveSchema>;
export type Move = z.output<typeof moveSchema>;

/** A lot at a location that can be moved as one: its usable stock, or its quarantined stock. */
export interface MoveSource extends StockLot {
  reservedQty?: string;
}

/** Joins each lot's available and reserved rows, because a reservation does not tie stock to a location. */
export function listSources(rows: readonly StockLot[]): MoveSource[] {
  const sources = new Map<string, MoveSource>();
  for (const row of rows) {
    const key = [row.item_id, row.location_id, row.status === 'quarantine', row.lot].join();
    const joined = sources.get(key);
    const qty = Big(row.qty)
      .plus(joined?.qty ?? 0)
      .toFixed();
    sources.set(key, { ...row, qty, reservedQty: row.status === 'reserved' ? row.qty : joined?.reservedQty });
  }
  return [...sources.values()];
}

/** Returns the values that move all of a stock row. */
export const selectSource = (row: StockLot): Omit<MoveValues, 'to_location'> => ({
  item: getLotItem(row),
  from_location: { id: row.location_id, name: row.location_code },
  lot: row.lot,
  qty: row.qty,
  quarantine_first: row.status === 'quarantine',
});

export function getNextStep({ item, from_location: from, to_location: to }: MoveValues) {
  if (!item) return 'item';
  if (!from) return 'from';
  return to ? 'qty' : 'to';
}

export function buildMoveDraft({ item, from_location: from, to_location: to, ...fields }: Move): PostingDraft {
  return {
    type: 'stock_transfer',
    payload: { item_id: item.id, from_location_id: from.id, to_location_id: to.id, ...fields },
    title: t('stock.move.queueTitle', { qty: formatQty(fields.qty), name: item.name }),
    detail: joinParts(
      t('stock.move.route', { from: from.name, to: to.name }),
      fields.lot && t('stock.lotCode', { lot: fields.lot }),
    ),
  };
}
