import { createItem, getItem, listItems, updateItem } from '@/services/generated';

import { expect, test } from './support/phone';

const BOLT = { sku: 'BOLT', name: 'Bolt', type: 'raw', unit: 'ea' } as const;

test('saving a new item opens it and adds it to the list', async ({ phone, admin }) => {
  await phone.open(admin, 'Items');
  await phone.tap('Add your first item');
  await phone.fill({ Name: 'Oak table', SKU: 'TBL-1', 'Sales price': '249.5' });
  await phone.choose('Type', 'Finished product');
  await phone.tap('Save');

  await phone.expectText('$249.50');
  await phone.tap('Back');
  await phone.expectText('TBL-1 · Finished product');
});

test('a duplicate SKU is marked on its field and saves nothing', async ({ phone, admin }) => {
  await createItem({ client: admin.client, body: BOLT });
  await phone.open(admin, 'ItemEditor');
  await phone.fill({ Name: 'Another bolt', SKU: 'bolt' });
  await phone.tap('Save');

  await phone.expectText('This is already in use.');
  expect((await listItems({ client: admin.client })).data.data).toHaveLength(1);
});

test('an unsaved item is restored after a restart', async ({ phone, page, admin }) => {
  await phone.open(admin, 'ItemEditor');
  await phone.fill({ Name: 'Half-entered' });
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('taktline.draft')));

  await page.reload();

  await expect(phone.getField('Name')).toHaveValue('Half-entered');
});

test('two users editing different fields of one item both keep their change', async ({ phone, admin }) => {
  const { client } = admin;
  const { id, version } = (await createItem({ client, body: BOLT })).data;
  await phone.open(admin, 'ItemEditor', { id });
  await phone.fill({ Name: 'Hex bolt' });
  await updateItem({ client, path: { id }, body: { ...BOLT, version, price: '2' } });

  await phone.tap('Save');
  await phone.expectText(/Someone else saved changes/);
  await phone.tap('Save');

  await expect
    .poll(async () => (await getItem({ client, path: { id } })).data)
    .toMatchObject({ name: 'Hex bolt', price: '2' });
});

test('Order more opens a purchase order with the item', async ({ phone, admin }) => {
  const { id } = (await createItem({ client: admin.client, body: BOLT })).data;
  await phone.open(admin, 'Item', { id });

  await phone.tapText('Order more');

  await phone.expectText('New purchase order');
  await phone.expectText('Bolt');
});
