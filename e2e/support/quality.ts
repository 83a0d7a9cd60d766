import {
  confirmSalesOrder,
  createBom,
  createItem,
  createOperationLog,
  createPartner,
  createPurchaseOrder,
  createReceipt,
  createSalesOrder,
  createShipment,
  createWorkOrder,
  getItem,
  releaseBom,
  releaseWorkOrder,
  sendPurchaseOrder,
} from '@/services/generated';

import { type Account, getDate } from './api';

export async function createPart({ client }: Account, name: string): Promise<string> {
  return (await createItem({ client, body: { sku: name, name, type: 'part', unit: 'ea' } })).data.id;
}

/** Receives 30 hubs of lot L1 against an order of 50. It returns the order's id. */
export async function receiveHubs(admin: Account, itemId: string, { isInspected }: { isInspected: boolean }) {
  const { client, siteId } = admin;
  const supplier = (await createPartner({ client, body: { name: 'Forge', kind: 'supplier' } })).data;
  const { data: order } = await createPurchaseOrder({
    client,
    body: {
      site_id: siteId,
      supplier_id: supplier.id,
      expected_date: getDate(),
      lines: [{ item_id: itemId, qty: '50', price: '4' }],
    },
  });
  await sendPurchaseOrder({ client, path: { id: order.id } });
  const lines = order.lines.map(({ id }) => ({
    purchase_order_line_id: id,
    qty: '30',
    lot: 'L1',
    request_inspection: isInspected,
  }));
  await createReceipt({ client, body: { purchase_order_id: order.id, lines } });
  return order.id;
}

/** Makes 10 wheels of lot W1 from hubs, and ships 4 of them. */
export async function makeAndShipWheels(admin: Account, hubId: string): Promise<string> {
  const { client, siteId } = admin;
  const itemId = await createPart(admin, 'Wheel');
  const { data: bom } = await createBom({
    client,
    body: { item_id: itemId, lines: [{ item_id: hubId, qty_per: '1' }] },
  });
  await releaseBom({ client, path: { id: bom.id } });
  const { data: workOrder } = await createWorkOrder({
    client,
    body: { site_id: siteId, item_id: itemId, qty: '10', start_date: getDate(), due_date: getDate() },
  });
  await releaseWorkOrder({ client, path: { id: workOrder.id }, body: {} });
  await createOperationLog({
    client,
    body: { wo_id: workOrder.id, seq: 10, event: 'complete', good_qty: '10', lot: 'W1' },
  });
  const customer = (await createPartner({ client, body: { name: 'Bike shop', kind: 'customer' } })).data;
  const { data: order } = await createSalesOrder({
    client,
    body: {
      site_id: siteId,
      customer_id: customer.id,
      promised_date: getDate(),
      lines: [{ item_id: itemId, qty: '4', price: '9' }],
    },
  });
  await confirmSalesOrder({ client, path: { id: order.id } });
  await createShipment({
    client,
    body: { sales_order_id: order.id, lines: order.lines.map(({ id }) => ({ sales_order_line_id: id, qty: '4' })) },
  });
  return itemId;
}

export const getQuarantineQty = async ({ client }: Account, id: string) =>
  (await getItem({ client, path: { id } })).data.quarantine_qty;
