import { randomUUID } from 'node:crypto';

import { TEST_SITE } from '@dev/memory-server/account';
import { pressButton } from '@dev/testing/press-button';
import { setUpApp } from '@dev/testing/render-app';
import { buildSampleOf } from '@dev/testing/sample-responses';
import { fireEvent, screen } from '@testing-library/react-native';

import { zAsset } from '@/services/generated/zod.gen';

const app = setUpApp();

async function openNewAssetSheet(searchText: string): Promise<void> {
  app.server.setList('GET /assets', []);
  await app.open('MaintenanceJobEditor');
  await pressButton(/^Asset/);
  fireEvent.changeText(await screen.findByPlaceholderText('Search'), searchText);
  await screen.findByText('No matches');
  await pressButton('New asset');
}

test('an asset that is created from the search text becomes the job’s asset', async () => {
  app.server.setFixture('POST /assets', { ...buildSampleOf(zAsset), id: randomUUID(), name: 'Lathe 4' });
  await openNewAssetSheet('Lathe 4');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Asset: Lathe 4' })).toBeOnTheScreen();
  expect(app.server.listRequests('POST /assets')).toMatchObject([{ body: { name: 'Lathe 4', site_id: TEST_SITE.id } }]);
});

test('a failed creation keeps the sheet open with its name', async () => {
  app.server.failRoute('POST /assets');
  await openNewAssetSheet('Lathe 4');

  await pressButton('Save');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lathe 4');
});
