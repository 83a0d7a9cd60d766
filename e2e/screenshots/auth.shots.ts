import { createUser } from '@/services/generated';

import logins from '../../dev/logins.json';
import { generateEmail, PASSWORD, signInAccount } from '../support/api';
import { test } from '../support/phone';
import { savePictures } from './capture';

test('sign-in', async ({ phone, page }) => {
  await phone.start();
  await savePictures(page, 'sign-in');
});

test('onboarding', async ({ phone, page }) => {
  await phone.start();
  await phone.tap('Set up a new company');
  await savePictures(page, 'onboarding');
});

test('site-picker', async ({ phone, page }) => {
  await phone.start();
  await phone.fill({ Email: logins.users[0]?.email ?? '', Password: logins.password });
  await phone.tap('Sign in');
  await phone.expectText('Choose your site');
  await savePictures(page, 'site-picker');
});

test('no-access', async ({ phone, page, admin }) => {
  const email = generateEmail();
  await createUser({ client: admin.client, body: { email, name: 'No role', site_ids: [], password: PASSWORD } });
  await phone.open(await signInAccount(email, PASSWORD), 'Home');
  await savePictures(page, 'no-access');
});
