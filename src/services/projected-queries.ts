import type { Query } from '@tanstack/react-query';

import { type Posting, useQueueStore } from '@/stores/queue';

import { queryClient } from './query-cache';

// Screens add pending postings to the data of some queries. A posting that was sent and not answered may or may not be
// in a response, so such a response is discarded: the cached data, to which the posting is added once, stays.

type PostingFilter = (posting: Posting, pathId: string | undefined) => boolean;

const isOnRecord: PostingFilter = ({ recordIds }, pathId) => pathId !== undefined && recordIds.includes(pathId);

/** The postings that are added to a query's data, by its operation id. */
const POSTING_FILTERS: Record<string, PostingFilter> = {
  getPurchaseOrder: isOnRecord,
  getSalesOrder: isOnRecord,
  getWorkOrder: isOnRecord,
  listQueuedOperations: ({ type }) => type === 'operation_log',
  listStockLots: () => true,
};

/** Returns the postings that were sent, and had no answer at or after `sinceMs`. */
export function listUnansweredPostings(sinceMs = Infinity): Posting[] {
  const { postings, posted } = useQueueStore.getState();
  return [
    ...postings.filter(({ wasSent, refusal }) => wasSent && !refusal),
    ...posted.filter(({ postedAt = 0 }) => postedAt >= sinceMs),
  ];
}

/** Returns whether a response for `query`, requested at `sinceMs`, may include a posting that is also added to it. */
export function isResponseAmbiguous({ queryKey, state }: Query, sinceMs?: number): boolean {
  const [{ _id: operationId, path }] = queryKey as [{ _id: string; path?: { id: string } }];
  const filter = POSTING_FILTERS[operationId];
  return state.data !== undefined && listUnansweredPostings(sinceMs).some((posting) => filter?.(posting, path?.id));
}

/** Makes the projected queries discard ambiguous responses. The sender refetches them after each answer. */
export function guardProjectedQueries(): void {
  for (const operationId of Object.keys(POSTING_FILTERS)) {
    queryClient.setQueryDefaults([{ _id: operationId }], {
      persister: async (fetchData, context, query) => {
        const data = await fetchData(context);
        const isNextPage = Boolean(query.state.fetchMeta?.fetchMore);
        if (!isNextPage && isResponseAmbiguous(query)) void query.cancel({ revert: true });
        return data;
      },
    });
  }
}
