import type { ScreenTable } from '@/navigation/screen-table';
import type { RecordType } from '@/services/generated';

export type AdminRoutes = {
  Users: undefined;
  Roles: undefined;
  Settings: undefined;
  Profile: undefined;
  Integrations: undefined;
  AuditLog: undefined;
  RecordHistory: { refType: RecordType; refId: string };
};

export const adminScreens: ScreenTable<AdminRoutes> = {};
