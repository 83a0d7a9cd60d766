import type { ScreenTable } from '@/navigation/screen-table';

import { MoreScreen } from './more-screen';

export type HomeRoutes = {
  Home: undefined;
  Work: undefined;
  More: undefined;
};

export const homeScreens: ScreenTable<HomeRoutes> = {
  Home: { getComponent: () => MoreScreen, hasTabBar: true },
  Work: { getComponent: () => MoreScreen, hasTabBar: true },
  More: { getComponent: () => MoreScreen, hasTabBar: true },
};
