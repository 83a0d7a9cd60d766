import { readFile } from 'node:fs/promises';

import { createItem, listItems } from '@/services/generated';

import { chooseImportFile } from './support/import-file';
import { expect, test } from './support/phone';

test('a file with an unknown header and an ambiguous number imports after both are settled', async ({
  phone,
  admin,
}) => {
  await phone.open(admin, 'Imports');
  await phone.tapText('Items');
  await chooseImportFile(phone, 'parts.csv', 'Nummer;Name;Safety stock\n007;Washer;1.200\n');

  await phone.tapText('Choose a column');
  await phone.tapText('Nummer');
  await phone.tapTab('1.234,50');
  await phone.tap('Import 1 row');

  await phone.expectText('Import finished');
  expect((await listItems({ client: admin.client })).data.data).toMatchObject([{ sku: '007', safety_stock: '1200' }]);
});

test('an invalid cell is named by row and column, and the import is not offered', async ({ phone, admin }) => {
  await phone.open(admin, 'Imports', { type: 'items' });

  await chooseImportFile(phone, 'parts.csv', 'sku,name,Cost\nA,Axle,1\nB,Bolt,cheap\n');

  await phone.expectText('Row 3 · Cost · “cheap”');
  await expect(phone.getButton(/^Import \d/)).toHaveCount(0);
});

test('an exported list is a CSV file with its records', async ({ phone, page, admin }) => {
  await createItem({ client: admin.client, body: { sku: 'BOLT', name: 'Bolt', type: 'raw', unit: 'ea' } });
  await phone.open(admin, 'Imports', { type: 'items' });
  const download = page.waitForEvent('download');

  await phone.tapText('Export to CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain('BOLT,Bolt,raw,ea');
});
