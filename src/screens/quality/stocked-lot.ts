import { sumDecimals } from '@/lib/totals';
import type { LotTrace, TraceableLot, TraceStep } from '@/services/generated';

/** A lot with its quantity at the current site. */
export type StockedLot = Pick<TraceableLot, 'item_id' | 'item_name' | 'unit' | 'lot' | 'on_hand_qty'>;

/** Returns the steps of a trace that are the traced lot's own stock. */
export const listStockSteps = ({ forward }: LotTrace): TraceStep[] =>
  forward.filter(({ kind, depth }) => kind === 'stock' && depth === 0);

export function getStockedLot(trace: LotTrace, siteName: string): StockedLot {
  const { item_id, item_name, unit, lot } = trace;
  const siteSteps = listStockSteps(trace).filter((step) => step.site_name === siteName);
  return { item_id, item_name, unit, lot, on_hand_qty: sumDecimals(siteSteps.map(({ qty }) => qty)).toFixed() };
}
