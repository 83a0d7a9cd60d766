import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';

import { formatQty } from '@/lib/format';
import { allowBlank, nonNegativeDecimal, optionalText, parseDecimal } from '@/lib/schemas';
import { sumDecimals } from '@/lib/totals';
import type { SalesOrderLine, ShipmentInput } from '@/services/generated';

const pickSchema = z.object({ qty: allowBlank(nonNegativeDecimal), lot: optionalText });

/** A quantity of one lot. A blank lot takes the oldest stock. */
export type PickValues = z.input<typeof pickSchema>;

export interface DispatchValues {
  /** The picks of each open line, by the line's id. */
  picks: Record<string, PickValues[]>;
  carrier: string;
  tracking_reference: string;
}

export const sumPicks = (picks: { qty?: string }[] = []): Big =>
  sumDecimals(picks.map(({ qty }) => parseDecimal(qty) ?? 0));

/** Returns the lines that are still open once the shipments waiting in the queue have posted. */
export function listOpenLines(lines: SalesOrderLine[], queued: ShipmentInput[]): SalesOrderLine[] {
  const queuedLines = queued.flatMap((shipment) => shipment.lines);
  return lines
    .map((line) => {
      const queuedQty = sumPicks(queuedLines.filter(({ sales_order_line_id: id }) => id === line.id));
      const unreservedQty = subtractToZero(queuedQty, line.qty_reserved);
      return {
        ...line,
        qty_open: subtractToZero(line.qty_open, queuedQty),
        qty_reserved: subtractToZero(line.qty_reserved, queuedQty),
        available_qty: subtractToZero(line.available_qty, unreservedQty),
      };
    })
    .filter((line) => Big(line.qty_open).gt(0));
}

/** Proposes what is reserved or, for an order without reservations, as much as the free stock covers. */
export function proposePicks(lines: SalesOrderLine[]): DispatchValues['picks'] {
  const hasReservation = lines.some((line) => Big(line.qty_reserved).gt(0));
  const freeQtyByItem = new Map(lines.map((line) => [line.item_id, line.available_qty]));
  const takeQty = (line: SalesOrderLine): string => {
    if (line.is_service) return line.qty_open;
    if (hasReservation) return line.qty_reserved;
    const freeQty = freeQtyByItem.get(line.item_id) ?? '0';
    freeQtyByItem.set(line.item_id, subtractToZero(freeQty, line.qty_open));
    return Big(freeQty).lt(line.qty_open) ? freeQty : line.qty_open;
  };
  return Object.fromEntries(lines.map((line) => [line.id, [{ qty: takeQty(line), lot: '' }]]));
}

/** Returns the form of a shipment that the server refused, so that it can be corrected. */
export function restoreValues(lines: SalesOrderLine[], shipment: ShipmentInput): DispatchValues {
  const listPicks = (lineId: string): PickValues[] => {
    const picks = shipment.lines.filter(({ sales_order_line_id: id }) => id === lineId);
    return picks.length > 0 ? picks.map(({ qty, lot = '' }) => ({ qty, lot })) : [{ qty: '0', lot: '' }];
  };
  return {
    picks: Object.fromEntries(lines.map(({ id }) => [id, listPicks(id)])),
    carrier: shipment.carrier ?? '',
    tracking_reference: shipment.tracking_reference ?? '',
  };
}

export function createDispatchSchema(salesOrderId: string, lines: SalesOrderLine[]) {
  return z
    .object({
      picks: z.record(z.string(), z.array(pickSchema)),
      carrier: optionalText,
      tracking_reference: optionalText,
    })
    .superRefine(({ picks }, context) => {
      for (const line of lines) {
        const message = findPickError(line, picks[line.id] ?? []);
        if (message) context.addIssue({ code: 'custom', path: ['picks', line.id, 0, 'qty'], message });
      }
    })
    .transform(({ picks, ...tracking }): ShipmentInput => ({
      ...tracking,
      sales_order_id: salesOrderId,
      lines: lines.flatMap(({ id }) =>
        (picks[id] ?? []).flatMap(({ qty, lot }) =>
          qty && Big(qty).gt(0) ? { sales_order_line_id: id, qty, lot } : [],
        ),
      ),
    }));
}

export function findPickError(line: SalesOrderLine, picks: { qty?: string }[]): string | undefined {
  if (sumPicks(picks).gt(line.qty_open))
    return t('sales.dispatch.aboveOpen', { qty: formatQty(line.qty_open, line.unit) });
  const hasFraction = picks.some(({ qty }) => parseDecimal(qty)?.mod(1).gt(0));
  return line.has_integer_qty && hasFraction ? t('fieldErrors.whole_number') : undefined;
}

export function subtractToZero(qty: Big.BigSource, subtrahend: Big.BigSource): string {
  const difference = Big(qty).minus(subtrahend);
  return difference.gt(0) ? difference.toFixed() : '0';
}
