import { getSalesOrder, listQuotes } from '@/services/generated';

import { createColleague } from './support/api';
import { expect, Phone, test } from './support/phone';
import { addLine, createConfirmedOrder, createCustomer, createStockedItem } from './support/sales';

test('acceptance check 4: a quote of 2 × 100 at 10% discount totals 180.00', async ({ phone, page, admin }) => {
  await createStockedItem(admin, 'Pump');
  await createCustomer(admin);
  await phone.open(await createColleague(admin, 'Sales'), 'QuoteEditor');
  await phone.choose('Customer', 'Acme');
  await addLine(phone, 'Pump', '2');
  await phone.fill({ Discount: '10' });
  await expect(page.getByLabel('Total: $180.00')).toBeVisible();

  await phone.tap('Save draft');

  await phone.expectText('Quote total');
  await phone.expectText('$180.00');
  expect((await listQuotes({ client: admin.client })).data.data).toMatchObject([{ total: '180' }]);
});

test('a customer can be added from the picker of a new order', async ({ phone, page, admin }) => {
  await phone.open(admin, 'SalesOrderEditor');
  await phone.tap('Customer');
  await page.getByRole('searchbox').fill('Borg Marine');

  await phone.tap('Add “Borg Marine”');

  await expect(phone.getButton('Customer: Borg Marine')).toBeVisible();
});

test('an order without lines says so and is not saved', async ({ phone, admin }) => {
  await phone.open(admin, 'SalesOrderEditor', { customerId: await createCustomer(admin) });

  await phone.tap('Confirm order');

  await phone.expectText('Add at least one item.');
});

test('removing a line and undoing it restores the total', async ({ phone, page, admin }) => {
  const items = [await createStockedItem(admin, 'Pump'), await createStockedItem(admin, 'Valve')];
  await phone.open(admin, 'SalesOrderEditor', { id: (await createConfirmedOrder(admin, items, '3')).id });
  await phone.fill({ 'Quantity of Pump': '4' });
  await phone.tap('Remove Pump');
  await expect(page.getByLabel('Total: $300.00')).toBeVisible();

  await phone.tap('Undo');

  await expect(page.getByLabel('Total: $700.00')).toBeVisible();
});

test('two users editing one order lose nothing', async ({ phone, browser, admin }) => {
  const items = [await createStockedItem(admin, 'Pump'), await createStockedItem(admin, 'Valve')];
  const { id } = await createConfirmedOrder(admin, items, '10');
  const otherPhone = new Phone(await browser.newPage());
  await phone.open(admin, 'SalesOrderEditor', { id });
  await phone.fill({ 'Quantity of Pump': '12' });
  await otherPhone.open(await createColleague(admin, 'Sales'), 'SalesOrderEditor', { id });
  await otherPhone.fill({ 'Quantity of Valve': '7', 'Customer’s order number': 'PO-77' });
  await otherPhone.tap('Save changes');
  await otherPhone.expectText('Order total');

  await phone.tap('Save changes');
  await phone.expectText(/Customer’s order number: now PO-77\s+Valve: quantity 10\sea → 7\sea/);
  await phone.tap('Save changes');

  await phone.expectText('Order total');
  expect((await getSalesOrder({ client: admin.client, path: { id } })).data).toMatchObject({
    customer_reference: 'PO-77',
    lines: [{ qty: '12' }, { qty: '7' }],
  });
});
