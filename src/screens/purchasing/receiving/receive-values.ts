import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';

import { allowBlank, nonNegativeDecimal, optionalReference, optionalText, parseDecimal } from '@/lib/schemas';
import { sumDecimals } from '@/lib/totals';
import type { PurchaseOrderLine, ReceiptInput, ReceiptLineInput } from '@/services/generated';

/** The server's limit. It is checked here too, so that the question is also asked offline. */
const OVER_RECEIPT_FACTOR = '1.1';

const entrySchema = z
  .object({
    lineId: z.string(),
    hasIntegerQty: z.boolean(),
    qty: allowBlank(nonNegativeDecimal),
    lot: optionalText,
    location: optionalReference,
    requestsInspection: z.boolean(),
    /** `scanned` waits for a location scan, which makes it `located`. */
    scanState: z.enum(['unscanned', 'scanned', 'located']),
  })
  .refine(({ hasIntegerQty, qty }) => !(hasIntegerQty && parseDecimal(qty)?.mod(1).gt(0)), {
    path: ['qty'],
    error: () => t('fieldErrors.whole_number'),
  });

/** An entry is one lot of an order line. The request leaves out empty ones, so its line indexes differ from these. */
export const receiveSchema = z.object({ entries: z.array(entrySchema) });

export type Entry = z.input<typeof entrySchema>;
export type ReceiveValues = z.input<typeof receiveSchema>;

/** Adds the receipts that are still on their way to the server. */
export function applyPendingReceipts(lines: PurchaseOrderLine[], pending: ReceiptInput[]): PurchaseOrderLine[] {
  const pendingLines = pending.flatMap((receipt) => receipt.lines);
  return lines.map((line) => {
    const added = sumDecimals(
      pendingLines.filter((each) => each.purchase_order_line_id === line.id).map(({ qty }) => qty),
    );
    const open = added.lt(line.qty_open) ? Big(line.qty_open).minus(added) : Big(0);
    return { ...line, qty_received: added.plus(line.qty_received).toFixed(), qty_open: open.toFixed() };
  });
}

export function buildEntry(line: PurchaseOrderLine, qty: string): Entry {
  const { suggested_location_id: id, suggested_location_code: name } = line;
  return {
    lineId: line.id,
    hasIntegerQty: line.has_integer_qty,
    qty,
    lot: '',
    location: id && name ? { id, name } : null,
    requestsInspection: false,
    scanState: 'unscanned',
  };
}

/** Starts every open line at its remainder, so that a whole delivery needs no input. */
export const buildOpenEntries = (lines: PurchaseOrderLine[]): Entry[] =>
  lines.filter(({ qty_open }) => Big(qty_open).gt(0)).map((line) => buildEntry(line, line.qty_open));

/** Rebuilds the entries of a refused posting. The order's other open lines start at 0. */
export function restoreEntries(
  lines: PurchaseOrderLine[],
  payload: ReceiptInput,
  getLocationCode: (id: string) => string,
): Entry[] {
  return lines.flatMap((line) => {
    const inputs = line.closed ? [] : payload.lines.filter((input) => input.purchase_order_line_id === line.id);
    if (inputs.length === 0) return Big(line.qty_open).gt(0) ? [buildEntry(line, '0')] : [];
    return inputs.map(({ qty, lot = '', location_id: id, request_inspection: requestsInspection = false }) => ({
      ...buildEntry(line, qty),
      lot,
      location: id ? { id, name: getLocationCode(id) } : null,
      requestsInspection,
    }));
  });
}

export const sumEnteredQty = (entries: Pick<Entry, 'lineId' | 'qty'>[], lineId: string): Big =>
  sumDecimals(entries.filter((entry) => entry.lineId === lineId).map(({ qty }) => parseDecimal(qty) ?? 0));

/** Leaves out empty entries, and those of lines that were removed or closed since the form was filled. */
export function buildReceiptLines(
  lines: PurchaseOrderLine[],
  entries: z.output<typeof entrySchema>[],
): ReceiptLineInput[] {
  return lines
    .filter((line) => !line.closed)
    .flatMap((line) => entries.filter(({ lineId }) => lineId === line.id))
    .map(({ lineId, qty = '0', lot, location, requestsInspection }) => ({
      purchase_order_line_id: lineId,
      qty,
      lot,
      location_id: location?.id,
      request_inspection: requestsInspection || undefined,
    }))
    .filter(({ qty }) => Big(qty).gt(0));
}

/** Returns the lines that a receipt takes above 110% of their ordered quantity, with their totals. */
export function listOverReceipts(lines: PurchaseOrderLine[], receipt: ReceiptInput): PurchaseOrderLine[] {
  return applyPendingReceipts(lines, [receipt]).filter(
    (line) =>
      receipt.lines.some((input) => input.purchase_order_line_id === line.id) &&
      Big(line.qty_received).gt(Big(line.qty).times(OVER_RECEIPT_FACTOR)),
  );
}
