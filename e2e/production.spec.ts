import { createOperationLog } from '@/services/generated';

import { createColleague } from './support/api';
import { expect, test } from './support/phone';
import { createWheelPlant } from './support/wheel-plant';

const RESIZE_COUNT = 10;

test('acceptance check 6: 9 good and 1 scrap on the last operation add 9 to stock and complete the order', async ({
  phone,
  page,
  admin,
}) => {
  const plant = await createWheelPlant(admin, '20');
  const order = await plant.releaseOrder('10');
  await phone.open(await createColleague(admin, 'Operator'), 'ShopFloor');

  await phone.tapText('True');
  await phone.tap('Complete');
  await phone.tap('Increase Scrap');
  await page.getByRole('radio').first().click();
  await phone.expectText('9 good + 1 scrap = 10');
  await phone.tap('Book 10 and finish');

  await phone.expectText(/Work order completed with 9\sea good/);
  expect(await plant.getStock(plant.wheel)).toBe('9');
  expect(await plant.getOrder(order.id)).toMatchObject({ status: 'completed', good_qty: '9', scrap_qty: '1' });
});

test('pausing with 18 and completing with the other 12 posts both outputs', async ({ phone, admin }) => {
  const plant = await createWheelPlant(admin, '60');
  const order = await plant.releaseOrder('30');
  await phone.open(admin, 'Operation', { workOrderId: order.id, seq: '20' });

  await phone.tap('Start');
  await phone.tap('Pause');
  await phone.fill({ Good: '18' });
  await phone.tap('Book 18 and pause');
  await phone.expectText('18 of 30');
  expect(await plant.getStock(plant.wheel)).toBe('18');

  await phone.tap('Complete');
  await phone.tap('Book 12 and finish');
  await phone.expectText(/Work order completed with 30\sea good/);
  expect(await plant.getStock(plant.wheel)).toBe('30');
});

test('a typed quantity is booked after the window shrinks below its sheet', async ({ phone, page, admin }) => {
  const plant = await createWheelPlant(admin, '20');
  const order = await plant.releaseOrder('10');
  await phone.open(admin, 'Operation', { workOrderId: order.id, seq: '20' });
  await phone.tap('Start');
  await phone.tap('Pause');
  await phone.fill({ Good: '7' });
  const heading = page.getByRole('dialog').getByRole('heading');

  // The sheet takes one of two code paths after a resize, by timing, so one resize is not enough.
  for (let index = 0; index < RESIZE_COUNT; index++) {
    await page.setViewportSize({ width: 360, height: 1600 });
    await expect.poll(async () => (await heading.boundingBox())?.y).toBeGreaterThan(800);
    await page.setViewportSize({ width: 360, height: 320 });
    await expect(heading).toBeInViewport();
  }

  await phone.tap('Book 7 and pause');
  await phone.expectText('7 of 10');
  expect(await plant.getStock(plant.wheel)).toBe('7');
});

test('ending an order short asks first and returns the unused material', async ({ phone, admin }) => {
  const plant = await createWheelPlant(admin, '20');
  const order = await plant.releaseOrder('10');
  await phone.open(admin, 'Operation', { workOrderId: order.id, seq: '20' });

  await phone.tap('Complete');
  await phone.fill({ Good: '6' });
  await phone.tap('Book 6 and finish');
  await phone.expectText('Finish 4 short?');
  await phone.confirm('Finish and return material');

  await phone.expectText(/Work order completed with 6\sea good/);
  expect(await plant.getStock(plant.rim)).toBe('8');
});

test('the timer continues after a restart', async ({ phone, page, admin }) => {
  const order = await (await createWheelPlant(admin, '20')).releaseOrder('10');
  const occurredAt = new Date(Date.now() - 90.5 * 60_000).toISOString();
  await createOperationLog({
    client: admin.client,
    body: { wo_id: order.id, seq: 10, event: 'start', occurred_at: occurredAt },
  });
  await phone.open(admin, 'Operation', { workOrderId: order.id });
  await phone.expectText('Running');

  await page.reload();

  await expect(page.getByRole('timer')).toHaveText(/^1:3[01]:\d\d$/);
});

