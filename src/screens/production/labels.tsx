import Big from 'big.js';
import { t } from 'i18next';

import { Pill, ProgressBar } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { formatQty } from '@/lib/format';
import type { OperationStatus, WorkOrder, WorkOrderOperation, WorkOrderStatus } from '@/services/generated';

const ORDER_STATUS_TONES: Record<WorkOrderStatus, Tone> = {
  planned: 'slate',
  released: 'blue',
  in_progress: 'violet',
  paused: 'amber',
  completed: 'green',
  closed: 'green',
  cancelled: 'slate',
};

export const OPERATION_STATUS_TONES: Record<OperationStatus, Tone> = {
  waiting: 'slate',
  running: 'green',
  paused: 'amber',
  done: 'green',
};

const OPERATION_STATUS_ICONS = {
  waiting: undefined,
  running: 'circle-medium',
  paused: 'pause',
  done: 'check',
} as const;

type Quantities = Pick<WorkOrder, 'good_qty' | 'scrap_qty'>;

/** Returns "14 good, 1 scrap", without a quantity that is 0. */
export function describeQuantities({
  good_qty: goodQty = '0',
  scrap_qty: scrapQty = '0',
}: Partial<Quantities>): string {
  const parts = [
    Big(goodQty).gt(0) && t('production.bookings.good', { qty: formatQty(goodQty) }),
    Big(scrapQty).gt(0) && t('production.bookings.scrap', { qty: formatQty(scrapQty) }),
  ];
  return parts.filter(Boolean).join(', ');
}

export const getOperationName = ({ seq, name }: Pick<WorkOrderOperation, 'seq' | 'name'>): string =>
  name || t('production.operation.unnamed', { seq });

export const getWorkCentreName = (operation: WorkOrderOperation): string =>
  operation.work_centre_name ?? t('production.operation.noWorkCentre');

export function OrderStatusPill({ status }: { status: WorkOrderStatus }) {
  return <Pill tone={ORDER_STATUS_TONES[status]} label={t(`production.order.statuses.${status}`)} />;
}

export function OperationStatusPill({ status }: { status: OperationStatus }) {
  return (
    <Pill
      tone={OPERATION_STATUS_TONES[status]}
      icon={OPERATION_STATUS_ICONS[status]}
      label={t(`production.operation.statuses.${status}`)}
    />
  );
}

export function LatePill({ dayCount }: { dayCount: number }) {
  return dayCount > 0 ? <Pill tone="red" label={t('common.daysLate', { count: dayCount })} /> : null;
}

/** The good and scrap quantities of an order or an operation. */
export function BookedBar({ booked, total }: { booked: Quantities; total: string }) {
  return (
    <ProgressBar
      total={total}
      segments={[
        { value: booked.good_qty, tone: 'green' },
        { value: booked.scrap_qty, tone: 'red' },
      ]}
    />
  );
}
