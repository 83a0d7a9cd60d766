import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Invoice, Payment, Refund } from '@/services/generated';
import { pressButton } from '@dev/testing/press-button';
import { setUpApp } from '@dev/testing/render-app';

const app = setUpApp();

const invoice: Invoice = {
  id: randomUUID(),
  number: 'INV-2027-0001',
  site_id: randomUUID(),
  so_id: randomUUID(),
  so_number: 'SO-2027-0001',
  customer_id: randomUUID(),
  customer_name: 'Acme',
  customer_reference: '',
  billing_address: '',
  issue_date: '2027-01-01',
  due_date: '2027-01-31',
  days_past_due: 39,
  status: 'open',
  net_amount: '100',
  taxes: [],
  tax_amount: '0',
  amount: '100',
  paid_amount: '0',
  credited_amount: '0',
  open_amount: '100',
  customer_credit: '0',
  settlements: [],
  allowed_actions: ['record_payment', 'credit'],
  lines: [
    {
      id: randomUUID(),
      sales_order_line_id: randomUUID(),
      item_id: randomUUID(),
      sku: 'PUMP',
      item_name: 'Pump',
      unit: 'ea',
      has_integer_qty: true,
      qty: '10',
      price: '10',
      discount_pct: '0',
      tax_rate_pct: '0',
      net_amount: '100',
      qty_credited: '0',
      credited_net_amount: '0',
    },
  ],
};

beforeEach(() => {
  app.server.setList('GET /invoices', [invoice]);
  app.server.setFixture(`GET /invoices/${invoice.id}`, invoice);
});

test('the invoice list says how overdue an invoice is', async () => {
  await app.open('Finance');

  expect(await screen.findByText('39 days overdue')).toBeOnTheScreen();
});

test('a credit note above the uncredited quantity is refused beside its field', async () => {
  await app.open('CreditNoteEditor', { invoiceId: invoice.id });
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Damaged');
  fireEvent.changeText(screen.getByLabelText('Quantity of Pump'), '11');

  await pressButton('Issue credit note');

  expect(await screen.findByText(/^Enter at most 10\sea\.$/)).toBeOnTheScreen();
  expect(app.server.listRequests('POST /credit-notes')).toEqual([]);
});

test('a failed payment shows the error and keeps the amount', async () => {
  app.server.failRoute('POST /payments');
  await app.open('PaymentEditor', { invoiceId: invoice.id });
  await screen.findByRole('checkbox', { name: /INV-2027-0001/ });
  fireEvent.changeText(screen.getByLabelText('Amount received'), '60');

  await pressButton('Record payment');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('60');
});

test('a payment can settle an invoice beyond the first page of unpaid invoices', async () => {
  const newer = { ...invoice, id: randomUUID(), number: 'INV-2027-0002' };
  app.server.setFixture('GET /invoices', ({ query }) =>
    query.cursor ? { data: [invoice], next_cursor: null } : { data: [newer], next_cursor: 'next' },
  );

  await app.open('PaymentEditor', { invoiceId: invoice.id });

  expect(await screen.findByRole('checkbox', { name: /INV-2027-0001/ })).toBeChecked();
});

describe('a payment with 50 of credit', () => {
  const refund: Refund = {
    id: randomUUID(),
    paid_date: '2027-01-06',
    reference: '',
    amount: '30',
    allowed_actions: ['reverse'],
  };
  const payment: Payment = {
    id: randomUUID(),
    site_id: invoice.site_id,
    customer_id: invoice.customer_id,
    customer_name: invoice.customer_name,
    received_date: '2027-01-05',
    reference: '',
    status: 'unallocated',
    amount: '80',
    unallocated_amount: '50',
    refunded_amount: '30',
    allocations: [],
    refunds: [refund],
    allowed_actions: ['refund'],
  };

  beforeEach(async () => {
    app.server.setFixture(`GET /payments/${payment.id}`, payment);
    await app.open('Payment', { id: payment.id });
  });

  test('a refund above the credit is refused beside its field', async () => {
    await pressButton('Refund');
    fireEvent.changeText(await screen.findByLabelText('Amount paid back'), '50.01');
    await pressButton('Record refund');

    expect(await screen.findByText('Enter at most $50.00.')).toBeOnTheScreen();
  });

  test('reversing its refund sends the reason', async () => {
    const route = `POST /refunds/${refund.id}/reverse` as const;
    app.server.setFixture(route, payment);

    await pressButton('Reverse the refund of $30.00');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Wrong account');
    await pressButton('Reverse refund');

    await waitFor(() => expect(app.server.listRequests(route)).toMatchObject([{ body: { reason: 'Wrong account' } }]));
  });
});
