import Big from 'big.js';
import { t } from 'i18next';

import { formatQty } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import type { Inspection, RecallScope } from '@/services/generated';

const MAX_NAMED_LOTS = 2;

export function describeSource({ qty, unit, ref_label: source }: Inspection): string {
  const values = { qty: formatQty(qty, unit), source: source ?? '' };
  return t(source ? 'quality.qtyFrom' : 'quality.qtyFromStock', values);
}

/** Says what a recall would put into quarantine. */
export function describeHeld({ lots }: RecallScope): string {
  const stockedLots = lots.filter((lot) => Big(lot.on_hand_qty).gt(0));
  if (stockedLots.length === 0) return t('quality.recall.holdsNothing');
  if (stockedLots.length > MAX_NAMED_LOTS) return t('quality.recall.holdsLots', { lotCount: stockedLots.length });
  const stock = stockedLots.map((lot) => `${formatQty(lot.on_hand_qty, lot.unit)} ${lot.item_name}`);
  return t('quality.recall.holdsStock', { stock: stock.join(', ') });
}

/** Says what customers already have. Quantities of different items are not added up. */
export function describeShipped({ shipments, customer_count: count }: RecallScope): string | undefined {
  const [first] = shipments;
  if (!first) return undefined;
  if (shipments.some(({ item_id: itemId }) => itemId !== first.item_id))
    return t('quality.recall.goodsShipped', { count });
  const totalQty = sumDecimals(shipments.map(({ qty }) => qty));
  return t('quality.recall.qtyShipped', { qty: formatQty(totalQty, first.unit), count });
}
