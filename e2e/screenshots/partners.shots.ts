import { listSalesOrders } from '@/services/generated';

import type { Account } from '../support/api';
import { captureScreen, getFirstRow } from './capture';

const findCustomer = async ({ client, siteId }: Account) => ({
  id: getFirstRow(await listSalesOrders({ client, query: { site_id: siteId, status: 'open' } })).customer_id,
});

captureScreen('Partners');
captureScreen('Partner', { getParams: findCustomer });
captureScreen('PartnerEditor', { getParams: findCustomer });
