import Big from 'big.js';

import type { SalesOrderLine } from '@/services/generated';

import { type DispatchValues, type PickValues, subtractToZero, sumPicks } from './dispatch-values';

type Picks = DispatchValues['picks'];

interface ItemScan {
  itemId: string;
  lot?: string;
  /** The quantity that the label states. */
  qty?: string;
}

export type ScanOutcome =
  | { type: 'notOnOrder' }
  | { type: 'alreadyPicked'; line: SalesOrderLine }
  | { type: 'picked'; line: SalesOrderLine; linePicks: PickValues[] };

/** Empties the picks of stock lines, so that only what is scanned from now on ships. */
export function clearStockPicks(lines: SalesOrderLine[], picks: Picks): Picks {
  const stockLines = lines.filter((line) => !line.is_service);
  return { ...picks, ...Object.fromEntries(stockLines.map(({ id }) => [id, [{ qty: '0', lot: '' }]])) };
}

/** A label with a quantity adds that quantity. Any other code picks what is left of the line's proposal. */
export function applyScan(lines: SalesOrderLine[], proposal: Picks, picks: Picks, scan: ItemScan): ScanOutcome {
  const itemLines = lines.filter(({ item_id: itemId }) => itemId === scan.itemId);
  const getRemainder = ({ id, qty_open: openQty }: SalesOrderLine) => {
    const proposedQty = sumPicks(proposal[id]);
    return subtractToZero(scan.qty || proposedQty.eq(0) ? openQty : proposedQty, sumPicks(picks[id]));
  };
  const line = itemLines.find((candidate) => Big(getRemainder(candidate)).gt(0)) ?? itemLines.at(-1);
  if (!line) return { type: 'notOnOrder' };

  const lot = scan.lot ?? '';
  const filledPicks = (picks[line.id] ?? []).filter((pick) => pick.lot !== '' || sumPicks([pick]).gt(0));
  const isNewLot = lot !== '' && !filledPicks.some((pick) => pick.lot === lot);
  if (Big(getRemainder(line)).eq(0) && (!isNewLot || scan.qty)) return { type: 'alreadyPicked', line };
  return { type: 'picked', line, linePicks: addPick(filledPicks, { lot, qty: scan.qty ?? getRemainder(line) }) };
}

function addPick(picks: PickValues[], added: PickValues): PickValues[] {
  const [onlyPick, otherPick] = picks;
  // The item was scanned first and its lot second.
  if (added.qty === '0' && onlyPick?.lot === '' && !otherPick) return [{ ...onlyPick, lot: added.lot }];
  if (!picks.some(({ lot }) => lot === added.lot)) return [...picks, added];
  return picks.map((pick) => (pick.lot === added.lot ? { ...pick, qty: sumPicks([pick, added]).toFixed() } : pick));
}
