import { buildItem } from '@dev/testing/item-fixtures';
import { buildComponent, buildOperation, buildWorkOrder } from '@dev/testing/production-fixtures';
import { buildPurchaseOrder } from '@dev/testing/purchasing-fixtures';
import { setUpApp } from '@dev/testing/render-app';
import { buildLocation, buildStockLot } from '@dev/testing/stock-fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ScannedRecord } from '@/lib/scan/scanned-record';
import type { StockLot } from '@/services/generated';
import { getPurchaseOrderQueryKey } from '@/services/generated/@tanstack/react-query.gen';
import type { PostingDraft } from '@/services/postings';
import { queryClient } from '@/services/query-cache';

import { buildBookingDraft } from '../production/shop-floor/booking-draft';
import { addScan, buildBook } from './count-form';
import { listSources } from './move-form';

const { item_id: itemId, location_id: locationId } = buildStockLot();
const BOLT_SCAN: ScannedRecord = { type: 'item', id: itemId, code: 'BOLT', name: 'Bolt', unit: 'ea' };

describe('addScan', () => {
  const listBookLots = (...lots: string[]) => buildBook(lots.map((lot) => buildStockLot({ lot }))).values();

  test('an item with one lot is counted on that lot', () => {
    expect(addScan([], listBookLots('L1'), BOLT_SCAN)).toMatchObject([{ lot: 'L1', counted_qty: '1' }]);
  });

  test('an item with two lots is not counted without a lot', () => {
    expect(addScan([], listBookLots('L1', 'L2'), BOLT_SCAN)).toBeUndefined();
  });

  test('two labels of one lot add their quantities exactly', () => {
    const lines = addScan([], [], { ...BOLT_SCAN, lot: 'L9', qty: '0.1' }) ?? [];

    expect(addScan(lines, [], { ...BOLT_SCAN, lot: 'L9', qty: '0.2' })).toMatchObject([{ counted_qty: '0.3' }]);
  });
});

test('listSources joins available and reserved stock, and keeps quarantined stock apart', () => {
  const rows = [
    buildStockLot(),
    buildStockLot({ status: 'quarantine', qty: '2' }),
    buildStockLot({ status: 'reserved', qty: '5' }),
  ];

  expect(listSources(rows)).toMatchObject([{ qty: '15', reservedQty: '5' }, { qty: '2' }]);
});

