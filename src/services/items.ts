import { useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

import { createItem, type ItemInput, type ListItemsData, updateItem } from './generated';
import { getItemOptions, getItemSupplyOptions, listItemsInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import type { CommandOptions } from './use-command';

export type ItemFilter = NonNullable<ListItemsData['query']>;

export function useItems(filter: ItemFilter) {
  const site = useSite();
  return usePagedQuery(listItemsInfiniteOptions({ query: { site_id: site.id, ...filter } }));
}

export function useItem(id: string) {
  const site = useSite();
  return useQuery(getItemOptions({ path: { id }, query: { site_id: site.id } }));
}

export function useItemSupply(id: string) {
  const site = useSite();
  return useQuery(getItemSupplyOptions({ path: { id }, query: { site_id: site.id } }));
}

export function saveItem(id: string | undefined, body: ItemInput, options: CommandOptions) {
  return id ? updateItem({ path: { id }, body }) : createItem({ body, ...options });
}
