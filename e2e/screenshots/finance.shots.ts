import { listCreditNotes, listInvoices, listPayments } from '@/services/generated';

import type { Account } from '../support/api';
import { captureScreen, getFirstRow } from './capture';

const role = 'Finance';

const findInvoiceId = async ({ client }: Account) =>
  getFirstRow(await listInvoices({ client, query: { status: 'partial' } })).id;

const findPaymentWithCredit = async ({ client }: Account) => ({
  id: getFirstRow(await listPayments({ client, query: { status: 'unallocated' } })).id,
});

captureScreen('Finance', { role });
captureScreen('Finance', { role, variant: 'filter', prepare: (phone) => phone.tap(/^Choose invoices by age/) });
captureScreen('Finance', {
  role,
  variant: 'export',
  prepare: async (phone) => {
    await phone.tap('More actions');
    await phone.tapText('Export for your accountant');
  },
});
captureScreen('UninvoicedOrders', { role });
captureScreen('OrderMargins', { role });
captureScreen('Invoice', { role, getParams: async (account) => ({ id: await findInvoiceId(account) }) });
captureScreen('CreditNotes', { role });
captureScreen('CreditNote', {
  role,
  getParams: async ({ client }) => ({ id: getFirstRow(await listCreditNotes({ client })).id }),
});
captureScreen('CreditNoteEditor', {
  role,
  getParams: async (account) => ({ invoiceId: await findInvoiceId(account) }),
});
captureScreen('Payments', { role });
captureScreen('Payment', { role, getParams: findPaymentWithCredit });
captureScreen('Payment', {
  role,
  variant: 'refund',
  getParams: findPaymentWithCredit,
  prepare: (phone) => phone.tap('Refund'),
});
captureScreen('PaymentEditor', { role, getParams: async (account) => ({ invoiceId: await findInvoiceId(account) }) });
