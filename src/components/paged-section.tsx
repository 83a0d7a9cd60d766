import { Fragment, type ReactNode } from 'react';

import { StaleDataNotice } from './freshness-notices';
import { NextPageButton } from './next-page-button';
import { type ListQuery } from './record-list';
import { RowGroup, Section } from './ui';

interface PagedSectionProps<Entry> {
  title: string;
  query: ListQuery<Entry>;
  renderRow: (entry: Entry) => ReactNode;
  /** A button under the rows. Without one, a section that has no rows is hidden. */
  action?: ReactNode;
}

/** A section of a detail that lists related records, a page at a time. */
export function PagedSection<Entry extends { id: string }>({
  title,
  query,
  renderRow,
  action,
}: PagedSectionProps<Entry>) {
  const entries = query.data?.pages.flatMap((page) => page.data) ?? [];
  if (entries.length === 0 && !action && !query.error) return null;
  return (
    <Section title={title}>
      <StaleDataNotice error={query.error} />
      <RowGroup>
        {entries.map((entry) => (
          <Fragment key={entry.id}>{renderRow(entry)}</Fragment>
        ))}
        {query.hasNextPage && <NextPageButton query={query} />}
      </RowGroup>
      {action}
    </Section>
  );
}
