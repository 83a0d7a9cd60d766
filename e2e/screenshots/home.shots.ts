import { zReportName } from '@/services/generated/zod.gen';

import { captureScreen } from './capture';

captureScreen('Home');
captureScreen('Home', { variant: 'operator', role: 'Operator' });
captureScreen('Work');
captureScreen('Work', { variant: 'storekeeper', role: 'Storekeeper' });
captureScreen('More');
captureScreen('Reports');
for (const name of zReportName.options)
  captureScreen('Report', { variant: name, getParams: () => Promise.resolve({ name }) });
captureScreen('Report', {
  variant: 'one month',
  getParams: () => Promise.resolve({ name: 'sales-by-month' as const }),
  prepare: (phone) => phone.tapTab(/^Month/),
});
captureScreen('Search', { prepare: (phone) => phone.page.getByRole('searchbox').fill('pump') });
