import { createItem, createPartner, createPurchaseOrder, getItem, sendPurchaseOrder } from '@/services/generated';

import { type Account, getDate } from './api';

export const TIRE_GTIN = '09506000134352';

/** Creates the supplier Acme and the item Tire, whose cost is 3. */
async function createSupplierAndItem({ client }: Account) {
  const supplier = (await createPartner({ client, body: { name: 'Acme', kind: 'supplier' } })).data;
  const body = { sku: 'TIRE', name: 'Tire', type: 'raw', unit: 'ea', cost: '3', barcode: TIRE_GTIN } as const;
  return { supplier, item: (await createItem({ client, body })).data };
}

/** Sends Acme an order for qty tires at 4 each. */
export async function sendTireOrder(account: Account, qty: string) {
  const { client, siteId } = account;
  const { supplier, item } = await createSupplierAndItem(account);
  const lines = [{ item_id: item.id, qty, price: '4' }];
  const body = { site_id: siteId, supplier_id: supplier.id, expected_date: getDate(), lines };
  const { id } = (await createPurchaseOrder({ client, body })).data;
  const order = (await sendPurchaseOrder({ client, path: { id } })).data;
  const getOnHandQty = async () => (await getItem({ client, path: { id: item.id } })).data.on_hand_qty;
  return { order, item, lineId: order.lines[0]?.id ?? '', getOnHandQty };
}
