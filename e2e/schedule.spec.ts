import { createWorkOrder, getSchedule, getSiteCalendar, getWorkOrder, updateSiteCalendar } from '@/services/generated';

import { type Account, getDate } from './support/api';
import { expect, type Phone, test } from './support/phone';
import { createCartPlant } from './support/plant';

/** Plans one order per quantity for today, at a site that works every day, and opens the schedule. */
async function openScheduleWith(phone: Phone, admin: Account, qtys: string[]): Promise<string[]> {
  const { client, siteId } = admin;
  const { cartId } = await createCartPlant(admin);
  await updateSiteCalendar({
    client,
    path: { id: siteId },
    body: { working_weekdays: [0, 1, 2, 3, 4, 5, 6], holidays: [], version: 1 },
  });
  const orderIds = [];
  for (const qty of qtys) {
    const body = { site_id: siteId, item_id: cartId, qty, start_date: getDate(), due_date: getDate(1) };
    orderIds.push((await createWorkOrder({ client, body })).data.id);
  }
  await phone.open(admin, 'Schedule');
  return orderIds;
}

async function listScheduledOrderIds({ client, siteId }: Account) {
  const { days } = (await getSchedule({ client, query: { site_id: siteId } })).data;
  return days[0]?.loads[0]?.entries.map(({ wo_id }) => wo_id);
}

test('dragging a row below the next one swaps them', async ({ phone, page, admin }) => {
  const [first, second] = await openScheduleWith(phone, admin, ['10', '20']);
  const row = phone.getButton(/10\s×\s6\smin/);
  await row.hover();
  const { x, y, height } = (await row.boundingBox()) ?? { x: 0, y: 0, height: 0 };

  await page.mouse.down();
  await expect(row).toHaveCSS('outline-width', '2px');
  await page.waitForTimeout(100); // The pan gesture activates on its own timer, just after the long press.
  await page.mouse.move(x + 170, y + height * 1.7, { steps: 12 });
  await page.mouse.up();

  await expect.poll(() => listScheduledOrderIds(admin)).toEqual([second, first]);
});

test('Move up reorders without a drag', async ({ phone, admin }) => {
  const [first, second] = await openScheduleWith(phone, admin, ['10', '20']);

  await phone.tap(/20\s×\s6\smin/);
  await phone.tapText('Move up');

  await expect.poll(() => listScheduledOrderIds(admin)).toEqual([second, first]);
});

test('changing the start date takes the order off the day', async ({ phone, admin }) => {
  const [id = ''] = await openScheduleWith(phone, admin, ['200']);

  await phone.tap(/200\s×\s6\smin/);
  await phone.tapText('Change start date');
  await phone.fill({ Date: getDate(9) });

  await phone.expectText('0 / 480 min');
  expect((await getWorkOrder({ client: admin.client, path: { id } })).data.start_date).toBe(getDate(9));
});

test('a new holiday takes the day out of the schedule', async ({ phone, admin }) => {
  await openScheduleWith(phone, admin, []);
  await phone.tap('More actions');
  await phone.tapText('Working days');

  await phone.tap('Add holiday');
  await phone.fill({ Name: 'Stocktake' });
  await phone.choose('Date', 'Today');
  await phone.tap('Save');

  await phone.expectText('0 / 0 min');
  const { holidays } = (await getSiteCalendar({ client: admin.client, path: { id: admin.siteId } })).data;
  expect(holidays).toEqual([{ date: getDate(), name: 'Stocktake' }]);
});
