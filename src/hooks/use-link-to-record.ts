import { useAppNavigation } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import type { Permission, RecordType } from '@/services/generated';

import { useCan } from './use-session';

/** Every user can open a type that is not listed. */
const READ_PERMISSIONS: Partial<Record<string, Permission>> = {
  bom: 'bom.read',
  credit_note: 'invoice.read',
  inspection: 'quality.read',
  invoice: 'invoice.read',
  item: 'item.read',
  location: 'stock.read',
  maintenance_job: 'maintenance.read',
  non_conformance: 'quality.read',
  partner: 'partner.read',
  payment: 'invoice.read',
  purchase_order: 'po.read',
  quote: 'quote.read',
  receipt: 'po.read',
  sales_order: 'so.read',
  shipment: 'so.read',
  stock_count: 'stock.read',
  stock_transfer: 'stock.read',
  work_centre: 'wo.read',
  work_order: 'wo.read',
} satisfies Partial<Record<RecordType, Permission>>;

/** Returns the onPress that opens a record, or undefined without an id, a detail screen or the permission to read it. */
export type LinkToRecord = (type: string, id: string | undefined) => (() => void) | undefined;

export function useLinkToRecord(): LinkToRecord {
  const navigation = useAppNavigation();
  const can = useCan();
  return (type, id) => {
    const permission = READ_PERMISSIONS[type];
    return id && (!permission || can(permission)) ? linkToRecord(navigation, type, id) : undefined;
  };
}
