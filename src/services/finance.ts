import { useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

import { useAllRows } from './all-pages';
import type { ListInvoicesData, ListPaymentsData } from './generated';
import {
  getCreditNoteOptions,
  getInvoiceOptions,
  getPaymentOptions,
  listCreditNotesInfiniteOptions,
  listInvoicesInfiniteOptions,
  listOrderMarginsInfiniteOptions,
  listPaymentsInfiniteOptions,
  listUninvoicedOrdersInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';

const MAX_PAGE_SIZE = 200;

export type InvoiceFilter = NonNullable<ListInvoicesData['query']>;

export function useInvoices(filter: InvoiceFilter) {
  return usePagedQuery(listInvoicesInfiniteOptions({ query: { site_id: useSite().id, ...filter } }));
}

/** Loads every invoice that a payment of a customer can settle. It is idle until there is a customer. */
export function useUnpaidInvoices(siteId: string, customerId: string | undefined) {
  const filter = { site_id: siteId, customer_id: customerId, status: 'unpaid', limit: MAX_PAGE_SIZE } as const;
  const query = usePagedQuery({ ...listInvoicesInfiniteOptions({ query: filter }), enabled: customerId !== undefined });
  return { query, invoices: useAllRows(query) };
}

export const useInvoice = (id: string) => useQuery(getInvoiceOptions({ path: { id } }));

export function useUninvoicedOrders(q: string | undefined) {
  return usePagedQuery(listUninvoicedOrdersInfiniteOptions({ query: { site_id: useSite().id, q } }));
}

export function useOrderMargins(q: string | undefined) {
  return usePagedQuery(listOrderMarginsInfiniteOptions({ query: { site_id: useSite().id, q } }));
}

export function useCreditNotes(q: string | undefined) {
  return usePagedQuery(listCreditNotesInfiniteOptions({ query: { site_id: useSite().id, q } }));
}

export const useCreditNote = (id: string) => useQuery(getCreditNoteOptions({ path: { id } }));

export function usePayments(filter: NonNullable<ListPaymentsData['query']>) {
  return usePagedQuery(listPaymentsInfiniteOptions({ query: { site_id: useSite().id, ...filter } }));
}

export const usePayment = (id: string) => useQuery(getPaymentOptions({ path: { id } }));
