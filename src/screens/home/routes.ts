import type { ScreenTable } from '@/navigation/screen-table';

import { HomeScreen } from './home-screen';
import { MoreScreen } from './more-screen';
import { WorkScreen } from './work-screen';

export type HomeRoutes = {
  Home: undefined;
  Work: undefined;
  More: undefined;
};

export const homeScreens: ScreenTable<HomeRoutes> = {
  Home: { getComponent: () => HomeScreen, hasTabBar: true },
  Work: { getComponent: () => WorkScreen, hasTabBar: true },
  More: { getComponent: () => MoreScreen, hasTabBar: true },
};
