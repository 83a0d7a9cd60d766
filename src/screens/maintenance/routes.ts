import type { ScreenTable } from '@/navigation/screen-table';

import { AssetEditorScreen } from './asset-editor-screen';
import { AssetScreen } from './asset-screen';
import { AssetsScreen } from './assets-screen';
import { JobEditorScreen } from './job-editor-screen';
import { JobScreen } from './job-screen';
import { JobsScreen } from './jobs-screen';
import { PlanEditorScreen } from './plan-editor-screen';

export type MaintenanceRoutes = {
  Assets: undefined;
  Asset: { id: string };
  AssetEditor: { id: string } | undefined;
  MaintenancePlanEditor: { assetId: string; id?: string };
  MaintenanceJobs: { status?: 'overdue' } | undefined;
  MaintenanceJob: { id: string };
  MaintenanceJobEditor: { id?: string; assetId?: string } | undefined;
};

export const maintenanceScreens: ScreenTable<MaintenanceRoutes> = {
  Assets: { getComponent: () => AssetsScreen, hasTabBar: true },
  Asset: { getComponent: () => AssetScreen },
  AssetEditor: { getComponent: () => AssetEditorScreen },
  MaintenancePlanEditor: { getComponent: () => PlanEditorScreen },
  MaintenanceJobs: { getComponent: () => JobsScreen, hasTabBar: true },
  MaintenanceJob: { getComponent: () => JobScreen },
  MaintenanceJobEditor: { getComponent: () => JobEditorScreen },
};
