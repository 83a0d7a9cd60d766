import { createInvoice, createItem, deactivateUser, getCompanyLogo, getMe, updateItem } from '@/services/generated';

import { anonymousClient, createColleague, generateEmail, PASSWORD, signInAccount } from './support/api';
import { serverUrl } from './support/environment';
import { expect, test } from './support/phone';

test('acceptance check 8: an operator sees no Finance or Users, and cannot write invoices', async ({
  phone,
  page,
  admin,
}) => {
  const operator = await createColleague(admin, 'Operator');
  await phone.open(operator, 'More');

  await phone.expectText('Documents');
  await expect(page.getByText('Finance', { exact: true })).toHaveCount(0);
  await expect(page.getByText('Users', { exact: true })).toHaveCount(0);
  await expect(createInvoice({ client: operator.client, body: { so_id: admin.siteId } })).rejects.toMatchObject({
    response: { status: 403, data: { code: 'forbidden' } },
  });
});

test('a user who is given a password can sign in with it', async ({ phone, page, admin }) => {
  const email = generateEmail();
  await phone.open(admin, 'UserEditor');
  await phone.fill({ Name: 'Ben Cole', Email: email });
  await page.getByRole('switch', { name: 'Set a password for them' }).click();
  await page.getByLabel('New password').fill(PASSWORD);
  await phone.tap('Save');

  await expect(phone.getButton('Save')).toBeHidden();
  expect((await signInAccount(email, PASSWORD)).me.name).toBe('Ben Cole');
});

test('a deactivated user is signed out of the open app', async ({ phone, admin }) => {
  const operator = await createColleague(admin, 'Operator');
  await phone.open(operator, 'More');
  await phone.expectText('Documents');

  await deactivateUser({ client: admin.client, path: { id: operator.me.id } });

  await phone.expectText('Welcome back');
});

test('deactivating the last admin is refused with the site’s name', async ({ phone, admin }) => {
  await phone.open(admin, 'UserEditor', { id: admin.me.id });
  await phone.tap('More actions');
  await phone.tapText('Deactivate');
  await phone.confirm('Deactivate');

  await phone.expectText(/^Main plant would be left without an admin/);
});

test('a permission that is switched on applies to the role’s users', async ({ phone, page, admin }) => {
  const operator = await createColleague(admin, 'Operator');
  await phone.open(admin, 'Roles');
  await phone.tapText('Operator');
  await page.getByRole('switch', { name: 'Receive goods' }).click();
  await phone.tap('Save');

  await expect
    .poll(async () => (await getMe({ client: operator.client })).data.permissions)
    .toEqual(expect.arrayContaining(['receipt.write', 'po.read']));
});

test('the audit log shows a change with its old and new value', async ({ phone, admin: { client }, admin }) => {
  const body = { sku: 'BOLT', name: 'Bolt', type: 'raw', unit: 'ea', safety_stock: '10' } as const;
  const { id, version } = (await createItem({ client, body })).data;
  await updateItem({ client, path: { id }, body: { ...body, version, safety_stock: '12' } });

  await phone.open(admin, 'AuditLog');

  await phone.expectText('Safety stock 10 → 12');
});

test('a chosen logo is stored', async ({ phone, page, admin }) => {
  await phone.open(admin, 'CompanyEditor');
  const chooser = page.waitForEvent('filechooser');
  await phone.tap('Choose a logo');
  await (await chooser).setFiles('assets/icon.png');

  await expect(phone.getButton('Remove the logo')).toBeVisible();
  expect((await getCompanyLogo({ client: admin.client })).data.png).toMatch(/^iVBOR/);
});

test('a new API key is shown and has its role', async ({ phone, admin }) => {
  await phone.open(admin, 'ApiKeyEditor');
  await phone.fill({ Name: 'Web shop' });
  await phone.choose('Role', 'Buyer');
  await phone.tap('Create key');

  const secret = await phone.getText(/^tkl_/).innerText();

  expect((await getMe({ client: anonymousClient, auth: secret })).data).toMatchObject({
    name: 'Web shop',
    role_name: 'Buyer',
  });
});

test('a changed password signs in, and this phone stays signed in', async ({ phone, page, admin }) => {
  await phone.open(admin, 'Profile');
  await phone.tapText('Change password');
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill('a new password');
  await phone.tap('Save');

  await phone.expectText(/^Password saved/);
  await page.reload();
  await phone.expectText('Change password');
  expect((await signInAccount(admin.me.email, 'a new password')).me.id).toBe(admin.me.id);
});

test('an expired link offers a new one', async ({ phone, page, admin }) => {
  await phone.start();
  await page.goto(`/sign-in-link?${new URLSearchParams({ code: 'EXPIRED', purpose: 'sign_in', server: serverUrl })}`);
  await phone.tap('Sign in');
  await phone.expectText('This link has expired');
  await phone.fill({ Email: admin.me.email });
  await phone.tap('Email me a link');

  await phone.expectText(/a link is on its way/);
});
