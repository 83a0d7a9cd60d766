import { useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

import { useAllRows } from './all-pages';
import {
  createWorkOrder,
  type ListQueuedOperationsData,
  type ListWorkOrdersData,
  updateWorkOrder,
  type WorkOrderInput,
} from './generated';
import {
  getWorkOrderOptions,
  listOperationLogsInfiniteOptions,
  listQueuedOperationsInfiniteOptions,
  listWorkOrdersInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import { queryClient } from './query-cache';
import type { CommandOptions } from './use-command';

export function useWorkOrders(filter: ListWorkOrdersData['query']) {
  const site = useSite();
  return usePagedQuery(listWorkOrdersInfiniteOptions({ query: { site_id: site.id, ...filter } }));
}

export function useWorkOrder(id: string, options?: { refetchOnMount: 'always' }) {
  return useQuery({ ...getWorkOrderOptions({ path: { id } }), ...options });
}

export const getCachedWorkOrder = (id: string) =>
  queryClient.getQueryData(getWorkOrderOptions({ path: { id } }).queryKey);

export function saveWorkOrder(id: string | undefined, body: WorkOrderInput, options: CommandOptions) {
  return id ? updateWorkOrder({ path: { id }, body }) : createWorkOrder({ body, ...options });
}

export type QueueFilter = Pick<NonNullable<ListQueuedOperationsData['query']>, 'mine' | 'work_centre_id'>;

export const getQueueOptions = (siteId: string, filter: QueueFilter) =>
  listQueuedOperationsInfiniteOptions({ query: { site_id: siteId, ...filter } });

export const useQueuedOperations = (filter: QueueFilter) => usePagedQuery(getQueueOptions(useSite().id, filter));

/** Returns the work centres that came with the site's unfiltered queue. */
export const getCachedQueueWorkCentres = (siteId: string) =>
  queryClient.getQueryData(getQueueOptions(siteId, {}).queryKey)?.pages[0]?.work_centres;

export function useOperationLogs(workOrderId: string) {
  return usePagedQuery(listOperationLogsInfiniteOptions({ query: { wo_id: workOrderId } }));
}

/** Returns every log of a work order, or undefined until all are loaded. */
export const useAllOperationLogs = (workOrderId: string) => useAllRows(useOperationLogs(workOrderId));
