import { useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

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
import type { CommandOptions } from './use-command';

export function useWorkOrders(filter: ListWorkOrdersData['query']) {
  const site = useSite();
  return usePagedQuery(listWorkOrdersInfiniteOptions({ query: { site_id: site.id, ...filter } }));
}

export function useWorkOrder(id: string, options?: { refetchOnMount: 'always' }) {
  return useQuery({ ...getWorkOrderOptions({ path: { id } }), ...options });
}

export function saveWorkOrder(id: string | undefined, body: WorkOrderInput, options: CommandOptions) {
  return id ? updateWorkOrder({ path: { id }, body }) : createWorkOrder({ body, ...options });
}

export function useQueuedOperations(filter: ListQueuedOperationsData['query']) {
  const site = useSite();
  return usePagedQuery(listQueuedOperationsInfiniteOptions({ query: { site_id: site.id, ...filter } }));
}

export function useOperationLogs(workOrderId: string) {
  return usePagedQuery(listOperationLogsInfiniteOptions({ query: { wo_id: workOrderId } }));
}
