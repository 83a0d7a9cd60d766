import {
  createItem,
  createLocation,
  createSite,
  createStockCount,
  createStockTransfer,
  listStockLots,
} from '@/services/generated';

import type { Account } from './support/api';
import { typeCode } from './support/camera';
import { expect, type Phone, test } from './support/phone';

const scanCode = (phone: Phone, code: string) => typeCode(phone, code, 'Scan or type a code');

/** Creates the item BOLT and the location SHELF, and counts the given lots into the default location. */
async function arrangeStock({ client, siteId, locationId }: Account, qtysByLot: Record<string, string>) {
  const item = (await createItem({ client, body: { sku: 'BOLT', name: 'Bolt', type: 'raw', unit: 'ea' } })).data;
  const shelf = (await createLocation({ client, body: { site_id: siteId, code: 'SHELF' } })).data;
  const lines = Object.entries(qtysByLot).map(([lot, qty]) => ({ item_id: item.id, lot, counted_qty: qty }));
  const count =
    lines.length > 0 ? await createStockCount({ client, body: { location_id: locationId, lines } }) : undefined;
  return { itemId: item.id, shelfId: shelf.id, countId: count?.data.id ?? '' };
}

async function describeStock({ client }: Account): Promise<string[]> {
  const rows = (await listStockLots({ client })).data.data;
  return rows.map((row) => `${row.location_code} ${row.lot} ${row.qty}`).sort();
}

test('counting opening stock from an item shows it on that item', async ({ phone, admin }) => {
  const { itemId } = await arrangeStock(admin, {});
  await phone.open(admin, 'Item', { id: itemId });
  await phone.tap('Count');
  await phone.fill({ 'Counted Bolt, new lot': '40' });
  await phone.tap('Post count');

  await phone.expectText('+40');
  await phone.tap('Back');
  await phone.expectText('Lot OPENING');
});

test('counting a whole location posts the variance and can write off what was not found', async ({ phone, admin }) => {
  await arrangeStock(admin, { L1: '50', L2: '5' });
  await phone.open(admin, 'StockCount', { locationId: admin.locationId });
  await phone.tapText(/^Lot L1/);
  await phone.fill({ 'Counted Bolt, L1': '48' });
  await phone.expectText('−2');
  await phone.tap('Post count');
  await phone.confirm('Count them as 0');

  await phone.expectText('Differences');
  expect(await describeStock(admin)).toEqual(['DEFAULT L1 48']);
});

test('each scan of an item counts one more', async ({ phone, admin }) => {
  await arrangeStock(admin, { L1: '3' });
  await phone.open(admin, 'StockCount');
  await phone.expectText('Expected');

  await scanCode(phone, 'bolt');
  await scanCode(phone, 'bolt');

  await expect(phone.getField('Counted Bolt, L1')).toHaveValue('2');
});

test('scanning an item and two locations moves its stock', async ({ phone, admin }) => {
  await arrangeStock(admin, { L1: '10' });
  await phone.open(admin, 'StockMove');
  for (const code of ['BOLT', 'DEFAULT', 'SHELF']) await scanCode(phone, code);
  await expect(phone.getButton('To: SHELF')).toBeVisible();
  await phone.fill({ Quantity: '4' });
  await phone.tap('Move stock');

  await phone.expectText('Moved by');
  expect(await describeStock(admin)).toEqual(['DEFAULT L1 6', 'SHELF L1 4']);
});

test('moving more than there is names the shortage and changes nothing', async ({ phone, admin }) => {
  const { itemId } = await arrangeStock(admin, { L1: '10' });
  await phone.open(admin, 'StockMove', { itemId });
  await phone.choose('To', 'SHELF');
  await phone.fill({ Quantity: '12' });
  await phone.tap('Move stock');

  await phone.expectText(/^Not enough Bolt in DEFAULT: 12\sea needed, 10\sea available/);
  expect(await describeStock(admin)).toEqual(['DEFAULT L1 10']);
});

test('stock moves to a location of another site', async ({ phone, admin }) => {
  const { itemId } = await arrangeStock(admin, { L1: '10' });
  const site = (await createSite({ client: admin.client, body: { name: 'Annex', timezone: 'UTC' } })).data;
  await createLocation({ client: admin.client, body: { site_id: site.id, code: 'YARD' } });
  await phone.open(admin, 'StockMove', { itemId });
  await phone.tap('To');
  await phone.tapTab('Annex');
  await phone.tapText('YARD');
  await phone.tap('Move stock');

  await phone.expectText('To · Annex');
  expect(await describeStock(admin)).toEqual(['YARD L1 10']);
});

test('a move entered offline posts after reconnecting', async ({ phone, page, admin }) => {
  const { itemId } = await arrangeStock(admin, { L1: '10' });
  await phone.open(admin, 'Item', { id: itemId });
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(([key, value]) => key.includes('scanCodes') && `${value}`.includes('SHELF')),
  );
  await page.context().setOffline(true);
  await phone.tap('Move stock');
  await phone.choose('From', 'DEFAULT');
  await phone.choose('To', 'SHELF');
  await phone.fill({ Quantity: '3' });
  await phone.tap('Move stock');
  await phone.expectText('Move 3 × Bolt');

  await page.context().setOffline(false);

  await expect.poll(() => describeStock(admin)).toEqual(['DEFAULT L1 7', 'SHELF L1 3']);
});

test('a move is reversed from the history', async ({ phone, admin }) => {
  const { itemId, shelfId } = await arrangeStock(admin, { L1: '10' });
  const body = { item_id: itemId, from_location_id: admin.locationId, to_location_id: shelfId, qty: '4' };
  await createStockTransfer({ client: admin.client, body });
  await phone.open(admin, 'StockMoves', { itemId });
  await phone.tapText('Moved · DEFAULT → SHELF');
  await phone.tap('More actions');
  await phone.tapText('Reverse move');
  await phone.fill({ Reason: 'Wrong shelf' });
  await phone.tap('Reverse move');

  await phone.expectText(/^Reversed .*: Wrong shelf$/);
  expect(await describeStock(admin)).toEqual(['DEFAULT L1 10']);
});

test('a blocked reversal names the record that took the stock', async ({ phone, admin }) => {
  const { itemId, shelfId, countId } = await arrangeStock(admin, { L1: '10' });
  const body = { item_id: itemId, from_location_id: admin.locationId, to_location_id: shelfId, qty: '1' };
  await createStockTransfer({ client: admin.client, body });
  await phone.open(admin, 'PostedCount', { id: countId });
  await phone.tap('More actions');
  await phone.tapText('Reverse count');
  await phone.fill({ Reason: 'Typo' });
  await phone.tap('Reverse count');

  await phone.expectText(/Lot L1 of BOLT has moved out since, with the move DEFAULT → SHELF/);
});

test('a new location opens and joins the list', async ({ phone, admin }) => {
  await phone.open(admin, 'Locations');
  await phone.tap('Add location');
  await phone.fill({ Code: 'A-01' });
  await phone.tap('Save');

  await phone.expectText('No stock here');
  await phone.tap('Back');
  await phone.expectText('A-01');
});

test('offline, a location that was never opened shows its lots for counting', async ({ phone, page, admin }) => {
  const { shelfId } = await arrangeStock(admin, { L1: '10' });
  await phone.open(admin, 'Location', { id: shelfId });
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => /"lot":"L1".*"status":"available"/.test(`${value}`)),
  );
  await page.context().setOffline(true);
  await phone.tap('Count');

  await scanCode(phone, 'DEFAULT');

  await phone.expectText('Lot L1');
});
