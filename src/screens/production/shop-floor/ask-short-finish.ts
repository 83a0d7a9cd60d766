import type Big from 'big.js';
import { t } from 'i18next';

import { formatQty } from '@/lib/format';
import { askChoice } from '@/stores/overlays';

import type { BookingTarget } from './booking-form';
import { getShortfallQty, hasUnusedMaterial, isLastOperation } from './quantities';

type ShortFinishAnswer = 'finish' | 'finish_and_return' | 'cancel';

/** Asks before a booking ends an operation or its order short. Any other booking needs no question. */
export async function askShortFinish(
  { order, operation, event }: BookingTarget,
  goodQty: Big,
  scrapQty: Big,
): Promise<ShortFinishAnswer> {
  const addedQty = goodQty.plus(scrapQty);
  const shortfallQty = getShortfallQty(order, operation, addedQty);
  if (event !== 'complete' || shortfallQty.eq(0)) return 'finish';

  const isLast = isLastOperation(order, operation);
  const canReturn = isLast && hasUnusedMaterial(order, addedQty);
  const orderMessage = t('production.shopFloor.short.orderMessage', {
    number: order.number,
    good: formatQty(goodQty.plus(order.good_qty)),
    ordered: formatQty(order.qty),
  });
  const choice = await askChoice({
    title: t('production.shopFloor.short.title', { qty: formatQty(shortfallQty) }),
    message: isLast ? orderMessage : t('production.shopFloor.short.operationMessage'),
    confirmLabel: t(canReturn ? 'production.shopFloor.short.finishAndReturn' : 'production.shopFloor.short.finish'),
    alternativeLabel: canReturn ? t('production.shopFloor.short.finishAndKeep') : undefined,
  });
  if (choice === 'cancel') return 'cancel';
  return canReturn && choice === 'confirm' ? 'finish_and_return' : 'finish';
}
