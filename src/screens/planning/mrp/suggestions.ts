import Big from 'big.js';
import { t } from 'i18next';

import { getToday } from '@/lib/dates';
import { formatDate, formatQty, joinParts } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import type { MrpRun, MrpSuggestion, MrpSuggestionAction } from '@/services/generated';

export type ActionFilter = MrpSuggestionAction | 'all';

export function countOpenSuggestions({ open_buy_count: buy, open_make_count: make }: MrpRun, filter: ActionFilter) {
  return { all: buy + make, buy, make }[filter];
}

/** Suggestions with one key become one purchase order, or are all made in house. */
export const getGroupKey = ({ action, supplier_id }: MrpSuggestion): string => `${action}:${supplier_id ?? ''}`;

export const isOverdue = ({ state, overdue_days }: MrpSuggestion): boolean => state === 'open' && overdue_days > 0;

/** Returns "Order by Jan 14" or "Order now, 2 days late" for an open suggestion, and otherwise its state. */
export function describeTiming({ action, state, need_by, overdue_days }: MrpSuggestion): string {
  if (state !== 'open') return t(`planning.states.${state}`);
  if (overdue_days > 0)
    return t(`planning.overdue.${action}`, { lateness: t('common.daysLate', { count: overdue_days }) });
  if (need_by === getToday()) return t(`planning.needToday.${action}`);
  return t(`planning.needBy.${action}`, { date: formatDate(need_by) });
}

/** Says why the quantity differs from the net requirement, if it does. */
export function describeRounding(suggestion: MrpSuggestion): string | undefined {
  const { action, unit, suggested_qty, min_order_qty, order_multiple } = suggestion;
  const qty = formatQty(suggestion.qty, unit);
  if (!Big(suggestion.qty).eq(suggested_qty))
    return t('planning.suggestion.edited', { qty, suggested: formatQty(suggested_qty) });
  if (Big(suggested_qty).eq(suggestion.net_qty)) return undefined;
  if (action === 'buy' && Big(suggested_qty).eq(min_order_qty))
    return t('planning.suggestion.raisedToMinimum', { qty });
  if (action === 'buy' && Big(order_multiple).gt(0))
    return t('planning.suggestion.roundedToMultiple', { qty, multiple: formatQty(order_multiple) });
  return t('planning.suggestion.roundedUp', { qty });
}

const describeOrderCounts = (purchaseOrderCount: number, workOrderCount: number): string =>
  joinParts(
    purchaseOrderCount > 0 && t('planning.accept.purchaseOrders', { count: purchaseOrderCount }),
    workOrderCount > 0 && t('planning.accept.workOrders', { count: workOrderCount }),
  );

/** Returns the orders that accepting would create, and their cost if any suggestion has one. */
export function summarizeSelection(suggestions: MrpSuggestion[]): { orders: string; cost: Big | undefined } {
  const buys = suggestions.filter(({ action }) => action === 'buy');
  const costs = buys.flatMap(({ total_cost }) => total_cost ?? []);
  return {
    orders: describeOrderCounts(new Set(buys.map(getGroupKey)).size, suggestions.length - buys.length),
    cost: costs.length > 0 ? sumDecimals(costs) : undefined,
  };
}
