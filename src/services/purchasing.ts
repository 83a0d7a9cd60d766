import { useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

import {
  createPurchaseOrder,
  type ListPurchaseOrdersData,
  type PurchaseOrderInput,
  updatePurchaseOrder,
} from './generated';
import {
  getPurchaseOrderOptions,
  getReceiptOptions,
  listPurchaseOrdersInfiniteOptions,
  listReceiptsInfiniteOptions,
  listSupplierPricesOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import { queryClient } from './query-cache';
import type { CommandOptions } from './use-command';

export function usePurchaseOrders(filter: NonNullable<ListPurchaseOrdersData['query']>) {
  return usePagedQuery(listPurchaseOrdersInfiniteOptions({ query: { site_id: useSite().id, ...filter } }));
}

export const usePurchaseOrder = (id: string) => useQuery(getPurchaseOrderOptions({ path: { id } }));

export function savePurchaseOrder(id: string | undefined, body: PurchaseOrderInput, options: CommandOptions) {
  return id ? updatePurchaseOrder({ path: { id }, body }) : createPurchaseOrder({ body, ...options });
}

/** Returns a supplier's last price by item id. Prices are only defaults, so a failed request gives none. */
export async function loadSupplierPrices(supplierId: string | undefined): Promise<Record<string, string | undefined>> {
  if (!supplierId) return {};
  const options = listSupplierPricesOptions({ query: { supplier_id: supplierId } });
  const page = await queryClient.fetchQuery({ ...options, retry: false }).catch(() => undefined);
  return Object.fromEntries(page?.data.map(({ item_id, price }) => [item_id, price]) ?? []);
}

export function useReceipts(q: string | undefined) {
  return usePagedQuery(listReceiptsInfiniteOptions({ query: { site_id: useSite().id, q } }));
}

export const useReceipt = (id: string) => useQuery(getReceiptOptions({ path: { id } }));
