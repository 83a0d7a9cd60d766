import {
  createStockCount,
  createStockTransfer,
  listLocations,
  listStockCounts,
  listStockLots,
} from '@/services/generated';

import type { Account } from '../support/api';
import { typeCode } from '../support/camera';
import { captureScreen, getFirstRow } from './capture';

const findBearings = async ({ client, siteId }: Account) =>
  getFirstRow(await listStockLots({ client, query: { site_id: siteId, q: 'BR-6204', status: 'available' } }));

const findLocationId = async ({ client, siteId }: Account, code: string) =>
  getFirstRow(await listLocations({ client, query: { site_id: siteId, q: code } })).id;

const findLocation = async (account: Account) => ({ id: await findLocationId(account, 'C-01-01') });

captureScreen('Stock');
captureScreen('StockMoves');
captureScreen('Item', {
  variant: 'stock',
  getParams: async (account) => ({ id: (await findBearings(account)).item_id }),
});
captureScreen('Lot', {
  getParams: async (account) => {
    const { item_id: itemId, lot } = await findBearings(account);
    return { itemId, lot };
  },
});
captureScreen('Locations');
captureScreen('Location', { getParams: findLocation });
captureScreen('LocationEditor', { getParams: findLocation });
captureScreen('StockCount', { role: 'Storekeeper', variant: 'empty' });
captureScreen('StockCount', {
  role: 'Storekeeper',
  getParams: async (account) => ({ locationId: await findLocationId(account, 'C-01-01') }),
  prepare: async (phone) => {
    await phone.tapText('Expected');
    await phone.tap(/^Decrease Counted/);
  },
});
captureScreen('PostedCount', {
  getParams: async ({ client, siteId }) => ({
    id: getFirstRow(await listStockCounts({ client, query: { site_id: siteId } })).id,
  }),
});
captureScreen('StockMove', {
  role: 'Storekeeper',
  getParams: async (account) => ({ itemId: (await findBearings(account)).item_id }),
  prepare: async (phone) => {
    await phone.tapText('B-02-01');
    await typeCode(phone, 'LINE-1', 'Scan or type a code');
    await phone.expectText('LINE-1');
  },
});
captureScreen('StockMove', { role: 'Storekeeper', variant: 'location', prepare: (phone) => phone.tap('To') });

async function moveBearings(account: Account) {
  const { item_id: itemId, location_id: fromId } = await findBearings(account);
  const body = {
    item_id: itemId,
    from_location_id: fromId,
    to_location_id: await findLocationId(account, 'LINE-1'),
    qty: '4',
  };
  return (await createStockTransfer({ client: account.client, body })).data;
}

captureScreen('StockTransfer', { getParams: async (account) => ({ id: (await moveBearings(account)).id }) });
captureScreen('StockTransfer', {
  variant: 'counted-since',
  getParams: async (account) => {
    const { id, item_id: itemId, to_location_id: locationId, lots } = await moveBearings(account);
    const query = { item_id: itemId, location_id: locationId };
    const stock = (await listStockLots({ client: account.client, query })).data.data;
    const lines = lots.map(({ lot }) => {
      const bookQty = stock.reduce((sum, row) => (row.lot === lot ? sum + Number(row.qty) : sum), 0);
      return { item_id: itemId, lot, counted_qty: String(bookQty) };
    });
    await createStockCount({ client: account.client, body: { location_id: locationId, lines } });
    return { id };
  },
  prepare: async (phone) => {
    await phone.tap('More actions');
    await phone.tapText('Reverse move');
    await phone.fill({ Reason: 'Wrong shelf' });
    await phone.tap('Reverse move');
    await phone.expectText(/has been counted since/);
  },
});
