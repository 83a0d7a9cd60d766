import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';

import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { nonNegativeDecimal, parseDecimal, requiredReference } from '@/lib/schemas';
import type { StockLot } from '@/services/generated';
import type { PostingDraft } from '@/services/postings';

import { getLotItem, isForbiddenFraction, type StockItem, stockItemSchema, toStockItem } from './stock-item';

/** The server's lot for counted stock without a lot code. */
export const OPENING_LOT = 'OPENING';

const lineSchema = z
  .object({
    item: stockItemSchema,
    lot: z.string().trim(),
    counted_qty: nonNegativeDecimal,
    /** A listed line was tapped in the location's list and stays there. Any other is shown above the list. */
    origin: z.enum(['listed', 'scanned', 'added']),
  })
  .refine((line) => !isForbiddenFraction(line.item, line.counted_qty), {
    path: ['counted_qty'],
    error: () => t('errors.not_integer'),
  });

export const countSchema = z
  .object({ location: requiredReference, lines: z.array(lineSchema) })
  .superRefine(({ lines }, context) => {
    const keys = lines.map(getLotKey);
    keys.forEach((key, index) => {
      if (keys.indexOf(key) < index)
        context.addIssue({ code: 'custom', path: ['lines', index, 'lot'], message: t('fieldErrors.duplicate') });
    });
  });

export type CountValues = z.input<typeof countSchema>;
export type Count = z.output<typeof countSchema>;
export type CountLine = CountValues['lines'][number];

/** What the books hold of one lot at the counted location, in all statuses together. */
export interface BookLot {
  item: StockItem;
  lot: string;
  qty: string;
}

export function getLotKey({ item, lot }: { item: StockItem; lot: string }): string {
  return `${item.id} ${lot.trim() || OPENING_LOT}`;
}

export function buildBook(rows: readonly StockLot[]): Map<string, BookLot> {
  const book = new Map<string, BookLot>();
  for (const row of rows) {
    const lot = { item: getLotItem(row), lot: row.lot };
    const key = getLotKey(lot);
    book.set(key, {
      ...lot,
      qty: Big(book.get(key)?.qty ?? 0)
        .plus(row.qty)
        .toFixed(),
    });
  }
  return book;
}

/**
 * Returns the lines after a scan, which adds the label's quantity, or 1, to its lot and puts that line first.
 * It returns undefined if the scan names no lot and the item has several.
 */
export function addScan(
  lines: readonly CountLine[],
  book: Iterable<BookLot>,
  record: ScannedRecord,
): CountLine[] | undefined {
  const knownLots = new Set([...book, ...lines].filter(({ item }) => item.id === record.id).map(({ lot }) => lot));
  if (record.lot === undefined && knownLots.size > 1) return undefined;
  const scanned = { item: toStockItem(record), lot: record.lot ?? [...knownLots][0] ?? '' };
  const previous = lines.find((line) => getLotKey(line) === getLotKey(scanned));
  const countedQty = (parseDecimal(previous?.counted_qty) ?? Big(0)).plus(record.qty ?? 1).toFixed();
  return [
    { ...scanned, counted_qty: countedQty, origin: scanned.lot ? 'scanned' : 'added' },
    ...lines.filter((line) => line !== previous),
  ];
}

export function listUncountedLots(lines: readonly CountLine[], book: Iterable<BookLot>): BookLot[] {
  const countedKeys = new Set(lines.map(getLotKey));
  return [...book].filter((lot) => !countedKeys.has(getLotKey(lot)));
}

/** Lots of missingLots are counted as 0. */
export function buildCountDraft({ location, lines }: Count, missingLots: readonly BookLot[] = []): PostingDraft {
  const allLines = [...lines, ...missingLots.map((lot) => ({ ...lot, counted_qty: '0' }))];
  return {
    type: 'stock_count',
    payload: {
      location_id: location.id,
      lines: allLines.map(({ item, lot, counted_qty: countedQty }) => ({
        item_id: item.id,
        lot,
        counted_qty: countedQty,
      })),
    },
    title: t('stock.count.queueTitle', { location: location.name }),
    detail: t('stock.count.lineCount', { count: allLines.length }),
  };
}
