import { listWorkOrders, type WorkOrder, type WorkOrderStatusFilter } from '@/services/generated';

import type { Account } from '../support/api';
import { captureScreen } from './capture';

async function findOrder(
  { client, siteId }: Account,
  status: WorkOrderStatusFilter,
  isPreferred: (order: WorkOrder) => boolean = () => true,
): Promise<WorkOrder> {
  const orders = (await listWorkOrders({ client, query: { site_id: siteId, status } })).data.data;
  const order = orders.find(isPreferred) ?? orders[0];
  if (!order) throw new Error(`the demo factory has no work order with status ${status}`);
  return order;
}

const isRunning = (order: WorkOrder) => order.operations.some(({ status }) => status === 'running');
const isShort = (order: WorkOrder) => order.components.some(({ short_qty: shortQty }) => shortQty !== '0');

const findRunningOrder = async (account: Account) => ({ id: (await findOrder(account, 'active', isRunning)).id });
const findShortOrder = async (account: Account) => ({ id: (await findOrder(account, 'planned', isShort)).id });
const findFinishedOrder = async (account: Account) => ({ id: (await findOrder(account, 'finished')).id });
const findRunningOperation = async (account: Account) => ({ workOrderId: (await findRunningOrder(account)).id });

captureScreen('WorkOrders');
captureScreen('WorkOrder', { getParams: findRunningOrder });
captureScreen('WorkOrder', { variant: 'planned', getParams: findShortOrder });
captureScreen('WorkOrder', { variant: 'release', getParams: findShortOrder, prepare: (phone) => phone.tap('Release') });
captureScreen('WorkOrder', { variant: 'finished', getParams: findFinishedOrder });
captureScreen('WorkOrderEditor', {
  getParams: async (account) => ({ itemId: (await findOrder(account, 'planned')).item_id }),
  prepare: (phone) => phone.fill({ Quantity: '20' }),
});
captureScreen('WorkOrderBookings', { getParams: findFinishedOrder });
for (const direction of ['issue', 'return'] as const) {
  captureScreen('WorkOrderMaterials', {
    variant: direction,
    getParams: async (account) => ({ ...(await findRunningOrder(account)), direction }),
  });
}
captureScreen('ShopFloor', { role: 'Operator' });
captureScreen('Operation', { role: 'Operator', getParams: findRunningOperation });
captureScreen('Operation', {
  variant: 'waiting',
  role: 'Operator',
  getParams: async (account) => ({ workOrderId: (await findOrder(account, 'released')).id }),
});
captureScreen('Operation', {
  variant: 'complete',
  role: 'Operator',
  getParams: findRunningOperation,
  prepare: async (phone) => {
    await phone.tap('Complete');
    await phone.tap('Increase Scrap');
    await phone.page.getByRole('radio').first().click();
  },
});
captureScreen('Operation', {
  variant: 'output',
  role: 'Operator',
  getParams: findRunningOperation,
  prepare: async (phone) => {
    // The sheet chooses its scrolling layout from the height at which it opens.
    await phone.page.setViewportSize({ width: 360, height: 640 });
    await phone.tap('Complete');
    await phone.tapText('Lot, location and inspection');
  },
});
