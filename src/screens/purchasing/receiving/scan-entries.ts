import Big from 'big.js';

import { parseDecimal, type Reference } from '@/lib/schemas';
import type { PurchaseOrderLine } from '@/services/generated';

import { buildEntry, type Entry, sumEnteredQty } from './receive-values';

export interface ItemScan {
  /** The item's id. */
  id: string;
  lot?: string;
  qty?: string;
}

const isScanned = ({ scanState }: Entry): boolean => scanState !== 'unscanned';

/**
 * Applies an item's label, or returns undefined if the order does not expect the item. Once scanning starts, only
 * what is scanned or typed is received. A label with a quantity adds it; any other label takes the line's remainder.
 */
export function applyItemScan(entries: Entry[], lines: PurchaseOrderLine[], scan: ItemScan): Entry[] | undefined {
  const current = entries.some(isScanned) ? entries : clearProposedQuantities(entries, lines);
  const itemLines = lines.filter((line) => line.item_id === scan.id && !line.closed);
  const getRemainder = (line: PurchaseOrderLine) => Big(line.qty_open).minus(sumEnteredQty(current, line.id));
  const line = itemLines.find((each) => getRemainder(each).gt(0)) ?? itemLines[itemLines.length - 1];
  if (!line) return undefined;

  const addedQty = parseDecimal(scan.qty) ?? (getRemainder(line).gt(0) ? getRemainder(line) : Big(0));
  const lineEntries = current.filter(({ lineId }) => lineId === line.id);
  const target = findTarget(lineEntries, scan);
  const base = target ?? { ...(lineEntries[0] ?? buildEntry(line, '0')), qty: '0', lot: '' };
  const updated: Entry = {
    ...base,
    qty: addedQty.plus(parseDecimal(base.qty) ?? 0).toFixed(),
    lot: scan.lot ?? base.lot,
    scanState: 'scanned',
  };
  return target ? current.map((entry) => (entry === target ? updated : entry)) : [...current, updated];
}

/** Puts away what was scanned since the last location, or every entry if no item was scanned. */
export function applyLocationScan(entries: Entry[], location: Reference): Entry[] {
  if (!entries.some(isScanned)) return entries.map((entry) => ({ ...entry, location }));
  return entries.map((entry) => (entry.scanState === 'scanned' ? { ...entry, location, scanState: 'located' } : entry));
}

function clearProposedQuantities(entries: Entry[], lines: PurchaseOrderLine[]): Entry[] {
  const isProposed = (entry: Entry) => lines.some(({ id, qty_open }) => id === entry.lineId && qty_open === entry.qty);
  return entries.map((entry) => (isProposed(entry) ? { ...entry, qty: '0' } : entry));
}

/** Returns the entry that a label adds to, or undefined if its lot needs a new one. */
function findTarget(lineEntries: Entry[], { lot }: ItemScan): Entry | undefined {
  if (!lot) return lineEntries[lineEntries.length - 1];
  return lineEntries.find((entry) => entry.lot === lot) ?? lineEntries.find((entry) => entry.lot === '');
}
