import { buildLocalFile } from '@dev/testing/fake-files';
import { setUpApp } from '@dev/testing/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ImportReport } from '@/services/generated';

const app = setUpApp();

const REPORT_WITH_A_REPEAT: ImportReport = {
  row_count: 2,
  created_count: 0,
  updated_count: 0,
  unchanged_count: 0,
  merged_count: 0,
  skipped_count: 0,
  columns: [{ header: 'Part', sample: 'A' }],
  fields: [{ name: 'sku', is_required: true, header: 'Part' }],
  error_count: 1,
  error_codes: ['repeated_key'],
  errors: [
    { row: 3, field: 'sku', header: 'Part', value: 'A', code: 'repeated_key', detail: '', values: { first_row: '2' } },
  ],
};

async function chooseFile(sizeBytes: number) {
  app.files.pickedFile = { ...buildLocalFile('parts.csv', 'Part\nA\nA\n'), sizeBytes };
  await app.open('Imports', { type: 'items' });
  const button = await screen.findByRole('button', { name: 'Choose a file' });
  await act(() => Promise.resolve(fireEvent.press(button)));
}

test('a repeated key names both rows and offers to merge them', async () => {
  app.server.setFixture('POST /imports', REPORT_WITH_A_REPEAT);

  await chooseFile(10);

  expect(await screen.findByText('This repeats row 2.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Merge repeated rows' })).toBeOnTheScreen();
});

test('choosing the letters of unreadable text checks the file again in that encoding', async () => {
  const errors = [{ row: 2, field: 'sku', header: 'Part', code: 'unknown_encoding', detail: '' }];
  app.server.setFixture('POST /imports', { ...REPORT_WITH_A_REPEAT, error_codes: ['unknown_encoding'], errors });
  await chooseFile(10);

  fireEvent.press(await screen.findByRole('tab', { name: 'ä é ñ' }));

  await waitFor(() => expect(app.server.listRequests('POST /imports').at(-1)?.query.encoding).toBe('windows-1252'));
});

test('a file above 20 MB is refused without being sent', async () => {
  await chooseFile(21 * 1024 * 1024);

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(app.server.listRequests('POST /imports')).toEqual([]);
});
