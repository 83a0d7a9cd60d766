import { admin, adminErrors } from './admin';
import { auth, authErrors } from './auth';
import { documents, documentsErrors } from './documents';
import { engineering, engineeringErrors } from './engineering';
import { finance, financeErrors } from './finance';
import { home, homeErrors } from './home';
import { imports, importsErrors } from './imports';
import { items, itemsErrors } from './items';
import { maintenance, maintenanceErrors } from './maintenance';
import { partners, partnersErrors } from './partners';
import { planning, planningErrors } from './planning';
import { production, productionErrors } from './production';
import { purchasing, purchasingErrors } from './purchasing';
import { quality, qualityErrors } from './quality';
import { reports, reportsErrors } from './reports';
import { sales, salesErrors } from './sales';
import { scan, scanErrors } from './scan';
import { stock, stockErrors } from './stock';
import { tasks, tasksErrors } from './tasks';
import { common, commonErrors, fieldErrors, states } from './common';

export const en = {
  admin,
  auth,
  documents,
  engineering,
  finance,
  home,
  imports,
  items,
  maintenance,
  partners,
  planning,
  production,
  purchasing,
  quality,
  reports,
  sales,
  scan,
  stock,
  tasks,
  common,
  fieldErrors,
  states,
  errors: {
    ...adminErrors,
    ...authErrors,
    ...documentsErrors,
    ...engineeringErrors,
    ...financeErrors,
    ...homeErrors,
    ...importsErrors,
    ...itemsErrors,
    ...maintenanceErrors,
    ...partnersErrors,
    ...planningErrors,
    ...productionErrors,
    ...purchasingErrors,
    ...qualityErrors,
    ...reportsErrors,
    ...salesErrors,
    ...scanErrors,
    ...stockErrors,
    ...tasksErrors,
    ...commonErrors,
  },
} as const;
