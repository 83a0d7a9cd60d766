import { useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

import {
  createQuote,
  createSalesOrder,
  type ListQuotesData,
  type ListSalesOrdersData,
  type ListShipmentsData,
  type QuoteInput,
  type SalesOrderInput,
  updateQuote,
  updateSalesOrder,
} from './generated';
import {
  getQuoteOptions,
  getSalesOrderOptions,
  getShipmentOptions,
  listQuotesInfiniteOptions,
  listSalesOrdersInfiniteOptions,
  listShipmentsInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import type { CommandOptions } from './use-command';

export function useQuotes(filter: ListQuotesData['query']) {
  return usePagedQuery(listQuotesInfiniteOptions({ query: { site_id: useSite().id, ...filter } }));
}

export const useQuote = (id: string) => useQuery(getQuoteOptions({ path: { id } }));

export function saveQuote(id: string | undefined, body: QuoteInput, options: CommandOptions) {
  return id ? updateQuote({ path: { id }, body }) : createQuote({ body, ...options });
}

export function useSalesOrders(filter: ListSalesOrdersData['query']) {
  return usePagedQuery(listSalesOrdersInfiniteOptions({ query: { site_id: useSite().id, ...filter } }));
}

export const useSalesOrder = (id: string) => useQuery(getSalesOrderOptions({ path: { id } }));

export function saveSalesOrder(id: string | undefined, body: SalesOrderInput, options: CommandOptions) {
  return id ? updateSalesOrder({ path: { id }, body }) : createSalesOrder({ body, ...options });
}

export function useShipments(filter: ListShipmentsData['query']) {
  return usePagedQuery(listShipmentsInfiniteOptions({ query: { site_id: useSite().id, ...filter } }));
}

export const useShipment = (id: string) => useQuery(getShipmentOptions({ path: { id } }));
