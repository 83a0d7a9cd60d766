import i18next from 'i18next';

import type { IconName } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import type { ImportError, ImportType, Permission } from '@/services/generated';
import { describeProblem } from '@/services/problem';

interface ImportKind {
  icon: IconName;
  read: Permission;
  write: Permission;
  /** The list that shows the imported records. */
  route: 'Partners' | 'Items' | 'WorkCentres' | 'Boms' | 'Stock' | 'SalesOrders';
}

export const IMPORT_TYPES: Record<ImportType, ImportKind> = {
  partners: { icon: RECORD_ICONS.partner, read: 'partner.read', write: 'partner.write', route: 'Partners' },
  items: { icon: RECORD_ICONS.item, read: 'item.read', write: 'item.write', route: 'Items' },
  work_centres: { icon: RECORD_ICONS.work_centre, read: 'wo.read', write: 'bom.write', route: 'WorkCentres' },
  bom_lines: { icon: RECORD_ICONS.bom, read: 'bom.read', write: 'bom.write', route: 'Boms' },
  bom_operations: { icon: RECORD_ICONS.work_order, read: 'bom.read', write: 'bom.write', route: 'Boms' },
  opening_stock: { icon: RECORD_ICONS.stock_count, read: 'stock.read', write: 'stock.write', route: 'Stock' },
  sales_order_lines: { icon: RECORD_ICONS.sales_order, read: 'so.read', write: 'so.write', route: 'SalesOrders' },
};

export const getFieldLabel = (name: string): string => i18next.t(`imports.fields.${name}`, { defaultValue: name });

/** An error of the whole file, such as a BOM cycle, has the code of the route that would refuse it. */
export function describeImportError({ code, detail, values }: ImportError): string {
  return (
    i18next.t(`imports.rowErrors.${code}`, { defaultValue: '', replace: values }) ||
    describeProblem({ title: '', status: 409, code, detail, values })
  );
}
