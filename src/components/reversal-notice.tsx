import { useTranslation } from 'react-i18next';

import { formatDateTime } from '@/lib/format';

import { Notice } from './ui';

/** Says when and why a record was reversed. It draws nothing for a record that stands. */
export function ReversalNotice({ record }: { record: { reversed_at?: string; reversal_reason?: string } }) {
  const { t } = useTranslation();
  if (!record.reversed_at) return null;
  const values = { time: formatDateTime(record.reversed_at), reason: record.reversal_reason ?? '' };
  return <Notice icon="undo" message={t('common.reversedNotice', values)} />;
}
