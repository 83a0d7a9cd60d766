import { buildOperation, buildWorkOrder } from '@dev/testing/production-fixtures';
import { pressButton } from '@dev/testing/press-button';
import { setUpApp } from '@dev/testing/render-app';
import { typeCode } from '@dev/testing/scanning';
import { buildLocation } from '@dev/testing/stock-fixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { WorkOrder } from '@/services/generated';
import { queryClient } from '@/services/query-cache';
import { useQueueStore } from '@/stores/queue';

const app = setUpApp();

const listPostedPayloads = () => app.server.postedEvents.map(({ payload }) => payload);

async function openOperation(order: WorkOrder, queuedEventId?: string) {
  app.server.setFixture('GET /work-orders/{id}', order);
  const view = await app.open('Operation', { workOrderId: order.id, queuedEventId });
  await screen.findByText(order.number, { includeHiddenElements: true });
  return view;
}

test('Start takes one tap', async () => {
  await openOperation(buildWorkOrder());

  await pressButton('Start');

  await waitFor(() => expect(listPostedPayloads()).toMatchObject([{ seq: 10, event: 'start' }]));
});

test('Complete takes two taps and books all that is left', async () => {
  await openOperation(
    buildWorkOrder({ good_qty: '4', operations: [buildOperation({ status: 'paused', good_qty: '4' })] }),
  );

  await pressButton('Complete');
  await pressButton('Book 6 and finish');

  await waitFor(() => expect(listPostedPayloads()).toMatchObject([{ event: 'complete', good_qty: '6' }]));
});

test('scrap without a reason is not booked', async () => {
  await openOperation(buildWorkOrder());
  await pressButton('Complete');

  await pressButton('Increase Scrap');
  await pressButton('Book 10 and finish');

  expect(await screen.findByText('Choose a reason for the scrap.')).toBeOnTheScreen();
  expect(useQueueStore.getState().postings).toEqual([]);
});

test('more than 110% is refused on the phone, also offline', async () => {
  await openOperation(buildWorkOrder());
  app.setNetwork(false);
  await pressButton('Complete');

  fireEvent.changeText(await screen.findByLabelText('Good'), '12');
  await pressButton('Book 12 and finish');

  expect(await screen.findByText('At most 11 more: 110% of the order.')).toBeOnTheScreen();
});

test('an operation that was started offline is still running after a restart', async () => {
  const order = buildWorkOrder();
  const view = await openOperation(order);
  app.server.failRoute('POST /scan-events', { status: 503 });
  await pressButton('Start');
  await screen.findByText('Pending');

  view.unmount();
  await openOperation(order);

  expect(await screen.findByText('Running')).toBeOnTheScreen();
});

test('a pause whose response was lost is counted once while it awaits the retry', async () => {
  const order = buildWorkOrder({ operations: [buildOperation({ status: 'running' })] });
  await openOperation(order);
  app.server.dropResponses('POST /scan-events');
  await pressButton('Pause');
  await pressButton('Increase Good');
  await pressButton('Book 1 and pause');
  await screen.findByText('Pending');
  const operations = [buildOperation({ status: 'paused', good_qty: '1' })];
  app.server.setFixture('GET /work-orders/{id}', { ...order, good_qty: '1', operations });

  await act(() => queryClient.invalidateQueries());

  await waitFor(() => expect(app.server.listRequests('GET /work-orders/{id}').length).toBeGreaterThan(1));
  expect(screen.getByLabelText('Good: 1')).toBeOnTheScreen();
});

test('output goes to the chosen lot and location', async () => {
  const location = buildLocation();
  app.server.setList('GET /locations', [location]);
  await openOperation(buildWorkOrder());
  await pressButton('Complete');

  fireEvent.press(await screen.findByText('Lot, location and inspection'));
  fireEvent.changeText(await screen.findByLabelText('Lot'), 'W-7');
  await pressButton('Location');
  fireEvent.press(await screen.findByText(location.code));
  await pressButton('Book 10 and finish');

  await waitFor(() => expect(listPostedPayloads()).toMatchObject([{ lot: 'W-7', location_id: location.id }]));
});

test('scanning an operation on Shop Floor opens that operation', async () => {
  const order = buildWorkOrder({ operations: [buildOperation(), buildOperation({ seq: 20, name: 'True' })] });
  const match = { type: 'operation', id: order.id, seq: 20, code: order.number, name: order.item_name };
  app.server.setFixture('GET /scan-results', { matches: [match] });
  app.server.setFixture('GET /work-orders/{id}', order);
  await app.open('ShopFloor');

  await pressButton('Scan a traveller');
  await typeCode(`${order.number}/20`);

  expect(await screen.findByText('True')).toBeOnTheScreen();
});

test('Fix opens a refused booking with its quantities and replaces it', async () => {
  const order = buildWorkOrder({ operations: [buildOperation({ status: 'running' })] });
  const payload = { wo_id: order.id, seq: 10, event: 'pause', good_qty: '8' } as const;
  const id = await app.queuePosting(
    { type: 'operation_log', payload, title: 'Pause', detail: '' },
    { code: 'insufficient_stock' },
  );
  await openOperation(order, id);

  await pressButton('Decrease Good');
  await pressButton('Book 7 and pause');

  await waitFor(() => expect(app.server.postedEvents).toMatchObject([{ client_uuid: id, payload: { good_qty: '7' } }]));
});

test('a planned order cannot be worked on', async () => {
  await openOperation(buildWorkOrder({ status: 'planned', released_at: undefined, allowed_actions: [] }));

  expect(screen.getByText(/hasn’t been released yet/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});
