import { listItems, listSalesOrders } from '@/services/generated';

import { generateEmail, PASSWORD, signInAccount } from './support/api';
import { expect, type Phone, test } from './support/phone';
import { addLine } from './support/sales';

const FLOW_TIMEOUT_MS = 300_000;

/** Goes back to the tab bar, and opens an entry of a tab. */
async function openFromTab(phone: Phone, tab: 'Work' | 'More', entry: string): Promise<void> {
  await expect(async () => {
    if (await phone.getButton('Back').isVisible()) await phone.tap('Back');
    await expect(phone.getButton('Back')).toBeHidden({ timeout: 500 });
  }).toPass();
  await phone.tapTab(tab);
  await phone.tapText(entry);
}

async function pickNewPartner(phone: Phone, fieldLabel: string, name: string): Promise<void> {
  await phone.tap(fieldLabel);
  await phone.page.getByRole('dialog').getByRole('searchbox').fill(name);
  await phone.tap(`Add “${name}”`);
  await expect(phone.getButton(`${fieldLabel}: ${name}`)).toBeVisible();
}

test('a new admin takes an order all the way to shipped, through the screens alone', async ({ phone, page }) => {
  test.setTimeout(FLOW_TIMEOUT_MS);
  const email = generateEmail();

  await test.step('set up the company', async () => {
    await phone.start();
    await phone.tap('Set up a new company');
    await phone.fill({
      'Company name': 'Oak Works',
      'First site': 'Mill',
      'Your name': 'Admin',
      Email: email,
      Password: PASSWORD,
    });
    await phone.tap('Create company');
    await expect(phone.getButton('Add your first item')).toBeVisible();
  });

  await test.step('enter a bought part and a product', async () => {
    await openFromTab(phone, 'More', 'Items');
    await phone.tap('Add item');
    await phone.fill({ Name: 'Leg', SKU: 'LEG', Cost: '6' });
    await pickNewPartner(phone, 'Preferred supplier', 'Timber Co');
    await phone.tap('Save');
    await phone.expectText('LEG · Raw material');

    await openFromTab(phone, 'More', 'Items');
    await phone.tap('Add item');
    await phone.fill({ Name: 'Table', SKU: 'TABLE', 'Sales price': '120' });
    await phone.choose('Type', 'Finished product');
    await phone.tap('Save');
    await phone.expectText('$120.00');
  });

  await test.step('release a BOM of 4 legs a table', async () => {
    await openFromTab(phone, 'Work', 'BOMs');
    await phone.tap('Add bill of materials');
    await phone.choose('Product', 'Table');
    await phone.tap('Add components');
    await phone.tapText('Leg');
    await phone.tap('Add 1 item');
    await phone.fill({ 'Quantity of Leg': '4' });
    await phone.tap('Save draft');
    await phone.tap('Release');
    await phone.confirm('Release');
    await phone.expectText(/^Released /);
  });

  await test.step('confirm an order for 5 tables', async () => {
    await openFromTab(phone, 'Work', 'Sales orders');
    await phone.tap('New sales order');
    await pickNewPartner(phone, 'Customer', 'Acme');
    await addLine(phone, 'Table', '5');
    await phone.tap('Confirm order');
    await phone.expectText('5 open');
  });

  await test.step('run MRP and accept its make and its buy', async () => {
    await openFromTab(phone, 'Work', 'MRP');
    await phone.tap('Run MRP');
    await page.getByRole('dialog').getByRole('button', { name: 'Run MRP' }).click();
    await phone.tap('Accept all 2');
    await phone.confirm('Create the orders');
    await phone.tapText('Draft purchase order');
  });

  await test.step('send the purchase order and receive 20 legs', async () => {
    await phone.tap('Send order');
    await phone.tap('Mark as sent');
    await expect(page.getByRole('dialog')).toBeHidden();
    await openFromTab(phone, 'Work', 'Receive');
    await phone.tapText('Timber Co');
    await expect(phone.getField('Quantity of Leg')).toHaveValue('20');
    await phone.tap('Post receipt');
    await phone.expectText(/^GR-/);
  });

  await test.step('release the work order and make the tables', async () => {
    await openFromTab(phone, 'Work', 'Work orders');
    await phone.tapText(/^WO-/);
    await phone.tap('Release');
    await phone.tap('Release order');
    await phone.tap('Open Shop Floor');
    await phone.tap('Complete');
    await phone.tap('Book 5 and finish');
    await phone.expectText(/Work order completed with 5\sea good/);
  });

  await test.step('dispatch the order', async () => {
    await openFromTab(phone, 'Work', 'Dispatch');
    await phone.tapText('Acme');
    await phone.tap('Dispatch 1 line');
    await phone.expectText('Delivery note');
    await phone.tapText(/^SO-/);
    await phone.expectText('5 shipped');
  });

  const { client } = await signInAccount(email, PASSWORD);
  expect((await listSalesOrders({ client })).data.data).toMatchObject([{ status: 'shipped', total: '600' }]);
  expect((await listItems({ client })).data.data).toMatchObject([{ on_hand_qty: '0' }, { on_hand_qty: '0' }]);
});
