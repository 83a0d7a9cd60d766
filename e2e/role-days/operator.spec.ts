import { createLocation, createTask } from '@/services/generated';

import { createColleague, getDate } from '../support/api';
import { showCodeToCamera } from '../support/camera';
import { waitForPrefetch } from '../support/network';
import { expect, test } from '../support/phone';
import { describeStock } from '../support/stock';
import { createWheelPlant } from '../support/wheel-plant';

test('an operator works an order through both operations, partly offline, and completes a task', async ({
  phone,
  page,
  context,
  admin,
}) => {
  const { client, siteId } = admin;
  const plant = await createWheelPlant(admin, '60');
  const order = await plant.releaseOrder('30');
  const operator = await createColleague(admin, 'Operator');
  await createLocation({ client, body: { site_id: siteId, code: 'RACK' } });
  await createTask({ client, body: { title: 'Clean the bench', due: getDate(), assignee_id: operator.me.id } });
  await phone.open(operator, 'Scan');

  await test.step('scan the traveller, start, and pause with 18', async () => {
    await showCodeToCamera(phone, order.number);
    await phone.tap('Start');
    await phone.tap('Pause');
    await phone.fill({ Good: '18' });
    await phone.tap('Book 18 and pause');
    await phone.expectText('18 of 30');
    await phone.tap('Back');
  });

  await test.step('without a network, pick the work from a queue that was never opened', async () => {
    await waitForPrefetch(phone);
    await phone.tapTab('Work');
    await context.setOffline(true);
    await phone.tapText('Shop Floor');
    await phone.tapTab('Bench');
    await phone.tapText('Lace');
    await phone.tap('Resume');
  });

  await test.step('finish the first operation with 2 scrap', async () => {
    await phone.tap('Complete');
    await phone.fill({ Scrap: '2' });
    await page.getByRole('radio').first().click();
    await phone.expectText('28 good + 2 scrap = 30');
    await phone.tap('Book 12 and finish');
    await phone.tap('Next operation');
  });

  await test.step('finish the order into a chosen lot and location', async () => {
    await phone.tap('Complete');
    await phone.tapText('Lot, location and inspection');
    await phone.fill({ Lot: 'W1' });
    await phone.choose('Location', 'RACK');
    await phone.tap('Book 28 and finish');
    await phone.expectText(/Work order completed with 28\sea good/);
    await phone.tap('Done');
  });

  await test.step('reconnect', async () => {
    await context.setOffline(false);

    await phone.expectText('No work waiting');
    expect(await describeStock(admin)).toEqual(['RACK W1 28']);
    expect(await plant.getOrder(order.id)).toMatchObject({ status: 'completed', good_qty: '28', scrap_qty: '2' });
  });

  await test.step('complete the task', async () => {
    await phone.tapTab(/^Tasks/);
    await phone.tap('Complete Clean the bench');
    await phone.expectText('All caught up');
  });
});
