import { t } from 'i18next';

import { ListRow, Pill } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { formatDateTime, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Receipt } from '@/services/generated';

interface ReceiptRowProps {
  receipt: Receipt;
  /** Replaces the receipt's number, which then moves to the second line. */
  title?: string;
}

export function ReceiptRow({ receipt, title }: ReceiptRowProps) {
  const navigation = useAppNavigation();
  const isReversed = receipt.reversed_at !== undefined;
  return (
    <ListRow
      icon={RECORD_ICONS.receipt}
      tone={isReversed ? 'slate' : 'green'}
      title={title ?? receipt.number}
      subtitle={joinParts(title && receipt.number, formatDateTime(receipt.at), !title && receipt.user_name)}
      trailing={isReversed && <Pill tone="slate" label={t('purchasing.receipts.reversed')} />}
      onPress={() => navigation.push('Receipt', { id: receipt.id })}
    />
  );
}
