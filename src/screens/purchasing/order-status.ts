import { t } from 'i18next';

import type { Tone } from '@/constants/colors';
import { getSiteDate, getToday } from '@/lib/dates';
import { describeDueDate, formatDate } from '@/lib/format';
import type { PurchaseOrder, PurchaseOrderStatusFilter } from '@/services/generated';

const STATUS_TONES: Record<PurchaseOrderStatusFilter, Tone> = {
  open: 'blue',
  receivable: 'blue',
  late: 'red',
  due_today: 'cyan',
  draft: 'slate',
  sent: 'blue',
  partial: 'amber',
  received: 'green',
  cancelled: 'slate',
};

export const describeStatus = (status: PurchaseOrderStatusFilter): { label: string; tone: Tone } => ({
  label: t(`purchasing.statuses.${status}`),
  tone: STATUS_TONES[status],
});

export const isAwaitingGoods = ({ status }: PurchaseOrder): boolean => status === 'sent' || status === 'partial';

/** Returns when an order is expected, how late it is, or when a finished one was placed. */
export function describeOrderDate(order: PurchaseOrder): { text: string; isLate: boolean } {
  const date = order.next_expected_date;
  if (order.status === 'received' || order.status === 'cancelled') {
    const orderDate = formatDate(getSiteDate(order.sent_at ?? order.created_at));
    return { text: t('purchasing.orderedOn', { date: orderDate }), isLate: false };
  }
  if (isAwaitingGoods(order) && date < getToday()) return describeDueDate(date);
  const text =
    date === getToday() ? t('purchasing.expectedToday') : t('purchasing.expectedOn', { date: formatDate(date) });
  return { text, isLate: false };
}
