import type { ScreenTable } from '@/navigation/screen-table';

import { OrderEditorScreen } from './orders/order-editor-screen';
import { OrderScreen } from './orders/order-screen';
import { OrdersScreen } from './orders/orders-screen';
import { ReceiptScreen } from './receiving/receipt-screen';
import { ReceiptsScreen } from './receiving/receipts-screen';
import { ReceiveListScreen } from './receiving/receive-list-screen';
import { ReceiveScreen } from './receiving/receive-screen';

export type PurchasingRoutes = {
  PurchaseOrders: undefined;
  PurchaseOrder: { id: string };
  PurchaseOrderEditor: { id?: string; supplierId?: string; itemId?: string } | undefined;
  ReceiveList: undefined;
  /** itemId, lot and qty are a label that was scanned to find the order. */
  Receive: { purchaseOrderId: string; queuedEventId?: string; itemId?: string; lot?: string; qty?: string };
  Receipts: undefined;
  Receipt: { id: string };
};

export const purchasingScreens: ScreenTable<PurchasingRoutes> = {
  PurchaseOrders: { getComponent: () => OrdersScreen, hasTabBar: true },
  PurchaseOrder: { getComponent: () => OrderScreen },
  PurchaseOrderEditor: { getComponent: () => OrderEditorScreen },
  ReceiveList: { getComponent: () => ReceiveListScreen, hasTabBar: true },
  Receive: { getComponent: () => ReceiveScreen },
  Receipts: { getComponent: () => ReceiptsScreen, hasTabBar: true },
  Receipt: { getComponent: () => ReceiptScreen },
};
