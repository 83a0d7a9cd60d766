import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';

import { formatQty } from '@/lib/format';
import { allowBlank, nonNegativeDecimal, optionalReference, optionalText, parseDecimal } from '@/lib/schemas';
import type { OperationLogInput, WorkOrder, WorkOrderOperation } from '@/services/generated';
import { getCachedLocation } from '@/services/scan-codes';

import { getBookedQty, getToDoQty } from './quantities';

/** The server refuses more, and offline that would only show at the next sync. */
const MAX_OUTPUT_RATIO = 1.1;

export interface BookingTarget {
  order: WorkOrder;
  operation: WorkOrderOperation;
  event: 'pause' | 'complete';
}

/** Returns typed text as a quantity. A blank or incomplete one counts as 0. */
export const parseQty = (text: string | undefined): Big => parseDecimal(text) ?? Big(0);

export function createBookingSchema({ order, operation, event }: BookingTarget) {
  const qtySchema = allowBlank(nonNegativeDecimal).refine(
    (qty) => !order.has_integer_qty || parseQty(qty).mod(1).eq(0),
    {
      error: () => t('fieldErrors.whole_number'),
    },
  );
  return z
    .object({
      good_qty: qtySchema,
      scrap_qty: qtySchema,
      scrap_reason: z.string().trim(),
      request_inspection: z.boolean(),
      lot: optionalText,
      location: optionalReference,
    })
    .superRefine((values, context) => {
      const [goodQty, scrapQty] = [parseQty(values.good_qty), parseQty(values.scrap_qty)];
      const maxGoodQty = Big(order.qty).times(MAX_OUTPUT_RATIO).minus(operation.good_qty);
      const addIssue = (field: keyof typeof values, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (goodQty.gt(maxGoodQty)) {
        const qty = formatQty(order.has_integer_qty ? maxGoodQty.round(0, Big.roundDown) : maxGoodQty);
        addIssue('good_qty', t('production.shopFloor.maxGoodQty', { qty }));
      }
      if (event === 'complete' && getBookedQty(operation).plus(goodQty).plus(scrapQty).eq(0)) {
        addIssue('good_qty', t('errors.nothing_booked'));
      }
      if (scrapQty.gt(0) && !values.scrap_reason) addIssue('scrap_reason', t('production.shopFloor.chooseReason'));
    })
    .transform(({ location, ...fields }) => ({ ...fields, location_id: location?.id }));
}

export type BookingValues = z.input<ReturnType<typeof createBookingSchema>>;
export type BookingOutput = z.output<ReturnType<typeof createBookingSchema>>;

/** Complete starts at all that is left, so the common case needs no typing. */
export function buildBookingValues(
  { order, operation, event }: BookingTarget,
  refused?: OperationLogInput,
): BookingValues {
  const defaultGoodQty = event === 'complete' && !refused ? getToDoQty(order, operation).toFixed() : '0';
  return {
    good_qty: refused?.good_qty ?? defaultGoodQty,
    scrap_qty: refused?.scrap_qty ?? '0',
    scrap_reason: refused?.scrap_reason ?? '',
    request_inspection: refused?.request_inspection ?? false,
    lot: refused?.lot ?? '',
    location: refused?.location_id ? getCachedLocation(order.site_id, refused.location_id) : null,
  };
}

/** While good and scrap add up to all that is left, a change of scrap comes out of good. */
export function balanceGoodQty(values: BookingValues, newScrapQty: string, toDoQty: Big): string {
  const isWholeRemainder = parseQty(values.good_qty).plus(parseQty(values.scrap_qty)).eq(toDoQty);
  if (!isWholeRemainder) return values.good_qty;
  const goodQty = toDoQty.minus(parseQty(newScrapQty));
  return goodQty.gt(0) ? goodQty.toFixed() : '0';
}
