import { getItem, getSalesOrder, reserveSalesOrder } from '@/services/generated';

import { type Account, createColleague } from './support/api';
import { typeCode } from './support/camera';
import { expect, test } from './support/phone';
import { chooseAction, createConfirmedOrder, createStockedItem } from './support/sales';

const getOnHandQty = async ({ client }: Account, id: string) =>
  (await getItem({ client, path: { id } })).data.on_hand_qty;

test('acceptance check 3: dispatching 12 of a stock of 10 is refused with the shortage', async ({ phone, admin }) => {
  const pump = await createStockedItem(admin, 'Pump', { L1: '10' });
  await createConfirmedOrder(admin, [pump], '12');
  await phone.open(await createColleague(admin, 'Storekeeper'), 'DispatchList');
  await phone.tapText('Acme');
  await phone.fill({ 'Quantity of Pump': '12' });

  await phone.tap('Dispatch 1 line');

  await phone.expectText(/Not enough Pump: 12\sea needed, 10\sea available/);
  expect(await getOnHandQty(admin, pump.id)).toBe('10');
});

test('a reserved order ships in two taps', async ({ phone, admin }) => {
  const { id } = await createConfirmedOrder(admin, [await createStockedItem(admin, 'Pump', { L1: '10' })], '10');
  await reserveSalesOrder({ client: admin.client, path: { id } });
  await phone.open(await createColleague(admin, 'Storekeeper'), 'SalesOrder', { id });

  await phone.tap('Dispatch 10 reserved');
  await phone.tap('Dispatch 1 line');

  await phone.expectText('Delivery note');
  expect((await getSalesOrder({ client: admin.client, path: { id } })).data.status).toBe('shipped');
});

test('scanning a lot ships only that line, from that lot, with its tracking reference', async ({ phone, admin }) => {
  const pump = await createStockedItem(admin, 'Pump', { OLD: '5', NEW: '5' });
  const valve = await createStockedItem(admin, 'Valve', { V1: '5' });
  await phone.open(admin, 'Dispatch', { salesOrderId: (await createConfirmedOrder(admin, [pump, valve], '4')).id });

  await typeCode(phone, 'new', 'Scan or type a code');
  await phone.fill({ Carrier: 'DHL', 'Tracking reference': 'JD0146' });
  await phone.tap('Dispatch 1 line');

  await phone.expectText('Delivery note');
  await phone.expectText('NEW');
  await phone.expectText('JD0146');
  expect(await getOnHandQty(admin, valve.id)).toBe('5');
});

test('one line can ship from two chosen lots', async ({ phone, admin }) => {
  const pump = await createStockedItem(admin, 'Pump', { OLD: '5', NEW: '5' });
  await phone.open(admin, 'Dispatch', { salesOrderId: (await createConfirmedOrder(admin, [pump], '7')).id });
  await phone.choose('Lot', 'NEW');
  await phone.fill({ 'Quantity of Pump': '5' });
  await phone.tap('Add another lot');

  await phone.tap('Dispatch 1 line');

  await phone.expectText('5 from DEFAULT');
  await phone.expectText('2 from DEFAULT');
  await phone.expectText('OLD');
});

test('a dispatch without a network is pending on its order and posts on reconnect', async ({
  phone,
  context,
  admin,
}) => {
  const pump = await createStockedItem(admin, 'Pump', { L1: '10' });
  await phone.open(admin, 'SalesOrder', { id: (await createConfirmedOrder(admin, [pump], '4')).id });
  await chooseAction(phone, 'Dispatch');
  await context.setOffline(true);

  await phone.tap('Dispatch 1 line');
  await phone.expectText(/^Dispatch SO-/);
  await context.setOffline(false);

  await phone.expectText('4 shipped');
  expect(await getOnHandQty(admin, pump.id)).toBe('6');
});

test('reversing a shipment returns its stock', async ({ phone, admin }) => {
  const pump = await createStockedItem(admin, 'Pump', { L1: '10' });
  await phone.open(admin, 'Dispatch', { salesOrderId: (await createConfirmedOrder(admin, [pump], '4')).id });
  await phone.tap('Dispatch 1 line');
  await phone.expectText('Delivery note');

  await chooseAction(phone, 'Reverse shipment');
  await phone.fill({ Reason: 'Wrong customer' });
  await phone.tap('Reverse shipment');

  await phone.expectText(/^Reversed .*Wrong customer/);
  expect(await getOnHandQty(admin, pump.id)).toBe('10');
});
