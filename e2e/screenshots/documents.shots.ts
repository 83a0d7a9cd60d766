import { listDocuments } from '@/services/generated';

import type { Account } from '../support/api';
import { captureScreen, getFirstRow } from './capture';

const findDrawing = async ({ client }: Account) =>
  getFirstRow(await listDocuments({ client, query: { q: 'drawing' } }));
const getDrawingParams = async (account: Account) => ({ id: (await findDrawing(account)).id });

captureScreen('Documents');
captureScreen('Documents', {
  variant: 'record',
  prepare: async (phone) => {
    await phone.tap('Add document');
    await phone.page.getByRole('searchbox').last().fill('pump');
    await phone.expectText(/^Item · CP-40/);
  },
});
captureScreen('RecordDocuments', {
  getParams: async (account) => ({ refType: 'item' as const, refId: (await findDrawing(account)).ref_id }),
});
captureScreen('Document', { getParams: getDrawingParams });
captureScreen('Document', {
  variant: 'superseded',
  getParams: getDrawingParams,
  prepare: (phone) => phone.tapText('Revision 1'),
});
captureScreen('Document', {
  variant: 'upload',
  getParams: getDrawingParams,
  prepare: async (phone) => {
    await phone.tap('New revision');
    const chooser = phone.page.waitForEvent('filechooser');
    await phone.tapText('Choose a file');
    await (await chooser).setFiles('assets/icon.png');
  },
});
captureScreen('DocumentImage', {
  getParams: async (account) => {
    const { id, file_name: name, title } = await findDrawing(account);
    return { id, name, title };
  },
});
