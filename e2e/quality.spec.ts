import { readFile } from 'node:fs/promises';

import {
  confirmSalesOrder,
  createBom,
  createItem,
  createOperationLog,
  createPartner,
  createPurchaseOrder,
  createReceipt,
  createSalesOrder,
  createShipment,
  createWorkOrder,
  getInspection,
  getInspectionTemplate,
  getItem,
  getPurchaseOrder,
  listInspections,
  listNonConformances,
  releaseBom,
  releaseWorkOrder,
  sendPurchaseOrder,
  updateInspectionTemplate,
} from '@/services/generated';

import { type Account, createColleague, getDate } from './support/api';
import { expect, type Phone, test } from './support/phone';

const DIAMETER = { name: 'Diameter', kind: 'measurement', unit: 'mm', min: '9.8', max: '10.2' } as const;

async function createPart({ client }: Account, name: string): Promise<string> {
  return (await createItem({ client, body: { sku: name, name, type: 'part', unit: 'ea' } })).data.id;
}

/** Receives 30 hubs of lot L1 against an order of 50. Their template allows a diameter of 9.8 to 10.2. */
async function receiveHubs(admin: Account, { isInspected }: { isInspected: boolean }) {
  const { client, siteId } = admin;
  const itemId = await createPart(admin, 'Hub');
  await updateInspectionTemplate({ client, path: { id: itemId }, body: { version: 1, checks: [DIAMETER] } });
  const supplier = (await createPartner({ client, body: { name: 'Forge', kind: 'supplier' } })).data;
  const { data: order } = await createPurchaseOrder({
    client,
    body: {
      site_id: siteId,
      supplier_id: supplier.id,
      expected_date: getDate(),
      lines: [{ item_id: itemId, qty: '50', price: '4' }],
    },
  });
  await sendPurchaseOrder({ client, path: { id: order.id } });
  const lines = order.lines.map(({ id }) => ({
    purchase_order_line_id: id,
    qty: '30',
    lot: 'L1',
    request_inspection: isInspected,
  }));
  await createReceipt({ client, body: { purchase_order_id: order.id, lines } });
  return { itemId, orderId: order.id };
}

/** Makes 10 wheels of lot W1 from hubs, and ships 4 of them. */
async function makeAndShipWheels(admin: Account, hubId: string): Promise<string> {
  const { client, siteId } = admin;
  const itemId = await createPart(admin, 'Wheel');
  const { data: bom } = await createBom({
    client,
    body: { item_id: itemId, lines: [{ item_id: hubId, qty_per: '1' }] },
  });
  await releaseBom({ client, path: { id: bom.id } });
  const { data: workOrder } = await createWorkOrder({
    client,
    body: { site_id: siteId, item_id: itemId, qty: '10', start_date: getDate(), due_date: getDate() },
  });
  await releaseWorkOrder({ client, path: { id: workOrder.id }, body: {} });
  await createOperationLog({
    client,
    body: { wo_id: workOrder.id, seq: 10, event: 'complete', good_qty: '10', lot: 'W1' },
  });
  const customer = (await createPartner({ client, body: { name: 'Bike shop', kind: 'customer' } })).data;
  const { data: order } = await createSalesOrder({
    client,
    body: {
      site_id: siteId,
      customer_id: customer.id,
      promised_date: getDate(),
      lines: [{ item_id: itemId, qty: '4', price: '9' }],
    },
  });
  await confirmSalesOrder({ client, path: { id: order.id } });
  await createShipment({
    client,
    body: { sales_order_id: order.id, lines: order.lines.map(({ id }) => ({ sales_order_line_id: id, qty: '4' })) },
  });
  return itemId;
}

async function openPendingInspection(phone: Phone, admin: Account): Promise<void> {
  await phone.open(await createColleague(admin, 'Inspector'), 'Inspections');
  await phone.tapText('Hub');
}

const getQuarantineQty = async ({ client }: Account, id: string) =>
  (await getItem({ client, path: { id } })).data.quarantine_qty;

test('acceptance 7: 10.4 against limits of 9.8 to 10.2 fails, holds the lot and opens a non-conformance', async ({
  phone,
  admin,
}) => {
  const { itemId } = await receiveHubs(admin, { isInspected: true });
  await openPendingInspection(phone, admin);

  await phone.fill({ Diameter: '10.4' });
  await phone.tap('Submit as failed');
  await phone.tap(/^Reject 30/);
  await phone.tap(/^Open NC-/);

  await phone.expectText('Diameter: 10.4 mm, above the maximum of 10.2');
  expect(await getQuarantineQty(admin, itemId)).toBe('30');
  expect((await listNonConformances({ client: admin.client, query: { status: 'open' } })).data.data).toHaveLength(1);
});

