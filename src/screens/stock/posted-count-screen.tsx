import Big from 'big.js';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';

import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { ReversalMenu } from '@/components/reversal-menu';
import { ReversalNotice } from '@/components/reversal-notice';
import { Button, Counter, CounterRow, ListRow, RowGroup, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { useVisibleRows } from '@/hooks/use-visible-rows';
import { formatDateTime, formatNumber, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { reverseStockCount, type StockCount } from '@/services/generated';
import { useStockCount } from '@/services/stock';

import { VariancePill } from './variance-pill';

const LINE_PAGE_SIZE = 50;

export function PostedCountScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPost = useCan()('stock.write');
  const { id } = useRouteParams<'PostedCount'>();
  return (
    <RecordDetail
      title={t('stock.count.title')}
      query={useStockCount(id)}
      renderActions={(count) =>
        count.allowed_actions.includes('reverse') && (
          <ReversalMenu
            label={t('stock.count.reverse')}
            message={t('stock.count.reverseMessage')}
            send={(body, options) => reverseStockCount({ path: { id }, body, ...options })}
          />
        )
      }
      renderFooter={() =>
        canPost && (
          <Button
            icon={RECORD_ICONS.stock_count}
            label={t('stock.count.another')}
            onPress={() => navigation.replace('StockCount')}
          />
        )
      }
    >
      {(count) => <CountContent count={count} />}
    </RecordDetail>
  );
}

function CountContent({ count }: { count: StockCount }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [matches, differences] = partition(count.lines, (line) => Big(line.variance_qty).eq(0));
  const { visibleRows, moreButton } = useVisibleRows([...differences, ...matches], LINE_PAGE_SIZE);
  return (
    <>
      <SummaryCard
        icon={RECORD_ICONS.stock_count}
        overline={t('stock.count.counted')}
        title={count.location_code}
        subtitle={joinParts(formatDateTime(count.at), count.user_name)}
        onPress={() => navigation.push('Location', { id: count.location_id })}
      >
        <CounterRow>
          <Counter tone="green" label={t('stock.count.matches')} value={formatNumber(matches.length)} />
          <Counter tone="amber" label={t('stock.count.differences')} value={formatNumber(differences.length)} />
        </CounterRow>
      </SummaryCard>
      <ReversalNotice record={count} />
      <Section title={t('stock.count.lots')}>
        <RowGroup>
          {visibleRows.map((line) => (
            <ListRow
              key={line.id}
              title={line.item_name}
              subtitle={joinParts(
                t('stock.lotCode', { lot: line.lot }),
                t('stock.count.book', { qty: formatQty(line.book_qty) }),
              )}
              trailing={<VariancePill qty={line.variance_qty} />}
              value={formatQty(line.counted_qty, line.unit)}
              onPress={() => navigation.push('Lot', { itemId: line.item_id, lot: line.lot })}
            />
          ))}
        </RowGroup>
        {moreButton}
      </Section>
      <RecordLinks type="stock_count" id={count.id} />
    </>
  );
}
