import { createItem, createSite, getMe } from '@/services/generated';

import { createColleague, generateEmail, PASSWORD } from './support/api';
import { expect, test } from './support/phone';

const LOW_ITEM = { sku: 'SEAL', name: 'Shaft seal', type: 'raw', unit: 'ea', reorder_point: '5' } as const;

test('acceptance check 1: a new admin finishes onboarding and sees zero tiles and a prompt to add an item', async ({
  phone,
}) => {
  await phone.start();
  await phone.tap('Set up a new company');
  await phone.fill({
    'Company name': 'Oak Works',
    'First site': 'Mill',
    'Your name': 'Admin',
    Email: generateEmail(),
    Password: PASSWORD,
  });
  await phone.tap('Create company');

  await phone.expectText('$0.00');
  for (const tile of ['Late work orders', 'Below reorder point', 'Open non-conformances', 'Overdue maintenance']) {
    await expect(phone.getButton(`${tile}: 0`)).toBeVisible();
  }
  await expect(phone.getButton('Add your first item')).toBeVisible();
});

test('a tile opens its filtered list', async ({ phone, admin }) => {
  await createItem({ client: admin.client, body: LOW_ITEM });
  await createItem({ client: admin.client, body: { ...LOW_ITEM, sku: 'BOLT', name: 'Bolt', reorder_point: '0' } });
  await phone.open(admin, 'Home');

  await phone.tap('Below reorder point: 1');

  await phone.expectText('SEAL · Raw material');
  await expect(phone.getText('Bolt')).toBeHidden();
});

test('a user of two sites chooses one after signing in', async ({ phone, admin }) => {
  await createSite({ client: admin.client, body: { name: 'Harbour shed', timezone: 'UTC' } });
  await phone.start();
  await phone.fill({ Email: (await getMe({ client: admin.client })).data.email, Password: PASSWORD });
  await phone.tap('Sign in');

  await phone.tapText('Harbour shed');

  await expect(phone.getButton('Site: Harbour shed')).toBeVisible();
});

test("an operator's Work tab has Shop Floor and no sales", async ({ phone, admin }) => {
  await phone.open(await createColleague(admin, 'Operator'), 'Work');

  await phone.expectText('Shop Floor');
  await expect(phone.getText('Sales orders')).toBeHidden();
});

test('search opens an item by its SKU', async ({ phone, page, admin }) => {
  await createItem({ client: admin.client, body: LOW_ITEM });
  await phone.open(admin, 'Work');
  await phone.tap('Search');
  await page.getByRole('searchbox').fill('seal');

  await phone.tapText('Item · SEAL');

  await phone.expectText('Below reorder point of 5');
});
