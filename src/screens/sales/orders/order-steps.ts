import Big from 'big.js';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/action-menu';
import { RECORD_ICONS } from '@/constants/icons';
import { formatQty } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import { useAppNavigation } from '@/navigation/hooks';
import { useInvoiceCreation } from '@/screens/finance/use-invoice-creation';
import {
  confirmSalesOrder,
  createShortageWorkOrders,
  reserveSalesOrder,
  type SalesOrder,
  type SalesOrderAction,
  type ShortageWorkOrders,
} from '@/services/generated';
import { useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

export interface OrderStep extends MenuAction {
  isPending?: boolean;
}

/** Returns the allowed steps that move an order forward, the most useful first. */
export function useOrderSteps(order: SalesOrder): OrderStep[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const path = { id: order.id };
  const confirmation = useCommand((_: void, options) => confirmSalesOrder({ path, ...options }));
  const reservation = useCommand((_: void, options) => reserveSalesOrder({ path, ...options }), {
    onSuccess: ({ lines }) => {
      const isShort = lines.some((line) => !line.is_service && Big(line.qty_reserved).lt(line.qty_open));
      showToast({ message: t(isShort ? 'sales.orders.reservedPart' : 'sales.orders.reservedAll') });
    },
  });
  const announceWorkOrders = ({ work_orders: created, items_without_bom: toBuy }: ShortageWorkOrders) => {
    const sentences = [
      t('sales.orders.workOrdersCreated', { count: created.length }),
      toBuy.length > 0 && t('sales.orders.itemsToBuy', { items: toBuy.map(({ label }) => label).join(', ') }),
    ];
    showToast({ message: compact(sentences).join(' ') });
  };
  const planning = useCommand((_: void, options) => createShortageWorkOrders({ path, ...options }), {
    onSuccess: announceWorkOrders,
  });
  const invoicing = useInvoiceCreation();

  const reservedQty = sumDecimals(order.lines.map((line) => line.qty_reserved));
  const hasReservation = reservedQty.gt(0);
  const steps = {
    confirm: {
      icon: 'check',
      label: t('sales.orders.confirm'),
      onPress: confirmation.run,
      isPending: confirmation.isPending,
    },
    reserve: {
      icon: 'archive-lock',
      label: t('sales.orders.reserve'),
      onPress: reservation.run,
      isPending: reservation.isPending,
    },
    create_work_orders: {
      icon: RECORD_ICONS.work_order,
      label: t('sales.orders.createWorkOrders'),
      onPress: planning.run,
      isPending: planning.isPending,
    },
    invoice: {
      icon: RECORD_ICONS.invoice,
      label: t('sales.orders.invoice'),
      onPress: () => invoicing.run(order),
      isPending: invoicing.isPending,
    },
    dispatch: {
      icon: RECORD_ICONS.shipment,
      label: hasReservation
        ? t('sales.orders.dispatchReserved', { qty: formatQty(reservedQty) })
        : t('sales.orders.dispatch'),
      onPress: () => navigation.navigate('Dispatch', { salesOrderId: order.id }),
    },
  } satisfies Partial<Record<SalesOrderAction, OrderStep>>;

  const lastSteps = hasReservation ? (['dispatch', 'invoice'] as const) : (['invoice', 'dispatch'] as const);
  return (['confirm', 'reserve', 'create_work_orders', ...lastSteps] as const)
    .filter((action) => order.allowed_actions.includes(action))
    .map((action) => steps[action]);
}
