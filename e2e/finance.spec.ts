import { readFile } from 'node:fs/promises';

import { createInvoice, createPayment } from '@/services/generated';

import type { Account } from './support/api';
import { expect, test } from './support/phone';
import { chooseAction, shipOrder } from './support/sales';

const invoiceOrder = async (account: Account) =>
  (await createInvoice({ client: account.client, body: { so_id: (await shipOrder(account)).id } })).data;

test('customer credit settles an invoice, and reversing its payment reopens it', async ({ phone, admin }) => {
  const { id, customer_id, site_id } = await invoiceOrder(admin);
  await createPayment({ client: admin.client, body: { customer_id, site_id, amount: '200' } });
  await phone.open(admin, 'Invoice', { id });

  await phone.tap('Use it');
  await phone.expectText('$200.00 paid');
  await phone.tapText('Payment');
  await phone.expectText('Allocated');
  await chooseAction(phone, 'Reverse payment');
  await phone.fill({ Reason: 'Bounced' });
  await phone.tap('Reverse payment');
  await phone.expectText(/^Reversed .*: Bounced$/);
  await phone.tap('Back');

  await phone.expectText('$0.00 paid');
});

test('sharing an invoice hands over its PDF', async ({ phone, page, admin }) => {
  const { id, number } = await invoiceOrder(admin);
  await phone.open(admin, 'Invoice', { id });

  const [download] = await Promise.all([page.waitForEvent('download'), phone.tap('Share')]);

  expect(download.suggestedFilename()).toBe(`${number}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