test('a new order lists its shortage, is released with it, and takes the rest later', async ({ phone, admin }) => {
  const plant = await createWheelPlant(admin, '14');
  await phone.open(admin, 'WorkOrderEditor');
  await phone.choose('Product', 'Wheel');
  await phone.fill({ Quantity: '10' });
  await phone.tap('Save');
  await phone.expectText('6 short');

  await phone.tap('Release');
  await phone.tap('Release with shortage');
  await phone.expectText(/^14 of 20\sea issued$/);
  expect(await plant.getStock(plant.rim)).toBe('0');

  await plant.countRims('9');
  await phone.tap('Issue material');
  await expect(phone.getField('Quantity of Rim')).toHaveValue('6');
  await phone.tap('Issue material');
  await phone.expectText(/^20 of 20\sea issued$/);
});

test('returning more than was issued is marked on its field', async ({ phone, admin }) => {
  const plant = await createWheelPlant(admin, '20');
  await phone.open(admin, 'WorkOrderMaterials', { id: (await plant.releaseOrder('10')).id, direction: 'return' });

  await phone.fill({ 'Quantity of Rim': '21' });
  await phone.tap('Return material');

  await phone.expectText(/^At most 20\sea\.$/);
  expect(await plant.getStock(plant.rim)).toBe('0');
});

test('returning the unused material puts it back in stock', async ({ phone, admin }) => {
  const plant = await createWheelPlant(admin, '20');
  const { id } = await plant.releaseOrder('10');
  await createOperationLog({ client: admin.client, body: { wo_id: id, seq: 10, event: 'pause', good_qty: '7' } });
  await phone.open(admin, 'WorkOrder', { id });

  await phone.tap('Return material');
  await phone.tap('All 6 unused');
  await phone.tap('Return material');

  await expect(phone.getButton('Open Shop Floor')).toBeVisible();
  expect(await plant.getStock(plant.rim)).toBe('6');
});

test('reversing a completion takes the output back and reopens the order', async ({ phone, admin }) => {
  const plant = await createWheelPlant(admin, '20');
  const { id } = await plant.releaseOrder('10');
  await createOperationLog({ client: admin.client, body: { wo_id: id, seq: 20, event: 'complete', good_qty: '10' } });
  await phone.open(admin, 'WorkOrder', { id });

  await phone.tapText('Bookings');
  await phone.tap('Reverse booking');
  await phone.fill({ Reason: 'Wrong order' });
  await phone.tap('Reverse booking');
  await phone.expectText('Reversed');
  await phone.tap('Back');

  await expect(phone.getButton('Open Shop Floor')).toBeVisible();
  expect(await plant.getStock(plant.wheel)).toBe('0');
});

test('an operation moves to a new work centre', async ({ phone, admin }) => {
  const order = await (await createWheelPlant(admin, '20')).planOrder('10');
  await phone.open(admin, 'WorkCentreEditor');
  await phone.fill({ Name: 'Robot cell' });
  await phone.tap('Save');
  await phone.expectText('8 h a day');
  await phone.open(admin, 'WorkOrder', { id: order.id });

  await phone.tap('More actions');
  await phone.tapText('Change a work centre');
  await phone.tapText('True');
  await phone.tapText('Robot cell');

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.expectText('Robot cell');
});

test('a booking that lacks material is refused on its sheet and books nothing', async ({ phone, admin }) => {
  const plant = await createWheelPlant(admin, '20');
  const order = await plant.releaseOrder('10');
  await phone.open(admin, 'Operation', { workOrderId: order.id, seq: '20' });

  await phone.tap('Complete');
  await phone.tap('Increase Good');
  await phone.tap('Book 11 and finish');

  await expect(phone.page.getByRole('dialog').getByText(/Not enough Rim/)).toBeVisible();
  expect((await plant.getOrder(order.id)).status).toBe('released');
});
