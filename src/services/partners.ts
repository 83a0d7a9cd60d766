import { useQuery } from '@tanstack/react-query';

import { createPartner, listPartnerNotes, type ListPartnersData, type PartnerInput, updatePartner } from './generated';
import {
  getPartnerOptions,
  listPartnerNotesInfiniteQueryKey,
  listPartnersInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import type { CommandOptions } from './use-command';

const NOTE_PAGE_SIZE = 10;

export function usePartners(filter: ListPartnersData['query']) {
  return usePagedQuery(listPartnersInfiniteOptions({ query: filter }));
}

/** Loads nothing without an id. */
export function usePartner(id: string | undefined) {
  return useQuery({ ...getPartnerOptions({ path: { id: id ?? '' } }), enabled: id !== undefined });
}

export function usePartnerNotes(id: string) {
  const request = { path: { id }, query: { limit: NOTE_PAGE_SIZE } };
  return usePagedQuery({
    queryKey: listPartnerNotesInfiniteQueryKey(request),
    queryFn: async ({ pageParam, signal }) => {
      const cursor = typeof pageParam === 'string' ? pageParam : undefined;
      return (await listPartnerNotes({ ...request, query: { ...request.query, cursor }, signal })).data;
    },
  });
}

export function savePartner(id: string | undefined, body: PartnerInput, options: CommandOptions) {
  return id ? updatePartner({ path: { id }, body }) : createPartner({ body, ...options });
}
