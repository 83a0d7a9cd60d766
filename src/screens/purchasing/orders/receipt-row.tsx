import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { formatDateTime, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Receipt } from '@/services/generated';

export function ReceiptRow({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isReversed = receipt.reversed_at !== undefined;
  return (
    <ListRow
      icon={RECORD_ICONS.receipt}
      tone={isReversed ? 'slate' : 'green'}
      title={receipt.number}
      subtitle={joinParts(formatDateTime(receipt.at), receipt.user_name)}
      trailing={isReversed && <Pill tone="slate" label={t('purchasing.receipts.reversed')} />}
      onPress={() => navigation.push('Receipt', { id: receipt.id })}
    />
  );
}
