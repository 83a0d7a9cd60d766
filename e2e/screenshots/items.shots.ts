import { listItems } from '@/services/generated';

import type { Account } from '../support/api';
import { captureScreen, getFirstRow } from './capture';

const findLowItem = async ({ client, siteId }: Account) => ({
  id: getFirstRow(await listItems({ client, query: { site_id: siteId, status: 'below_reorder_point' } })).id,
});

captureScreen('Items');
captureScreen('Item', { getParams: findLowItem });
captureScreen('ItemEditor', { getParams: findLowItem });
captureScreen('ItemEditor', { variant: 'supplier', prepare: (phone) => phone.tap('Preferred supplier') });
