import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Partner } from '@/services/generated';
import { pressButton } from '@dev/testing/press-button';
import { setUpApp } from '@dev/testing/render-app';

const app = setUpApp();
const openUrl = jest.spyOn(Linking, 'openURL');

const partner: Partner = {
  id: randomUUID(),
  name: 'Borg Marine',
  kind: 'customer',
  terms_days: 30,
  tax_id: '',
  billing_address: '',
  shipping_address: '',
  contacts: [{ name: 'Ingrid', phone: '+47 (555) 01-00', email: 'ingrid@borg.example' }],
  archived: false,
  version: 1,
  allowed_actions: [],
};

async function pressContactButton(name: string): Promise<void> {
  app.server.setFixture(`GET /partners/${partner.id}`, partner);
  await app.open('Partner', { id: partner.id });
  await pressButton(name);
}

test('Call dials the contact’s number without its punctuation', async () => {
  await pressContactButton('Call Ingrid');
  expect(openUrl).toHaveBeenLastCalledWith('tel:+475550100');
});

test('Email opens a message to the contact', async () => {
  await pressContactButton('Email Ingrid');
  expect(openUrl).toHaveBeenLastCalledWith('mailto:ingrid@borg.example');
});

test('a phone without a mail app says so', async () => {
  openUrl.mockRejectedValueOnce(new Error('no activity handles the URL'));
  await pressContactButton('Email Ingrid');
  expect(await screen.findByText('This phone has no app for that.')).toBeOnTheScreen();
});
