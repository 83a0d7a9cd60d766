import Big from 'big.js';
import sortBy from 'lodash/sortBy';

import { sumDecimals } from '@/lib/totals';
import type { StockLot, StockLotStatus } from '@/services/generated';
import { matchesLotFilter } from '@/services/stock';

// These functions show postings that the server has not confirmed yet. They decide nothing: the server checks each one.

/** The lot of stock whose lot code only the server can give, such as a receipt's number. */
export const UNKNOWN_LOT = '';

export type LotAddress = Pick<StockLot, 'item_id' | 'location_id' | 'lot'>;

/** Without a location or a lot, the oldest stock of the item is taken. */
type LotSource = Pick<LotAddress, 'item_id'> & Partial<LotAddress>;

export type StockChange = { qty: string } & (
  | ({ kind: 'add'; status: StockLotStatus } & LotAddress)
  | ({ kind: 'count' } & LotAddress)
  | ({ kind: 'remove' } & LotSource)
  | ({ kind: 'move'; to_location_id: string; quarantine_first?: boolean } & LotSource)
);

/** Returns the row of a lot that was not at its location before, with the names of its item and location. */
export type CreateRow = (address: LotAddress) => Omit<StockLot, 'id' | 'qty' | 'status'>;

/** Returns `rows` as they will be after `changes`, without the rows that become empty. */
export function projectLots(rows: readonly StockLot[], changes: StockChange[], createRow: CreateRow): StockLot[] {
  const projected = rows.map((row) => ({ ...row }));
  const listRows = (source: LotSource) => projected.filter((row) => matchesLotFilter(row, source));

  const addQty = (address: LotAddress, status: StockLotStatus, qty: Big, receivedAt?: string) => {
    const row = listRows(address).find((each) => each.lot === address.lot && each.status === status);
    if (row) row.qty = qty.plus(row.qty).toFixed();
    else {
      const created = createRow(address);
      const id = [address.item_id, address.location_id, address.lot, status].join();
      projected.push({ ...created, id, status, qty: qty.toFixed(), received_at: receivedAt ?? created.received_at });
    }
  };

  for (const change of changes) {
    const qty = Big(change.qty);
    switch (change.kind) {
      case 'add':
        addQty(change, change.status, qty);
        break;
      case 'remove':
        takeQty(
          listRows(change).filter(({ status }) => status !== 'quarantine'),
          qty,
        );
        break;
      case 'count': {
        const varianceQty = qty.minus(sumDecimals(listRows(change).map((row) => row.qty)));
        if (varianceQty.gt(0)) addQty(change, 'available', varianceQty);
        else takeQty(listRows(change), varianceQty.neg());
        break;
      }
      case 'move': {
        const target = { item_id: change.item_id, location_id: change.to_location_id };
        const portions = takeQty(listRows(change), qty, change.quarantine_first);
        for (const portion of portions) {
          addQty({ ...target, lot: portion.lot }, portion.status, Big(portion.qty), portion.received_at);
        }
        // The phone may not hold the source's stock.
        const unlistedQty = qty.minus(sumDecimals(portions.map((portion) => portion.qty)));
        addQty({ ...target, lot: change.lot ?? UNKNOWN_LOT }, 'available', unlistedQty);
      }
    }
  }
  return projected.filter((row) => Big(row.qty).gt(0));
}

/** Subtracts up to `qty` from `rows` in place, oldest first, and returns the part of each row that it took. */
function takeQty(rows: StockLot[], qty: Big, isQuarantineFirst = false): StockLot[] {
  let remainingQty = qty;
  const isDeferred = (row: StockLot) => (row.status === 'quarantine') !== isQuarantineFirst;
  return sortBy(rows, isDeferred, (row) => Date.parse(row.received_at)).map((row) => {
    const takenQty = remainingQty.lt(row.qty) ? remainingQty : Big(row.qty);
    remainingQty = remainingQty.minus(takenQty);
    row.qty = Big(row.qty).minus(takenQty).toFixed();
    return { ...row, qty: takenQty.toFixed() };
  });
}
