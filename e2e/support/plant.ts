import {
  confirmSalesOrder,
  createBom,
  createItem,
  createPartner,
  createSalesOrder,
  createStockCount,
  createWorkCentre,
  releaseBom,
} from '@/services/generated';

import { type Account, getDate } from './api';

/** Creates a Cart that takes 2 Wheels and 6 minutes on a Saw with 480 minutes a day. 4 Wheels are on hand. */
export async function createCartPlant({ client, siteId, locationId }: Account, hasSupplier = true) {
  const partner = (await createPartner({ client, body: { name: 'Acme', kind: 'both' } })).data;
  const cart = (await createItem({ client, body: { sku: 'CART', name: 'Cart', type: 'finished', unit: 'ea' } })).data;
  const supplier_id = hasSupplier ? partner.id : undefined;
  const wheel = (
    await createItem({ client, body: { sku: 'A', name: 'Wheel', type: 'raw', unit: 'ea', cost: '3', supplier_id } })
  ).data;
  const saw = (await createWorkCentre({ client, body: { site_id: siteId, name: 'Saw', capacity_min_per_day: 480 } }))
    .data;
  const operations = [{ seq: 10, work_centre_id: saw.id, minutes_per_unit: '6' }];
  const bom = (
    await createBom({ client, body: { item_id: cart.id, lines: [{ item_id: wheel.id, qty_per: '2' }], operations } })
  ).data;
  await releaseBom({ client, path: { id: bom.id } });
  await createStockCount({
    client,
    body: { location_id: locationId, lines: [{ item_id: wheel.id, lot: 'L1', counted_qty: '4' }] },
  });

  const sellCarts = async (qty: string) => {
    const lines = [{ item_id: cart.id, qty, price: '100' }];
    const order = (
      await createSalesOrder({
        client,
        body: { site_id: siteId, customer_id: partner.id, promised_date: getDate(10), lines },
      })
    ).data;
    return (await confirmSalesOrder({ client, path: { id: order.id } })).data;
  };
  return { cartId: cart.id, sellCarts };
}
