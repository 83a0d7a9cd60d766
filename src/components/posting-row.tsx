import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { formatDateTime } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { concernsRecord } from '@/services/postings';
import { type Posting, useQueueStore } from '@/stores/queue';

import { type IconName, ListRow, Pill, RowGroup, Text } from './ui';

/** The icon and tone of each operation event, and of each other type of posting. */
export const POSTING_BADGES = {
  start: { icon: 'play', tone: 'violet' },
  pause: { icon: 'pause', tone: 'amber' },
  complete: { icon: 'check-bold', tone: 'green' },
  receipt: { icon: RECORD_ICONS.receipt, tone: 'cyan' },
  shipment: { icon: RECORD_ICONS.shipment, tone: 'green' },
  stock_transfer: { icon: RECORD_ICONS.stock_transfer, tone: 'blue' },
  stock_count: { icon: RECORD_ICONS.stock_count, tone: 'blue' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface PostingRowProps {
  posting: Posting;
  /** Replaces the time of the work. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PostingRow({ posting, trailing, onPress }: PostingRowProps) {
  const { icon, tone } = POSTING_BADGES[posting.type === 'operation_log' ? posting.payload.event : posting.type];
  return (
    <ListRow
      icon={icon}
      tone={posting.refusal ? 'red' : tone}
      title={posting.title}
      subtitle={posting.detail}
      trailing={trailing ?? <WorkTime occurredAt={posting.occurredAt} />}
      onPress={onPress}
    />
  );
}

export function WorkTime({ occurredAt }: { occurredAt: string }) {
  return (
    <Text variant="meta" color="textSecondary" isNumeric>
      {formatDateTime(occurredAt)}
    </Text>
  );
}

/** Lists the queued postings of an order, item or location, or of every record. It draws nothing without any. */
export function PendingPostings({ recordId }: { recordId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const postings = useQueueStore((queue) => queue.postings).filter(
    (posting) => !recordId || concernsRecord(posting, recordId),
  );
  return (
    <RowGroup tone={postings.some(({ refusal }) => refusal) ? 'red' : 'amber'}>
      {postings.map((posting) => (
        <PostingRow
          key={posting.id}
          posting={posting}
          trailing={
            posting.refusal ? (
              <Pill tone="red" label={t('scan.queue.needsFix')} />
            ) : (
              <Pill tone="amber" icon="cloud-upload" label={t('scan.queue.pending')} />
            )
          }
          onPress={() => navigation.navigate('SyncQueue')}
        />
      ))}
    </RowGroup>
  );
}
