import { cachePages, fetchAllPages, readCachedPages } from './all-pages';
import { listScanCodes, listStockLots, type ScanMatch, type ScanType, type StockLot } from './generated';
import { queryClient } from './query-cache';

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

export function getCodesAgeMs(siteId: string, type: ScanType): number {
  return Date.now() - (queryClient.getQueryState([...getCodesKey(siteId, type), 0])?.dataUpdatedAt ?? 0);
}

export async function prefetchStock(siteId: string, signal: AbortSignal): Promise<void> {
  const fetchPage = (cursor?: string) =>
    listStockLots({ query: { site_id: siteId, limit: STOCK_PAGE_SIZE, cursor }, signal });
  cachePages(getStockKey(siteId), await fetchAllPages(fetchPage, MAX_STOCK_PAGE_COUNT));
}

/** Returns the site's prefetched stock rows, or undefined unless the phone has all of them. */
export function listCachedStock(siteId: string): StockLot[] | undefined {
  const { rows, isComplete } = readCachedPages<StockLot>(getStockKey(siteId));
  return isComplete ? rows : undefined;
}
