import { createStockTransfer, listLocations, listStockCounts, listStockLots } from '@/services/generated';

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
captureScreen('StockTransfer', {
  getParams: async (account) => {
    const { item_id: itemId, location_id: fromId } = await findBearings(account);
    const body = {
      item_id: itemId,
      from_location_id: fromId,
      to_location_id: await findLocationId(account, 'LINE-1'),
      qty: '4',
    };
    return { id: (await createStockTransfer({ client: account.client, body })).data.id };
  },
});
