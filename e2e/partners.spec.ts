import { test } from './support/phone';
import { chooseAction, createCustomer } from './support/sales';

test('an archived partner moves to the archived list', async ({ phone, admin }) => {
  await createCustomer(admin);
  await phone.open(admin, 'Partners');
  await phone.tapText('Acme');

  await chooseAction(phone, 'Archive');
  await phone.expectText('Customer · Archived');
  await phone.tap('Back');

  await phone.expectText('Nothing here yet');
  await phone.tap('Show filters');
  await phone.tapTab('Archived');
  await phone.expectText('Acme');
});
