import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { vibrateError, vibrateSuccess } from '@/lib/haptics';
import type { ScanEventType } from '@/services/generated';
import { concernsRecord, enqueuePosting, type PostingDraft } from '@/services/postings';
import { type PostingOutcome, sendQueue, waitersById } from '@/services/queue-sender';
import { type Command, showErrorToast } from '@/services/use-command';
import { showToast } from '@/stores/overlays';
import { type Posting, useQueueStore } from '@/stores/queue';

interface PostingOptions {
  /** The queued posting that this one replaces, when the screen was opened by Fix. */
  queuedEventId?: string;
  /** The posting is on the server, or safely in the queue. */
  onDone?: (outcome: PostingOutcome, draft: PostingDraft) => void;
  /** Nothing was posted. The default shows the error in a toast. */
  onError?: (error: unknown, draft: PostingDraft) => void;
}

/** Posts through the queue. Online it awaits the server's answer; otherwise it is done as soon as it is stored. */
export function usePosting({
  queuedEventId,
  onDone,
  onError = showErrorToast,
}: PostingOptions = {}): Command<PostingDraft> {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const awaitedId = useRef<string>(undefined);

  // Once the form is gone, a refusal must stay in the queue.
  useEffect(() => () => void waitersById.delete(awaitedId.current ?? ''), []);

  const run = (draft: PostingDraft) => {
    if (awaitedId.current) return;
    const fixed = useQueueStore.getState().postings.find(({ id, refusal }) => id === queuedEventId && refusal);
    const id = fixed?.id ?? randomUUID();
    const stopWaiting = () => {
      waitersById.delete(id);
      awaitedId.current = undefined;
      setIsPending(false);
    };
    const succeed = (outcome: PostingOutcome) => {
      stopWaiting();
      vibrateSuccess();
      if (outcome.status === 'queued') showToast({ message: t('scan.queue.queuedToast') });
      onDone?.(outcome, draft);
    };
    const fail = (error: unknown) => {
      stopWaiting();
      vibrateError();
      onError(error, draft);
    };
    awaitedId.current = id;
    setIsPending(true);
    waitersById.set(id, { isFix: Boolean(fixed), onDone: succeed, onRefusal: fail });
    enqueuePosting(id, draft).then(sendQueue, fail);
  };
  return { run, isPending };
}

/** Returns the queued posting that a Fix screen starts from. */
export function useQueuedPosting<Type extends ScanEventType>(
  type: Type,
  id: string | undefined,
): Posting<Type> | undefined {
  return useQueueStore(({ postings }) => postings.find((each) => each.id === id && each.type === type)) as
    Posting<Type> | undefined;
}

/**
 * Returns, in order, the postings that data fetched at `dataUpdatedAt` does not include: those in the queue, and those
 * confirmed since. It omits refused ones.
 */
export function useUnsyncedPostings(dataUpdatedAt: number): Posting[] {
  const { posted, postings } = useQueueStore();
  return [...posted, ...postings].filter(({ refusal, postedAt = Infinity }) => !refusal && postedAt > dataUpdatedAt);
}

/** Returns the unsynced postings of `type` on one record, or on all records. */
export function usePendingPostings<Type extends ScanEventType>(
  type: Type,
  recordId: string | undefined,
  dataUpdatedAt: number,
): Posting<Type>[] {
  return useUnsyncedPostings(dataUpdatedAt).filter(
    (posting) => posting.type === type && (recordId === undefined || concernsRecord(posting, recordId)),
  ) as Posting<Type>[];
}
