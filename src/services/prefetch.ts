import type { QueryKey } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import {
  listLocations,
  listOpenSalesOrders,
  listPurchaseOrders,
  listQueuedOperations,
  listWorkOrders,
  type Permission,
  type QueuedOperation,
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
import { getQueueOptions, getQueueWorkCentresOptions, type QueueFilter } from './production';
import { isResponseAmbiguous } from './projected-queries';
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
/** 1,000 operations stay below the size limit of a stored query. */
const MAX_QUEUE_PAGE_COUNT = 5;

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
  userId: string;
  permissions: Permission[];
  signal: AbortSignal;
}

/** Caches a site's codes of one type, and the data that work on those records needs. */
export async function prefetchType(type: ScanType, scope: PrefetchScope): Promise<void> {
  const { siteId, permissions, signal } = scope;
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
  if (type === 'work_order' && permissions.includes('wo.complete')) await prefetchQueues(scope);
}

/** Caches every Shop Floor queue from one list of the site's unfinished operations. */
async function prefetchQueues({ siteId, userId, signal }: PrefetchScope): Promise<void> {
  const workCentres = (await queryClient.fetchQuery(getQueueWorkCentresOptions(siteId))).data;
  const startedAt = Date.now();
  const pages = await fetchAllPages(
    (cursor) => listQueuedOperations({ query: { site_id: siteId, limit: PAGE_SIZE, cursor }, signal }),
    MAX_QUEUE_PAGE_COUNT,
  );
  const rows = pages.flatMap((page) => page.data);
  const seedQueue = (filter: QueueFilter, data: QueuedOperation[]) =>
    seedQuery(
      getQueueOptions(siteId, filter).queryKey,
      { pages: [{ data, next_cursor: null }], pageParams: [{}] },
      startedAt,
    );

  seedQueue({}, rows);
  seedQueue(
    { mine: true },
    rows.filter(({ operation }) => operation.operator_id === userId),
  );
  for (const { id } of workCentres) {
    seedQueue(
      { work_centre_id: id },
      rows.filter(({ operation }) => operation.work_centre_id === id),
    );
  }
}

function seedQuery(queryKey: QueryKey, record: object, updatedAt: number): void {
  const query = queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions({ queryKey }));
  // A screen refetches its own query, and an unchanged record is not worth a write to storage.
  if (query.isActive() || query.state.dataUpdatedAt > updatedAt || isEqual(query.state.data, record)) return;
  if (isResponseAmbiguous(query, updatedAt)) return;
  queryClient.setQueryData(queryKey, record, { updatedAt });
  // A row can lack the optional sections of its detail, so opening it still refetches.
  query.invalidate();
}
