import type { ScreenTable } from '@/navigation/screen-table';
import type { ItemStatusFilter } from '@/services/generated';

import { ItemEditorScreen } from './item-editor-screen';
import { ItemScreen } from './item-screen';
import { ItemsScreen } from './items-screen';

export type ItemsRoutes = {
  Items: { status?: ItemStatusFilter } | undefined;
  Item: { id: string };
  ItemEditor: { id?: string; barcode?: string } | undefined;
};

export const itemsScreens: ScreenTable<ItemsRoutes> = {
  Items: { getComponent: () => ItemsScreen, hasTabBar: true },
  Item: { getComponent: () => ItemScreen },
  ItemEditor: { getComponent: () => ItemEditorScreen },
};
