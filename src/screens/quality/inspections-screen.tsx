import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { CounterFilter } from '@/components/counter-filter';
import { RecordList } from '@/components/record-list';
import { ScanButton } from '@/components/scan/scan-button';
import { Screen } from '@/components/screen';
import { Button, IconButton, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { getSiteDate } from '@/lib/dates';
import { formatDate, formatQty, joinParts } from '@/lib/format';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { useAppNavigation } from '@/navigation/hooks';
import type { Inspection, InspectionStatusFilter, TraceableLot } from '@/services/generated';
import { useInspections } from '@/services/quality';

import { InspectionStatusPill } from './inspection-summary';
import { QualityCard } from './quality-card';
import { StartInspectionSheet } from './start-inspection-sheet';
import { StockedLotPicker } from './stocked-lot-picker';

const FILTERS = [
  { value: 'pending', tone: 'blue' },
  { value: 'passed', tone: 'green' },
  { value: 'failed', tone: 'red' },
] as const;

export function InspectionsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('quality.write');
  const [status, setStatus] = useState<InspectionStatusFilter | undefined>('pending');
  const [isPicking, setIsPicking] = useState(false);
  const [pickedLot, setPickedLot] = useState<TraceableLot>();
  const search = useSearch();
  const query = useInspections({ status, q: search.query });
  const summary = query.data?.pages[0]?.summary;
  const openPicker = () => setIsPicking(true);
  const openTemplates = () => navigation.navigate('InspectionTemplates');

  // A label with one listed inspection opens it. Any other narrows the list.
  const applyScan = ({ id, code, lot }: ScannedRecord) => {
    const rows = query.data?.pages.flatMap((page) => page.data) ?? [];
    const [match, ...otherMatches] = rows.filter((row) => row.item_id === id && (!lot || row.lot === lot));
    if (match && otherMatches.length === 0) navigation.navigate('Inspection', { id: match.id });
    else search.setText(lot ?? code);
  };

  return (
    <Screen
      title={t('quality.inspections')}
      actions={
        <>
          {canWrite && <IconButton icon="plus" label={t('quality.start')} onPress={openPicker} />}
          <ActionMenu
            actions={[
              {
                icon: 'ruler',
                label: t('quality.templates'),
                onPress: openTemplates,
              },
              {
                icon: RECORD_ICONS.non_conformance,
                label: t('quality.nonConformances.title'),
                onPress: () => navigation.navigate('NonConformances'),
              },
              { icon: 'source-branch', label: t('quality.traceAny'), onPress: () => navigation.navigate('LotSearch') },
            ]}
          />
        </>
      }
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('quality.searchInspections')}
        isFiltered={status === 'passed' || status === 'failed'}
        searchAccessory={<ScanButton isTonal title={t('quality.scanLot')} types={['lot', 'item']} onScan={applyScan} />}
        filters={
          summary && (
            <SummaryCard
              icon={RECORD_ICONS.inspection}
              overline={t('quality.title')}
              title={t('quality.waitingCount', { count: summary.pending_count })}
            >
              <CounterFilter
                options={FILTERS.map(({ value, tone }) => ({
                  value,
                  tone,
                  label: t(`quality.statuses.${value}`),
                  count: summary[`${value}_count`],
                }))}
                value={status}
                onChange={setStatus}
              />
            </SummaryCard>
          )
        }
        renderRow={(inspection) => <InspectionCard inspection={inspection} />}
        empty={{
          icon: 'check',
          title: t('quality.emptyTitle'),
          message: t('quality.emptyMessage'),
          actions: canWrite && (
            <>
              <Button icon="plus" label={t('quality.start')} onPress={openPicker} />
              <Button variant="text" icon="ruler" label={t('quality.setUpChecks')} onPress={openTemplates} />
            </>
          ),
        }}
      />
      {isPicking && <StockedLotPicker onPick={setPickedLot} onClose={() => setIsPicking(false)} />}
      {pickedLot && <StartInspectionSheet lot={pickedLot} onClose={() => setPickedLot(undefined)} />}
    </Screen>
  );
}

function InspectionCard({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const checkCount = inspection.results.length;
  return (
    <QualityCard
      title={inspection.item_name}
      qtyText={formatQty(inspection.qty, inspection.unit)}
      description={joinParts(
        inspection.ref_label !== inspection.lot && inspection.ref_label,
        checkCount > 0 && t('quality.checkCount', { count: checkCount }),
      )}
      reference={joinParts(
        t('stock.lotCode', { lot: inspection.lot }),
        formatDate(getSiteDate(inspection.completed_at ?? inspection.created_at)),
      )}
      onPress={() => navigation.navigate('Inspection', { id: inspection.id })}
    >
      <InspectionStatusPill status={inspection.status} />
    </QualityCard>
  );
}
