import type { QueryKey } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import {
  getPurchaseOrder,
  getSalesOrder,
  getWorkOrder,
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
import { getQueueOptions, type QueueFilter } from './production';
import { isResponseAmbiguous } from './projected-queries';
import { queryClient } from './query-cache';
import { listCachedCodes, prefetchCodes, prefetchStock } from './scan-codes';

interface RecordSource {
  permission: Permission;
  /** Pages the records in the form that their detail route returns. */
  list: (options: {
    query: { site_id: string; limit: number; cursor?: string };
    signal: AbortSignal;
  }) => Promise<{ data: Page<{ id: string }> }>;
  getQueryKey: (options: { path: { id: string } }) => QueryKey;
  /** Set for orders, which are listed by due date up to MAX_ORDER_PAGE_COUNT, and whose codes never change. */
  getOrder?: (options: { path: { id: string }; signal: AbortSignal }) => Promise<{ data: object }>;
}

const PAGE_SIZE = 200;
/** 1,000 operations stay below the size limit of a stored query. */
const MAX_QUEUE_PAGE_COUNT = 5;
/** 1,000 orders take 3 to 5 MB of the cache. */
const MAX_ORDER_PAGE_COUNT = 5;
/** More changed orders than this are fetched as a list. */
const MAX_SINGLE_ORDER_COUNT = 20;

const RECORD_SOURCES: Partial<Record<ScanType, RecordSource>> = {
  location: { permission: 'stock.read', list: listLocations, getQueryKey: getLocationQueryKey },
  work_order: {
    permission: 'wo.read',
    list: ({ query, signal }) => listWorkOrders({ query: { ...query, status: 'active' }, signal }),
    getQueryKey: getWorkOrderQueryKey,
    getOrder: getWorkOrder,
  },
  purchase_order: {
    permission: 'po.read',
    list: ({ query, signal }) => listPurchaseOrders({ query: { ...query, status: 'receivable' }, signal }),
    getQueryKey: getPurchaseOrderQueryKey,
    getOrder: getPurchaseOrder,
  },
  sales_order: {
    permission: 'so.read',
    list: listOpenSalesOrders,
    getQueryKey: getSalesOrderQueryKey,
    getOrder: getSalesOrder,
  },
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
  if (source && permissions.includes(source.permission)) await prefetchRecords(source, scope);
  if (type === 'lot' && permissions.includes('stock.write')) await prefetchStock(siteId, signal);
  await prefetchCodes(siteId, type, signal);
  if (type === 'work_order' && permissions.includes('wo.complete')) await prefetchQueues(scope);
}

/** Updates the cache after a change to some records of one type. */
export async function prefetchChanges(type: ScanType, ids: string[], scope: PrefetchScope): Promise<void> {
  const { siteId, permissions, signal } = scope;
  const source = RECORD_SOURCES[type];
  if (!source?.getOrder || ids.length > MAX_SINGLE_ORDER_COUNT) return prefetchType(type, scope);

  for (const id of ids) {
    const startedAt = Date.now();
    const { data: order } = await source.getOrder({ path: { id }, signal });
    seedQuery(source.getQueryKey({ path: { id } }), order, startedAt);
  }
  const cachedIds = listCachedCodes(siteId, [type]).map(({ id }) => id);
  if (ids.some((id) => !cachedIds.includes(id))) await prefetchCodes(siteId, type, signal);
  if (type === 'work_order' && permissions.includes('wo.complete')) await prefetchQueues(scope);
}

/** Caches each page as it arrives, so that the screen stays responsive. */
async function prefetchRecords(source: RecordSource, { siteId, signal }: PrefetchScope): Promise<void> {
  const cachePage = async (cursor?: string) => {
    const startedAt = Date.now();
    const response = await source.list({ query: { site_id: siteId, limit: PAGE_SIZE, cursor }, signal });
    for (const record of response.data.data) {
      seedQuery(source.getQueryKey({ path: { id: record.id } }), record, startedAt);
    }
    return response;
  };
  await fetchAllPages(cachePage, source.getOrder && MAX_ORDER_PAGE_COUNT);
}

/** Caches every Shop Floor queue from one list of the site's unfinished operations. */
async function prefetchQueues({ siteId, userId, signal }: PrefetchScope): Promise<void> {
  const startedAt = Date.now();
  const pages = await fetchAllPages(
    (cursor) => listQueuedOperations({ query: { site_id: siteId, limit: PAGE_SIZE, cursor }, signal }),
    MAX_QUEUE_PAGE_COUNT,
  );
  const rows = pages.flatMap((page) => page.data);
  const workCentres = pages[0]?.work_centres ?? [];
  const seedQueue = (filter: QueueFilter, data: QueuedOperation[]) =>
    seedQuery(
      getQueueOptions(siteId, filter).queryKey,
      { pages: [{ data, next_cursor: null, work_centres: workCentres }], pageParams: [{}] },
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
