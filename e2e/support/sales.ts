import {
  confirmSalesOrder,
  createItem,
  createPartner,
  createSalesOrder,
  createShipment,
  createStockCount,
  type Item,
  type SalesOrder,
} from '@/services/generated';

import { type Account, getDate } from './api';
import type { Phone } from './phone';

/** Creates a finished item with a price of 100, and one lot per entry of qtyByLot, the oldest first. */
export async function createStockedItem(
  account: Account,
  name: string,
  qtyByLot: Record<string, string> = {},
): Promise<Item> {
  const { client, locationId } = account;
  const body = { sku: name.toUpperCase(), name, type: 'finished', unit: 'ea', price: '100', cost: '60' } as const;
  const { data: item } = await createItem({ client, body });
  for (const [lot, qty] of Object.entries(qtyByLot)) {
    await createStockCount({
      client,
      body: { location_id: locationId, lines: [{ item_id: item.id, lot, counted_qty: qty }] },
    });
  }
  return item;
}

export async function createCustomer({ client }: Account): Promise<string> {
  return (await createPartner({ client, body: { name: 'Acme', kind: 'customer' } })).data.id;
}

/** Creates a confirmed order of Acme for qty of each item. */
export async function createConfirmedOrder(account: Account, items: Item[], qty: string): Promise<SalesOrder> {
  const { client, siteId } = account;
  const lines = items.map(({ id, price }) => ({ item_id: id, qty, price }));
  const body = { site_id: siteId, customer_id: await createCustomer(account), promised_date: getDate(10), lines };
  const { id } = (await createSalesOrder({ client, body })).data;
  return (await confirmSalesOrder({ client, path: { id } })).data;
}

/** Adds one item to the open quote or order editor. */
export async function addLine(phone: Phone, itemName: string, qty: string): Promise<void> {
  await phone.tap('Add item');
  await phone.page.getByRole('dialog').getByText(itemName, { exact: true }).click();
  await phone.tap('Add 1 item');
  await phone.fill({ [`Quantity of ${itemName}`]: qty });
}

export async function chooseAction(phone: Phone, label: string): Promise<void> {
  await phone.tap('More actions');
  await phone.page.getByRole('dialog').getByText(label, { exact: true }).click();
}

/** Ships 10 units at 100 with 20% tax to the new customer Acme, so 1,200 is due. */
export async function shipOrder({ client, siteId }: Account) {
  const customer = (await createPartner({ client, body: { name: 'Acme', kind: 'customer' } })).data;
  const item = (await createItem({ client, body: { sku: 'FIT', name: 'Fitting', type: 'service', unit: 'ea' } })).data;
  const lines = [{ item_id: item.id, qty: '10', price: '100', tax_rate_pct: '20' }];
  const body = { site_id: siteId, customer_id: customer.id, promised_date: getDate(), lines };
  const { id } = (await createSalesOrder({ client, body })).data;
  const order = (await confirmSalesOrder({ client, path: { id } })).data;
  const shipmentLines = order.lines.map((line) => ({ sales_order_line_id: line.id, qty: line.qty }));
  await createShipment({ client, body: { sales_order_id: id, lines: shipmentLines } });
  return order;
}
