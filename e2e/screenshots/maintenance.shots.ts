import { listAssets, listMaintenanceJobs, listMaintenancePlans, startMaintenanceJob } from '@/services/generated';

import type { Account } from '../support/api';
import { captureScreen, getFirstRow } from './capture';

const role = 'Maintenance technician';

const findLathe = async ({ client }: Account) => ({
  id: getFirstRow(await listAssets({ client, query: { q: 'lathe' } })).id,
});

const findDoneJob = async ({ client }: Account) => ({
  id: getFirstRow(await listMaintenanceJobs({ client, query: { status: 'done', q: 'lathe' } })).id,
});

const findOpenJob = async ({ client }: Account) => ({
  id: getFirstRow(await listMaintenanceJobs({ client, query: { status: 'open' } })).id,
});

async function findPlan({ client }: Account) {
  const plan = getFirstRow(await listMaintenancePlans({ client, query: { q: 'lathe' } }));
  return { id: plan.id, assetId: plan.asset_id };
}

async function startOverdueJob({ client }: Account) {
  const { id, status } = getFirstRow(await listMaintenanceJobs({ client, query: { status: 'overdue' } }));
  if (status === 'open') await startMaintenanceJob({ client, path: { id }, body: {} });
  return { id };
}

captureScreen('Assets', { role });
captureScreen('Asset', { role, getParams: findLathe });
captureScreen('Asset', {
  role,
  variant: 'reading',
  getParams: findLathe,
  prepare: (phone) => phone.tap('Add reading'),
});
captureScreen('Asset', {
  role,
  variant: 'breakdown',
  getParams: findLathe,
  prepare: (phone) => phone.tap('Report a breakdown'),
});
captureScreen('AssetEditor', { role, getParams: findLathe });
captureScreen('MaintenancePlanEditor', { role, getParams: findPlan });

captureScreen('MaintenanceJobs', { role });
captureScreen('MaintenanceJobEditor', { role });
captureScreen('MaintenanceJobEditor', { role, variant: 'edit', getParams: findOpenJob });
captureScreen('MaintenanceJob', { role, variant: 'open', getParams: findOpenJob });
captureScreen('MaintenanceJob', { role, variant: 'done', getParams: findDoneJob });
captureScreen('MaintenanceJob', {
  role,
  getParams: startOverdueJob,
  prepare: async (phone) => {
    await phone.tapText('Top up way oil');
    await phone.tap('Add parts');
    await phone.page.getByRole('searchbox').fill('SP-112');
    await phone.tapText('SP-112');
    await phone.tap('Add 1 item');
  },
});
