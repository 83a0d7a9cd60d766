import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';

import { formatQty } from '@/lib/format';
import { allowBlank, nonNegativeDecimal, optionalText, parseDecimal } from '@/lib/schemas';
import type { WorkOrderComponent } from '@/services/generated';

import { getUnissuedQty } from './materials';

export type Direction = 'issue' | 'return';

export const getMaxQty = (component: WorkOrderComponent, direction: Direction): Big =>
  Big(direction === 'issue' ? component.available_qty : component.returnable_qty);

/** Returns what is still required and available, or what no started unit needs. */
export function getSuggestedQty(component: WorkOrderComponent, direction: Direction): Big {
  const neededQty = direction === 'issue' ? getUnissuedQty(component) : Big(component.unused_qty);
  const maxQty = getMaxQty(component, direction);
  return neededQty.lt(maxQty) ? neededQty : maxQty;
}

function describeQtyError(text: string | undefined, component: WorkOrderComponent, direction: Direction) {
  const qty = parseDecimal(text) ?? Big(0);
  const maxQty = getMaxQty(component, direction);
  if (component.has_integer_qty && !qty.mod(1).eq(0)) return t('fieldErrors.whole_number');
  return qty.gt(maxQty) ? t('production.materials.maxQty', { qty: formatQty(maxQty, component.unit) }) : undefined;
}

/** The form has an entry for every component. Its output is the request's lines: the entries with a quantity. */
export function createMaterialsSchema(components: WorkOrderComponent[], direction: Direction) {
  const entrySchema = z.object({ item_id: z.string(), qty: allowBlank(nonNegativeDecimal), lot: optionalText });
  return z
    .object({ entries: z.array(entrySchema) })
    .superRefine(({ entries }, context) => {
      entries.forEach((entry, index) => {
        const component = components.find(({ item_id: itemId }) => itemId === entry.item_id);
        const message = component && describeQtyError(entry.qty, component, direction);
        if (message) context.addIssue({ code: 'custom', path: ['entries', index, 'qty'], message });
      });
    })
    .transform(({ entries }) => ({
      lines: entries.flatMap(({ qty, ...entry }) => (qty && Big(qty).gt(0) ? [{ ...entry, qty }] : [])),
    }));
}

export type MaterialsValues = z.input<ReturnType<typeof createMaterialsSchema>>;
export type MaterialsOutput = z.output<ReturnType<typeof createMaterialsSchema>>;

/** Issuing starts at the remainder. Returning starts at 0, because only the user knows what is left over. */
export function buildMaterialsValues(components: WorkOrderComponent[], direction: Direction): MaterialsValues {
  return {
    entries: components.map((component) => ({
      item_id: component.item_id,
      qty: direction === 'issue' ? getSuggestedQty(component, direction).toFixed() : '0',
      lot: '',
    })),
  };
}
