import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CounterFilter } from '@/components/counter-filter';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, RowGroup, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';
import { useBoms } from '@/services/engineering';
import type { BomListSummary, BomStatusFilter } from '@/services/generated';

import { BOM_STATUS_TONES, BomListRow } from './bom-list-row';

const STATUS_FILTERS = ['released', 'draft', 'obsolete'] as const;

export function BomsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('bom.write');
  const [status, setStatus] = useState<BomStatusFilter>('current');
  const search = useSearch();
  const query = useBoms({ status, q: search.query });
  const summary = query.data?.pages[0]?.summary;
  const openEditor = () => navigation.navigate('BomEditor');

  return (
    <Screen
      title={t('engineering.bom.title')}
      actions={canWrite && <IconButton icon="plus" label={t('engineering.bom.add')} onPress={openEditor} />}
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('engineering.bom.searchPlaceholder')}
        isFiltered={status !== 'current'}
        header={summary && <BomsSummary summary={summary} status={status} onChange={setStatus} />}
        renderRow={(bom) => (
          <RowGroup>
            <BomListRow bom={bom} />
          </RowGroup>
        )}
        empty={{
          message: t('engineering.bom.emptyMessage'),
          actions: canWrite && (
            <>
              <Button icon="plus" label={t('engineering.bom.addFirst')} onPress={openEditor} />
              <Button
                variant="text"
                icon="file-upload"
                label={t('items.importCsv')}
                onPress={() => navigation.navigate('Imports', { type: 'bom_lines' })}
              />
            </>
          ),
        }}
      />
    </Screen>
  );
}

interface BomsSummaryProps {
  summary: BomListSummary;
  status: BomStatusFilter;
  onChange: (status: BomStatusFilter) => void;
}

function BomsSummary({ summary, status, onChange }: BomsSummaryProps) {
  const { t } = useTranslation();
  const currentCount = summary.released_count + summary.draft_count;
  if (currentCount === 0) return null;
  return (
    <SummaryCard
      icon={RECORD_ICONS.bom}
      overline={t('engineering.bom.overline')}
      title={t('engineering.bom.heading', { count: currentCount })}
    >
      <CounterFilter
        options={STATUS_FILTERS.map((value) => ({
          value,
          tone: BOM_STATUS_TONES[value],
          label: t(`engineering.bom.filters.${value}`),
          count: summary[`${value}_count`],
        }))}
        value={status}
        onChange={(value) => onChange(value ?? 'current')}
      />
    </SummaryCard>
  );
}
