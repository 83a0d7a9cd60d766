import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { buildLocalFile } from '@dev/testing/fake-files';
import { pressButton } from '@dev/testing/press-button';
import { setUpApp } from '@dev/testing/render-app';

const app = setUpApp();
const record = { refType: 'item', refId: randomUUID() } as const;
const certificate = buildLocalFile('Certificate.txt', 'heat 4471');

async function chooseFile(file = certificate) {
  app.files.pickedFile = file;
  await app.open('RecordDocuments', record);
  await pressButton('Add a document');
  await pressButton(/Choose a file/);
}

test('an upload sends the file with its title and record', async () => {
  await chooseFile();

  await pressButton('Upload');

  await screen.findByText('Rev 1');
  expect(app.server.listRequests('POST /documents')[0]?.body).toEqual({
    title: 'Certificate',
    ref_type: 'item',
    ref_id: record.refId,
    file: { name: 'Certificate.txt', type: 'text/plain', content: Buffer.from('heat 4471') },
  });
});

test('an upload shows its progress until the server answers', async () => {
  app.server.delayRoute('POST /documents', 1000);
  await chooseFile();

  await pressButton('Upload');

  expect(await screen.findByText('Uploading, 100%')).toBeOnTheScreen();
  await screen.findByText('Rev 1');
  expect(screen.queryByText(/^Uploading/)).toBeNull();
});

test('a failed upload keeps the file for another try', async () => {
  app.server.failRoute('POST /documents', {}, { times: 1 });
  await chooseFile();
  await pressButton('Upload');
  await screen.findByText(/Something went wrong/);

  await pressButton('Upload');

  expect(await screen.findByText('Rev 1')).toBeOnTheScreen();
});

test('a file over 50 MB is refused before it is sent', async () => {
  await chooseFile({ ...certificate, sizeBytes: 50 * 1024 * 1024 + 1 });

  expect(await screen.findByText('That file is larger than 50 MB.')).toBeOnTheScreen();
  expect(app.server.listRequests('POST /documents')).toEqual([]);
});

test('a shared document has the content from the server', async () => {
  await chooseFile();
  await pressButton('Upload');
  await pressButton(/Rev 1/);

  await pressButton('Share');

  await waitFor(() => expect(app.files.sharedFiles).toEqual([certificate]));
});

test('a refused download shows the server’s reason', async () => {
  app.server.failRoute('GET /documents/{id}/file', { status: 403, code: 'forbidden' });
  await chooseFile();
  await pressButton('Upload');
  await pressButton(/Rev 1/);

  await pressButton('Share');

  expect(await screen.findByText(/doesn’t have permission/)).toBeOnTheScreen();
});
