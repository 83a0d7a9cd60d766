import { t } from 'i18next';

import { getBackoffMs } from '@/lib/backoff';
import { groupEvents } from '@/lib/queue/ordering';
import { selectIsOnline, useConnectionStore } from '@/stores/connection';
import { showToast } from '@/stores/overlays';
import { changePosting, type Posting, removePosting, updateQueue, useQueueStore } from '@/stores/queue';

import { postScanEvent, type Problem } from './generated';
import { getProblem } from './problem';
import { guardProjectedQueries } from './projected-queries';
import { queryClient } from './query-cache';
import { resolveQueuedScans } from './scan';

const REFUSAL_STATUSES = [403, 404, 409, 413, 422];
/** After this many 500s in a row, a posting awaits a fix instead of holding back the whole queue. */
const MAX_INTERNAL_ERROR_COUNT = 8;
const MAX_POSTED_COUNT = 50;

/** A posting is `queued` if it could not be sent yet. */
export type PostingOutcome = { status: 'posted'; id: string } | { status: 'queued' };

/** A form that awaits its posting. */
export interface Waiter {
  /** A new posting leaves the queue when its form is shown the refusal. One that is being fixed stays. */
  isFix: boolean;
  onDone: (outcome: PostingOutcome) => void;
  onRefusal: (error: unknown) => void;
}

export const waitersById = new Map<string, Waiter>();

interface Sender {
  controller: AbortController;
  isSending: boolean;
  failureCount: number;
  internalErrorCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

let activeSender: Sender | undefined;

/** Lets sendQueue send the open queue, until the returned function is called. */
export function startSender(): () => void {
  const sender: Sender = {
    controller: new AbortController(),
    isSending: false,
    failureCount: 0,
    internalErrorCount: 0,
  };
  activeSender = sender;
  guardProjectedQueries();
  return () => {
    sender.controller.abort();
    clearTimeout(sender.retryTimer);
    if (activeSender === sender) activeSender = undefined;
  };
}

/** Sends the ready postings one at a time, in order. After a failure it tries again with backoff. */
export function sendQueue(): void {
  if (activeSender && !activeSender.isSending) void runSender(activeSender);
}

async function runSender(sender: Sender): Promise<void> {
  sender.isSending = true;
  clearTimeout(sender.retryTimer);
  let hasAnswer = false;
  try {
    for (let next = findNextPosting(sender); next; next = findNextPosting(sender)) {
      await sendPosting(sender, next);
      hasAnswer = true;
      sender.failureCount = 0;
      sender.internalErrorCount = 0;
    }
  } catch {
    sender.failureCount += 1;
    if (!sender.controller.signal.aborted) sender.retryTimer = setTimeout(sendQueue, getBackoffMs(sender.failureCount));
  }
  sender.isSending = false;
  if (sender.controller.signal.aborted) return;
  for (const { id } of useQueueStore.getState().postings) takeWaiter(id)?.onDone({ status: 'queued' });
  if (hasAnswer) void queryClient.invalidateQueries();
  void resolveQueuedScans();
}

function findNextPosting({ controller }: Sender): Posting | undefined {
  const canSend = !controller.signal.aborted && selectIsOnline(useConnectionStore.getState());
  return canSend ? groupEvents(useQueueStore.getState().postings).ready[0] : undefined;
}

/** Throws if the posting must be sent again. */
async function sendPosting(sender: Sender, posting: Posting): Promise<void> {
  const { id, occurredAt, type, payload } = posting;
  if (!posting.wasSent) await changePosting(id, { wasSent: true });
  // The user can have discarded it during that write.
  if (!useQueueStore.getState().postings.some((each) => each.id === id)) return;
  try {
    const body = { client_uuid: id, occurred_at: occurredAt, type, payload };
    const { data } = await postScanEvent({ body, signal: sender.controller.signal });
    await recordPosted(posting);
    takeWaiter(id)?.onDone({ status: 'posted', id: data.id });
  } catch (error) {
    const problem = getProblem(error);
    if (problem?.status === 500) sender.internalErrorCount += 1;
    const isFinal =
      REFUSAL_STATUSES.includes(problem?.status ?? 0) || sender.internalErrorCount >= MAX_INTERNAL_ERROR_COUNT;
    if (!problem || !isFinal) throw error;
    await recordRefusal(posting, problem, error);
  }
}

function recordPosted(posting: Posting): Promise<void> {
  const now = Date.now();
  return updateQueue(({ postings, posted }) => ({
    postings: postings.filter(({ id }) => id !== posting.id),
    posted: [...posted, { ...posting, postedAt: now }].slice(-MAX_POSTED_COUNT),
    lastSyncedAt: now,
  }));
}

async function recordRefusal({ id, title }: Posting, refusal: Problem, error: unknown): Promise<void> {
  const waiter = takeWaiter(id);
  await (waiter && !waiter.isFix ? removePosting(id) : changePosting(id, { refusal }));
  if (waiter) waiter.onRefusal(error);
  else showToast({ message: t('scan.queue.refusedToast', { title }), isError: true });
}

function takeWaiter(id: string): Waiter | undefined {
  const waiter = waitersById.get(id);
  waitersById.delete(id);
  return waiter;
}

export async function retryPosting(id: string): Promise<void> {
  await changePosting(id, { refusal: undefined });
  sendQueue();
}

/** Removes a posting, which releases those that it held back. */
export async function discardPosting(id: string): Promise<void> {
  await removePosting(id);
  sendQueue();
}
