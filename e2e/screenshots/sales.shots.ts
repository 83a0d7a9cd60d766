import { listQuotes, listSalesOrders, listShipments, type SalesOrderStatusFilter } from '@/services/generated';

import type { Account } from '../support/api';
import { captureScreen, getFirstRow } from './capture';

const findOrder =
  (status: SalesOrderStatusFilter) =>
  async ({ client, siteId }: Account) => ({
    id: getFirstRow(await listSalesOrders({ client, query: { site_id: siteId, status } })).id,
  });

const findQuote = async ({ client, siteId }: Account) => ({
  id: getFirstRow(await listQuotes({ client, query: { site_id: siteId, status: 'sent' } })).id,
});

const findOrderToDispatch = async (account: Account) => ({ salesOrderId: (await findOrder('ready')(account)).id });

captureScreen('Quotes');
captureScreen('Quote', { getParams: findQuote });
captureScreen('Quote', { variant: 'accept', getParams: findQuote, prepare: (phone) => phone.tap('Accept') });
captureScreen('QuoteEditor', { getParams: findQuote, prepare: (phone) => phone.fill({ Discount: '120' }) });
captureScreen('QuoteEditor', { variant: 'items', prepare: (phone) => phone.tap('Add item') });

captureScreen('SalesOrders');
captureScreen('SalesOrder', { getParams: findOrder('in_production') });
captureScreen('SalesOrder', { variant: 'invoiced', getParams: findOrder('invoiced') });
captureScreen('SalesOrder', {
  variant: 'line',
  getParams: findOrder('open'),
  prepare: (phone) => phone.tapText(/ × [^A-Za-z]/),
});
captureScreen('SalesOrderEditor', { getParams: findOrder('open'), prepare: (phone) => phone.tap(/^Options of/) });
captureScreen('SalesOrderEditor', { variant: 'new', role: 'Sales' });

captureScreen('DispatchList', { role: 'Storekeeper' });
captureScreen('Dispatch', { role: 'Storekeeper', getParams: findOrderToDispatch });
captureScreen('Dispatch', { variant: 'lots', getParams: findOrderToDispatch, prepare: (phone) => phone.tap(/^Lot:/) });
captureScreen('Shipment', {
  getParams: async ({ client, siteId }) => ({
    id: getFirstRow(await listShipments({ client, query: { site_id: siteId } })).id,
  }),
});
