import { getPartner, listInvoices } from '@/services/generated';

import { expect, type Phone, test } from './support/phone';
import { addLine, chooseAction, createCustomer, createStockedItem } from './support/sales';

async function dispatchPumps(phone: Phone, reservedQty: string, qty: string): Promise<void> {
  await phone.tap(`Dispatch ${reservedQty} reserved`);
  await phone.fill({ 'Quantity of Pump': qty });
  await phone.tap('Dispatch 1 line');
  await phone.expectText('Delivery note');
  await phone.tap('Back');
}

test('a quote is accepted, reserved, shipped and invoiced in two parts, and overpaid', async ({
  phone,
  page,
  admin,
}) => {
  const { client } = admin;
  const customerId = await createCustomer(admin);
  await createStockedItem(admin, 'Pump', { L1: '12' });
  await phone.open(admin, 'Partner', { id: customerId });

  await test.step('quote 12 pumps and send the quote', async () => {
    await phone.tap('New quote');
    await addLine(phone, 'Pump', '12');
    await phone.tap('Send quote');
    await phone.tap('Mark as sent');
  });

  await test.step('accept it and reserve the stock', async () => {
    await phone.tap('Accept');
    await phone.tap('Create order');
    await phone.tap('Reserve stock');
    await phone.expectText('12 reserved');
  });

  await test.step('ship and invoice 5', async () => {
    await dispatchPumps(phone, '12', '5');
    await phone.expectText('5 shipped');
    await chooseAction(phone, 'Create invoice');
    await phone.confirm('Issue invoice');
    await expect(phone.getButton('Record payment')).toBeVisible();
    await phone.tap('Back');
  });

  await test.step('ship and invoice the other 7', async () => {
    await dispatchPumps(phone, '7', '7');
    await phone.tap('Create invoice');
    await phone.confirm('Issue invoice');
  });

  await test.step('receive 1,250 for the 1,200 that is due', async () => {
    await phone.tap('Record payment');
    await page.getByRole('checkbox', { name: /INV-\d+-0001/ }).click();
    await phone.fill({ 'Amount received': '1250' });
    await phone.expectText('$50.00 stays as customer credit.');
    await phone.tap('Record payment');
    await phone.expectText('$700.00 paid');
  });

  expect((await listInvoices({ client })).data.data).toMatchObject([
    { amount: '700', status: 'paid' },
    { amount: '500', status: 'paid' },
  ]);
  expect((await getPartner({ client, path: { id: customerId } })).data.balance).toBe('-50');
});
