import { TEST_SITE, TEST_USER } from '@dev/memory-server';
import { setUpApp } from '@dev/testing/render-app';
import { buildSalesOrder } from '@dev/testing/sales-fixtures';
import { buildStockLot } from '@dev/testing/stock-fixtures';

import type { Permission, SalesOrder, ScanMatch } from './generated';
import { getSalesOrderQueryKey } from './generated/@tanstack/react-query.gen';
import { prefetchChanges, prefetchType } from './prefetch';
import { queryClient } from './query-cache';
import { getCachedStock, listCachedCodes } from './scan-codes';

const app = setUpApp();
const order = buildSalesOrder();
const permissions: Permission[] = ['so.read', 'stock.write'];
const scope = { siteId: TEST_SITE.id, userId: TEST_USER.id, permissions, signal: new AbortController().signal };

const buildCode = ({ id, number }: SalesOrder): ScanMatch => ({ type: 'sales_order', id, code: number, name: '' });

const getCachedOrder = ({ id }: SalesOrder) =>
  queryClient.getQueryData<SalesOrder>(getSalesOrderQueryKey({ path: { id } }));

function serveOrders(orders: SalesOrder[]): void {
  app.server.setList('GET /open-sales-orders', orders);
  app.server.setList('GET /scan-codes', orders.map(buildCode));
  orders.forEach((served) => app.server.setFixture(`GET /sales-orders/${served.id}`, served));
}

/** Serves the stock of a site as two pages. */
function serveStock(itemCount: number): void {
  const summary = { item_count: itemCount, quarantine_item_count: 0, reserved_item_count: 0 };
  app.server.setFixture('GET /stock-lots', ({ query }) =>
    query.cursor
      ? { data: [buildStockLot()], next_cursor: null }
      : { data: [buildStockLot()], next_cursor: '2', summary },
  );
}

beforeEach(async () => {
  await app.signIn();
  serveOrders([order]);
});

test('a changed order is updated with one request', async () => {
  await prefetchType('sales_order', scope);
  serveOrders([{ ...order, status: 'ready' }]);
  const requestCount = app.server.requests.length;

  await prefetchChanges('sales_order', [order.id], scope);

  expect(getCachedOrder(order)?.status).toBe('ready');
  expect(app.server.requests).toHaveLength(requestCount + 1);
});

test('a new order gets its scan code', async () => {
  await prefetchType('sales_order', scope);
  const newOrder = buildSalesOrder({ number: 'SO-NEW' });
  serveOrders([order, newOrder]);

  await prefetchChanges('sales_order', [newOrder.id], scope);

  expect(listCachedCodes(TEST_SITE.id)).toContainEqual(buildCode(newOrder));
});

test('a long list of orders ends after five pages', async () => {
  app.server.setList('GET /open-sales-orders', [order], { next_cursor: 'next' });

  await prefetchType('sales_order', scope);

  expect(app.server.listRequests('GET /open-sales-orders')).toHaveLength(5);
});

test('stock that fits is cached to its last page', async () => {
  serveStock(2);

  await prefetchType('lot', scope);

  expect(getCachedStock(TEST_SITE.id)?.rows).toHaveLength(2);
});

test('stock that cannot fit is not fetched beyond its first page', async () => {
  serveStock(10_001);

  await prefetchType('lot', scope);

  expect(app.server.listRequests('GET /stock-lots')).toHaveLength(1);
});

test('stock that has outgrown the cache is not completed from its older pages', async () => {
  serveStock(2);
  await prefetchType('lot', scope);
  serveStock(10_001);

  await prefetchType('lot', scope);

  expect(getCachedStock(TEST_SITE.id)).toBeUndefined();
});
