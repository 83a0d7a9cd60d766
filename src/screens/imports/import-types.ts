import i18next from 'i18next';

import type { IconName } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import type { ImportError, ImportType, Permission } from '@/services/generated';
import { describeProblem } from '@/services/problem';

export const IMPORT_TYPES: Record<ImportType, { icon: IconName; read: Permission; write: Permission }> = {
  partners: { icon: RECORD_ICONS.partner, read: 'partner.read', write: 'partner.write' },
  items: { icon: RECORD_ICONS.item, read: 'item.read', write: 'item.write' },
  work_centres: { icon: RECORD_ICONS.work_centre, read: 'wo.read', write: 'bom.write' },
  bom_lines: { icon: RECORD_ICONS.bom, read: 'bom.read', write: 'bom.write' },
  bom_operations: { icon: RECORD_ICONS.work_order, read: 'bom.read', write: 'bom.write' },
  opening_stock: { icon: RECORD_ICONS.stock_count, read: 'stock.read', write: 'stock.write' },
  sales_order_lines: { icon: RECORD_ICONS.sales_order, read: 'so.read', write: 'so.write' },
};

export const getFieldLabel = (name: string): string => i18next.t(`imports.fields.${name}`, { defaultValue: name });

/** An error of the whole file, such as a BOM cycle, has the code of the route that would refuse it. */
export function describeImportError({ code, detail, values }: ImportError): string {
  return (
    i18next.t(`imports.rowErrors.${code}`, { defaultValue: '', replace: values }) ||
    describeProblem({ title: '', status: 409, code, detail, values })
  );
}
