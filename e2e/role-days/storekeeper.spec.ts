import { confirmSalesOrder, createItem, createPartner, createSalesOrder } from '@/services/generated';

import { type Account, createColleague, getDate } from '../support/api';
import { showCodeToCamera } from '../support/camera';
import { expect, test } from '../support/phone';
import { sendTireOrder } from '../support/purchasing';
import { chooseAction } from '../support/sales';
import { describeStock, scanIntoForm } from '../support/stock';

/** Confirms an order of 12 for a new customer. */
async function sellTires({ client, siteId }: Account, itemId: string) {
  const customer = (await createPartner({ client, body: { name: 'Bike shop', kind: 'customer' } })).data;
  const lines = [{ item_id: itemId, qty: '12', price: '9' }];
  const body = { site_id: siteId, customer_id: customer.id, promised_date: getDate(), lines };
  const { id } = (await createSalesOrder({ client, body })).data;
  return (await confirmSalesOrder({ client, path: { id } })).data;
}

test('a storekeeper sets up shelves, then receives, moves, counts, reverses and dispatches', async ({
  phone,
  page,
  context,
  admin,
}) => {
  await createItem({ client: admin.client, body: { sku: 'BOLT', name: 'Bolt', type: 'raw', unit: 'ea' } });
  const tires = await sendTireOrder(admin, '50');
  const salesOrder = await sellTires(admin, tires.item.id);
  await phone.open(await createColleague(admin, 'Storekeeper'), 'Work');

  await test.step('add two shelves and share their labels', async () => {
    await phone.tapText('Stock');
    await phone.tap('Locations');
    await phone.tap('Add location');
    await phone.fill({ Code: 'A-01' });
    await phone.tap('Save and add next');
    await phone.expectText(/^A-01 is added/);
    await phone.fill({ Code: 'A-02' });
    await phone.tap('Save');
    await phone.expectText('No stock here');
    await phone.tap('Back');
    await phone.expectText('A-01');
    await phone.tap('Print labels');
    const [download] = await Promise.all([page.waitForEvent('download'), phone.tap('Share')]);
    expect(download.suggestedFilename()).toMatch(/\.pdf$/);
    await phone.tap('Close');
    await phone.tap('Back');
  });

  await test.step('count the opening stock', async () => {
    await phone.tap('Count opening stock');
    await scanIntoForm(phone, 'A-01');
    await expect(phone.getButton('Location: A-01')).toBeVisible();
    await scanIntoForm(phone, 'BOLT');
    await phone.fill({ 'Counted Bolt, new lot': '40' });
    await phone.tap('Post count');
    await phone.expectText('Differences');
    await phone.tap('Back');
    expect(await describeStock(admin)).toEqual(['A-01 OPENING 40']);
  });

  await test.step('receive a scanned purchase order', async () => {
    await phone.tapTab('Scan');
    await showCodeToCamera(phone, tires.order.number);
    await phone.tap(/^Receive/);
    await phone.fill({ Lot: 'T1' });
    await phone.tap('Post receipt');
    await phone.expectText('Lot T1 · DEFAULT');
    await phone.tap('Back');
    await phone.tap('Back');
  });

  await test.step('move the tires to the wrong shelf, and reverse that', async () => {
    await showCodeToCamera(phone, 'T1');
    await phone.tap('Move stock');
    await scanIntoForm(phone, 'A-01');
    await expect(phone.getButton('To: A-01')).toBeVisible();
    await phone.tap('Move stock');
    await phone.expectText('Moved by');
    await phone.tap('Back');
    await phone.tapText('Moved · DEFAULT → A-01');
    await chooseAction(phone, 'Reverse move');
    await phone.fill({ Reason: 'Wrong shelf' });
    await phone.tap('Reverse move');
    await phone.expectText(/^Reversed .*: Wrong shelf$/);
    expect(await describeStock(admin)).toEqual(['A-01 OPENING 40', 'DEFAULT T1 50']);
  });

  await test.step('without a network, move 30 and count their new shelf', async () => {
    // A start refreshes the phone's copy of the site at once, and the lots last.
    await Promise.all([page.waitForResponse(/scan-codes.*type=lot/), page.goto('/scan')]);
    await context.setOffline(true);
    await showCodeToCamera(phone, 'TIRE');
    await phone.tap('Move');
    await scanIntoForm(phone, 'A-02');
    await expect(phone.getButton('To: A-02')).toBeVisible();
    await phone.fill({ Quantity: '30' });
    await phone.tap('Move stock');
    await phone.expectText('Saved on this phone. It syncs automatically.');
    await showCodeToCamera(phone, 'A-02');
    await phone.expectText('Move 30 × Tire');
    await phone.tap('Count');
    await phone.expectText(/^30\sea$/);
    await phone.tapText('Expected');
    await phone.tap('Decrease Counted Tire, T1');
    await phone.tap('Post count');
    await phone.expectText('Count A-02');

    await context.setOffline(false);

    await expect.poll(() => describeStock(admin)).toEqual(['A-01 OPENING 40', 'A-02 T1 29', 'DEFAULT T1 20']);
    await phone.tap('Back');
  });

  await test.step('dispatch a scanned sales order', async () => {
    await showCodeToCamera(phone, salesOrder.number);
    await phone.tap(/^Dispatch/);
    await phone.fill({ Carrier: 'DHL' });
    await phone.tap('Dispatch 1 line');
    await phone.expectText('Delivery note');
    expect(await tires.getOnHandQty()).toBe('37');
  });
});
