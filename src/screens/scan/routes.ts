import type { ScreenTable } from '@/navigation/screen-table';

import { ScanScreen } from './scan-screen';
import { SyncQueueScreen } from './sync-queue-screen';

export type ScanRoutes = {
  Scan: undefined;
  SyncQueue: undefined;
};

export const scanScreens: ScreenTable<ScanRoutes> = {
  Scan: { getComponent: () => ScanScreen, hasTabBar: true },
  SyncQueue: { getComponent: () => SyncQueueScreen, hasTabBar: true },
};
