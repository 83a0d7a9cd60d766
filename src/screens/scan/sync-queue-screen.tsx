import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/freshness-notices';
import { PostingRow } from '@/components/posting-row';
import { Screen, ScrollContent } from '@/components/screen';
import { StateView } from '@/components/state-view';
import { IconButton, Pill, RowGroup, Section } from '@/components/ui';
import { useVisibleRows } from '@/hooks/use-visible-rows';
import { groupEvents } from '@/lib/queue/ordering';
import { sendQueue } from '@/services/queue-sender';
import { useIsOnline } from '@/stores/connection';
import { useQueueStore } from '@/stores/queue';

import { confirmDiscard } from './posting-actions';
import { QueuedScanRow } from './queued-scan-row';
import { RefusedPosting } from './refused-posting';

/** A whole shift can be waiting, so the rows are shown a page at a time. */
const PAGE_SIZE = 50;
const SYNCED_ROW_COUNT = 10;

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { postings, posted, scans, lastSyncedAt } = useQueueStore();
  const { refused, held, ready } = groupEvents(postings);
  const resolvedScans = scans.filter(({ matches }) => matches);
  const waiting = sortBy([...ready, ...held, ...scans.filter(({ matches }) => !matches)], 'occurredAt');
  const { visibleRows, moreButton } = useVisibleRows(waiting, PAGE_SIZE);
  const canSync = isOnline && waiting.length > held.length;

  return (
    <Screen
      title={t('scan.queue.title')}
      actions={canSync && <IconButton icon="sync" label={t('scan.queue.syncNow')} onPress={sendQueue} />}
    >
      <ScrollContent>
        <OfflineBanner updatedAt={lastSyncedAt} />
        {postings.length + scans.length === 0 && (
          <StateView icon="check-bold" title={t('scan.queue.emptyTitle')} message={t('scan.queue.emptyMessage')} />
        )}
        {refused.length > 0 && (
          <Section title={t('scan.queue.needsFix')} aside={String(refused.length)}>
            {refused.map((posting) => (
              <RefusedPosting key={posting.id} posting={posting} />
            ))}
          </Section>
        )}
        {waiting.length > 0 && (
          <Section title={t('scan.queue.waiting')} aside={String(waiting.length)}>
            <RowGroup>
              {visibleRows.map((entry) =>
                'input' in entry ? (
                  <QueuedScanRow key={entry.id} queuedScan={entry} />
                ) : (
                  <PostingRow
                    key={entry.id}
                    posting={entry}
                    trailing={held.includes(entry) ? <Pill tone="amber" label={t('scan.queue.held')} /> : undefined}
                    // The server may have a posting that was sent, so only its answer can end it.
                    onPress={entry.wasSent ? undefined : () => void confirmDiscard(entry)}
                  />
                ),
              )}
            </RowGroup>
            {moreButton}
          </Section>
        )}
        {resolvedScans.length > 0 && (
          <Section title={t('scan.queue.resolvedScans')} aside={String(resolvedScans.length)}>
            <RowGroup>
              {resolvedScans.map((queuedScan) => (
                <QueuedScanRow key={queuedScan.id} queuedScan={queuedScan} />
              ))}
            </RowGroup>
          </Section>
        )}
        {posted.length > 0 && (
          <Section title={t('scan.queue.synced')}>
            <RowGroup>
              {posted
                .slice(-SYNCED_ROW_COUNT)
                .reverse()
                .map((posting) => (
                  <PostingRow key={posting.id} posting={posting} />
                ))}
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
