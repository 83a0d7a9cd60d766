import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StaleDataNotice } from './freshness-notices';
import { type ListQuery } from './record-list';
import { Button, RowGroup, Section } from './ui';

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
  const { t } = useTranslation();
  const entries = query.data?.pages.flatMap((page) => page.data) ?? [];
  if (entries.length === 0 && !action && !query.error) return null;
  return (
    <Section title={title}>
      <StaleDataNotice error={query.error} />
      <RowGroup>
        {entries.map((entry) => (
          <Fragment key={entry.id}>{renderRow(entry)}</Fragment>
        ))}
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('common.showMore')}
            isPending={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </RowGroup>
      {action}
    </Section>
  );
}
