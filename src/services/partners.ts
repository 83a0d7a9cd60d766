import type { ListPartnersData } from './generated';
import { listPartnersInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';

export function usePartners(filter: ListPartnersData['query']) {
  return usePagedQuery(listPartnersInfiniteOptions({ query: filter }));
}
