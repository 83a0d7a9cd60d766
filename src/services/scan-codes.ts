import { t } from 'i18next';

import type { Reference } from '@/lib/schemas';

import { cachePages, fetchAllPages, getPagesUpdatedAt, readCachedPages } from './all-pages';
import { listScanCodes, listStockLots, type ScanMatch, type ScanType, type StockLot } from './generated';
import { listUnansweredPostings } from './projected-queries';

export const CODE_TYPES = ['location', 'work_order', 'purchase_order', 'sales_order', 'asset', 'item', 'lot'] as const;

const STOCK_PAGE_SIZE = 200;
/** 10,000 rows take about 4 MB of the cache. */
const MAX_STOCK_PAGE_COUNT = 50;

const getCodesKey = (siteId: string, type: ScanType) => ['scanCodes', siteId, type];
const getStockKey = (siteId: string) => ['siteStock', siteId];

export async function prefetchCodes(siteId: string, type: ScanType, signal: AbortSignal): Promise<void> {
  const pages = await fetchAllPages((cursor) => listScanCodes({ query: { site_id: siteId, type, cursor }, signal }));
  cachePages(getCodesKey(siteId, type), pages);
}

/** Returns the site's prefetched codes. */
export function listCachedCodes(siteId: string, types: readonly ScanType[] = CODE_TYPES): ScanMatch[] {
  return types.flatMap((type) => readCachedPages<ScanMatch>(getCodesKey(siteId, type)).rows);
}

/** Names a location from the prefetched codes. One that they lack gets a generic name. */
export function getCachedLocation(siteId: string, id: string): Reference {
  return {
    id,
    name: listCachedCodes(siteId, ['location']).find((code) => code.id === id)?.code ?? t('stock.locations.one'),
  };
}

export function getCodesAgeMs(siteId: string, type: ScanType): number {
  return Date.now() - getPagesUpdatedAt(getCodesKey(siteId, type));
}

export async function prefetchStock(siteId: string, signal: AbortSignal): Promise<void> {
  const fetchPage = (cursor?: string) =>
    listStockLots({ query: { site_id: siteId, limit: STOCK_PAGE_SIZE, cursor }, signal });
  const startedAt = Date.now();
  const first = await fetchPage();
  // Only a complete list is of use, and each stocked item has at least one row.
  const canFit = (first.data.summary?.item_count ?? 0) <= STOCK_PAGE_SIZE * MAX_STOCK_PAGE_COUNT;
  const pages = await fetchAllPages(
    async (cursor) => (cursor ? fetchPage(cursor) : first),
    canFit ? MAX_STOCK_PAGE_COUNT : 1,
  );
  // These pages may include a posting of that time, and the count and move forms would add it again.
  if (listUnansweredPostings(startedAt).length === 0) cachePages(getStockKey(siteId), pages);
}

/** Returns the site's prefetched stock, or undefined unless the phone has all of it. */
export function getCachedStock(siteId: string): { rows: StockLot[]; updatedAt: number } | undefined {
  const { rows, isComplete } = readCachedPages<StockLot>(getStockKey(siteId));
  return isComplete ? { rows, updatedAt: getPagesUpdatedAt(getStockKey(siteId)) } : undefined;
}
