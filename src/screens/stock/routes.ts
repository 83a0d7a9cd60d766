import type { ScreenTable } from '@/navigation/screen-table';

export type StockRoutes = {
  Stock: undefined;
  Locations: undefined;
  Location: { id: string };
  StockCount: { itemId?: string; locationId?: string; queuedEventId?: string } | undefined;
  StockMove: { itemId?: string; locationId?: string; lot?: string; queuedEventId?: string } | undefined;
  Lot: { itemId: string; lot: string };
};

export const stockScreens: ScreenTable<StockRoutes> = {};
