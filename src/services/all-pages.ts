import type { Page } from './paging';

/** Follows next_cursor to the end of a list. */
export async function fetchAllPages<Row>(
  fetchPage: (cursor?: string) => Promise<{ data: Page<Row> }>,
): Promise<Page<Row>[]> {
  const pages: Page<Row>[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage(cursor);
    pages.push(page);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return pages;
}
