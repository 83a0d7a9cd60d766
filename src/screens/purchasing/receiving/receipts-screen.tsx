import { useTranslation } from 'react-i18next';

import { DocumentCard } from '@/components/document-card';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { getSiteDate } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Receipt } from '@/services/generated';
import { useReceipts } from '@/services/purchasing';

import { LinesSummary } from '../lines-summary';
import { describeStatus } from '../order-status';

export function ReceiptsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canReceive = useCan()('receipt.write');
  const search = useSearch();
  return (
    <Screen title={t('purchasing.receipts.title')}>
      <RecordList
        query={useReceipts(search.query)}
        search={search}
        searchPlaceholder={t('purchasing.receipts.searchPlaceholder')}
        renderRow={(receipt) => <ReceiptCard receipt={receipt} />}
        empty={{
          icon: RECORD_ICONS.receipt,
          message: t('purchasing.receipts.emptyMessage'),
          actions: canReceive && (
            <Button
              icon={RECORD_ICONS.receipt}
              label={t('purchasing.receipts.first')}
              onPress={() => navigation.popTo('ReceiveList')}
            />
          ),
        }}
      />
    </Screen>
  );
}

function ReceiptCard({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <DocumentCard
      partnerName={receipt.supplier_name}
      number={receipt.number}
      dateText={formatDate(getSiteDate(receipt.at))}
      status={
        receipt.reversed_at ? { tone: 'slate', label: t('purchasing.receipts.reversed') } : describeStatus('received')
      }
      onPress={() => navigation.push('Receipt', { id: receipt.id })}
    >
      <LinesSummary lines={receipt.lines} />
    </DocumentCard>
  );
}
