import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

/** Shows a long array a page at a time, where a virtualised list cannot be used. The button is false on the last page. */
export function useVisibleRows<Row>(
  rows: readonly Row[],
  pageSize: number,
): { visibleRows: Row[]; moreButton: ReactElement | false } {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return {
    visibleRows: rows.slice(0, visibleCount),
    moreButton: rows.length > visibleCount && (
      <Button variant="text" label={t('common.showMore')} onPress={() => setVisibleCount(visibleCount + pageSize)} />
    ),
  };
}
