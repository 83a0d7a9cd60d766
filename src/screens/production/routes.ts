import type { ScreenTable } from '@/navigation/screen-table';

import { BookingsScreen } from './bookings-screen';
import { MaterialsScreen } from './materials-screen';
import { OperationScreen } from './shop-floor/operation-screen';
import { ShopFloorScreen } from './shop-floor/shop-floor-screen';
import { WorkOrderEditorScreen } from './work-order-editor-screen';
import { WorkOrderScreen } from './work-order-screen';
import { WorkOrdersScreen } from './work-orders-screen';

export type ProductionRoutes = {
  WorkOrders: { status?: 'open' | 'late' } | undefined;
  WorkOrder: { id: string };
  WorkOrderEditor: { id?: string; itemId?: string } | undefined;
  WorkOrderMaterials: { id: string; direction: 'issue' | 'return' };
  WorkOrderBookings: { id: string };
  ShopFloor: { workCentreId?: string } | undefined;
  /** Without seq it opens the operation that is being worked on, or the next one. */
  Operation: { workOrderId: string; seq?: string; queuedEventId?: string };
};

export const productionScreens: ScreenTable<ProductionRoutes> = {
  WorkOrders: { getComponent: () => WorkOrdersScreen, hasTabBar: true },
  WorkOrder: { getComponent: () => WorkOrderScreen },
  WorkOrderEditor: { getComponent: () => WorkOrderEditorScreen },
  WorkOrderMaterials: { getComponent: () => MaterialsScreen },
  WorkOrderBookings: { getComponent: () => BookingsScreen },
  ShopFloor: { getComponent: () => ShopFloorScreen, hasTabBar: true },
  Operation: { getComponent: () => OperationScreen },
};
