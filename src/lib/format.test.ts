import { TEST_USER } from '@dev/memory-server';

import { useSessionStore } from '@/stores/session';

import { getSiteDate } from './dates';
import { parseDecimalInput } from './decimal-input';
import { formatDate, formatMoney, formatPercent, formatPrice, formatQty } from './format';
import { parseDecimal } from './schemas';

function signInWith({ currency = 'USD', digits = 2, timezone = 'UTC' }) {
  const site = { id: 'site', name: 'Site', timezone, default_location_id: 'location' };
  useSessionStore.setState({
    me: { ...TEST_USER, sites: [site], company: { ...TEST_USER.company, currency, currency_digits: digits } },
  });
}

beforeEach(() => signInWith({}));

test('formatMoney rounds half away from zero', () => {
  expect([formatMoney('1.005'), formatMoney('-1.005')]).toEqual(['$1.01', '−$1.01']);
});

test('formatMoney has no places in a currency without a minor unit', () => {
  signInWith({ currency: 'JPY', digits: 0 });
  expect(formatMoney('1234.5')).toBe('¥1,235');
});

test('formatPrice keeps places beyond the minor unit', () => {
  expect(formatPrice('0.0425')).toBe('$0.0425');
});

test('formatQty keeps all 18 digits', () => {
  expect(formatQty('999999999999.999999')).toBe('999,999,999,999.999999');
});

test('formatPercent shows a dash without data', () => {
  expect(formatPercent(undefined)).toBe('–');
});

test('a date of 10 March reads 10 March at UTC−6', () => {
  signInWith({ timezone: 'America/Chicago' });
  expect(formatDate('2020-03-10')).toBe('Mar 10, 2020');
});

test("getSiteDate uses the site's timezone", () => {
  signInWith({ timezone: 'Australia/Sydney' });
  expect(getSiteDate('2027-01-31T21:00:00Z')).toBe('2027-02-01');
});

test('a decimal comma is accepted where the locale uses one', () => {
  expect(parseDecimalInput(',5', ',')).toBe('0.5');
});

test.each([
  ['1.000', ','],
  ['1,000', '.'],
])('%s with the decimal separator %s is refused, not read as 1', (text, separator) => {
  expect(parseDecimal(parseDecimalInput(text, separator))).toBeUndefined();
});
