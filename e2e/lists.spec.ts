import { buildItem } from '@dev/testing/item-fixtures';
import type { Page } from '@playwright/test';
import range from 'lodash/range';

import { serverUrl } from './support/environment';
import { waitForPrefetch } from './support/network';
import { expect, test } from './support/phone';
import { createWheelPlant } from './support/wheel-plant';

const ITEMS_URL = `${serverUrl}/items?*`;
const MAX_MOUNTED_ROW_COUNT = 40;

/** Returns an array that receives the path of each later GET request to the server. */
function recordReadPaths(page: Page): string[] {
  const paths: string[] = [];
  page.on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    if (request.method() === 'GET' && origin === serverUrl) paths.push(pathname);
  });
  return paths;
}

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
  await page.waitForLoadState('networkidle');
  const requestedPaths = recordReadPaths(page);

  await phone.tapText('Partners');

  await phone.expectText('Nothing here yet');
  expect(requestedPaths.filter((path) => path.startsWith('/partners'))).toHaveLength(1);
});

test('opening Shop Floor makes one request for its operations and its tabs', async ({ phone, page, admin }) => {
  const plant = await createWheelPlant(admin, '20');
  await plant.releaseOrder('10');
  await phone.open(admin, 'Work');
  await waitForPrefetch(phone);
  await page.waitForLoadState('networkidle');
  // Cached data that is fresh would hide a second request.
  await page.clock.setSystemTime(Date.now() + 10_000);
  const requestedPaths = recordReadPaths(page);

  await phone.tapText('Shop Floor');

  await expect.poll(() => requestedPaths).not.toEqual([]);
  await expect(page.getByRole('tab', { name: 'Bench' })).toBeVisible();
  expect(requestedPaths).toEqual(['/work-order-operations']);
});
