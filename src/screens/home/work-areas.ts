import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { en } from '@/locales/en';
import type { AppNavigation } from '@/navigation/hooks';
import type { Permission, WorkCounts } from '@/services/generated';

export interface WorkTile {
  /** The count on the tile, which also names its text. */
  name: keyof WorkCounts;
  icon: IconName;
  /** The tile shows for a role with this permission. */
  permission: Permission;
  /** A count above 0 means that something is wrong. */
  isAlarm?: boolean;
  open: (navigation: AppNavigation) => void;
}

interface WorkArea {
  name: keyof typeof en.home.areas;
  tone: Tone;
  tiles: WorkTile[];
}

export const WORK_AREAS: WorkArea[] = [
  {
    name: 'sell',
    tone: 'blue',
    tiles: [
      {
        name: 'open_quotes',
        icon: 'file-document-edit',
        permission: 'quote.read',
        open: (navigation) => navigation.navigate('Quotes'),
      },
      {
        name: 'open_sales_orders',
        icon: 'cart',
        permission: 'so.read',
        open: (navigation) => navigation.navigate('SalesOrders'),
      },
      {
        name: 'customers',
        icon: 'account-group',
        permission: 'quote.read',
        open: (navigation) => navigation.navigate('Partners', { kind: 'customer' }),
      },
    ],
  },
  {
    name: 'plan',
    tone: 'violet',
    tiles: [
      {
        name: 'open_suggestions',
        icon: 'lightbulb-on',
        permission: 'mrp.read',
        open: (navigation) => navigation.navigate('Mrp'),
      },
      {
        name: 'overloaded_days',
        icon: 'calendar-clock',
        permission: 'wo.write',
        isAlarm: true,
        open: (navigation) => navigation.navigate('Schedule'),
      },
      {
        name: 'released_boms',
        icon: 'file-tree',
        permission: 'bom.read',
        open: (navigation) => navigation.navigate('Boms'),
      },
    ],
  },
  {
    name: 'buy',
    tone: 'cyan',
    tiles: [
      {
        name: 'open_purchase_orders',
        icon: 'clipboard-text',
        permission: 'po.read',
        open: (navigation) => navigation.navigate('PurchaseOrders'),
      },
      {
        name: 'suppliers',
        icon: 'store',
        permission: 'po.write',
        open: (navigation) => navigation.navigate('Partners', { kind: 'supplier' }),
      },
    ],
  },
  {
    name: 'make',
    tone: 'amber',
    tiles: [
      {
        name: 'late_work_orders',
        icon: 'hammer-wrench',
        permission: 'wo.read',
        isAlarm: true,
        open: (navigation) => navigation.navigate('WorkOrders'),
      },
      {
        name: 'running_operations',
        icon: 'factory',
        permission: 'wo.complete',
        open: (navigation) => navigation.navigate('ShopFloor'),
      },
      {
        name: 'overdue_maintenance_jobs',
        icon: 'wrench',
        permission: 'maintenance.read',
        isAlarm: true,
        open: (navigation) => navigation.navigate('MaintenanceJobs'),
      },
    ],
  },
  {
    name: 'store',
    tone: 'green',
    tiles: [
      {
        name: 'low_stock_items',
        icon: 'archive',
        permission: 'stock.read',
        open: (navigation) => navigation.navigate('Stock'),
      },
      {
        name: 'due_receipts',
        icon: 'inbox-arrow-down',
        permission: 'receipt.write',
        open: (navigation) => navigation.navigate('ReceiveList'),
      },
      {
        name: 'ready_sales_orders',
        icon: 'truck',
        permission: 'shipment.write',
        open: (navigation) => navigation.navigate('DispatchList'),
      },
    ],
  },
  {
    name: 'check',
    tone: 'slate',
    tiles: [
      {
        name: 'pending_inspections',
        icon: 'clipboard-search',
        permission: 'quality.read',
        open: (navigation) => navigation.navigate('Inspections'),
      },
      {
        name: 'open_non_conformances',
        icon: 'alert-decagram',
        permission: 'quality.read',
        open: (navigation) => navigation.navigate('NonConformances'),
      },
    ],
  },
  {
    name: 'bill',
    tone: 'blue',
    tiles: [
      {
        name: 'overdue_invoices',
        icon: 'cash-multiple',
        permission: 'invoice.read',
        isAlarm: true,
        open: (navigation) => navigation.navigate('Finance'),
      },
    ],
  },
];
