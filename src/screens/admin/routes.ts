import type { ScreenTable } from '@/navigation/screen-table';
import type { RecordType } from '@/services/generated';

import { AuditLogScreen } from './audit/audit-log-screen';
import { RecordHistoryScreen } from './audit/record-history-screen';
import { ApiKeyEditorScreen } from './integrations/api-key-editor-screen';
import { ApiKeysScreen } from './integrations/api-keys-screen';
import { IntegrationsScreen } from './integrations/integrations-screen';
import { WebhookEditorScreen } from './integrations/webhook-editor-screen';
import { WebhookScreen } from './integrations/webhook-screen';
import { WebhooksScreen } from './integrations/webhooks-screen';
import { ProfileScreen } from './profile/profile-screen';
import { CompanyEditorScreen } from './settings/company-editor-screen';
import { DepartmentsScreen } from './settings/departments-screen';
import { DocumentNumbersScreen } from './settings/document-numbers-screen';
import { ScrapReasonsScreen } from './settings/scrap-reasons-screen';
import { SettingsScreen } from './settings/settings-screen';
import { SiteEditorScreen } from './settings/site-editor-screen';
import { RoleEditorScreen } from './users/role-editor-screen';
import { RolesScreen } from './users/roles-screen';
import { UserEditorScreen } from './users/user-editor-screen';
import { UsersScreen } from './users/users-screen';

type EditorParams = { id?: string } | undefined;

export type AdminRoutes = {
  Users: undefined;
  UserEditor: EditorParams;
  Roles: undefined;
  RoleEditor: EditorParams;
  Settings: undefined;
  CompanyEditor: undefined;
  ScrapReasons: undefined;
  SiteEditor: EditorParams;
  Departments: undefined;
  DocumentNumbers: undefined;
  Profile: undefined;
  Integrations: undefined;
  Webhooks: undefined;
  Webhook: { id: string };
  WebhookEditor: EditorParams;
  ApiKeys: undefined;
  ApiKeyEditor: undefined;
  AuditLog: undefined;
  RecordHistory: { refType: RecordType; refId: string };
};

export const adminScreens: ScreenTable<AdminRoutes> = {
  Users: { getComponent: () => UsersScreen, hasTabBar: true },
  UserEditor: { getComponent: () => UserEditorScreen },
  Roles: { getComponent: () => RolesScreen, hasTabBar: true },
  RoleEditor: { getComponent: () => RoleEditorScreen },
  Settings: { getComponent: () => SettingsScreen, hasTabBar: true },
  CompanyEditor: { getComponent: () => CompanyEditorScreen },
  ScrapReasons: { getComponent: () => ScrapReasonsScreen },
  SiteEditor: { getComponent: () => SiteEditorScreen },
  Departments: { getComponent: () => DepartmentsScreen },
  DocumentNumbers: { getComponent: () => DocumentNumbersScreen },
  Profile: { getComponent: () => ProfileScreen },
  Integrations: { getComponent: () => IntegrationsScreen, hasTabBar: true },
  Webhooks: { getComponent: () => WebhooksScreen, hasTabBar: true },
  Webhook: { getComponent: () => WebhookScreen },
  WebhookEditor: { getComponent: () => WebhookEditorScreen },
  ApiKeys: { getComponent: () => ApiKeysScreen, hasTabBar: true },
  ApiKeyEditor: { getComponent: () => ApiKeyEditorScreen },
  AuditLog: { getComponent: () => AuditLogScreen, hasTabBar: true },
  RecordHistory: { getComponent: () => RecordHistoryScreen },
};
