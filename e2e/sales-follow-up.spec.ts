import { readFile } from 'node:fs/promises';

import { createBom, createItem, releaseBom } from '@/services/generated';

import type { Account } from './support/api';
import { expect, test } from './support/phone';
import { chooseAction, createConfirmedOrder, createStockedItem } from './support/sales';

/** Returns an order for 3 of a product that has a BOM and no stock. */
async function createShortOrder(admin: Account) {
  const { client } = admin;
  const part = await createStockedItem(admin, 'Rotor');
  const body = { sku: 'PUMP', name: 'Pump', type: 'finished', unit: 'ea', lead_time_days: 5 } as const;
  const { data: product } = await createItem({ client, body });
  const { data: bom } = await createBom({
    client,
    body: { item_id: product.id, lines: [{ item_id: part.id, qty_per: '1' }] },
  });
  await releaseBom({ client, path: { id: bom.id } });
  return createConfirmedOrder(admin, [product], '3');
}

test('a short order shows its earliest delivery date', async ({ phone, admin }) => {
  await phone.open(admin, 'SalesOrder', { id: (await createShortOrder(admin)).id });

  await phone.expectText(/^Earliest delivery \w+ \d+/);
});

test('an order confirmation is shared as a PDF', async ({ phone, page, admin }) => {
  await phone.open(admin, 'SalesOrder', { id: (await createShortOrder(admin)).id });

  const [download] = await Promise.all([page.waitForEvent('download'), chooseAction(phone, 'Share PDF')]);

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
