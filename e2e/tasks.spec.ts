import {
  confirmSalesOrder,
  createItem,
  createPartner,
  createSalesOrder,
  createTask,
  listTasks,
} from '@/services/generated';

import { createColleague, getDate } from './support/api';
import { expect, test } from './support/phone';

test('a task that is added to a record reaches the assignee’s list', async ({ phone, admin }) => {
  const operator = await createColleague(admin, 'Operator');
  const item = (
    await createItem({ client: admin.client, body: { sku: 'BOLT', name: 'Bolt', type: 'raw', unit: 'ea' } })
  ).data;
  await phone.open(admin, 'RecordTasks', { refType: 'item', refId: item.id });
  await phone.tap('Add a task');
  await phone.fill({ 'What needs doing': 'Check the thread' });
  await phone.tap('Assigned to: Admin');
  await phone.tapText('Operator');
  await phone.tap('Save');

  await expect
    .poll(async () => (await listTasks({ client: operator.client, query: { scope: 'mine' } })).data.data)
    .toMatchObject([{ title: 'Check the thread', ref_label: 'Bolt' }]);
});

test('a completed task returns after Undo', async ({ phone, admin }) => {
  await createTask({ client: admin.client, body: { title: 'Order gloves', due: getDate() } });
  await phone.open(admin, 'Tasks');
  await phone.tap('Complete Order gloves');
  await phone.expectText('All caught up');

  await phone.tap('Undo');

  await phone.expectText('Order gloves');
});

test('a reassigned task leaves the list and the tab’s count', async ({ phone, page, admin }) => {
  const operator = await createColleague(admin, 'Operator');
  await createColleague(admin, 'Buyer');
  await createTask({
    client: admin.client,
    body: { title: 'Order gloves', due: getDate(), assignee_id: operator.me.id },
  });
  await phone.open(operator, 'Tasks');
  await expect(page.getByRole('tab', { name: 'Tasks, 1' })).toBeVisible();

  await phone.tapText('Order gloves');
  await phone.tap('Reassign');
  await phone.tapText('Buyer');

  await phone.expectText('All caught up');
  await expect(page.getByRole('tab', { name: 'Tasks', exact: true })).toBeVisible();
});

test('a workflow defined in the app starts when an order is confirmed, and leads to its next step', async ({
  phone,
  admin,
}) => {
  const { client, siteId } = admin;
  await phone.open(admin, 'Workflows');
  await phone.tap('Add a workflow');
  await phone.fill({ Name: 'Contract review', 'What needs doing': 'Review the terms' });
  await phone.choose('Starts when', 'A sales order is confirmed');
  await phone.tap('Assigned to');
  await phone.tapText('Admin');
  await phone.tap('Add a step');
  await phone.fill({ 'What needs doing': 'Approve the order' });
  await phone.tap('Assigned to');
  await phone.tapText('Admin');
  await phone.tap('Save');
  await phone.expectText('Approve the order');

  const item = (await createItem({ client, body: { sku: 'FIT', name: 'Fitting', type: 'service', unit: 'h' } })).data;
  const customer = (await createPartner({ client, body: { name: 'Acme', kind: 'customer' } })).data;
  const lines = [{ item_id: item.id, qty: '1', price: '50' }];
  const order = (
    await createSalesOrder({
      client,
      body: { site_id: siteId, customer_id: customer.id, promised_date: getDate(7), lines },
    })
  ).data;
  await confirmSalesOrder({ client, path: { id: order.id } });
  await phone.tapTab(/^Tasks/);
  await phone.expectText(`${order.number} · Contract review`);
  await phone.tap('Complete Review the terms');
  await phone.confirm('Complete');

  await expect(phone.getButton('Complete Approve the order')).toBeVisible();
});
