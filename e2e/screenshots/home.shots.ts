import { zReportName } from '@/services/generated/zod.gen';

import { test } from '../support/phone';
import { captureListStates, captureScreen, savePictures } from './capture';

captureScreen('Home');
captureScreen('Home', { variant: 'operator', role: 'Operator' });
captureListStates('Home');
captureScreen('Work');
captureScreen('Work', { variant: 'storekeeper', role: 'Storekeeper' });
captureScreen('More');
captureScreen('Reports');
for (const name of zReportName.options)
  captureScreen('Report', { variant: name, getParams: () => Promise.resolve({ name }) });
captureScreen('Report', {
  variant: 'one month',
  getParams: () => Promise.resolve({ name: 'sales-by-month' as const }),
  prepare: (phone) => phone.tapTab('This month'),
});
captureScreen('Search', { prepare: (phone) => phone.page.getByRole('searchbox').fill('pump') });

test('report-empty', async ({ phone, page, admin }) => {
  await phone.open(admin, 'Report', { name: 'on-time-delivery' });
  await savePictures(page, 'report-empty');
});
