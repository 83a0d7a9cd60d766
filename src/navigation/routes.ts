import { type AdminRoutes, adminScreens } from '@/screens/admin/routes';
import { type DocumentsRoutes, documentsScreens } from '@/screens/documents/routes';
import { type EngineeringRoutes, engineeringScreens } from '@/screens/engineering/routes';
import { type FinanceRoutes, financeScreens } from '@/screens/finance/routes';
import { type HomeRoutes, homeScreens } from '@/screens/home/routes';
import { type ImportsRoutes, importsScreens } from '@/screens/imports/routes';
import { type ItemsRoutes, itemsScreens } from '@/screens/items/routes';
import { type MaintenanceRoutes, maintenanceScreens } from '@/screens/maintenance/routes';
import { type PartnersRoutes, partnersScreens } from '@/screens/partners/routes';
import { type PlanningRoutes, planningScreens } from '@/screens/planning/routes';
import { type ProductionRoutes, productionScreens } from '@/screens/production/routes';
import { type PurchasingRoutes, purchasingScreens } from '@/screens/purchasing/routes';
import { type QualityRoutes, qualityScreens } from '@/screens/quality/routes';
import { type ReportsRoutes, reportsScreens } from '@/screens/reports/routes';
import { type SalesRoutes, salesScreens } from '@/screens/sales/routes';
import { type ScanRoutes, scanScreens } from '@/screens/scan/routes';
import { type StockRoutes, stockScreens } from '@/screens/stock/routes';
import { type TasksRoutes, tasksScreens } from '@/screens/tasks/routes';

import type { ScreenEntry } from './screen-table';

/** Every signed-in route with its parameters, which are strings so that each route is also a link. */
export type Routes = AdminRoutes &
  DocumentsRoutes &
  EngineeringRoutes &
  FinanceRoutes &
  HomeRoutes &
  ImportsRoutes &
  ItemsRoutes &
  MaintenanceRoutes &
  PartnersRoutes &
  PlanningRoutes &
  ProductionRoutes &
  PurchasingRoutes &
  QualityRoutes &
  ReportsRoutes &
  SalesRoutes &
  ScanRoutes &
  StockRoutes &
  TasksRoutes;

export type RouteName = keyof Routes;

export const screens = Object.entries({
  ...adminScreens,
  ...documentsScreens,
  ...engineeringScreens,
  ...financeScreens,
  ...homeScreens,
  ...importsScreens,
  ...itemsScreens,
  ...maintenanceScreens,
  ...partnersScreens,
  ...planningScreens,
  ...productionScreens,
  ...purchasingScreens,
  ...qualityScreens,
  ...reportsScreens,
  ...salesScreens,
  ...scanScreens,
  ...stockScreens,
  ...tasksScreens,
}) as [RouteName, ScreenEntry][];
