import { buildPurchaseLine, buildPurchaseOrder } from '@dev/testing/purchasing-fixtures';
import { pressButton } from '@dev/testing/press-button';
import { setUpApp } from '@dev/testing/render-app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';

const app = setUpApp();

const line = buildPurchaseLine({ qty_received: '60', qty_open: '40' });
const order = buildPurchaseOrder({ status: 'partial', lines: [line] });

async function openReceive(queuedEventId?: string) {
  app.server.setFixture(`GET /purchase-orders/${order.id}`, order);
  await app.open('Receive', { purchaseOrderId: order.id, queuedEventId });
  return screen.findByLabelText('Quantity of Tire');
}

const waitForPayload = async () => {
  await waitFor(() => expect(app.server.postedEvents).toHaveLength(1));
  return app.server.postedEvents[0]?.payload;
};

test('Receive posts each line’s remainder without any input', async () => {
  await openReceive();

  await pressButton('Post receipt');

  expect(await waitForPayload()).toEqual({
    purchase_order_id: order.id,
    lines: [{ purchase_order_line_id: line.id, qty: '40' }],
  });
});

test('Receive asks for a confirmation when the server reports an over-receipt', async () => {
  const values = { item_name: 'Tire', unit: 'ea', ordered_qty: '100', total_qty: '140' };
  app.server.refuseRoute('POST /scan-events', { code: 'over_receipt', values }, { times: 1 });
  await openReceive();

  await pressButton('Post receipt');
  await pressButton('Receive anyway');

  expect(await waitForPayload()).toMatchObject({ confirm_over_receipt: true });
});

test('Receive refuses a fraction of a piece', async () => {
  fireEvent.changeText(await openReceive(), '1.5');

  await pressButton('Post receipt');

  expect(await screen.findByText('Enter a whole number.')).toBeOnTheScreen();
  expect(app.server.postedEvents).toEqual([]);
});

test('Receive starts from a refused posting when it is opened to fix one', async () => {
  await app.signIn();
  const payload = { purchase_order_id: order.id, lines: [{ purchase_order_line_id: line.id, qty: '55', lot: 'L7' }] };
  const id = await app.queuePosting(
    { type: 'receipt', payload, title: 'Receive', detail: '' },
    { code: 'over_receipt' },
  );

  expect(await openReceive(id)).toHaveDisplayValue('55');
  expect(screen.getByLabelText('Lot')).toHaveDisplayValue('L7');
});

test('the order list says how late an order is', async () => {
  await app.signIn();
  app.server.setList('GET /purchase-orders', [buildPurchaseOrder({ next_expected_date: addDays(getToday(), -3) })]);

  await app.open('PurchaseOrders');

  expect(await screen.findByText('3 days late')).toBeOnTheScreen();
});

test('an order offers only its allowed actions', async () => {
  app.server.setFixture(`GET /purchase-orders/${order.id}`, order);

  await app.open('PurchaseOrder', { id: order.id });

  expect(await screen.findByRole('button', { name: 'Receive' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Amend order' })).toBeNull();
});
