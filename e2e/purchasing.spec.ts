import {
  createLocation,
  createReceipt,
  getPurchaseOrder,
  listStockLots,
  updatePurchaseOrder,
} from '@/services/generated';

import { type Account, createColleague } from './support/api';
import { showCodeToCamera, typeCode } from './support/camera';
import { expect, test } from './support/phone';
import { sendTireOrder, TIRE_GTIN } from './support/purchasing';

type TireOrder = Awaited<ReturnType<typeof sendTireOrder>>;

const receiveTires = async ({ client }: Account, { order, lineId }: TireOrder, qty: string) =>
  (
    await createReceipt({
      client,
      body: { purchase_order_id: order.id, lines: [{ purchase_order_line_id: lineId, qty }] },
    })
  ).data;

test('acceptance check 2: receiving 50 against an order for 50 stocks 50 and completes the order', async ({
  phone,
  admin,
}) => {
  const { item } = await sendTireOrder(admin, '50');
  const storekeeper = await createColleague(admin, 'Storekeeper');
  await phone.open(storekeeper, 'ReceiveList');

  await phone.tapText('Acme');
  await phone.tap('Post receipt');

  await phone.expectText(/^GR-\d+-0001$/);
  await phone.tapText(/^PO-\d+-0001$/);
  await phone.expectText('50 received');
  await phone.expectText('Received');
  await phone.open(storekeeper, 'Item', { id: item.id });
  await expect(phone.page.getByLabel('On hand: 50')).toBeVisible();
});

test('a receipt above 110% posts only after a confirmation', async ({ phone, admin }) => {
  const tires = await sendTireOrder(admin, '100');
  await receiveTires(admin, tires, '60');
  await phone.open(admin, 'Receive', { purchaseOrderId: tires.order.id });
  await phone.fill({ 'Quantity of Tire': '51' });

  await phone.tap('Post receipt');
  await phone.expectText(/Tire: 111\sea in total against 100\sea ordered/);
  expect(await tires.getOnHandQty()).toBe('60');
  await phone.confirm('Receive anyway');

  await expect.poll(tires.getOnHandQty).toBe('111');
});

test('scanning two GS1 labels and a location receives each lot there', async ({ phone, admin }) => {
  const { client, siteId } = admin;
  const { order, item } = await sendTireOrder(admin, '100');
  await createLocation({ client, body: { site_id: siteId, code: 'B-02' } });
  await phone.open(admin, 'Receive', { purchaseOrderId: order.id });

  await phone.tap('Scan an item or location');
  for (const code of [`(01)${TIRE_GTIN}(10)L1(30)40`, `(01)${TIRE_GTIN}(10)L2(30)25`, 'B-02']) {
    await typeCode(phone, code);
  }
  await expect(phone.getButton('Location: B-02')).toBeAttached();
  await phone.tap('Close');
  await phone.tap('Post receipt');

  await phone.expectText('Lot L2 · B-02');
  const lots = (await listStockLots({ client, query: { item_id: item.id } })).data.data;
  expect(lots.map(({ lot, qty, location_code }) => `${lot} ${qty} ${location_code}`).sort()).toEqual([
    'L1 40 B-02',
    'L2 25 B-02',
  ]);
});

test('a line can be split into two typed lots', async ({ phone, admin }) => {
  const { order } = await sendTireOrder(admin, '100');
  await phone.open(admin, 'Receive', { purchaseOrderId: order.id });

  await phone.fill({ 'Quantity of Tire': '40', Lot: 'L1' });
  await phone.tap('Add another lot');
  await phone.fill({ Lot: 'L2' });
  await phone.tap('Receive all 100');
  await phone.tap('Post receipt');

  await phone.expectText('Lot L2 · DEFAULT');
  await phone.expectText(/^60\sea$/);
});

test('scanning an item in the Receive list opens the order that expects it', async ({ phone, admin }) => {
  await sendTireOrder(admin, '100');
  await phone.open(admin, 'ReceiveList');

  await phone.tap('Scan an order or item');
  await showCodeToCamera(phone, `(01)${TIRE_GTIN}(10)L1(30)40`);

  await expect(phone.getField('Quantity of Tire')).toHaveValue('40');
  await expect(phone.getField('Lot')).toHaveValue('L1');
});

test('a receipt made offline lowers the remainder at once and posts on reconnect', async ({ phone, page, admin }) => {
  const { getOnHandQty } = await sendTireOrder(admin, '50');
  await phone.open(admin, 'ReceiveList');
  await phone.tapText('Acme');
  await phone.fill({ 'Quantity of Tire': '20' });
  await page.context().setOffline(true);

  await phone.tap('Post receipt');
  await expect(phone.getField('Quantity of Tire')).toBeHidden();
  await phone.tapText('Acme');
  await expect(phone.getField('Quantity of Tire')).toHaveValue('30');
  await page.context().setOffline(false);

  await expect.poll(getOnHandQty).toBe('20');
});

test('reversing a receipt takes its stock out again', async ({ phone, admin }) => {
  const tires = await sendTireOrder(admin, '50');
  await phone.open(admin, 'Receipt', { id: (await receiveTires(admin, tires, '50')).id });

  await phone.tap('More actions');
  await phone.tapText('Reverse receipt');
  await phone.fill({ Reason: 'Wrong order' });
  await phone.tap('Reverse receipt');

  await phone.expectText(/^Reversed .*: Wrong order$/);
  expect(await tires.getOnHandQty()).toBe('0');
});

test('a new order line starts at the supplier’s last price', async ({ phone, admin }) => {
  const { order, item } = await sendTireOrder(admin, '10');

  await phone.open(admin, 'PurchaseOrderEditor', { supplierId: order.supplier_id, itemId: item.id });

  await expect(phone.getField('Unit price')).toHaveValue('4.00');
});

test('two buyers amending one order both keep their change', async ({ phone, admin }) => {
  const { client } = admin;
  const { order, item, lineId } = await sendTireOrder(admin, '50');
  const { id, site_id, supplier_id, expected_date, version } = order;
  await phone.open(admin, 'PurchaseOrderEditor', { id });
  await phone.fill({ 'Notes for the supplier': 'Gate 2' });
  const lines = [{ id: lineId, item_id: item.id, qty: '60' }];
  await updatePurchaseOrder({ client, path: { id }, body: { site_id, supplier_id, expected_date, version, lines } });

  await phone.tap('Save changes');
  await phone.expectText(/Someone else saved changes[^]*Tire/);
  await phone.tap('Save changes');

  await expect
    .poll(async () => (await getPurchaseOrder({ client, path: { id } })).data)
    .toMatchObject({ notes: 'Gate 2', lines: [{ qty: '60' }] });
});
