import {
  createBom,
  createItem,
  createStockCount,
  createWorkCentre,
  createWorkOrder,
  getItem,
  getWorkOrder,
  releaseBom,
  releaseWorkOrder,
} from '@/services/generated';

import { type Account, getDate } from './api';

/** Sets up a Wheel that is made from 2 Rim, in the operations 10 (Lace) and 20 (True). */
export async function createWheelPlant({ client, siteId, locationId }: Account, rimStock: string) {
  const wheel = (await createItem({ client, body: { sku: 'WHEEL', name: 'Wheel', type: 'finished', unit: 'ea' } }))
    .data;
  const rim = (await createItem({ client, body: { sku: 'RIM', name: 'Rim', type: 'raw', unit: 'ea', cost: '5' } }))
    .data;
  const bench = (
    await createWorkCentre({ client, body: { site_id: siteId, name: 'Bench', capacity_min_per_day: 480 } })
  ).data;
  const operations = [
    { seq: 10, name: 'Lace', work_centre_id: bench.id, minutes_per_unit: '2' },
    { seq: 20, name: 'True', work_centre_id: bench.id, minutes_per_unit: '1' },
  ];
  const lines = [{ item_id: rim.id, qty_per: '2' }];
  const bom = (await createBom({ client, body: { item_id: wheel.id, lines, operations } })).data;
  await releaseBom({ client, path: { id: bom.id } });
  const countRims = (qty: string) =>
    createStockCount({
      client,
      body: { location_id: locationId, lines: [{ item_id: rim.id, lot: 'L1', counted_qty: qty }] },
    });
  await countRims(rimStock);

  const planOrder = async (qty: string) => {
    const body = { site_id: siteId, item_id: wheel.id, qty, start_date: getDate(), due_date: getDate(7) };
    return (await createWorkOrder({ client, body })).data;
  };
  return {
    wheel,
    rim,
    bom,
    countRims,
    planOrder,
    releaseOrder: async (qty: string) =>
      (await releaseWorkOrder({ client, path: { id: (await planOrder(qty)).id } })).data,
    getOrder: async (id: string) => (await getWorkOrder({ client, path: { id } })).data,
    getStock: async ({ id }: { id: string }) => (await getItem({ client, path: { id } })).data.on_hand_qty,
  };
}
