import { listPurchaseOrders, listReceipts, type PurchaseOrderStatusFilter } from '@/services/generated';

import type { Account } from '../support/api';
import { captureScreen, getFirstRow } from './capture';

const findOrder =
  (status: PurchaseOrderStatusFilter) =>
  async ({ client, siteId }: Account) => ({
    id: getFirstRow(await listPurchaseOrders({ client, query: { site_id: siteId, status } })).id,
  });

const findDelivery = async (account: Account) => ({ purchaseOrderId: (await findOrder('partial')(account)).id });

const findReceipt = async ({ client, siteId }: Account) => ({
  id: getFirstRow(await listReceipts({ client, query: { site_id: siteId } })).id,
});

captureScreen('PurchaseOrders', { role: 'Buyer' });
captureScreen('PurchaseOrder', { getParams: findOrder('partial') });
captureScreen('PurchaseOrder', { variant: 'late', role: 'Buyer', getParams: findOrder('late') });
captureScreen('PurchaseOrder', {
  variant: 'line',
  getParams: findOrder('partial'),
  prepare: (phone) => phone.tapText(/received · .* to come/),
});
captureScreen('PurchaseOrder', {
  variant: 'send',
  getParams: findOrder('draft'),
  prepare: (phone) => phone.tap('Send order'),
});
captureScreen('PurchaseOrderEditor', { role: 'Buyer', getParams: findOrder('partial') });
captureScreen('ReceiveList', { role: 'Storekeeper' });
captureScreen('Receive', {
  role: 'Storekeeper',
  getParams: findDelivery,
  prepare: async (phone) => {
    await phone.tap(/^Decrease Quantity of/);
    await phone.fill({ Lot: 'L-270112A' });
  },
});
captureScreen('Receive', {
  variant: 'over',
  role: 'Storekeeper',
  getParams: findDelivery,
  prepare: async (phone) => {
    await phone.getField(/^Quantity of/).fill('9000');
    await phone.tap('Post receipt');
  },
});
captureScreen('Receipts', { role: 'Storekeeper' });
captureScreen('Receipt', { role: 'Storekeeper', getParams: findReceipt });
