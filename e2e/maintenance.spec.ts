import { createAsset, createMaintenancePlan, listMaintenanceJobs } from '@/services/generated';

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

test('acceptance check 12: a plan every 30 days, last done 31 days ago, has an open job and a task', async ({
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

test('a technician renames and postpones a job, and its task follows', async ({ phone, admin }) => {
  await createOverduePlan(admin);
  await phone.open(await createColleague(admin, 'Maintenance technician'), 'Tasks');
  await phone.tap('Open the job of Lathe: Service');

  await phone.tap('Edit job');
  await phone.fill({ 'What needs doing': 'Overhaul' });
  await phone.choose('Due', 'Tomorrow');
  await phone.tap('Save');

  await phone.expectText('Overhaul');
  await phone.tap('Back');
  await phone.expectText('Lathe: Overhaul');
  await phone.expectText(/^Next 7 days/);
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
