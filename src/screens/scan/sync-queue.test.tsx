import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import get from 'lodash/get';
import range from 'lodash/range';

import { usePendingPostings, usePosting } from '@/hooks/use-posting';
import type { PostingDraft } from '@/services/postings';
import { getProblem } from '@/services/problem';
import { signOut } from '@/services/session';
import { useConnectionStore } from '@/stores/connection';
import { useQueueStore } from '@/stores/queue';
import { setUpApp } from '@dev/testing/render-app';

const app = setUpApp();
const EVENTS = 'POST /scan-events';
const SHORTAGE = {
  code: 'insufficient_stock',
  shortages: [
    {
      item_id: '00000000-0000-4000-8000-000000000001',
      sku: 'RIM',
      item_name: 'Rim',
      unit: 'ea',
      required_qty: '80',
      available_qty: '60',
    },
  ],
};

const buildMove = (itemId: string, qty = '1'): PostingDraft => ({
  type: 'stock_transfer',
  payload: { item_id: itemId, from_location_id: 'a', to_location_id: 'b', qty },
  title: `Move ${qty} × ${itemId}`,
  detail: 'A to B',
});

const listPostedIds = () => app.server.postedEvents.map(({ client_uuid }) => client_uuid);
const waitUntilSynced = () =>
  waitFor(() => expect(useQueueStore.getState().posted.length > 0 && useQueueStore.getState().postings).toEqual([]));

/** Opens the app, and returns a form's posting hook with its callbacks. */
async function openForm(queuedEventId?: string) {
  await app.open('SyncQueue');
  await screen.findByText('Sync queue');
  const callbacks = { onDone: jest.fn(), onError: jest.fn<void, [unknown]>() };
  const { result, unmount } = renderHook(() => usePosting({ queuedEventId, ...callbacks }));
  return { ...callbacks, unmount, post: (draft: PostingDraft) => act(() => result.current.run(draft)) };
}

