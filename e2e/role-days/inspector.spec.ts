import { readFile } from 'node:fs/promises';

import { getPurchaseOrder } from '@/services/generated';

import { createColleague } from '../support/api';
import { showCodeToCamera } from '../support/camera';
import { expect, test } from '../support/phone';
import { createPart, getQuarantineQty, makeAndShipWheels, receiveHubs } from '../support/quality';

test('an inspector sets up checks, rejects and reworks stock, and recalls a lot', async ({ phone, page, admin }) => {
  const decide = async (disposition: string) => {
    await phone.tap('Decide what happens');
    await phone.tapText(disposition);
    await phone.tap(disposition);
  };
  const hubId = await createPart(admin, 'Hub');
  await phone.open(await createColleague(admin, 'Inspector'), 'Work');

  await test.step('set up the checks of an item', async () => {
    await phone.tapText('Inspections');
    await phone.tap('Set up checks');
    await phone.tap('Set up checks for an item');
    await phone.tapText('Hub');
    await phone.tap('Add a check');
    await phone.fill({ 'What to check': 'Diameter', Min: '9.8', Max: '10.2', Unit: 'mm' });
    await phone.tap('Save check');
    await phone.tap('Save');
    await phone.expectText('Hub · 1 check');
  });

  const orderId = await receiveHubs(admin, hubId, { isInspected: true });

  await test.step('scan a delivered lot, measure it, add a photo and reject 8', async () => {
    await phone.tapTab('Scan');
    await showCodeToCamera(phone, 'L1');
    await phone.tapText('Waiting for inspection');
    await phone.fill({ Diameter: '9.7' });
    await phone.tap('Add photo');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tapText(/Choose a photo/)]);
    await chooser.setFiles({ name: 'hub.png', mimeType: 'image/png', buffer: await page.screenshot() });
    await expect(phone.getButton('Photo 1')).toBeVisible();
    await phone.tap('Submit as failed');
    await phone.fill({ 'Rejected quantity': '8' });
    await phone.tap(/^Reject 8/);
  });

  await test.step('return the rejected 8 to the supplier', async () => {
    await phone.tap(/^Open NC-/);
    await decide('Return to supplier');
    await phone.expectText('Returned');
    const { lines } = (await getPurchaseOrder({ client: admin.client, path: { id: orderId } })).data;
    expect(lines).toMatchObject([{ qty_received: '22', qty_open: '28' }]);
    await phone.tap('Back');
    await phone.tap('Back');
  });

  await test.step('report burrs on 5, have them reworked and pass them', async () => {
    await phone.tap('Report a problem');
    await phone.fill({ 'What is wrong': 'Burrs', Quantity: '5' });
    await phone.tap('Raise and hold the stock');
    await decide('Rework');
    await phone.tap('Rework is done');
    await phone.tap('Open the new inspection');
    await phone.expectText(/^5\sea from NC-/);
    await phone.fill({ Diameter: '10' });
    await phone.tap('Submit as passed');
    await phone.expectText(/^Passed\. 5/);
    await phone.tap('Back');
    await phone.tap('Back');
  });

  const wheelId = await makeAndShipWheels(admin, hubId);

  await test.step('trace the lot from the supplier to the customer', async () => {
    await phone.tapText('Trace this lot');
    await phone.expectText(/To quarantine: 12\sea Hub, 6\sea Wheel\.\s4\sea already with 1 customer\./);
    const [download] = await Promise.all([page.waitForEvent('download'), phone.tap('Export as CSV')]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(/Forge[^]*Bike shop/);
  });

  await test.step('recall it', async () => {
    await phone.tap('Hold this lot and its products');
    await phone.fill({ Reason: 'Cracked flanges' });
    await phone.tap('Recall and hold');
    await phone.tap(/^Open NC-/);
    await phone.expectText('Already with customers');
    expect([await getQuarantineQty(admin, hubId), await getQuarantineQty(admin, wheelId)]).toEqual(['12', '6']);
  });

  await test.step('scrap the hubs separately, and use the wheels as they are', async () => {
    await phone.tap('Decide on lot L1 separately');
    await phone.confirm('Decide separately');
    await expect(phone.getButton('Decide on lot L1 separately')).toBeHidden();
    await decide('Scrap');
    await phone.expectText('Scrapped');
    await phone.tap('Back');
    await decide('Use as is');
    await phone.expectText('Used as is');
    expect([await getQuarantineQty(admin, hubId), await getQuarantineQty(admin, wheelId)]).toEqual(['0', '0']);
  });
});
