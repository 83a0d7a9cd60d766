import { readFile } from 'node:fs/promises';

import { createItem, listDocumentRevisions, uploadDocument } from '@/services/generated';

import { type Account, createColleague } from './support/api';
import { expect, type Phone, test } from './support/phone';
import { createWheelPlant } from './support/wheel-plant';

const buildPdf = (text: string) => `%PDF-1.7 ${text}`;

async function createPart({ client }: Account): Promise<string> {
  return (await createItem({ client, body: { sku: 'SHAFT', name: 'Shaft', type: 'part', unit: 'ea' } })).data.id;
}

async function uploadDrawing({ client }: Account, target: { ref_id: string } | { document_id: string }, text: string) {
  const file = new File([buildPdf(text)], 'drawing.pdf');
  return (await uploadDocument({ client, body: { file, title: 'Drawing', ref_type: 'item', ...target } })).data;
}

async function chooseFile(phone: Phone, name: string): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tapText('Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(buildPdf(name)) });
}

test('acceptance check 11: a new file becomes revision 2 and supersedes revision 1', async ({ phone, admin }) => {
  const { id } = await uploadDrawing(admin, { ref_id: await createPart(admin) }, 'first');
  await phone.open(admin, 'Document', { id });

  await phone.tap('New revision');
  await chooseFile(phone, 'second.pdf');
  await phone.tap('Upload');

  await expect(phone.getButton(/^Revision 2.*Current$/)).toBeVisible();
  await expect(phone.getButton(/^Revision 1.*Superseded$/)).toBeVisible();
  expect((await listDocumentRevisions({ client: admin.client, path: { id } })).data.data).toMatchObject([
    { revision: 2, status: 'current', file_name: 'second.pdf' },
    { revision: 1, status: 'superseded' },
  ]);
});

test('a file added on a record is in the list of all documents', async ({ phone, admin }) => {
  await phone.open(admin, 'Item', { id: await createPart(admin) });
  await phone.tapText('Documents');
  await phone.tap('Add a document');
  await chooseFile(phone, 'Mill certificate.pdf');
  await phone.tap('Upload');
  await phone.expectText('Rev 1');

  await phone.page.goto('/documents');

  await expect(phone.getButton(/^Mill certificate Shaft/)).toBeVisible();
});

test('a task can be added to a document', async ({ phone, admin }) => {
  const { id } = await uploadDrawing(admin, { ref_id: await createPart(admin) }, 'first');
  await phone.open(admin, 'Document', { id });

  await phone.tapText('Tasks');
  await phone.tap('Add a task');
  await phone.fill({ 'What needs doing': 'Approve the drawing' });
  await phone.tap('Save');

  await expect(phone.getButton(/^Drawing.* Document$/)).toBeVisible();
});

test('Shop Floor opens the current revision of the drawing', async ({ phone, page, admin }) => {
  const plant = await createWheelPlant(admin, '20');
  const first = await uploadDrawing(admin, { ref_id: plant.wheel.id }, 'first');
  await uploadDrawing(admin, { document_id: first.id }, 'second');
  await phone.open(await createColleague(admin, 'Operator'), 'Operation', {
    workOrderId: (await plant.releaseOrder('10')).id,
  });
  const download = page.waitForEvent('download');

  await phone.tapText('Open drawing');

  expect(await readFile(await (await download).path(), 'utf8')).toBe(buildPdf('second'));
});
