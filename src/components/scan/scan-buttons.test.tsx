import { randomUUID } from 'node:crypto';

import { buildLocalFile } from '@dev/testing/fake-files';
import { pressButton } from '@dev/testing/press-button';
import { buildPurchaseOrder } from '@dev/testing/purchasing-fixtures';
import { setUpApp } from '@dev/testing/render-app';
import { buildSalesOrder, buildSalesOrderLine } from '@dev/testing/sales-fixtures';
import { buildSampleOf, serveSampleResponses } from '@dev/testing/sample-responses';
import { typeCode } from '@dev/testing/scanning';
import { buildStockLot } from '@dev/testing/stock-fixtures';
import { screen, waitFor } from '@testing-library/react-native';

import type { ScanMatch, ScanType } from '@/services/generated';
import { zInspectionPage } from '@/services/generated/zod.gen';

const app = setUpApp();
const RECORD_ID = randomUUID();
const CODE = 'CODE-7';

beforeEach(() => serveSampleResponses(app.server));

/** Scans CODE with a scan button. Without a type, the code matches nothing. */
async function scanWith(buttonLabel: string, type?: ScanType, fields?: Partial<ScanMatch>): Promise<void> {
  const lot = type === 'lot' ? CODE : undefined;
  const matches = type ? [{ type, id: RECORD_ID, code: CODE, name: 'Bolt', unit: 'ea', lot, ...fields }] : [];
  app.server.setFixture('GET /scan-results', { matches });
  await pressButton(buttonLabel);
  await typeCode(CODE);
}

const waitForRequest = (path: string, query: object = {}) =>
  waitFor(() =>
    expect(app.server.requests).toContainEqual(
      expect.objectContaining({ path, query: expect.objectContaining(query) as unknown }),
    ),
  );

describe('on a list', () => {
  test.each([
    ['Items', 'Scan', 'item', '/items'],
    ['Locations', 'Scan', 'location', '/locations'],
    ['Assets', 'Scan', 'asset', '/assets'],
    ['SalesOrders', 'Scan an order', 'sales_order', '/sales-orders'],
    ['PurchaseOrders', 'Scan an order', 'purchase_order', '/purchase-orders'],
    ['WorkOrders', 'Scan a work order', 'operation', '/work-orders'],
  ] as const)('"%s" › "%s" opens the record of a scanned %s', async (route, buttonLabel, type, path) => {
    await app.open(route);

    await scanWith(buttonLabel, type);

    await waitForRequest(`${path}/${RECORD_ID}`);
  });

  test('a record of another type is refused', async () => {
    await app.open('SalesOrders');

    await scanWith('Scan an order', 'item');

    expect(await screen.findByText(/^That code belongs to another kind of record/)).toBeOnTheScreen();
  });

  test('Stock opens a scanned lot', async () => {
    await app.open('Stock');

    await scanWith('Scan', 'lot');

    await waitForRequest('/stock-lots', { item_id: RECORD_ID, lot: CODE });
  });

  test('Dispatch opens the form of a scanned order', async () => {
    app.server.setFixture(`GET /sales-orders/${RECORD_ID}`, buildSalesOrder({ id: RECORD_ID }));
    await app.open('DispatchList');

    await scanWith('Scan an order', 'sales_order');

    expect(await screen.findByLabelText('Quantity of Pump')).toBeOnTheScreen();
  });

  test('Trace opens a scanned lot', async () => {
    await app.open('LotSearch');

    await scanWith('Scan a lot or item', 'lot');

    await waitForRequest('/lot-traces', { item_id: RECORD_ID, lot: CODE });
  });

  test('Trace refuses an item label without a lot', async () => {
    await app.open('LotSearch');

    await scanWith('Scan a lot or item', 'item');

    expect(await screen.findByText('Scan a label that has a lot on it.')).toBeOnTheScreen();
  });

  test('Inspections opens the only inspection of a scanned item', async () => {
    const page = buildSampleOf(zInspectionPage);
    app.server.setFixture('GET /inspections', page);
    await app.open('Inspections');

    await scanWith('Scan a lot or item', 'item', { id: page.data[0]?.item_id });

    await waitForRequest(`/inspections/${page.data[0]?.id}`);
  });

  test('Inspections searches for a scanned lot that is not listed', async () => {
    await app.open('Inspections');

    await scanWith('Scan a lot or item', 'lot');

    await waitForRequest('/inspections', { q: CODE });
  });
});

