import type { QueryKey } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import {
  listLocations,
  listOpenSalesOrders,
  listPurchaseOrders,
  listWorkOrders,
  type Permission,
  type ScanType,
} from './generated';
import {
  getLocationQueryKey,
  getPurchaseOrderQueryKey,
  getSalesOrderQueryKey,
  getWorkOrderQueryKey,
} from './generated/@tanstack/react-query.gen';
import { fetchAllPages } from './all-pages';
import type { Page } from './paging';
import { queryClient } from './query-cache';
import { prefetchCodes, prefetchStock } from './scan-codes';

interface RecordSource {
  permission: Permission;
  /** Pages the records in the form that their detail route returns. */
  list: (options: {
    query: { site_id: string; limit: number; cursor?: string };
    signal: AbortSignal;
  }) => Promise<{ data: Page<{ id: string }> }>;
  getQueryKey: (options: { path: { id: string } }) => QueryKey;
}

const PAGE_SIZE = 200;

const RECORD_SOURCES: Partial<Record<ScanType, RecordSource>> = {
  location: { permission: 'stock.read', list: listLocations, getQueryKey: getLocationQueryKey },
  work_order: {
    permission: 'wo.read',
    list: ({ query, signal }) => listWorkOrders({ query: { ...query, status: 'open' }, signal }),
    getQueryKey: getWorkOrderQueryKey,
  },
  purchase_order: {
    permission: 'po.read',
    list: ({ query, signal }) => listPurchaseOrders({ query: { ...query, status: 'receivable' }, signal }),
    getQueryKey: getPurchaseOrderQueryKey,
  },
  sales_order: { permission: 'so.read', list: listOpenSalesOrders, getQueryKey: getSalesOrderQueryKey },
};

interface PrefetchScope {
  siteId: string;
  permissions: Permission[];
  signal: AbortSignal;
}

/** Caches a site's codes of one type and, with them what work on those records needs. */
export async function prefetchType(type: ScanType, { siteId, permissions, signal }: PrefetchScope): Promise<void> {
  const source = RECORD_SOURCES[type];
  if (source && permissions.includes(source.permission)) {
    const startedAt = Date.now();
    const pages = await fetchAllPages((cursor) =>
      source.list({ query: { site_id: siteId, limit: PAGE_SIZE, cursor }, signal }),
    );
    for (const record of pages.flatMap((page) => page.data)) {
      seedQuery(source.getQueryKey({ path: { id: record.id } }), record, startedAt);
    }
  }
  if (type === 'lot' && permissions.includes('stock.write')) await prefetchStock(siteId, signal);
  await prefetchCodes(siteId, type, signal);
}

function seedQuery(queryKey: QueryKey, record: object, updatedAt: number): void {
  const query = queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions({ queryKey }));
  // A screen refetches its own query, and an unchanged record is not worth a write to storage.
  if (query.isActive() || query.state.dataUpdatedAt > updatedAt || isEqual(query.state.data, record)) return;
  queryClient.setQueryData(queryKey, record, { updatedAt });
  // A row can lack the optional sections of its detail, so opening it still refetches.
  query.invalidate();
}
