import type { ScreenTable } from '@/navigation/screen-table';

export type ScanRoutes = {
  Scan: undefined;
  SyncQueue: undefined;
};

export const scanScreens: ScreenTable<ScanRoutes> = {};