describe('the queue', () => {
  it('posts 50 events once each, in order, after a restart, lost responses and one conflict', async () => {
    const ids: string[] = [];
    for (const index of range(50)) ids.push(await app.queuePosting(buildMove(`item-${index % 10}`, String(index + 1))));
    const hasQty = (qty: string) => (request: object) => get(request, 'body.payload.qty') === qty;
    app.server.refuseRoute(EVENTS, SHORTAGE, { when: hasQty('21'), times: 1 });
    app.server.dropResponses(EVENTS, { when: hasQty('5'), times: 1 });
    app.server.delayRoute(EVENTS, 60_000, { when: hasQty('12'), times: 1 });
    const firstRun = await app.open('SyncQueue');
    await waitFor(() => expect(app.server.listRequests(EVENTS).some(hasQty('12'))).toBe(true));
    firstRun.unmount();

    await app.open('SyncQueue');

    const heldIds = [ids[20], ids[30], ids[40]];
    const unrelatedIds = ids.filter((id) => !heldIds.includes(id));
    await waitFor(() => expect(listPostedIds()).toEqual(unrelatedIds));
    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
    await screen.findByText('Everything is synced');
    expect(listPostedIds()).toEqual([...unrelatedIds, ...heldIds]);
  });

  it('retries after a 503 without letting a later event pass', async () => {
    const expected = [await app.queuePosting(buildMove('rim')), await app.queuePosting(buildMove('hub'))];
    app.server.failRoute(EVENTS, { status: 503 }, { times: 1 });

    await app.open('SyncQueue');

    await waitFor(() => expect(listPostedIds()).toEqual(expected));
  });

  it('words a refusal in the Fix banner', async () => {
    await app.queuePosting(buildMove('rim'));
    app.server.refuseRoute(EVENTS, SHORTAGE);

    await app.open('SyncQueue');

    expect(await screen.findByText(/Not enough Rim: 80\sea needed, 60\sea available/)).toBeOnTheScreen();
  });

  it('offers Retry without Fix for a refusal that no edit resolves', async () => {
    await app.queuePosting(buildMove('rim'), { status: 403, code: 'forbidden' });

    await app.open('SyncQueue');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Fix' })).toBeNull();
  });

  it('sends the events that a discarded one held back', async () => {
    await app.queuePosting(buildMove('rim'), SHORTAGE);
    const heldId = await app.queuePosting(buildMove('rim'));
    await app.open('SyncQueue');

    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
    await screen.findByText('Discard this posting?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);

    await waitFor(() => expect(listPostedIds()).toEqual([heldId]));
  });

  it('survives an ended sign-in and is sent when its user signs in again', async () => {
    const id = await app.queuePosting(buildMove('rim'));
    app.server.account.accessTokens.clear();
    app.server.account.refreshTokens.clear();
    const firstRun = await app.open('SyncQueue');
    await screen.findByRole('button', { name: 'Sign in' });
    firstRun.unmount();

    await app.open('SyncQueue');

    await waitFor(() => expect(listPostedIds()).toEqual([id]));
  });

  it('is neither shown to nor sent by another user', async () => {
    await app.queuePosting(buildMove('rim'));
    await signOut();
    app.server.updateMe({ id: '00000000-0000-4000-8000-0000000000c2' });

    await app.open('SyncQueue');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(app.server.listRequests(EVENTS)).toEqual([]);
  });

  it('dates a posting by the server’s clock', async () => {
    await app.signIn();
    useConnectionStore.setState({ clockOffsetMs: -3_600_000 });

    await app.queuePosting(buildMove('rim'));

    const ageMinutes = (Date.now() - Date.parse(useQueueStore.getState().postings[0]?.occurredAt ?? '')) / 60_000;
    expect(ageMinutes).toBeCloseTo(60, 0);
  });

  it('evicts the cache when storage is full', async () => {
    await app.signIn();
    await AsyncStorage.setItem('taktline.cache.large', '{}');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

    await app.queuePosting(buildMove('rim'));

    expect(await AsyncStorage.getItem('taktline.cache.large')).toBeNull();
    expect(useQueueStore.getState().postings).toHaveLength(1);
  });
});

describe('usePosting', () => {
  it('posts once when its button is pressed twice', async () => {
    const form = await openForm();

    form.post(buildMove('rim'));
    form.post(buildMove('rim'));

    await waitFor(() =>
      expect(form.onDone).toHaveBeenCalledWith({ status: 'posted', id: listPostedIds()[0] }, expect.anything()),
    );
    expect(app.server.listRequests(EVENTS)).toHaveLength(1);
  });

  it('hands a refusal to the form and leaves nothing in the queue', async () => {
    app.server.refuseRoute(EVENTS, SHORTAGE);
    const form = await openForm();

    form.post(buildMove('rim'));

    await waitFor(() => expect(getProblem(form.onError.mock.lastCall?.[0])?.code).toBe('insufficient_stock'));
    expect(useQueueStore.getState().postings).toEqual([]);
  });

  it('keeps a refusal in the queue if the form has closed', async () => {
    app.server.refuseRoute(EVENTS, SHORTAGE);
    const form = await openForm();

    form.post(buildMove('rim'));
    form.unmount();

    await waitFor(() => expect(useQueueStore.getState().postings[0]?.refusal?.code).toBe('insufficient_stock'));
  });

  it('is done without a request while offline, and sends on reconnect', async () => {
    const form = await openForm();
    app.setNetwork(false);

    form.post(buildMove('rim'));
    await waitFor(() => expect(form.onDone).toHaveBeenCalledWith({ status: 'queued' }, expect.anything()));
    expect(app.server.listRequests(EVENTS)).toEqual([]);
    app.setNetwork(true);

    await waitUntilSynced();
  });

  it('sends a fix under the uuid, time and position of the refused posting', async () => {
    const refusedId = await app.queuePosting(buildMove('rim', '80'), SHORTAGE);
    const heldId = await app.queuePosting(buildMove('rim'));
    const occurredAt = useQueueStore.getState().postings[0]?.occurredAt;
    const form = await openForm(refusedId);

    form.post(buildMove('rim', '60'));

    await waitUntilSynced();
    expect(app.server.postedEvents).toMatchObject([
      { client_uuid: refusedId, occurred_at: occurredAt, payload: { qty: '60' } },
      { client_uuid: heldId },
    ]);
  });
});

describe('usePendingPostings', () => {
  it('includes a confirmed posting only until the record is refetched', async () => {
    const fetchedBefore = Date.now() - 1;
    await app.queuePosting(buildMove('rim'));
    await app.open('SyncQueue');
    await waitUntilSynced();

    const countPending = (dataUpdatedAt: number) =>
      renderHook(() => usePendingPostings('stock_transfer', 'rim', dataUpdatedAt)).result.current.length;

    expect([countPending(fetchedBefore), countPending(Date.now())]).toEqual([1, 0]);
  });
});
