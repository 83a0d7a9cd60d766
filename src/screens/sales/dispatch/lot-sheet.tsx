import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';

import { StaleDataNotice } from '@/components/freshness-notices';
import { NextPageButton } from '@/components/next-page-button';
import { OptionSheet } from '@/components/option-sheet';
import { ErrorState, LoadingState } from '@/components/state-view';
import { Sheet } from '@/components/ui';
import { formatQty, joinParts } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import type { SalesOrderLine } from '@/services/generated';
import { useStockLots } from '@/services/stock';

interface LotSheetProps {
  line: SalesOrderLine;
  siteId: string;
  value: string;
  onChange: (lot: string) => void;
  onClose: () => void;
}

/** Lists the usable lots of a line's item, oldest first, a page at a time. */
export function LotSheet({ line, siteId, ...props }: LotSheetProps) {
  const { t } = useTranslation();
  const query = useStockLots({ item_id: line.item_id, site_id: siteId });
  const title = t('sales.dispatch.lotOf', { item: line.item_name });
  if (!query.data) {
    return (
      <Sheet title={title} onClose={props.onClose}>
        {query.isPending ? <LoadingState /> : <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      </Sheet>
    );
  }

  const usableRows = query.data.pages.flatMap((page) => page.data).filter(({ status }) => status !== 'quarantine');
  const rowsByLot = groupBy(usableRows, 'lot');
  const lotOptions = uniq(usableRows.map(({ lot }) => lot)).map((lot) => {
    const rows = rowsByLot[lot] ?? [];
    const qty = formatQty(sumDecimals(rows.map((row) => row.qty)), line.unit);
    return { value: lot, label: lot, description: joinParts(qty, ...uniq(rows.map((row) => row.location_code))) };
  });
  const oldestOption = {
    value: '',
    label: t('sales.dispatch.oldestLot'),
    description: t('sales.dispatch.oldestLotDescription'),
  };
  return (
    <OptionSheet {...props} title={title} options={[oldestOption, ...lotOptions]}>
      <StaleDataNotice error={query.error} />
      {query.hasNextPage && <NextPageButton query={query} />}
    </OptionSheet>
  );
}
