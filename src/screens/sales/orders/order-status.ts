import { t } from 'i18next';

import type { Tone } from '@/constants/colors';
import type { SalesOrderStatus, SalesOrderStatusFilter } from '@/services/generated';

const ORDER_TONES: Record<SalesOrderStatusFilter, Tone> = {
  open: 'slate',
  late: 'red',
  draft: 'slate',
  confirmed: 'blue',
  in_production: 'violet',
  ready: 'cyan',
  partially_shipped: 'amber',
  shipped: 'green',
  invoiced: 'green',
  cancelled: 'slate',
};

export const describeOrderStatus = (status: SalesOrderStatusFilter) => ({
  label: t(`sales.orders.statuses.${status}`),
  tone: ORDER_TONES[status],
});

export const isOpenOrder = (status: SalesOrderStatus): boolean =>
  ['confirmed', 'in_production', 'ready', 'partially_shipped'].includes(status);

export function listProgressSegments(progress: {
  qty_shipped: string;
  qty_reserved: string;
  qty_in_production: string;
}) {
  return [
    { name: 'shipped', value: progress.qty_shipped, tone: 'green' },
    { name: 'reserved', value: progress.qty_reserved, tone: 'blue' },
    { name: 'inProduction', value: progress.qty_in_production, tone: 'violet' },
  ] as const;
}
