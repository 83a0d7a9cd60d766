import type { ScreenTable } from '@/navigation/screen-table';

export type ProductionRoutes = {
  WorkOrders: { status?: 'open' | 'late' } | undefined;
  WorkOrder: { id: string };
  ShopFloor: undefined;
  Operation: { workOrderId: string; seq?: string; queuedEventId?: string };
};

export const productionScreens: ScreenTable<ProductionRoutes> = {};
