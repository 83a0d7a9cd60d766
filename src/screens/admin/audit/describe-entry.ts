import i18next, { t } from 'i18next';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';

import { addDays } from '@/lib/dates';
import { formatDate, formatDateTime, formatNumber, formatPercent, formatPrice, joinParts } from '@/lib/format';
import type { AuditChange, AuditEntry, AuditValueKind } from '@/services/generated';

/** One line of an entry, such as "Quantity 10 → 12". */
export interface ChangeLine {
  label: string;
  from?: string;
  to?: string;
}

/** These come first, in this order. The others follow by label. */
const LEADING_COLUMNS = ['status', 'event', 'qty', 'good_qty', 'scrap_qty', 'counted_qty', 'amount', 'price', 'total'];
const ENUM_COLUMNS = ['status', 'type', 'kind', 'disposition', 'event', 'reason'];
/** Any Sunday: adding a weekday's number to it gives a date on that weekday. */
const REFERENCE_SUNDAY = '2023-01-01';
const MONEY_COLUMN = /^(price|total|amount|cost|value|hourly_rate|valuation_variance)$|_(amount|cost|value)$/;

const translateKey = (key: string, fallback: string): string => i18next.t(key, { defaultValue: fallback });
const formatIdentifier = (identifier: string): string =>
  upperFirst(identifier.replace(/_ids?$/, '').replaceAll('_', ' '));

export const ACTION_APPEARANCES = {
  create: { icon: 'plus', tone: 'green' },
  update: { icon: 'pencil', tone: 'blue' },
  delete: { icon: 'delete', tone: 'red' },
} as const;

export const describeRecord = (entry: AuditEntry): string =>
  entry.record_label || t(`common.recordTypes.${entry.record_type}`);

export const describeAuthor = (entry: AuditEntry): string => entry.user_name ?? t('admin.audit.system');

/** Returns "Quote changed" for a record, or "Line changed: Hex bolt" for a part of one. */
export function describeAction(entry: AuditEntry): string {
  if (!entry.is_part)
    return t(`admin.audit.actions.${entry.action}`, { record: t(`common.recordTypes.${entry.record_type}`) });
  const part = translateKey(`admin.audit.parts.${entry.table}`, t('admin.audit.line'));
  const action = t(`admin.audit.partActions.${entry.action}`, { part });
  return entry.part_label ? `${action}: ${entry.part_label}` : action;
}

export function listChangeLines(entry: AuditEntry): ChangeLine[] {
  const changes = Object.entries(entry.diff)
    // The entry's heading already shows the record's or the line's name.
    .filter(
      ([, { from, to }]) =>
        entry.action === 'update' || (to ?? from) !== (entry.is_part ? entry.part_label : entry.record_label),
    )
    .map(([column, change]) => ({
      column,
      change,
      label: translateKey(`admin.audit.fields.${column}`, formatIdentifier(column)),
    }));
  const getRank = ({ column }: { column: string }) =>
    LEADING_COLUMNS.includes(column) ? LEADING_COLUMNS.indexOf(column) : Infinity;
  return sortBy(changes, getRank, 'label').map(({ column, change, label }) => ({
    label,
    ...describeChange(column, change, entry.action === 'update'),
  }));
}

function describeChange(column: string, { kind, from, to }: AuditChange, isUpdate: boolean): Omit<ChangeLine, 'label'> {
  if (kind === 'secret') return { to: t('admin.audit.secretChanged') };
  if (kind === 'list') {
    const [before, after] = [from?.split('\n') ?? [], to?.split('\n') ?? []];
    const formatElements = (elements: string[]) =>
      elements.map((element) => formatElement(column, element)).join(', ') || undefined;
    if (!isUpdate) return { to: formatElements(to ? after : before) };
    const [added, removed] = [formatElements(difference(after, before)), formatElements(difference(before, after))];
    const parts = joinParts(
      added && t('admin.audit.added', { list: added }),
      removed && t('admin.audit.removed', { list: removed }),
    );
    return { to: parts || t('admin.audit.reordered') };
  }
  const format = (value: string | undefined) =>
    value === undefined ? t('common.none') : formatValue(column, kind, value);
  return isUpdate ? { from: format(from), to: format(to) } : { to: format(to ?? from) };
}

function formatElement(column: string, element: string): string {
  if (column === 'permissions') return translateKey(`admin.permissions.${element}`, element);
  if (column === 'working_weekdays')
    return formatDate(addDays(REFERENCE_SUNDAY, Number(element)), { weekday: 'short' });
  if (column === 'holidays') return formatDate(element);
  return column === 'events' ? translateKey(`tasks.events.${element}`, element) : element;
}

function formatValue(column: string, kind: AuditValueKind, value: string): string {
  if (kind === 'boolean') return t(value === 'true' ? 'admin.audit.yes' : 'admin.audit.no');
  if (kind === 'date') return formatDate(value);
  if (kind === 'timestamp') return formatDateTime(value);
  if (kind === 'number') {
    if (column.endsWith('_pct')) return formatPercent(value, 6);
    return MONEY_COLUMN.test(column) ? formatPrice(value) : formatNumber(value);
  }
  if (column === 'trigger_event') return translateKey(`tasks.events.${value}`, value);
  // A reason is an enum value on a stock move and free text elsewhere.
  const isEnumValue = ENUM_COLUMNS.includes(column) && /^[a-z_]+$/.test(value);
  return isEnumValue ? translateKey(`admin.audit.values.${value}`, formatIdentifier(value)) : value;
}
