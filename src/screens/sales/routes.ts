import type { ScreenTable } from '@/navigation/screen-table';
import type { SalesOrderStatusFilter } from '@/services/generated';

import { DispatchListScreen } from './dispatch/dispatch-list-screen';
import { DispatchScreen } from './dispatch/dispatch-screen';
import { ShipmentScreen } from './dispatch/shipment-screen';
import { OrderEditorScreen } from './orders/order-editor-screen';
import { OrderScreen } from './orders/order-screen';
import { OrdersScreen } from './orders/orders-screen';
import { QuoteEditorScreen } from './quotes/quote-editor-screen';
import { QuoteScreen } from './quotes/quote-screen';
import { QuotesScreen } from './quotes/quotes-screen';

export type SalesRoutes = {
  Quotes: { customerId?: string } | undefined;
  /** sheet opens with the screen. */
  Quote: { id: string; sheet?: 'send' | 'accept' };
  QuoteEditor: { id?: string; customerId?: string } | undefined;
  SalesOrders: { status?: SalesOrderStatusFilter; customerId?: string } | undefined;
  SalesOrder: { id: string };
  SalesOrderEditor: { id?: string; customerId?: string } | undefined;
  DispatchList: undefined;
  Dispatch: { salesOrderId: string; queuedEventId?: string };
  Shipment: { id: string };
};

export const salesScreens: ScreenTable<SalesRoutes> = {
  Quotes: { getComponent: () => QuotesScreen, hasTabBar: true },
  Quote: { getComponent: () => QuoteScreen },
  QuoteEditor: { getComponent: () => QuoteEditorScreen },
  SalesOrders: { getComponent: () => OrdersScreen, hasTabBar: true },
  SalesOrder: { getComponent: () => OrderScreen },
  SalesOrderEditor: { getComponent: () => OrderEditorScreen },
  DispatchList: { getComponent: () => DispatchListScreen, hasTabBar: true },
  Dispatch: { getComponent: () => DispatchScreen },
  Shipment: { getComponent: () => ShipmentScreen },
};
