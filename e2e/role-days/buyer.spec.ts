import {
  confirmSalesOrder,
  createPartner,
  createReceipt,
  createSalesOrder,
  listItems,
  listPurchaseOrders,
} from '@/services/generated';

import { type Account, createColleague, getDate } from '../support/api';
import { expect, type Phone, test } from '../support/phone';

async function listOrders({ client }: Account) {
  return (await listPurchaseOrders({ client })).data.data;
}

/** Confirms a customer's order, promised in 3 days, for the company's only item. */
async function sellItem({ client, siteId }: Account, qty: string) {
  const [item] = (await listItems({ client })).data.data;
  const customer = (await createPartner({ client, body: { name: 'City Cycles', kind: 'customer' } })).data;
  const lines = [{ item_id: item?.id ?? '', qty, price: '9' }];
  const body = { site_id: siteId, customer_id: customer.id, promised_date: getDate(3), lines };
  await confirmSalesOrder({ client, path: { id: (await createSalesOrder({ client, body })).data.id } });
}

async function receiveLatestOrder(admin: Account, qty: string) {
  const [order] = await listOrders(admin);
  const lines = [{ purchase_order_line_id: order?.lines[0]?.id ?? '', qty }];
  await createReceipt({ client: admin.client, body: { purchase_order_id: order?.id ?? '', lines } });
}

async function sendOrder(phone: Phone) {
  await phone.tap('Send order');
  await phone.tap('Mark as sent');
}

test('a buyer’s day in an empty company', async ({ phone, page, admin }) => {
  await phone.open(await createColleague(admin, 'Buyer'), 'Work');

  await test.step('order a new item from a new supplier', async () => {
    await phone.tapText('Purchase orders');
    await phone.tap('New purchase order');
    await phone.tap('Supplier');
    await page.getByRole('searchbox').last().fill('Acme');
    await phone.tap('Add “Acme”');
    await phone.tap('Add item');
    await phone.tap('New item');
    await phone.fill({ Name: 'Tire', SKU: 'TIRE' });
    await phone.tap('Save');
    await phone.fill({ 'Quantity of Tire': '50', 'Unit price': '4' });
    await phone.tap('Save draft');
    await sendOrder(phone);
    await phone.expectText('50 to come');
  });

  await test.step('amend the order', async () => {
    await phone.tap('Amend order');
    await phone.fill({ 'Quantity of Tire': '60' });
    await phone.tap('Save changes');
    await phone.expectText('$240.00');
  });

  await test.step('see which customer the late delivery puts at risk', async () => {
    await sellItem(admin, '55');
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.tapText('MRP');
    await phone.tap('Run MRP');
    await page.getByRole('dialog').getByRole('button', { name: 'Run MRP' }).click();
    await phone.tap('View');
    await expect(page.getByLabel('Days late: 4')).toBeVisible();
    await phone.expectText('City Cycles');
  });

  await test.step('close the order short after a part delivery', async () => {
    await receiveLatestOrder(admin, '40');
    await phone.tapText('Tire');
    await phone.expectText('Part received');
    await phone.tap('More actions');
    await phone.tapText('Close short');
    await phone.confirm('Close short');
    await phone.expectText('40 received · rest not expected');
  });

  await test.step('order the shortfall that MRP suggests', async () => {
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.tap('Run MRP again');
    await phone.tap('Accept all 1');
    await phone.confirm('Create the orders');
    await phone.confirm('Choose supplier');
    await phone.tapText('Acme');
    await phone.tapText('Draft purchase order');
    await sendOrder(phone);
    await phone.expectText('15 to come');
  });

  await test.step('cancel it', async () => {
    await phone.tap('More actions');
    await phone.tapText('Cancel order');
    await phone.confirm('Cancel order');
    await phone.expectText('Cancelled');
  });

  expect(await listOrders(admin)).toMatchObject([
    { status: 'cancelled', lines: [{ qty: '15', price: '4' }] },
    { status: 'received', lines: [{ qty: '60', qty_received: '40' }] },
  ]);
});
