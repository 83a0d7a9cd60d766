import { useAppNavigation } from '@/navigation/hooks';
import type { RouteName } from '@/navigation/routes';
import type { Permission, RecordType } from '@/services/generated';

import { useCan } from './use-session';

/** Every user can open a detail that names no permission. */
const DETAILS = {
  asset: { route: 'Asset' },
  bom: { route: 'Bom', permission: 'bom.read' },
  credit_note: { route: 'CreditNote', permission: 'invoice.read' },
  document: { route: 'Document' },
  inspection: { route: 'Inspection', permission: 'quality.read' },
  invoice: { route: 'Invoice', permission: 'invoice.read' },
  item: { route: 'Item', permission: 'item.read' },
  location: { route: 'Location', permission: 'stock.read' },
  maintenance_job: { route: 'MaintenanceJob', permission: 'maintenance.read' },
  non_conformance: { route: 'NonConformance', permission: 'quality.read' },
  partner: { route: 'Partner', permission: 'partner.read' },
  payment: { route: 'Payment', permission: 'invoice.read' },
  purchase_order: { route: 'PurchaseOrder', permission: 'po.read' },
  quote: { route: 'Quote', permission: 'quote.read' },
  receipt: { route: 'Receipt', permission: 'po.read' },
  sales_order: { route: 'SalesOrder', permission: 'so.read' },
  shipment: { route: 'Shipment', permission: 'so.read' },
  stock_count: { route: 'PostedCount', permission: 'stock.read' },
  stock_transfer: { route: 'StockTransfer', permission: 'stock.read' },
  task: { route: 'Task' },
  work_centre: { route: 'WorkCentre', permission: 'wo.read' },
  work_order: { route: 'WorkOrder', permission: 'wo.read' },
} as const satisfies Partial<Record<RecordType, { route: RouteName; permission?: Permission }>>;

const hasDetail = (type: string): type is keyof typeof DETAILS => type in DETAILS;

/** Returns the onPress that opens a record, or undefined without an id, a detail screen or the permission to read it. */
export type LinkToRecord = (type: string, id: string | undefined) => (() => void) | undefined;

export function useLinkToRecord(): LinkToRecord {
  const navigation = useAppNavigation();
  const can = useCan();
  return (type, id) => {
    if (!id || !hasDetail(type)) return undefined;
    const detail = DETAILS[type];
    if ('permission' in detail && !can(detail.permission)) return undefined;
    return () => navigation.push(detail.route, { id });
  };
}
