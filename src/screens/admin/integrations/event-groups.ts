import type { EventName, RecordType } from '@/services/generated';
import { zEventName } from '@/services/generated/zod.gen';

export const EVENT_GROUPS = [
  { group: 'sales', recordTypes: ['quote', 'sales_order', 'shipment'] },
  { group: 'purchasing', recordTypes: ['purchase_order', 'receipt'] },
  { group: 'stock', recordTypes: ['stock_transfer', 'stock_count'] },
  { group: 'production', recordTypes: ['bom', 'work_order'] },
  { group: 'quality', recordTypes: ['inspection', 'non_conformance'] },
  { group: 'maintenance', recordTypes: ['asset', 'maintenance_job'] },
  { group: 'finance', recordTypes: ['invoice', 'credit_note', 'payment'] },
  { group: 'records', recordTypes: ['item', 'partner', 'document'] },
] as const;

export const listEvents = (recordTypes: readonly RecordType[]): EventName[] =>
  zEventName.options.filter((name) => recordTypes.some((type) => name.startsWith(`${type}.`)));
