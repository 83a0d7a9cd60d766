import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, Card, Counter, CounterRow, IconButton, RowGroup } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatNumber } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useBoms } from '@/services/engineering';
import type { BomListSummary, BomStatusFilter } from '@/services/generated';

import { BOM_STATUS_TONES, BomListRow } from './bom-list-row';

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
        header={summary && <StatusCounters summary={summary} status={status} onChange={setStatus} />}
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

interface StatusCountersProps {
  summary: BomListSummary;
  status: BomStatusFilter;
  onChange: (status: BomStatusFilter) => void;
}

function StatusCounters({ summary, status, onChange }: StatusCountersProps) {
  const { t } = useTranslation();
  const currentCount = summary.released_count + summary.draft_count;
  if (currentCount === 0) return null;
  const counters = [
    { filter: 'current', count: currentCount, tone: 'blue' },
    { filter: 'released', count: summary.released_count, tone: BOM_STATUS_TONES.released },
    { filter: 'draft', count: summary.draft_count, tone: BOM_STATUS_TONES.draft },
    { filter: 'obsolete', count: summary.obsolete_count, tone: BOM_STATUS_TONES.obsolete },
  ] as const;
  return (
    <Card>
      <CounterRow>
        {counters.map(({ filter, count, tone }) => (
          <Counter
            key={filter}
            tone={tone}
            label={t(`engineering.bom.filters.${filter}`)}
            value={formatNumber(count)}
            isSelected={filter === status}
            onPress={() => onChange(filter)}
          />
        ))}
      </CounterRow>
    </Card>
  );
}
