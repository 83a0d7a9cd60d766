import type { ScreenTable } from '@/navigation/screen-table';
import type { ReportName } from '@/services/generated';

import { ReportScreen } from './report-screen';
import { ReportsScreen } from './reports-screen';
import { SearchScreen } from './search-screen';

export type ReportsRoutes = {
  Reports: undefined;
  Report: { name: ReportName };
  Search: undefined;
};

export const reportsScreens: ScreenTable<ReportsRoutes> = {
  Reports: { getComponent: () => ReportsScreen, hasTabBar: true },
  Report: { getComponent: () => ReportScreen, hasTabBar: true },
  Search: { getComponent: () => SearchScreen, hasTabBar: true },
};
