import type { ScreenTable } from '@/navigation/screen-table';

export type ReportsRoutes = {
  Reports: undefined;
  Search: undefined;
};

export const reportsScreens: ScreenTable<ReportsRoutes> = {};
