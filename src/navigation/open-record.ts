import type { RecordType } from '@/services/generated';

import type { AppNavigation } from './hooks';

const DETAIL_ROUTES = {
  asset: 'Asset',
  bom: 'Bom',
  credit_note: 'CreditNote',
  document: 'Document',
  inspection: 'Inspection',
  invoice: 'Invoice',
  item: 'Item',
  location: 'Location',
  maintenance_job: 'MaintenanceJob',
  non_conformance: 'NonConformance',
  partner: 'Partner',
  payment: 'Payment',
  purchase_order: 'PurchaseOrder',
  quote: 'Quote',
  receipt: 'Receipt',
  sales_order: 'SalesOrder',
  shipment: 'Shipment',
  stock_count: 'PostedCount',
  stock_transfer: 'StockTransfer',
  task: 'Task',
  work_centre: 'WorkCentre',
  work_order: 'WorkOrder',
} as const satisfies Partial<Record<RecordType, string>>;

const hasDetailRoute = (type: string): type is keyof typeof DETAIL_ROUTES => type in DETAIL_ROUTES;

/** Returns the onPress that opens a record, or undefined if its type has no detail screen. */
export function linkToRecord(navigation: AppNavigation, type: string, id: string): (() => void) | undefined {
  return hasDetailRoute(type) ? () => navigation.push(DETAIL_ROUTES[type], { id }) : undefined;
}
