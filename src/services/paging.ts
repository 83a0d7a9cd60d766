import {
  type InfiniteData,
  keepPreviousData,
  type QueryFunction,
  type QueryKey,
  type SkipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Row> {
  data: Row[];
  next_cursor: string | null;
}

/** The part of a generated listThingsInfiniteOptions result that paging needs. */
interface GeneratedOptions<Body, Key extends QueryKey, Request> {
  queryKey: Key;
  queryFn?: QueryFunction<Body, Key, string | Request> | SkipToken;
  enabled?: unknown;
}

/** Pages a list route. The previous rows stay on screen while a new search or filter loads. */
export function usePagedQuery<Body extends Page<unknown>, Key extends QueryKey, Request>(
  options: GeneratedOptions<Body, Key, Request>,
): UseInfiniteQueryResult<InfiniteData<Body>> {
  return useInfiniteQuery<Body, Error, InfiniteData<Body>, Key, string | Request>({
    queryKey: options.queryKey,
    queryFn: options.queryFn,
    enabled: options.enabled !== false,
    // The generated function merges an object into the query key's request, and takes a string as the cursor.
    initialPageParam: {} as Request,
    getNextPageParam: (page) => page.next_cursor,
    placeholderData: keepPreviousData,
  });
}
