import { t } from 'i18next';

import { ArchiveMenu } from '@/components/archive-menu';
import { PendingPostings } from '@/components/posting-row';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { LabelCard } from '@/components/scan/label-card';
import { Counter, CounterRow, IconButton, ListRow, Pill, RowGroup, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { formatDateTime, formatNumber, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import {
  archiveLocation,
  deleteLocation,
  type Location,
  restoreLocation,
  type StockCountSummary,
} from '@/services/generated';
import { useLocation, useRecentCounts } from '@/services/stock';

import { describeLastCount } from './last-count';
import { LotsSection } from './lot-rows';
import { RecentMoves } from './move-rows';
import { StockActions } from './stock-actions';

export function LocationScreen() {
  const { id } = useRouteParams<'Location'>();
  return (
    <RecordDetail
      title={t('stock.locations.one')}
      query={useLocation(id)}
      renderActions={(location) => <LocationActions location={location} />}
      renderFooter={({ allowed_actions: allowed }) =>
        allowed.includes('count') && <StockActions scope={{ locationId: id }} canMove={allowed.includes('transfer')} />
      }
    >
      {(location) => (
        <>
          <SummaryCard
            icon={RECORD_ICONS.location}
            overline={joinParts(
              location.site_name,
              location.is_default && t('stock.locations.default'),
              location.archived && t('common.archived'),
            )}
            title={location.code}
            subtitle={joinParts(describeLastCount(location), location.barcode)}
          >
            <CounterRow>
              <Counter tone="blue" label={t('stock.locations.items')} value={formatNumber(location.item_count)} />
              <Counter tone="slate" label={t('stock.count.lots')} value={formatNumber(location.lot_count)} />
            </CounterRow>
          </SummaryCard>
          <PendingPostings recordId={id} />
          <LotsSection title={t('stock.inStock')} filter={{ location_id: id }} />
          <LabelCard type="location" id={id} name={location.code} />
          <RecentMoves locationId={id} />
          <RecentCounts locationId={id} />
          <RecordLinks type="location" id={id} />
        </>
      )}
    </RecordDetail>
  );
}

function RecentCounts({ locationId }: { locationId: string }) {
  const navigation = useAppNavigation();
  const counts = useRecentCounts(locationId).data?.data;
  if (!counts?.length) return null;
  return (
    <Section title={t('stock.locations.recentCounts')}>
      <RowGroup>
        {counts.map((count) => (
          <ListRow
            key={count.id}
            icon={RECORD_ICONS.stock_count}
            title={formatDateTime(count.at)}
            subtitle={joinParts(t('stock.count.lineCount', { count: count.line_count }), count.user_name)}
            trailing={<CountResult count={count} />}
            onPress={() => navigation.push('PostedCount', { id: count.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function CountResult({ count: { reversed_at: reversedAt, variance_line_count: count } }: { count: StockCountSummary }) {
  if (reversedAt) return <Pill tone="slate" label={t('stock.reversed')} />;
  if (count === 0) return <Pill tone="green" label={t('stock.count.matches')} />;
  return <Pill tone="amber" label={t('stock.count.varianceCount', { count })} />;
}

function LocationActions({ location: { id, code, allowed_actions: allowed } }: { location: Location }) {
  const navigation = useAppNavigation();
  const path = { id };
  return (
    <>
      {allowed.includes('edit') && (
        <IconButton
          icon="pencil"
          label={t('stock.locations.edit')}
          onPress={() => navigation.navigate('LocationEditor', path)}
        />
      )}
      <ArchiveMenu
        allowedActions={allowed}
        archive={(_, options) => archiveLocation({ path, ...options })}
        restore={(_, options) => restoreLocation({ path, ...options })}
        remove={() => deleteLocation({ path })}
        deleteTitle={t('stock.locations.deleteTitle')}
        deleteMessage={t('stock.locations.deleteMessage', { code })}
      />
    </>
  );
}
