import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import * as lineCard from '@/components/priced-lines/priced-line-card';
import type { SalesOrder } from '@/services/generated';
import { buildItem } from '@dev/testing/item-fixtures';
import { pressButton } from '@dev/testing/press-button';
import { setUpApp } from '@dev/testing/render-app';
import { buildSalesOrder, buildSalesOrderLine, buildShipment } from '@dev/testing/sales-fixtures';
import { typeCode } from '@dev/testing/scanning';
import { buildStockLot } from '@dev/testing/stock-fixtures';

const app = setUpApp();

function serveOrder(overrides: Partial<SalesOrder> = {}): SalesOrder {
  const order = buildSalesOrder(overrides);
  app.server.setFixture(`GET /sales-orders/${order.id}`, order);
  return order;
}

afterEach(() => jest.restoreAllMocks());

test('a keystroke in an order of 100 lines renders one line', async () => {
  const renderLine = jest.spyOn(lineCard, 'PricedLineCard');
  const { id } = serveOrder({ lines: range(100).map((index) => buildSalesOrderLine({ item_name: `Part ${index}` })) });
  await app.open('SalesOrderEditor', { id });
  const field = await screen.findByLabelText('Quantity of Part 10');
  fireEvent.changeText(field, '2');
  await screen.findByText('$18.00');
  renderLine.mockClear();

  fireEvent.changeText(field, '25');
  await screen.findByText('$225.00');

  expect(new Set(renderLine.mock.calls.map(([{ index }]) => index))).toEqual(new Set([10]));
});

test('a discount above 100 is marked at once and left out of the total', async () => {
  await app.open('SalesOrderEditor', { id: serveOrder().id });

  fireEvent.changeText(await screen.findByLabelText('Discount'), '120');

  expect(await screen.findByText('Enter a percentage from 0 to 100.')).toBeOnTheScreen();
  expect(screen.getByText('Excludes 1 line to fix')).toBeOnTheScreen();
});

test('Undo restores a removed line with its input', async () => {
  const lines = [buildSalesOrderLine(), buildSalesOrderLine({ item_name: 'Valve' })];
  await app.open('SalesOrderEditor', { id: serveOrder({ lines }).id });
  fireEvent.changeText(await screen.findByLabelText('Quantity of Pump'), '7');
  await pressButton('Remove Pump');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Quantity of Pump')).toHaveDisplayValue('7');
});

test('an order offers only the actions that the server allows', async () => {
  await app.open('SalesOrder', { id: serveOrder({ allowed_actions: ['reserve'] }).id });

  expect(await screen.findByRole('button', { name: 'Reserve stock' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Amend order' })).toBeNull();
});

test('Dispatch posts the reserved quantities with one tap', async () => {
  const line = buildSalesOrderLine({ qty_reserved: '6' });
  await app.open('Dispatch', { salesOrderId: serveOrder({ lines: [line, buildSalesOrderLine()] }).id });

  await pressButton('Dispatch 1 line');
  await screen.findByText('Shipment');

  expect(app.server.postedEvents).toMatchObject([
    { type: 'shipment', payload: { lines: [{ sales_order_line_id: line.id, qty: '6' }] } },
  ]);
});

test('Dispatch refuses more than the open quantity without a request', async () => {
  await app.open('Dispatch', { salesOrderId: serveOrder().id });
  fireEvent.changeText(await screen.findByLabelText('Quantity of Pump'), '11');

  await pressButton('Dispatch 1 line');
  await screen.findByText('Check the marked fields.');

  expect(screen.getByText(/^Only 10\sea is open/)).toBeOnTheScreen();
  expect(app.server.listRequests('POST /scan-events')).toEqual([]);
});

test('a scanned item becomes a line of the order', async () => {
  const valve = buildItem({ sku: 'VALVE', name: 'Valve' });
  app.server.setFixture(`GET /items/${valve.id}`, valve);
  app.server.setFixture('GET /scan-results', {
    matches: [{ type: 'item', id: valve.id, code: valve.sku, name: valve.name }],
  });
  await app.open('SalesOrderEditor', { id: serveOrder().id });

  await pressButton('Scan an item');
  await typeCode('VALVE');

  expect(await screen.findByLabelText('Quantity of Valve')).toHaveDisplayValue('1');
});

test('a scanned carrier label fills the tracking reference', async () => {
  await app.open('Dispatch', { salesOrderId: serveOrder().id });

  await pressButton('Scan the tracking label');
  await typeCode('JD0146000031');

  await waitFor(() => expect(screen.getByLabelText('Tracking reference')).toHaveDisplayValue('JD0146000031'));
});

test('a lot on the second page of stock can be dispatched', async () => {
  app.server.setFixture('GET /stock-lots', ({ query }) =>
    query.cursor === 'second'
      ? { data: [buildStockLot({ lot: 'NEW' })], next_cursor: null }
      : { data: [buildStockLot({ lot: 'OLD' })], next_cursor: 'second' },
  );
  await app.open('Dispatch', { salesOrderId: serveOrder().id });
  fireEvent.changeText(await screen.findByLabelText('Quantity of Pump'), '3');

  await pressButton(/^Lot:/);
  await pressButton('Show more');
  fireEvent.press(await screen.findByText('NEW'));
  await pressButton('Dispatch 1 line');

  await waitFor(() => expect(app.server.postedEvents).toMatchObject([{ payload: { lines: [{ lot: 'NEW' }] } }]));
});

describe('on a server with mail', () => {
  const mailable = { customer_email: 'buyer@acme.example', allowed_actions: ['send' as const] };

  async function mailDocument(actionLabel: string): Promise<void> {
    await pressButton('More actions');
    fireEvent.press(await screen.findByText(actionLabel));
    await pressButton('Send by email');
    await screen.findByText('On its way to buyer@acme.example.');
  }

  beforeEach(() => app.server.setFixture('GET /healthz', { is_onboarding_open: false, is_mail_configured: true }));

  test('an order confirmation goes to the customer’s address', async () => {
    const order = serveOrder(mailable);
    const route = `POST /sales-orders/${order.id}/send` as const;
    app.server.setFixture(route, order);
    await app.open('SalesOrder', { id: order.id });

    await mailDocument('Email confirmation');

    expect(app.server.listRequests(route)).toMatchObject([{ body: { email: 'buyer@acme.example' } }]);
  });

  test('a delivery note goes to the customer’s address', async () => {
    const shipment = buildShipment(mailable);
    const route = `POST /shipments/${shipment.id}/send` as const;
    app.server.setFixture(`GET /shipments/${shipment.id}`, shipment);
    app.server.setFixture(route, shipment);
    await app.open('Shipment', { id: shipment.id });

    await mailDocument('Email delivery note');

    expect(app.server.listRequests(route)).toMatchObject([{ body: { email: 'buyer@acme.example' } }]);
  });
});
