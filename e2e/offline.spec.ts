import range from 'lodash/range';

import {
  createItem,
  createOperationLog,
  listAuditEntries,
  listOperationLogs,
  reverseOperationLog,
  type WorkOrder,
} from '@/services/generated';

import { type Account, createColleague } from './support/api';
import { showCodeToCamera, typeCode } from './support/camera';
import { serverUrl } from './support/environment';
import { disconnectServer, reconnectServer, waitForPrefetch } from './support/network';
import { expect, Phone, test } from './support/phone';
import { createWheelPlant } from './support/wheel-plant';

/** Returns an order's first-operation events in the order of the work. */
async function listEvents({ client }: Account, { id }: WorkOrder): Promise<string[]> {
  const logs = (await listOperationLogs({ client, query: { wo_id: id } })).data.data;
  return logs
    .filter(({ seq }) => seq === 10)
    .map(({ event }) => event)
    .reverse();
}

test('acceptance check 9: an operation completed offline syncs on reconnect, with its audit entry', async ({
  phone,
  context,
  admin,
}) => {
  const plant = await createWheelPlant(admin, '20');
  const order = await plant.releaseOrder('10');
  const operator = await createColleague(admin, 'Operator');
  await phone.open(operator, 'Scan');
  await waitForPrefetch(phone);
  await context.setOffline(true);

  await showCodeToCamera(phone, `taktline:operation:${order.id}:20`);
  await phone.tap('Complete');
  await phone.tap('Book 10 and finish');
  await phone.expectText('Saved on this phone. It syncs automatically.');
  expect(await plant.getStock(plant.wheel)).toBe('0');
  await context.setOffline(false);

  await expect.poll(() => plant.getStock(plant.wheel)).toBe('10');
  const entries = (await listAuditEntries({ client: admin.client, query: { record_id: order.id } })).data.data;
  expect(entries).toContainEqual(
    expect.objectContaining({ table: 'operation_logs', action: 'create', user_id: operator.me.id }),
  );
});

test('50 events survive a restart, lost responses and a conflict, and each posts once', async ({
  phone,
  page,
  admin,
}) => {
  test.slow();
  const plant = await createWheelPlant(admin, '100');
  const conflicted = await plant.releaseOrder('10');
  const others = await Promise.all(range(4).map(() => plant.releaseOrder('10')));
  const expectedEvents = range(5).flatMap(() => ['start', 'pause']);
  await phone.open(await createColleague(admin, 'Operator'), 'Scan');
  await waitForPrefetch(phone);
  await disconnectServer(phone);
  for (const order of [conflicted, ...others]) {
    await typeCode(phone, order.number);
    for (const round of range(5)) {
      await phone.tap(round === 0 ? 'Start' : 'Resume');
      await phone.tap('Pause');
      await phone.fill({ Good: '1' });
      await phone.tap('Book 1 and pause');
    }
    await phone.tap('Back');
  }
  // Another phone had finished this order before the offline work began.
  const occurredAt = conflicted.released_at;
  const body = { wo_id: conflicted.id, seq: 20, event: 'complete', good_qty: '10', occurred_at: occurredAt } as const;
  const completion = (await createOperationLog({ client: admin.client, body })).data;

  await page.goto('/sync-queue');
  await phone.expectText('50');
  await reconnectServer(phone);
  let postCount = 0;
  await page.route(`${serverUrl}/scan-events`, async (route) => {
    const response = await route.fetch();
    postCount += 1;
    await (postCount % 12 === 0 ? route.abort() : route.fulfill({ response }));
  });

  await phone.expectText('Needs a fix');
  for (const order of others) {
    await expect.poll(() => listEvents(admin, order), { timeout: 60_000 }).toEqual(expectedEvents);
  }
  expect(await listEvents(admin, conflicted)).toEqual([]);

  await reverseOperationLog({ client: admin.client, path: { id: completion.id }, body: { reason: 'Wrong order' } });
  await phone.tap('Retry');
  await phone.expectText('Everything is synced');
  for (const order of [conflicted, ...others]) expect(await listEvents(admin, order)).toEqual(expectedEvents);
  expect(postCount).toBeGreaterThan(51);
});

test('a list is readable after a cold start without the server', async ({ phone, page, admin }) => {
  await createWheelPlant(admin, '20');
  await phone.open(admin, 'Items');
  await waitForPrefetch(phone);
  await disconnectServer(phone);

  await page.reload();

  await phone.expectText("You're offline.");
  await phone.expectText('Wheel');
});

test('a scan that the phone cannot resolve is resolved on reconnect', async ({ phone, context, admin }) => {
  await phone.open(admin, 'Scan');
  await waitForPrefetch(phone);
  await context.setOffline(true);
  await createItem({ client: admin.client, body: { sku: 'NEW-1', name: 'New part', type: 'part', unit: 'ea' } });
  await typeCode(phone, 'new-1');
  await phone.tap('Sync queue');

  await context.setOffline(false);
  await phone.tapText('New part');

  await expect(phone.page).toHaveURL(/\/item\?id=/);
});

test('a posting on one phone appears on the Home of another', async ({
  phone,
  browser,
  contextOptions,
  baseURL,
  admin,
}) => {
  const order = await (await createWheelPlant(admin, '74')).releaseOrder('37');
  await phone.open(admin, 'Home');
  await phone.expectText('Live');
  const operatorContext = await browser.newContext({ ...contextOptions, baseURL });
  const operatorPhone = new Phone(await operatorContext.newPage());
  await operatorPhone.open(await createColleague(admin, 'Operator'), 'Operation', { workOrderId: order.id, seq: '20' });

  await operatorPhone.tap('Complete');
  await operatorPhone.tap('Book 37 and finish');

  await phone.expectText(/^37( units)?$/);
  await operatorContext.close();
});
