import { useTranslation } from 'react-i18next';

import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { ReversalMenu } from '@/components/reversal-menu';
import { ReversalNotice } from '@/components/reversal-notice';
import { Button, FactRow, ListRow, RowGroup, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan, useMe } from '@/hooks/use-session';
import { formatDateTime, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { reverseStockTransfer, type StockTransfer } from '@/services/generated';
import { useStockTransfer } from '@/services/stock';

export function TransferScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPost = useCan()('stock.write');
  const { id } = useRouteParams<'StockTransfer'>();
  return (
    <RecordDetail
      title={t('stock.move.title')}
      query={useStockTransfer(id)}
      renderActions={(transfer) =>
        transfer.allowed_actions.includes('reverse') && (
          <ReversalMenu
            label={t('stock.move.reverse')}
            message={t('stock.move.reverseMessage', {
              qty: formatQty(transfer.qty, transfer.unit),
              location: transfer.from_location_code,
            })}
            send={(body, options) => reverseStockTransfer({ path: { id }, body, ...options })}
          />
        )
      }
      renderFooter={() =>
        canPost && (
          <Button
            icon={RECORD_ICONS.stock_transfer}
            label={t('stock.move.another')}
            onPress={() => navigation.replace('StockMove')}
          />
        )
      }
    >
      {(transfer) => <TransferContent transfer={transfer} />}
    </RecordDetail>
  );
}

function TransferContent({ transfer }: { transfer: StockTransfer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sites } = useMe();
  const linkToLocation = (id: string, siteId: string) =>
    sites.some((site) => site.id === siteId) ? () => navigation.push('Location', { id }) : undefined;
  return (
    <>
      <SummaryCard
        icon={RECORD_ICONS.stock_transfer}
        overline={joinParts(t('stock.reasons.transfer'), transfer.sku)}
        figure={formatQty(transfer.qty, transfer.unit)}
        subtitle={transfer.item_name}
        onPress={() => navigation.push('Item', { id: transfer.item_id })}
      />
      <ReversalNotice record={transfer} />
      <RowGroup>
        <ListRow
          icon="tray-arrow-up"
          title={transfer.from_location_code}
          subtitle={joinParts(t('stock.move.from'), transfer.site_name)}
          onPress={linkToLocation(transfer.from_location_id, transfer.site_id)}
        />
        <ListRow
          icon="tray-arrow-down"
          tone="green"
          title={transfer.to_location_code}
          subtitle={joinParts(t('stock.move.to'), transfer.to_site_name)}
          onPress={linkToLocation(transfer.to_location_id, transfer.to_site_id)}
        />
      </RowGroup>
      <Section title={t('stock.count.lots')}>
        <RowGroup>
          {transfer.lots.map(({ lot, qty }) => (
            <ListRow
              key={lot}
              icon="tag"
              title={lot}
              value={formatQty(qty, transfer.unit)}
              onPress={() => navigation.push('Lot', { itemId: transfer.item_id, lot })}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <FactRow label={t('stock.move.when')} value={formatDateTime(transfer.at)} />
        {transfer.user_name ? <FactRow label={t('stock.move.by')} value={transfer.user_name} /> : null}
      </RowGroup>
      <RecordLinks type="stock_transfer" id={transfer.id} />
    </>
  );
}