test('returning 8 rejected of 30 reopens them on the purchase order', async ({ phone, admin }) => {
  const { orderId } = await receiveHubs(admin, { isInspected: true });
  await openPendingInspection(phone, admin);
  await phone.fill({ Diameter: '9.7' });
  await phone.tap('Submit as failed');
  await phone.fill({ 'Rejected quantity': '8' });
  await phone.tap(/^Reject 8/);
  await phone.tap(/^Open NC-/);

  await phone.tap('Decide what happens');
  await phone.tapText('Return to supplier');
  await phone.tap('Return to supplier');

  await phone.expectText('Returned');
  const { lines } = (await getPurchaseOrder({ client: admin.client, path: { id: orderId } })).data;
  expect(lines).toMatchObject([{ qty_received: '22', qty_open: '28' }]);
});

test('a saved reading and a photo are there when the inspection is finished later', async ({ phone, page, admin }) => {
  await receiveHubs(admin, { isInspected: true });
  await openPendingInspection(phone, admin);
  await phone.fill({ Diameter: '10.1' });
  await phone.tap('Add photo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tapText(/Choose a photo/)]);
  await chooser.setFiles({ name: 'hub.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await expect(phone.getButton('Photo 1')).toBeVisible();
  await phone.tap('Save');
  await phone.expectText('1 lot to inspect');

  await phone.tapText('Hub');
  await phone.tap('Submit as passed');

  await phone.expectText(/^Passed\. 30/);
  const [listed] = (await listInspections({ client: admin.client })).data.data;
  const { data: inspection } = await getInspection({ client: admin.client, path: { id: listed?.id ?? '' } });
  expect(inspection).toMatchObject({ status: 'passed', results: [{ value: '10.1' }], photos: [expect.any(String)] });
});

test('an inspection started by hand takes an added check', async ({ phone, page, admin }) => {
  await receiveHubs(admin, { isInspected: false });
  await phone.open(admin, 'Inspections');
  await phone.tap('Start an inspection');
  await phone.tapText('Lot L1');
  await phone.tap('Hold and inspect');
  await phone.tap('Add a check');
  await phone.tapTab('Pass or fail');
  await phone.fill({ 'What to check': 'Paint' });
  await phone.tap('Save check');

  await phone.fill({ Diameter: '10' });
  await page.getByRole('radio', { name: 'Paint: Fail' }).click();

  await phone.expectText(/^1 of 2 checks failed/);
});

test('a check added to a template is saved with its limits', async ({ phone, admin }) => {
  const itemId = await createPart(admin, 'Hub');
  await phone.open(admin, 'InspectionTemplate', { itemId });

  await phone.tap('Add a check');
  await phone.fill({ 'What to check': 'Diameter', Min: '9.8', Max: '10.2', Unit: 'mm' });
  await phone.tap('Save check');
  await phone.tap('Save');

  await expect
    .poll(async () => (await getInspectionTemplate({ client: admin.client, path: { id: itemId } })).data.checks)
    .toEqual([DIAMETER]);
});

test('rework of a non-conformance raised by hand ends in a new inspection', async ({ phone, admin }) => {
  await receiveHubs(admin, { isInspected: false });
  await phone.open(admin, 'NonConformanceEditor');
  await phone.fill({ 'What is wrong': 'Burrs' });
  await phone.choose('Lot', 'Lot L1');
  await phone.fill({ Quantity: '5' });
  await phone.tap('Raise and hold the stock');

  await phone.tap('Decide what happens');
  await phone.tapText('Rework');
  await phone.tap('Rework');
  await phone.tap('Rework is done');
  await phone.tap('Open the new inspection');

  await phone.expectText(/^5\sea from NC-/);
});

test('a recall previews its reach, then holds the lot and what was made from it', async ({ phone, admin }) => {
  const { itemId } = await receiveHubs(admin, { isInspected: false });
  const wheelId = await makeAndShipWheels(admin, itemId);
  await phone.open(await createColleague(admin, 'Inspector'), 'LotSearch');
  await phone.tapText('Lot L1');
  await phone.expectText(/To quarantine: 20\sea Hub, 6\sea Wheel\.\s4\sea already with 1 customer\./);

  await phone.tap('Hold this lot and what was made from it');
  await phone.fill({ Reason: 'Cracked flanges' });
  await phone.tap('Recall and hold');

  await phone.tap(/^Open NC-/);
  await phone.expectText('Bike shop');
  expect([await getQuarantineQty(admin, itemId), await getQuarantineQty(admin, wheelId)]).toEqual(['20', '6']);
});

test('an exported trace names the supplier and the customer', async ({ phone, page, admin }) => {
  const { itemId } = await receiveHubs(admin, { isInspected: false });
  await makeAndShipWheels(admin, itemId);
  await phone.open(admin, 'LotTrace', { itemId, lot: 'L1' });

  const [download] = await Promise.all([page.waitForEvent('download'), phone.tap('Export as CSV')]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/Forge[^]*Bike shop/);
});
