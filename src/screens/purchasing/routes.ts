import type { ScreenTable } from '@/navigation/screen-table';

export type PurchasingRoutes = {
  PurchaseOrders: undefined;
  PurchaseOrder: { id: string };
  ReceiveList: undefined;
  Receive: { purchaseOrderId: string; queuedEventId?: string };
  Receipt: { id: string };
};

export const purchasingScreens: ScreenTable<PurchasingRoutes> = {};
