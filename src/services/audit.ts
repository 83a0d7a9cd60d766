import type { ListAuditEntriesData } from './generated';
import { listAuditEntriesInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';

export const useAuditEntries = (query: ListAuditEntriesData['query']) =>
  usePagedQuery(listAuditEntriesInfiniteOptions({ query }));
