import { t } from 'i18next';

import { joinParts } from '@/lib/format';
import type { Permission } from '@/services/generated';
import { zPermission } from '@/services/generated/zod.gen';

export const PERMISSION_GROUPS = {
  records: ['item.read', 'item.write', 'partner.read', 'partner.write', 'document.write'],
  sales: ['quote.read', 'quote.write', 'so.read', 'so.write', 'shipment.write'],
  purchasing: ['po.read', 'po.write', 'receipt.write'],
  stock: ['stock.read', 'stock.write', 'stock.reverse', 'location.write'],
  production: ['bom.read', 'bom.write', 'wo.read', 'wo.write', 'wo.complete', 'mrp.read', 'mrp.write'],
  quality: ['quality.read', 'quality.write'],
  maintenance: ['maintenance.read', 'maintenance.write'],
  finance: ['cost.read', 'invoice.read', 'invoice.write', 'report.read'],
  administration: ['user.manage', 'settings.manage', 'integration.manage', 'audit.read'],
} as const satisfies Record<string, Permission[]>;

export const PERMISSION_GROUP_NAMES = Object.keys(PERMISSION_GROUPS) as (keyof typeof PERMISSION_GROUPS)[];

/** The permissions without which a permission's screens cannot be reached or filled in. */
const PREREQUISITES: Partial<Record<Permission, Permission[]>> = {
  'item.write': ['item.read'],
  'partner.write': ['partner.read'],
  'quote.write': ['quote.read', 'item.read', 'partner.read'],
  'so.write': ['so.read', 'item.read', 'partner.read'],
  'shipment.write': ['so.read', 'stock.read'],
  'po.write': ['po.read', 'item.read', 'partner.read'],
  'receipt.write': ['po.read', 'stock.read'],
  'stock.write': ['stock.read', 'item.read'],
  'stock.reverse': ['stock.read'],
  'location.write': ['stock.read'],
  'bom.write': ['bom.read', 'item.read'],
  'wo.write': ['wo.read', 'item.read'],
  'wo.complete': ['wo.read'],
  'mrp.write': ['mrp.read'],
  'quality.write': ['quality.read'],
  'maintenance.write': ['maintenance.read'],
  'invoice.write': ['invoice.read', 'so.read', 'partner.read'],
};

/** Switches a permission on with its prerequisites, or off with the permissions that need it. */
export function togglePermission(selected: Permission[], toggled: Permission): Permission[] {
  const next = selected.includes(toggled)
    ? selected.filter((permission) => permission !== toggled && !PREREQUISITES[permission]?.includes(toggled))
    : [...selected, toggled, ...(PREREQUISITES[toggled] ?? [])];
  return zPermission.options.filter((permission) => next.includes(permission));
}

/** Names the first thing that a role can change, and counts the others. */
export function describePermissions(permissions: Permission[]): string {
  if (permissions.length === zPermission.options.length) return t('admin.roles.everything');
  // Nearly every role can change some shared records, so those permissions come last.
  const { records, ...specificGroups } = PERMISSION_GROUPS;
  const writePermissions = [...Object.values(specificGroups).flat(), ...records].filter(
    (permission) => permissions.includes(permission) && !permission.endsWith('.read'),
  );
  if (writePermissions.length === 0) return t(permissions.length > 0 ? 'admin.roles.viewOnly' : 'admin.roles.nothing');
  const [first, ...others] = writePermissions.map((permission) => t(`admin.permissions.${permission}`));
  return joinParts(first, others.length > 0 && t('admin.roles.moreCount', { count: others.length }));
}
