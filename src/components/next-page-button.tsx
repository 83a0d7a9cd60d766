import { useTranslation } from 'react-i18next';

import type { ListQuery } from './record-list';
import { Button } from './ui';

/** Fetches the next page of a list that does not page by scrolling. */
export function NextPageButton<Row>({ query }: { query: ListQuery<Row> }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      label={t('common.showMore')}
      isPending={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
