import { createMrpRun, listPurchaseOrders } from '@/services/generated';

import type { Account } from './support/api';
import { expect, type Phone, test } from './support/phone';
import { createCartPlant } from './support/plant';

async function openRunForFiveCarts(phone: Phone, admin: Account, hasSupplier = true) {
  const order = await (await createCartPlant(admin, hasSupplier)).sellCarts('5');
  await createMrpRun({ client: admin.client, body: { site_id: admin.siteId, horizon_days: 30 } });
  await phone.open(admin, 'Mrp');
  return order;
}

test('acceptance check 5: an order for 5 that needs 2 each, with 4 on hand, suggests buying 6', async ({
  phone,
  admin,
}) => {
  await (await createCartPlant(admin)).sellCarts('5');
  await phone.open(admin, 'Mrp');

  await phone.tap('Run MRP');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Run MRP' }).click();
  await phone.tapTab('Buy (1)');

  await expect(phone.getButton(/^Wheel.*6\sea/)).toBeVisible();
});

test('a buy leads to the customer order behind it', async ({ phone, admin }) => {
  const order = await openRunForFiveCarts(phone, admin);

  await phone.tapText('Wheel');
  await phone.tapText(new RegExp(`^${order.number} · `));

  await expect(phone.page).toHaveURL(new RegExp(order.id));
});

test('accepting everything leaves the next run empty', async ({ phone, admin }) => {
  await openRunForFiveCarts(phone, admin);

  await phone.tap('Accept all 2');
  await phone.confirm('Create the orders');
  await phone.tap('Done');
  await phone.tap('Run MRP again');

  await phone.expectText('MRP found nothing to order.');
});

test('a selected buy without a supplier asks for one', async ({ phone, page, admin }) => {
  await openRunForFiveCarts(phone, admin, false);

  await page.getByRole('checkbox', { name: 'Select Wheel' }).click();
  await phone.tap('Accept 1');
  await phone.confirm('Choose supplier');
  await phone.tapText('Acme');

  await phone.expectText('Draft purchase order');
});

test('an edited quantity is what gets ordered', async ({ phone, admin }) => {
  await openRunForFiveCarts(phone, admin);
  await phone.tapText('Wheel');

  await phone.tap('Edit suggestion');
  await phone.fill({ Quantity: '10' });
  await phone.tap('Save');
  await phone.tap('Accept · $30.00');

  await phone.expectText(/^Accepted as PO-/);
  expect((await listPurchaseOrders({ client: admin.client })).data.data).toMatchObject([{ total: '30' }]);
});