describe('Count', () => {
  const app = setUpApp();

  function setStock(rows: StockLot[]) {
    app.server.setFixture('GET /locations/{id}', buildLocation({ id: locationId }));
    app.server.setList('GET /stock-lots', rows);
  }

  /** Queues a posting that stays queued, because the server is unavailable for postings. */
  async function queueUnsent(draft: Omit<PostingDraft, 'title' | 'detail'>) {
    app.server.failRoute('POST /scan-events', { status: 503 });
    await app.queuePosting({ ...draft, title: 'Posting', detail: '' } as PostingDraft);
  }

  async function openCount(rows: StockLot[]) {
    setStock(rows);
    await app.open('StockCount', { locationId });
    fireEvent.press(await screen.findByText('Lot L1'));
    return screen.findByLabelText('Counted Bolt, L1');
  }

  const postCount = () => fireEvent.press(screen.getByRole('button', { name: 'Post count' }));

  test('a lot starts at its quantity in all statuses', async () => {
    const field = await openCount([buildStockLot(), buildStockLot({ status: 'quarantine', qty: '2' })]);

    expect(field).toHaveDisplayValue('12');
  });

  test('a blank quantity is refused instead of posted as 0', async () => {
    fireEvent.changeText(await openCount([buildStockLot()]), '');

    postCount();

    expect(await screen.findByText(/^Enter 0 or more/)).toBeOnTheScreen();
    expect(app.server.postedEvents).toEqual([]);
  });

  test('a lot that is kept uncounted is left out of the posting', async () => {
    await openCount([buildStockLot(), buildStockLot({ lot: 'L2' })]);

    postCount();
    fireEvent.press(await screen.findByRole('button', { name: 'Post and keep them as they are' }));

    const expected = { location_id: locationId, lines: [{ item_id: itemId, lot: 'L1', counted_qty: '10' }] };
    await waitFor(() => expect(app.server.postedEvents.map(({ payload }) => payload)).toEqual([expected]));
  });

  test('a superseded count stays on the form with the reason', async () => {
    app.server.refuseRoute('POST /scan-events', { code: 'superseded_by_count', values: { sku: 'BOLT', lot: 'L1' } });
    await openCount([buildStockLot()]);

    postCount();

    expect(await screen.findByText(/^Lot L1 of BOLT has been counted again/)).toBeOnTheScreen();
  });

  test('a lot starts at its quantity after a queued move', async () => {
    const payload = { item_id: itemId, from_location_id: locationId, to_location_id: 'shelf', qty: '4' };
    await queueUnsent({ type: 'stock_transfer', payload });

    expect(await openCount([buildStockLot()])).toHaveDisplayValue('6');
  });

  test('a lot starts at its quantity after the material that a queued booking issues', async () => {
    const operation = buildOperation();
    const components = [buildComponent({ item_id: itemId, issued_qty: '7' })];
    const order = buildWorkOrder({ operations: [operation], components });
    await queueUnsent(buildBookingDraft(order, operation, { event: 'complete', good_qty: '10' }));

    expect(await openCount([buildStockLot()])).toHaveDisplayValue('7');
  });

  test('a queued receipt without a lot is named, so that it is not counted twice', async () => {
    const order = buildPurchaseOrder();
    const lines = order.lines.map(({ id }) => ({ purchase_order_line_id: id, qty: '7', location_id: locationId }));
    await queueUnsent({ type: 'receipt', payload: { purchase_order_id: order.id, lines } });
    queryClient.setQueryData(getPurchaseOrderQueryKey({ path: { id: order.id } }), order);

    await openCount([buildStockLot()]);

    expect(screen.getByText(/^7 of .* Leave it out of this count/)).toBeOnTheScreen();
  });

  test('Fix opens a refused count with its lines and replaces it', async () => {
    const payload = { location_id: locationId, lines: [{ item_id: itemId, lot: 'L1', counted_qty: '5' }] };
    const draft = { type: 'stock_count', payload, title: 'Count A-01', detail: '' } as const;
    const id = await app.queuePosting(draft, { code: 'insufficient_stock' });
    setStock([buildStockLot()]);
    app.server.setFixture('GET /items/{id}', buildItem({ id: itemId, name: 'Bolt' }));
    await app.open('SyncQueue');

    fireEvent.press(await screen.findByRole('button', { name: 'Fix' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Increase Counted Bolt, L1' }));
    postCount();

    const expected = { client_uuid: id, payload: { lines: [{ lot: 'L1', counted_qty: '6' }] } };
    await waitFor(() => expect(app.server.postedEvents).toMatchObject([expected]));
  });

  test('a role without stock.write gets the permission message', async () => {
    app.server.updateMe({ permissions: ['stock.read'] });

    await app.open('StockCount');

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });
});

describe('Move', () => {
  const app = setUpApp();

  test('the source starts at where the item is now, not at where the cache last had it', async () => {
    app.server.setFixture('GET /items/{id}', buildItem({ id: itemId, name: 'Bolt' }));
    app.server.setList('GET /stock-lots', [buildStockLot()]);
    const firstRun = await app.open('StockMove', { itemId });
    await screen.findByRole('button', { name: 'From: A-01' });
    firstRun.unmount();
    app.server.setList('GET /stock-lots', [buildStockLot({ location_id: buildLocation().id, location_code: 'B-02' })]);
    await queryClient.invalidateQueries();

    await app.open('StockMove', { itemId });

    expect(await screen.findByRole('button', { name: 'From: B-02' })).toBeOnTheScreen();
  });
});
