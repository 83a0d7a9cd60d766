import sortBy from 'lodash/sortBy';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import type { en } from '@/locales/en';
import type { RouteName, Routes } from '@/navigation/routes';
import type { Permission } from '@/services/generated';

/** The arguments of a navigation to a route that needs no parameters. */
type RouteLink = { [Name in RouteName]: undefined extends Routes[Name] ? [Name, Routes[Name]?] : never }[RouteName];

export interface WorkTile {
  /** Names the tile's text, and its count if WorkCounts has one. */
  name: keyof typeof en.home.tiles;
  icon: IconName;
  /** The tile shows for a role with this permission. */
  permission: Permission;
  /** A count above 0 means that something is wrong. */
  isAlarm?: boolean;
  link: RouteLink;
}

interface WorkArea {
  name: keyof typeof en.home.areas;
  tone: Tone;
  /** A role with any of these works in the area, and does not just read it. */
  writePermissions: Permission[];
  tiles: WorkTile[];
}

const WORK_AREAS: WorkArea[] = [
  {
    name: 'sell',
    tone: 'blue',
    writePermissions: ['quote.write', 'so.write'],
    tiles: [
      { name: 'open_quotes', icon: 'file-document-edit', permission: 'quote.read', link: ['Quotes'] },
      { name: 'open_sales_orders', icon: 'cart', permission: 'so.read', link: ['SalesOrders'] },
      { name: 'customers', icon: 'account-group', permission: 'quote.read', link: ['Partners', { kind: 'customer' }] },
    ],
  },
  {
    name: 'plan',
    tone: 'violet',
    writePermissions: ['mrp.write', 'bom.write'],
    tiles: [
      { name: 'open_suggestions', icon: 'lightbulb-on', permission: 'mrp.read', link: ['Mrp'] },
      { name: 'overloaded_days', icon: 'calendar-clock', permission: 'wo.write', link: ['Schedule'], isAlarm: true },
      { name: 'released_boms', icon: 'file-tree', permission: 'bom.read', link: ['Boms'] },
    ],
  },
  {
    name: 'buy',
    tone: 'cyan',
    writePermissions: ['po.write'],
    tiles: [
      { name: 'open_purchase_orders', icon: 'clipboard-text', permission: 'po.read', link: ['PurchaseOrders'] },
      { name: 'suppliers', icon: 'store', permission: 'po.write', link: ['Partners', { kind: 'supplier' }] },
    ],
  },
  {
    name: 'make',
    tone: 'amber',
    writePermissions: ['wo.write', 'wo.complete', 'maintenance.write'],
    tiles: [
      { name: 'late_work_orders', icon: 'hammer-wrench', permission: 'wo.read', link: ['WorkOrders'], isAlarm: true },
      { name: 'running_operations', icon: 'factory', permission: 'wo.complete', link: ['ShopFloor'] },
      {
        name: 'overdue_maintenance_jobs',
        icon: 'wrench',
        permission: 'maintenance.read',
        link: ['MaintenanceJobs'],
        isAlarm: true,
      },
    ],
  },
  {
    name: 'store',
    tone: 'green',
    writePermissions: ['stock.write', 'receipt.write', 'shipment.write'],
    tiles: [
      { name: 'low_stock_items', icon: 'archive', permission: 'stock.read', link: ['Stock'] },
      { name: 'due_receipts', icon: 'inbox-arrow-down', permission: 'receipt.write', link: ['ReceiveList'] },
      { name: 'ready_sales_orders', icon: 'truck', permission: 'shipment.write', link: ['DispatchList'] },
    ],
  },
  {
    name: 'check',
    tone: 'slate',
    writePermissions: ['quality.write'],
    tiles: [
      { name: 'pending_inspections', icon: 'clipboard-search', permission: 'quality.read', link: ['Inspections'] },
      { name: 'open_non_conformances', icon: 'alert-decagram', permission: 'quality.read', link: ['NonConformances'] },
    ],
  },
  {
    name: 'bill',
    tone: 'blue',
    writePermissions: ['invoice.write'],
    tiles: [
      {
        name: 'overdue_invoices',
        icon: RECORD_ICONS.invoice,
        permission: 'invoice.read',
        link: ['Finance'],
        isAlarm: true,
      },
      { name: 'payments', icon: 'cash-multiple', permission: 'invoice.read', link: ['Payments'] },
      { name: 'credit_notes', icon: RECORD_ICONS.credit_note, permission: 'invoice.read', link: ['CreditNotes'] },
    ],
  },
];

/** Returns the areas and tiles that a role can open. Those in which it works come first. */
export function listWorkAreas(can: (permission: Permission) => boolean): WorkArea[] {
  const areas = WORK_AREAS.map((area) => ({ ...area, tiles: area.tiles.filter(({ permission }) => can(permission)) }));
  return sortBy(
    areas.filter(({ tiles }) => tiles.length > 0),
    ({ writePermissions }) => !writePermissions.some(can),
  );
}
