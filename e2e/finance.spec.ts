import { readFile } from 'node:fs/promises';

import {
  confirmSalesOrder,
  createInvoice,
  createItem,
  createPartner,
  createPayment,
  createSalesOrder,
  createShipment,
} from '@/services/generated';

import { type Account, createColleague, getDate } from './support/api';
import { expect, type Phone, test } from './support/phone';

/** Ships 10 units at 100 with 20% tax to the new customer Acme, so 1,200 is due. */
async function shipOrder({ client, siteId }: Account) {
  const customer = (await createPartner({ client, body: { name: 'Acme', kind: 'customer' } })).data;
  const item = (await createItem({ client, body: { sku: 'FIT', name: 'Fitting', type: 'service', unit: 'ea' } })).data;
  const lines = [{ item_id: item.id, qty: '10', price: '100', tax_rate_pct: '20' }];
  const body = { site_id: siteId, customer_id: customer.id, promised_date: getDate(), lines };
  const { id } = (await createSalesOrder({ client, body })).data;
  const order = (await confirmSalesOrder({ client, path: { id } })).data;
  const shipmentLines = order.lines.map((line) => ({ sales_order_line_id: line.id, qty: line.qty }));
  await createShipment({ client, body: { sales_order_id: id, lines: shipmentLines } });
  return order;
}

const invoiceOrder = async (account: Account) =>
  (await createInvoice({ client: account.client, body: { so_id: (await shipOrder(account)).id } })).data;

async function tapMenuAction(phone: Phone, label: string): Promise<void> {
  await phone.tap('More actions');
  await phone.tapText(label);
}

test('finance invoices a shipped order and records an overpayment', async ({ phone, admin }) => {
  await shipOrder(admin);
  await phone.open(await createColleague(admin, 'Finance'), 'Finance');

  await phone.tapText('1 shipped order to invoice');
  await phone.tap('Create invoice');
  await phone.confirm('Issue invoice');
  await phone.tap('Record payment');
  await phone.fill({ 'Amount received': '1250' });
  await phone.expectText('$50.00 stays as customer credit.');
  await phone.tap('Record payment');

  await phone.expectText('$1,200.00 paid');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.expectText('$50.00 of customer credit');
});

test('an aging bucket filters the invoice list', async ({ phone, admin }) => {
  const { number } = await invoiceOrder(admin);
  await phone.open(admin, 'Finance');

  await phone.tap('31–60 days overdue: $0.00');
  await phone.expectText('No matches');
  await phone.tap('Not due yet: $1,200.00');

  await phone.expectText(number);
});

test('a credit note for part of a line lowers what is owed', async ({ phone, admin }) => {
  const { id, number } = await invoiceOrder(admin);
  await phone.open(admin, 'Invoice', { id });

  await tapMenuAction(phone, 'Issue a credit note');
  await phone.fill({ Reason: 'Damaged', 'Quantity of Fitting': '2' });
  await phone.tap('Issue credit note');
  await phone.tapText(number);

  await phone.expectText('$0.00 paid · $240.00 credited');
  await phone.expectText('$960.00');
});

test('customer credit settles an invoice, and reversing its payment reopens it', async ({ phone, admin }) => {
  const { id, customer_id, site_id } = await invoiceOrder(admin);
  await createPayment({ client: admin.client, body: { customer_id, site_id, amount: '200' } });
  await phone.open(admin, 'Invoice', { id });

  await phone.tap('Use it');
  await phone.expectText('$200.00 paid');
  await phone.tapText('Payment');
  await phone.expectText('Allocated');
  await tapMenuAction(phone, 'Reverse payment');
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

test('the accountant’s export lists the invoice', async ({ phone, page, admin }) => {
  const { number } = await invoiceOrder(admin);
  await phone.open(admin, 'Finance');

  await tapMenuAction(phone, 'Export for your accountant');
  const [download] = await Promise.all([page.waitForEvent('download'), phone.tap('Share CSV')]);

  expect(await readFile(await download.path(), 'utf8')).toContain(`invoice,${number},`);
});