describe('in a picker', () => {
  test('a scanned location is picked', async () => {
    await app.open('StockCount');
    await pressButton(/^Location/);

    await scanWith('Scan', 'location');

    expect(await screen.findByRole('button', { name: `Location: ${CODE}` })).toBeOnTheScreen();
  });

  test('a scanned item is searched for', async () => {
    await app.open('WorkOrderEditor');
    await pressButton(/^Product/);

    await scanWith('Scan', 'item');

    await waitForRequest('/items', { q: CODE });
  });

  test('a scanned lot is searched for', async () => {
    await app.open('NonConformanceEditor');
    await pressButton(/^Lot/);

    await scanWith('Scan a lot or item', 'lot');

    await waitForRequest('/traceable-lots', { q: CODE, in_stock: 'true' });
  });

  test('a scanned record gets the new document', async () => {
    app.files.pickedFile = buildLocalFile('Manual.txt', 'oil weekly');
    await app.open('Documents');
    await pressButton('Add document');

    await scanWith('Scan', 'asset');
    await pressButton(/Choose a file/);
    await pressButton('Upload');

    const expected = [{ body: { ref_type: 'asset', ref_id: RECORD_ID } }];
    await waitFor(() => expect(app.server.listRequests('POST /documents')).toMatchObject(expected));
  });
});

describe('in a form', () => {
  test.each(['ItemEditor', 'LocationEditor', 'AssetEditor'] as const)(
    'an unknown code becomes the barcode in %s',
    async (route) => {
      await app.open(route);

      await scanWith('Scan');

      await waitFor(() => expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(CODE));
    },
  );

  test('the code of another record is refused as a barcode', async () => {
    await app.open('ItemEditor');

    await scanWith('Scan', 'item');

    expect(await screen.findByText('That code already belongs to Bolt.')).toBeOnTheScreen();
  });

  test('a supplier’s label fills the lot of a receipt and closes the scanner', async () => {
    const order = buildPurchaseOrder();
    app.server.setFixture(`GET /purchase-orders/${order.id}`, order);
    await app.open('Receive', { purchaseOrderId: order.id });

    await scanWith('Scan lot');

    await waitFor(() => expect(screen.getByLabelText('Lot')).toHaveDisplayValue(CODE));
  });

  test('a scanned lot is picked for a dispatch', async () => {
    const order = buildSalesOrder({ lines: [buildSalesOrderLine({ item_id: RECORD_ID })] });
    app.server.setFixture(`GET /sales-orders/${order.id}`, order);
    await app.open('Dispatch', { salesOrderId: order.id });

    await scanWith('Scan an item or lot', 'lot');

    expect(await screen.findByLabelText(`Lot: ${CODE}`, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a scanned lot is counted', async () => {
    app.server.setList('GET /stock-lots', []);
    await app.open('StockCount', { locationId: buildStockLot().location_id });

    await scanWith('Scan an item, lot or location', 'lot');

    expect(await screen.findByLabelText(`Counted Bolt, ${CODE}`, { includeHiddenElements: true })).toHaveDisplayValue(
      '1',
    );
  });

  test('the first scanned location is the source of a move', async () => {
    await app.open('StockMove');

    await scanWith('Scan the item or lot', 'location');

    expect(await screen.findByLabelText(`From: ${CODE}`, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

test('a traveller that is scanned on an operation opens its order', async () => {
  await app.open('Operation', { workOrderId: randomUUID() });

  await scanWith('Scan a traveller', 'work_order');

  await waitForRequest(`/work-orders/${RECORD_ID}`);
});
