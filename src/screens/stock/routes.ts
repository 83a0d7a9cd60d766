import type { ScreenTable } from '@/navigation/screen-table';

import { CountScreen } from './count-screen';
import { LocationEditorScreen } from './location-editor-screen';
import { LocationScreen } from './location-screen';
import { LocationsScreen } from './locations-screen';
import { LotScreen } from './lot-screen';
import { MoveScreen } from './move-screen';
import { MovesScreen } from './moves-screen';
import { PostedCountScreen } from './posted-count-screen';
import { StockScreen } from './stock-screen';
import { TransferScreen } from './transfer-screen';

export type StockRoutes = {
  Stock: undefined;
  Locations: undefined;
  Location: { id: string };
  LocationEditor: { id?: string } | undefined;
  StockCount: { itemId?: string; locationId?: string; queuedEventId?: string } | undefined;
  StockMove: { itemId?: string; locationId?: string; lot?: string; queuedEventId?: string } | undefined;
  StockMoves: { itemId?: string; locationId?: string; lot?: string } | undefined;
  StockTransfer: { id: string };
  PostedCount: { id: string };
  Lot: { itemId: string; lot: string };
};

export const stockScreens: ScreenTable<StockRoutes> = {
  Stock: { getComponent: () => StockScreen, hasTabBar: true },
  Locations: { getComponent: () => LocationsScreen, hasTabBar: true },
  Location: { getComponent: () => LocationScreen },
  LocationEditor: { getComponent: () => LocationEditorScreen },
  StockCount: { getComponent: () => CountScreen },
  StockMove: { getComponent: () => MoveScreen },
  StockMoves: { getComponent: () => MovesScreen },
  StockTransfer: { getComponent: () => TransferScreen },
  PostedCount: { getComponent: () => PostedCountScreen },
  Lot: { getComponent: () => LotScreen },
};
