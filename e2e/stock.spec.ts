import { createItem, createLocation, createSite, createStockCount, createStockTransfer } from '@/services/generated';

import type { Account } from './support/api';
import { expect, test } from './support/phone';
import { describeStock, scanIntoForm } from './support/stock';

/** Creates the item BOLT and the location SHELF, and counts the given lots into the default location. */
async function arrangeStock({ client, siteId, locationId }: Account, qtysByLot: Record<string, string>) {
  const item = (await createItem({ client, body: { sku: 'BOLT', name: 'Bolt', type: 'raw', unit: 'ea' } })).data;
  const shelf = (await createLocation({ client, body: { site_id: siteId, code: 'SHELF' } })).data;
  const lines = Object.entries(qtysByLot).map(([lot, qty]) => ({ item_id: item.id, lot, counted_qty: qty }));
  const count =
    lines.length > 0 ? await createStockCount({ client, body: { location_id: locationId, lines } }) : undefined;
  return { itemId: item.id, shelfId: shelf.id, countId: count?.data.id ?? '' };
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

  await scanIntoForm(phone, 'bolt');
  await scanIntoForm(phone, 'bolt');

  await expect(phone.getField('Counted Bolt, L1')).toHaveValue('2');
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

test('offline, a location that was never opened shows its lots for counting', async ({ phone, page, admin }) => {
  const { shelfId } = await arrangeStock(admin, { L1: '10' });
  await phone.open(admin, 'Location', { id: shelfId });
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => /"lot":"L1".*"status":"available"/.test(`${value}`)),
  );
  await page.context().setOffline(true);
  await phone.tap('Count');

  await scanIntoForm(phone, 'DEFAULT');

  await phone.expectText('Lot L1');
});
