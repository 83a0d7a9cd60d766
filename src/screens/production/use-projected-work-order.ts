import { useQuery } from '@tanstack/react-query';

import { usePendingPostings } from '@/hooks/use-posting';
import { getWorkOrderOptions } from '@/services/generated/@tanstack/react-query.gen';
import { useWorkOrder } from '@/services/production';

import { projectWorkOrder } from './projection';

/** Returns a work order with the bookings that are still in the queue. */
export function useProjectedWorkOrder(id: string) {
  const bookings = usePendingPostings('operation_log', id, useWorkOrder(id).dataUpdatedAt);
  return useQuery({ ...getWorkOrderOptions({ path: { id } }), select: (order) => projectWorkOrder(order, bookings) });
}
