import {
  createLocation,
  createOperationLog,
  createReceipt,
  createStockCount,
  getItem,
  listStockLots,
} from '@/services/generated';

import { type Account, createColleague } from './support/api';
import { typeCode } from './support/camera';
import { disconnectServer, reconnectServer, waitForPrefetch } from './support/network';
import { expect, type Phone, test } from './support/phone';
import { sendTireOrder } from './support/purchasing';
import { createConfirmedOrder, createStockedItem } from './support/sales';
import { createWheelPlant } from './support/wheel-plant';

/** Scans, without the server, a record that the phone has never opened. */
async function scanOffline(phone: Phone, account: Account, code: string): Promise<void> {
  await phone.open(account, 'Scan');
  await waitForPrefetch(phone);
  await disconnectServer(phone);
  await typeCode(phone, code);
}

async function reconnectAndFix(phone: Phone): Promise<void> {
  await phone.expectText('Saved on this phone. It syncs automatically.');
  await reconnectServer(phone);
  await phone.page.goto('/sync-queue');
  await phone.tap('Fix');
}

test('a move of stock that is no longer there is fixed to a smaller quantity', async ({ phone, admin }) => {
  const { client, siteId, locationId } = admin;
  const plant = await createWheelPlant(admin, '80');
  const line = (await createLocation({ client, body: { site_id: siteId, code: 'LINE-2' } })).data;
  await scanOffline(phone, await createColleague(admin, 'Storekeeper'), 'RIM');
  await plant.countRims('60');
  await phone.tap('Move');
  await typeCode(phone, 'DEFAULT', 'Scan or type a code');
  await phone.choose('To', 'LINE-2');
  await phone.fill({ Quantity: '80' });
  await phone.tap('Move stock');

  await reconnectAndFix(phone);
  await phone.fill({ Quantity: '50' });
  await phone.tap('Move stock');

  await phone.expectText('Everything is synced');
  const lots = (await listStockLots({ client })).data.data;
  expect(Object.fromEntries(lots.map((lot) => [lot.location_id, lot.qty]))).toEqual({
    [locationId]: '10',
    [line.id]: '50',
  });
});

test('a receipt that another one pushed over 110% is fixed to the remainder', async ({ phone, admin }) => {
  const { order, lineId, getOnHandQty } = await sendTireOrder(admin, '100');
  await scanOffline(phone, await createColleague(admin, 'Storekeeper'), order.number);
  const lines = [{ purchase_order_line_id: lineId, qty: '60' }];
  await createReceipt({ client: admin.client, body: { purchase_order_id: order.id, lines } });
  await phone.tap('Receive');
  await phone.tap('Post receipt');

  await reconnectAndFix(phone);
  await phone.fill({ 'Quantity of Tire': '40' });
  await phone.tap('Post receipt');

  await expect.poll(getOnHandQty).toBe('100');
});

test('a dispatch that is short of stock is fixed to what is there', async ({ phone, admin }) => {
  const pump = await createStockedItem(admin, 'Pump', { L1: '10' });
  const order = await createConfirmedOrder(admin, [pump], '10');
  await scanOffline(phone, await createColleague(admin, 'Storekeeper'), order.number);
  const lines = [{ item_id: pump.id, lot: 'L1', counted_qty: '7' }];
  await createStockCount({ client: admin.client, body: { location_id: admin.locationId, lines } });
  await phone.tap(/^Dispatch/);
  await phone.fill({ 'Quantity of Pump': '10' });
  await phone.tap('Dispatch 1 line');

  await reconnectAndFix(phone);
  await phone.fill({ 'Quantity of Pump': '7' });
  await phone.tap('Dispatch 1 line');

  await expect
    .poll(async () => (await getItem({ client: admin.client, path: { id: pump.id } })).data.on_hand_qty)
    .toBe('0');
});

test('a completion that another booking pushed over 110% is fixed to the remainder', async ({ phone, admin }) => {
  const plant = await createWheelPlant(admin, '20');
  const order = await plant.releaseOrder('10');
  await scanOffline(phone, await createColleague(admin, 'Operator'), `${order.number}/20`);
  await createOperationLog({ client: admin.client, body: { wo_id: order.id, seq: 20, event: 'pause', good_qty: '4' } });
  await phone.tap('Complete');
  await phone.tap('Book 10 and finish');

  await reconnectAndFix(phone);
  await phone.fill({ Good: '6' });
  await phone.tap('Book 6 and finish');

  await expect.poll(() => plant.getOrder(order.id)).toMatchObject({ status: 'completed', good_qty: '10' });
});
