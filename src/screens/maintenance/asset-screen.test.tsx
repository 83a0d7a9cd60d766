import { setUpApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import type { Asset } from '@/services/generated';

const ID = '01a30254-5f47-7740-84d8-6d9488c80c01';
const asset: Asset = {
  id: ID,
  site_id: ID,
  name: 'Lathe',
  run_hours: '1200',
  counts_operation_time: false,
  status: 'running',
  open_job_count: 0,
  archived: false,
  version: 1,
  allowed_actions: ['report_breakdown'],
};

const app = setUpApp();

test('a role without maintenance.read can report a breakdown, and requests no history', async () => {
  app.server.updateMe({ permissions: ['wo.read'] });
  app.server.setFixture('GET /assets/{id}', asset);

  await app.open('Asset', { id: ID });

  expect(await screen.findByRole('button', { name: 'Report a breakdown' })).toBeOnTheScreen();
  expect(app.server.listRequests('GET /maintenance-jobs')).toEqual([]);
});

test('an empty list offers to add an asset', async () => {
  app.server.setList('GET /assets', []);

  await app.open('Assets');

  expect(await screen.findByText('Add the machines and equipment you maintain.')).toBeOnTheScreen();
});
