import { fetchAllPages } from './all-pages';
import { listScanCodes, type ScanCodePage, type ScanMatch, type ScanType } from './generated';
import { queryClient } from './query-cache';

export const CODE_TYPES = ['location', 'work_order', 'purchase_order', 'sales_order', 'asset', 'item', 'lot'] as const;

// Each page is its own query, which keeps it below the size limit of a stored entry.
const getPageKey = (siteId: string, type: ScanType, pageIndex: number) => ['scanCodes', siteId, type, pageIndex];

export async function prefetchCodes(siteId: string, type: ScanType, signal: AbortSignal): Promise<void> {
  const pages = await fetchAllPages((cursor) => listScanCodes({ query: { site_id: siteId, type, cursor }, signal }));
  pages.forEach((page, index) => queryClient.setQueryData(getPageKey(siteId, type, index), page));
}

/** Returns the site's prefetched codes. */
export function listCachedCodes(siteId: string, types: readonly ScanType[] = CODE_TYPES): ScanMatch[] {
  return types.flatMap((type) => {
    const pages: (ScanCodePage | undefined)[] = [];
    do pages.push(queryClient.getQueryData<ScanCodePage>(getPageKey(siteId, type, pages.length)));
    while (pages[pages.length - 1]?.next_cursor);
    return pages.flatMap((page) => page?.data ?? []);
  });
}
