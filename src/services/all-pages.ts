import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Page } from './paging';
import { queryClient } from './query-cache';

type FetchPage<Body> = (cursor?: string) => Promise<{ data: Body }>;

/** Follows next_cursor to the end of a list, or for `maxPageCount` pages. */
export async function fetchAllPages<Body extends Page<unknown>>(
  fetchPage: FetchPage<Body>,
  maxPageCount = Infinity,
): Promise<Body[]> {
  const pages: Body[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage(cursor);
    pages.push(page);
    cursor = page.next_cursor ?? undefined;
  } while (cursor && pages.length < maxPageCount);
  return pages;
}

/** Fetches every page of a paged query, and returns its rows once all are there. */
export function useAllRows<Row>(query: UseInfiniteQueryResult<InfiniteData<Page<Row>>>): Row[] | undefined {
  const { hasNextPage, isFetching, isError, isPlaceholderData, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return hasNextPage || isPlaceholderData ? undefined : query.data?.pages.flatMap((page) => page.data);
}

/** Caches each page as its own query, which keeps it below the size limit of a stored entry. */
export function cachePages<Row>(key: string[], pages: Page<Row>[]): void {
  pages.forEach((page, index) => queryClient.setQueryData([...key, index], page));
  // A list that was cut short must not continue into the pages of an older copy.
  if (pages.at(-1)?.next_cursor) queryClient.setQueryData([...key, pages.length], null);
}

/** Returns the rows that cachePages stored, and whether they reach the end of the list. */
export function readCachedPages<Row>(key: string[]): { rows: Row[]; isComplete: boolean } {
  const pages: (Page<Row> | null | undefined)[] = [];
  do pages.push(queryClient.getQueryData<Page<Row> | null>([...key, pages.length]));
  while (pages[pages.length - 1]?.next_cursor);
  return { rows: pages.flatMap((page) => page?.data ?? []), isComplete: pages.every(Boolean) };
}

/** Returns when cachePages last stored `key`, or 0 if it never did. */
export const getPagesUpdatedAt = (key: string[]): number => queryClient.getQueryState([...key, 0])?.dataUpdatedAt ?? 0;
