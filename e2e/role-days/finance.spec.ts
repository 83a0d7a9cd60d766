import { readFile } from 'node:fs/promises';

import { createColleague } from '../support/api';
import { expect, test } from '../support/phone';
import { chooseAction, shipOrder } from '../support/sales';

test('an accountant invoices, collects, credits, refunds and reports an order', async ({ phone, page, admin }) => {
  const downloadFile = async (buttonLabel: string) => {
    const [download] = await Promise.all([page.waitForEvent('download'), phone.tap(buttonLabel)]);
    return readFile(await download.path(), 'utf8');
  };
  await shipOrder(admin);
  await phone.open(await createColleague(admin, 'Finance'), 'Work');

  await test.step('invoice the shipped order and mail the invoice', async () => {
    await phone.tapText('Invoices');
    await phone.tapText('1 shipped order to invoice');
    await phone.tap('Create invoice');
    await phone.confirm('Issue invoice');
    await chooseAction(phone, 'Send by email');
    await phone.fill({ 'Email address': 'accounts@acme.example' });
    await phone.tap('Send by email');
    await phone.expectText('On its way to accounts@acme.example.');
    await phone.tap('Back');
    await phone.tap('Back');
  });

  await test.step('filter the invoices by age', async () => {
    await phone.tap(/^Choose invoices by age/);
    await phone.tapText('31–60 days overdue');
    await phone.expectText('No matches');
    await phone.tap(/^Choose invoices by age/);
    await phone.tapText('1 invoice · $1,200.00');
    await phone.tapText(/^INV-/);
  });

  await test.step('receive 1,250 for the 1,200 that is due', async () => {
    await phone.tap('Record payment');
    await phone.fill({ 'Amount received': '1250' });
    await phone.expectText('$50.00 stays as customer credit.');
    await phone.tap('Record payment');
    await phone.expectText('$1,200.00 paid');
  });

  await test.step('credit 2 of the 10', async () => {
    await chooseAction(phone, 'Issue a credit note');
    await phone.fill({ Reason: 'Damaged', 'Quantity of Fitting': '2' });
    await phone.tap('Issue credit note');
    await phone.expectText('Corrects invoice');
    await phone.tap('Back');
    await phone.expectText('$960.00 paid · $240.00 credited');
    await phone.tap('Back');
    await phone.tap('Clear');
  });

  await test.step('refund the credit', async () => {
    await phone.tapText('$290.00 of customer credit');
    await phone.tapText('Acme');
    await phone.tap('Refund');
    await phone.tap('Record refund');
    await expect(phone.getButton('Reverse the refund of $290.00')).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Back');
  });

  await test.step('check the margin and export for the books', async () => {
    await chooseAction(phone, 'Margin per order');
    await phone.expectText(/ · \$800\.00 invoiced$/);
    await phone.tap('Back');
    await chooseAction(phone, 'Export for your accountant');
    expect(await downloadFile('Share CSV')).toContain(',1000.00,200.00,1200.00');
    await phone.tapTab('Payments');
    expect(await downloadFile('Share CSV')).toMatch(/^refund,.*,-290\.00/m);
    await phone.tap('Close');
  });

  await test.step('export the sales report', async () => {
    await phone.tapTab('More');
    await phone.tapText('Reports');
    await phone.tapText('Sales by month');
    await phone.expectText('$800.00');
    expect(await downloadFile('Export as CSV')).toContain('Acme');
  });
});
