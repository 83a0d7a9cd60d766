import { spreadPayment } from './payment-form';

const INVOICES = [
  { id: 'newer', number: 'INV-2', due_date: '2027-02-01', open_amount: '200' },
  { id: 'older', number: 'INV-1', due_date: '2027-01-01', open_amount: '1200' },
];

function describeSpread(amount: string, selectedIds: string[] | null) {
  const { shares, credit } = spreadPayment(amount, INVOICES, selectedIds);
  return {
    ...Object.fromEntries(shares.map((share) => [share.invoice.id, share.amount.toFixed()])),
    credit: credit.toFixed(),
  };
}

test('spreadPayment settles the earliest due invoice first', () => {
  expect(describeSpread('1250', null)).toEqual({ older: '1200', newer: '50', credit: '0' });
});

test('spreadPayment leaves what exceeds the selected invoices as credit', () => {
  expect(describeSpread('1250', ['older'])).toEqual({ older: '1200', newer: '0', credit: '50' });
});

test('spreadPayment allocates nothing while the amount is incomplete', () => {
  expect(describeSpread('12.', null)).toEqual({ older: '0', newer: '0', credit: '0' });
});
