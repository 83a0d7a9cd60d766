import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { PickerSheet } from '@/components/picker-sheet';
import { ScanButton } from '@/components/scan/scan-button';
import { ErrorState, LoadingState, StateView } from '@/components/state-view';
import { ListRow, Row, SearchField } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import type { Search } from '@/hooks/use-search';
import { joinParts } from '@/lib/format';
import type { RecordType } from '@/services/generated';
import { useSearchResults } from '@/services/reports';

const SCAN_TYPES = ['item', 'asset', 'location', 'work_order', 'purchase_order', 'sales_order'] as const;

export interface LinkedRecord {
  ref_type: RecordType;
  ref_id: string;
}

interface RecordPickerProps {
  onPick: (record: LinkedRecord) => void;
  onClose: () => void;
}

/** Finds the record that a new document belongs to, by search or by scan. */
export function RecordPicker({ onPick, onClose }: RecordPickerProps) {
  const { t } = useTranslation();
  const pickRecord = (type: RecordType | undefined, id: string) => {
    onClose();
    if (type) onPick({ ref_type: type, ref_id: id });
  };
  return (
    <PickerSheet title={t('documents.chooseRecord')} onClose={onClose}>
      {(search) => (
        <>
          <Row>
            <SearchField search={search} placeholder={t('reports.searchPlaceholder')} />
            <ScanButton
              isTonal
              types={SCAN_TYPES}
              onScan={({ type, id }) =>
                pickRecord(
                  SCAN_TYPES.find((each) => each === type),
                  id,
                )
              }
            />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled">
            <RecordChoices search={search} onPick={pickRecord} />
          </ScrollView>
        </>
      )}
    </PickerSheet>
  );
}

function RecordChoices({ search, onPick }: { search: Search; onPick: (type: RecordType, id: string) => void }) {
  const { t } = useTranslation();
  const query = useSearchResults(search.query);
  const records = query.data?.data.filter(({ lot }) => lot === undefined) ?? [];
  if (query.isLoading) return <LoadingState />;
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  if (!search.query || records.length === 0) {
    const title = t(search.query ? 'states.noMatchesTitle' : 'documents.findRecord');
    return <StateView icon="magnify" title={title} message={t('documents.findRecordMessage')} />;
  }
  return records.map(({ record_type: type, record_id: id, title, reference }) => (
    <ListRow
      key={id}
      icon={RECORD_ICONS[type]}
      title={title}
      subtitle={joinParts(t(`common.recordTypes.${type}`), reference)}
      hasChevron={false}
      onPress={() => onPick(type, id)}
    />
  ));
}
