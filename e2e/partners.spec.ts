import { expect, test } from './support/phone';
import { chooseAction, createCustomer } from './support/sales';

test('a new partner opens with buttons to call and mail its contact', async ({ phone, admin }) => {
  await phone.open(admin, 'Partners');
  await phone.tap('Add a partner');
  await phone.fill({ Name: 'Borg Marine' });
  await phone.tap('Add contact');
  await phone.fill({ 'Contact name': 'Ingrid', Phone: '+47 555 0100', Email: 'ingrid@borg.example' });

  await phone.tap('Save');

  await expect(phone.getButton('Call Ingrid')).toBeVisible();
  await expect(phone.getButton('Email Ingrid')).toBeVisible();
});

test('a note appears in the log with its author', async ({ phone, admin }) => {
  await phone.open(admin, 'Partner', { id: await createCustomer(admin) });
  await phone.tap('Add a note');
  await phone.fill({ Note: 'Prefers morning deliveries.' });

  await phone.tap('Save note');

  await phone.expectText(/^Admin · /);
  await phone.expectText('Prefers morning deliveries.');
});

test('an archived partner moves to the archived list', async ({ phone, admin }) => {
  await createCustomer(admin);
  await phone.open(admin, 'Partners');
  await phone.tapText('Acme');

  await chooseAction(phone, 'Archive');
  await phone.expectText('Customer · Archived');
  await phone.tap('Back');

  await phone.expectText('Nothing here yet');
  await phone.tapTab('Archived');
  await phone.expectText('Acme');
});
