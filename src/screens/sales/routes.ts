import type { ScreenTable } from '@/navigation/screen-table';

export type SalesRoutes = {
  Quotes: undefined;
  Quote: { id: string };
  SalesOrders: { status?: 'open' } | undefined;
  SalesOrder: { id: string };
  DispatchList: undefined;
  Dispatch: { salesOrderId: string; queuedEventId?: string };
  Shipment: { id: string };
};

export const salesScreens: ScreenTable<SalesRoutes> = {};
