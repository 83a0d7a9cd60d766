import { createItem, listItems } from '@/services/generated';

import { createColleague } from './support/api';
import { denyCamera, showCodeToCamera, typeCode } from './support/camera';
import { expect, test } from './support/phone';
import { createWheelPlant } from './support/wheel-plant';

const RIM = { sku: 'RM-R800', name: 'Road rim', type: 'raw', unit: 'ea' } as const;

test('acceptance check 10: without the camera, an entered code opens its work order', async ({ phone, admin }) => {
  const order = await (await createWheelPlant(admin, '20')).releaseOrder('10');
  await denyCamera(phone);
  await phone.open(admin, 'Home');
  await phone.tapTab('Scan');
  await expect(phone.getButton('Open settings')).toBeVisible();

  await typeCode(phone, ` ${order.number.toLowerCase()} `);

  await expect(phone.page).toHaveURL(new RegExp(`/work-order\\?id=${order.id}`));
  await phone.expectText('Lace');
});

test('an operator starts an operation with one tap after its code', async ({ phone, admin }) => {
  const plant = await createWheelPlant(admin, '20');
  const { id } = await plant.releaseOrder('10');
  await phone.open(await createColleague(admin, 'Operator'), 'Scan');

  await showCodeToCamera(phone, `taktline:operation:${id}:20`);
  await phone.tap('Start');

  await expect
    .poll(async () => (await plant.getOrder(id)).operations.map(({ status }) => status))
    .toEqual(['waiting', 'running']);
});

test('a GS1 label gives item, lot and quantity', async ({ phone, admin }) => {
  await createItem({ client: admin.client, body: { ...RIM, barcode: '9524000123459' } });
  await phone.open(admin, 'Scan');

  await showCodeToCamera(phone, ']C1010952400012345910L-7\u001d3048');
  await phone.tap('Back');

  await phone.expectText(/^RM-R800 · Lot L-7 · 48\sea$/);
});

test('a code of two records offers a choice', async ({ phone, admin }) => {
  await createItem({ client: admin.client, body: { ...RIM, sku: 'DEFAULT' } });
  await phone.open(admin, 'Scan');

  await typeCode(phone, 'default');
  await phone.expectText('2 records have this code. Choose one.');
  await phone.tapText('Road rim');

  await expect(phone.page).toHaveURL(/\/item\?id=/);
});

test('an unknown code becomes the barcode of a new item', async ({ phone, admin }) => {
  await phone.open(admin, 'Scan');

  await showCodeToCamera(phone, '9524000123459');
  await phone.tap('Create item with this code');
  await phone.fill({ Name: 'Road rim', SKU: 'RM-R800' });
  await phone.tap('Save');

  await expect
    .poll(async () => (await listItems({ client: admin.client })).data.data[0]?.barcode)
    .toBe('9524000123459');
});

test('a traveller downloads as a PDF named after its work order', async ({ phone, page, admin }) => {
  const order = await (await createWheelPlant(admin, '20')).releaseOrder('10');
  await phone.open(admin, 'WorkOrder', { id: order.id });
  const download = page.waitForEvent('download');

  await phone.tap('Share');

  expect((await download).suggestedFilename()).toBe(`Traveller ${order.number}.pdf`);
});

test('a keyboard-wedge scanner works on the Scan tab without a tap', async ({ phone, page, admin }) => {
  const { id } = (await createItem({ client: admin.client, body: RIM })).data;
  await phone.open(admin, 'Scan');
  await expect(phone.getField('Type a code')).toBeFocused();

  await page.keyboard.type('RM-R800\n');

  await expect(page).toHaveURL(new RegExp(`/item\\?id=${id}`));
});
