import { buildItem } from '@dev/testing/item-fixtures';
import range from 'lodash/range';

import { serverUrl } from './support/environment';
import { expect, test } from './support/phone';

const ITEMS_URL = `${serverUrl}/items?*`;
const MAX_MOUNTED_ROW_COUNT = 40;

test('a list of 10,000 rows mounts only those near the screen', async ({ phone, page, admin }) => {
  const json = { data: range(10_000).map((index) => buildItem({ name: `Row ${index}` })), next_cursor: null };
  await page.route(ITEMS_URL, (route) => route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }));

  await phone.open(admin, 'Items');

  await phone.expectText('Row 0');
  expect(await page.getByText(/^Row \d+$/).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('opening a list makes one request', async ({ phone, page, admin }) => {
  await phone.open(admin, 'Home');
  await phone.expectText('Live');
  await phone.tapTab('More');
  const requestedPaths: string[] = [];
  await page.waitForLoadState('networkidle');
  page.on('request', (request) => request.method() === 'GET' && requestedPaths.push(new URL(request.url()).pathname));

  await phone.tapText('Partners');

  await phone.expectText('Nothing here yet');
  expect(requestedPaths.filter((path) => path.startsWith('/partners'))).toHaveLength(1);
});
