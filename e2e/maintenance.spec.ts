import {
  createAsset,
  createItem,
  createMaintenancePlan,
  createStockCount,
  getItem,
  listMaintenanceJobs,
  listTasks,
} from '@/services/generated';

import { type Account, createColleague } from './support/api';
import { typeCode } from './support/camera';
import { expect, test } from './support/phone';

const DAY_MS = 86_400_000;

async function createLathe({ client, siteId }: Account): Promise<string> {
  return (await createAsset({ client, body: { site_id: siteId, name: 'Lathe', barcode: 'AS-1' } })).data.id;
}

async function createOverduePlan(admin: Account) {
  const lastDone = new Date(Date.now() - 31 * DAY_MS).toISOString();
  const body = {
    asset_id: await createLathe(admin),
    title: 'Service',
    interval_days: 30,
    last_done: lastDone,
    checklist: ['Change oil'],
  };
  return (await createMaintenancePlan({ client: admin.client, body })).data;
}

test('acceptance 12: a plan every 30 days, last done 31 days ago, has an open job and a task', async ({
  phone,
  admin,
}) => {
  await createOverduePlan(admin);
  await phone.open(await createColleague(admin, 'Maintenance technician'), 'Assets');

  await phone.tapText('Lathe');
  await phone.expectText(/^MJ-\d{4}-0001$/);
  await phone.tap('Back');
  await phone.tapTab(/Tasks/);

  await phone.expectText('Lathe: Service');
});

test('a technician completes a job, which issues its parts and closes its task', async ({ phone, page, admin }) => {
  const { client, locationId } = admin;
  await createOverduePlan(admin);
  const { id } = (await createItem({ client, body: { sku: 'FLT', name: 'Filter', type: 'part', unit: 'ea' } })).data;
  await createStockCount({
    client,
    body: { location_id: locationId, lines: [{ item_id: id, lot: 'L1', counted_qty: '5' }] },
  });
  await phone.open(await createColleague(admin, 'Maintenance technician'), 'MaintenanceJobs');
  await phone.tapText('Service');
  await phone.tap('Start job');
  await phone.confirm('Stop it and start');

  await page.getByRole('checkbox', { name: 'Change oil' }).click();
  await phone.tap('Add parts');
  await phone.tapText('Filter');
  await phone.tap('Add 1 item');
  await phone.fill({ 'Quantity of Filter': '2', Downtime: '90' });
  await phone.tap('Complete job');

  await phone.expectText(/^1\sh 30\smin$/);
  expect((await getItem({ client, path: { id } })).data.on_hand_qty).toBe('3');
  expect((await listTasks({ client, query: { status: 'open' } })).data.data).toEqual([]);
});

test('an operator scans an asset and reports a breakdown', async ({ phone, admin }) => {
  await createLathe(admin);
  await phone.open(await createColleague(admin, 'Operator'), 'Scan');
  await typeCode(phone, 'AS-1');

  await phone.tap('Report a breakdown');
  await phone.fill({ 'What happened': 'Spindle seized' });
  await phone.tap('Send report');

  await phone.expectText(/^Down since/);
  expect((await listMaintenanceJobs({ client: admin.client })).data.data).toMatchObject([
    { kind: 'breakdown', title: 'Spindle seized' },
  ]);
});

test('a meter reading that reaches a new plan’s run-hours opens its job', async ({ phone, admin }) => {
  await phone.open(admin, 'AssetEditor');
  await phone.fill({ Name: 'Compressor', 'The meter shows': '1000' });
  await phone.tap('Save');
  await phone.tap('Add a plan');
  await phone.fill({ 'What needs doing': 'Oil change', 'Every, run-hours': '250' });
  await phone.tap('Save');
  await phone.expectText(/Next in 250/);

  await phone.tap('Reading');
  await phone.fill({ 'The meter shows': '1250' });
  await phone.tap('Save reading');

  await phone.expectText('Due today');
});
