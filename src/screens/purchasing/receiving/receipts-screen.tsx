import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useReceipts } from '@/services/purchasing';

import { ReceiptRow } from '../receipt-row';

export function ReceiptsScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <Screen title={t('purchasing.receipts.title')}>
      <RecordList
        query={useReceipts(search.query)}
        search={search}
        searchPlaceholder={t('purchasing.receipts.searchPlaceholder')}
        renderRow={(receipt) => (
          <RowGroup>
            <ReceiptRow receipt={receipt} title={receipt.supplier_name} />
          </RowGroup>
        )}
        empty={{ icon: RECORD_ICONS.receipt, message: t('purchasing.receipts.emptyMessage') }}
      />
    </Screen>
  );
}
