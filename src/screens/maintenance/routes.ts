import type { ScreenTable } from '@/navigation/screen-table';

export type MaintenanceRoutes = {
  Assets: undefined;
  Asset: { id: string };
  MaintenanceJobs: { status?: 'overdue' } | undefined;
  MaintenanceJob: { id: string };
};

export const maintenanceScreens: ScreenTable<MaintenanceRoutes> = {};
