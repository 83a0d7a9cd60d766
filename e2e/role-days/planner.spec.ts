import {
  confirmSalesOrder,
  createPartner,
  createSalesOrder,
  listBoms,
  listItems,
  listWorkOrders,
  updateSiteCalendar,
} from '@/services/generated';

import { type Account, createColleague, getDate } from '../support/api';
import { expect, type Phone, test } from '../support/phone';

/** Confirms a customer's order for carts that is promised today. */
async function sellCarts({ client, siteId }: Account, qty: string) {
  const [cart] = (await listItems({ client, query: { q: 'Cart' } })).data.data;
  const customer = (await createPartner({ client, body: { name: 'City Cycles', kind: 'customer' } })).data;
  const lines = [{ item_id: cart?.id ?? '', qty, price: '100' }];
  const body = { site_id: siteId, customer_id: customer.id, promised_date: getDate(), lines };
  await confirmSalesOrder({ client, path: { id: (await createSalesOrder({ client, body })).data.id } });
}

async function releaseDraft(phone: Phone) {
  await phone.tap('Save draft');
  await phone.tap('Release');
  await phone.confirm('Release');
  await phone.expectText(/^Released /);
}

test('a planner’s day in an empty company', async ({ phone, page, admin }) => {
  const { client, siteId } = admin;
  // The site works every day, so that the test passes on any weekday.
  const calendar = { working_weekdays: [0, 1, 2, 3, 4, 5, 6], holidays: [], version: 1 };
  await updateSiteCalendar({ client, path: { id: siteId }, body: calendar });
  await phone.open(await createColleague(admin, 'Planner'), 'More');

  await test.step('add a product', async () => {
    await phone.tapText('Items');
    await phone.tap('Add your first item');
    await phone.fill({ Name: 'Cart', SKU: 'CART' });
    await phone.choose('Type', 'Finished product');
    await phone.tap('Save');
  });

  await test.step('release its BOM, with a new component and a new work centre', async () => {
    await phone.tapText('Create a bill of materials');
    await phone.tap('Add components');
    await phone.tap('New item');
    await phone.fill({ Name: 'Wheel', SKU: 'WHEEL' });
    await phone.tap('Save');
    await phone.fill({ 'Quantity of Wheel': '2' });
    await phone.tap('Add operation');
    await phone.tap('Work centre');
    await phone.tap('New work centre');
    await phone.fill({ Name: 'Bench' });
    await phone.tap('Save');
    await expect(phone.getButton('Work centre: Bench')).toBeVisible();
    await phone.fill({ 'Operation name': 'Assemble', 'Minutes each': '6' });
    await releaseDraft(phone);
  });

  await test.step('revise it', async () => {
    await phone.tap('Draft revision 2');
    await phone.tap('Increase Quantity of Wheel');
    await releaseDraft(phone);
    await phone.tapText('Changes in revision 2');
    await phone.expectText(/^2\sea → 3\sea$/);
    for (const title of ['Changes', 'Bill of materials', 'Bill of materials', 'Item']) {
      await phone.expectText(title);
      await phone.tap('Back');
    }
  });

  await test.step('turn a customer order into a work order with MRP', async () => {
    await sellCarts(admin, '200');
    await phone.tapTab('Work');
    await phone.tapText('MRP');
    await phone.tap('Run MRP');
    await page.getByRole('dialog').getByRole('button', { name: 'Run MRP' }).click();
    await expect(phone.getButton(/^Wheel.*600\sea/)).toBeVisible();
    await page.getByRole('checkbox', { name: 'Select Cart' }).click();
    await phone.tap('Accept 1');
    await phone.tap('Done');
    await phone.tap('Back');
  });

  await test.step('level the overloaded day', async () => {
    await phone.tapText('Schedule');
    await phone.expectText('720 over');
    await expect(page.getByRole('tab', { name: /overloaded/ })).toHaveCount(1);
    await phone.tap('Level');
    await phone.expectText('2 days late');
    await phone.tap('Move 1 order');
    await phone.expectText('480 / 480 min');
  });

  await test.step('open the work order from the schedule', async () => {
    await phone.tap(/^Cart/);
    await phone.tapText('Open work order');
    await phone.expectText('Planned');
  });

  expect((await listBoms({ client })).data.data).toMatchObject([{ status: 'released' }, { status: 'obsolete' }]);
  expect((await listWorkOrders({ client })).data.data).toMatchObject([{ qty: '200', bom_revision: 2 }]);
});
