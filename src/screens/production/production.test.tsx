import { buildComponent, buildOperation, buildWorkOrder } from '@dev/testing/production-fixtures';
import { setUpApp } from '@dev/testing/render-app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { WorkOrder } from '@/services/generated';
import { useQueueStore } from '@/stores/queue';

const app = setUpApp();

const pressButton = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const listPostedPayloads = () => app.server.postedEvents.map(({ payload }) => payload);

async function openOperation(order: WorkOrder, queuedEventId?: string) {
  app.server.setFixture('GET /work-orders/{id}', order);
  const view = await app.open('Operation', { workOrderId: order.id, queuedEventId });
  await screen.findByText(order.number);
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

test('releasing an order that shows no shortage does not allow one', async () => {
  const components = [buildComponent({ issued_qty: '0', available_qty: '10' })];
  const order = buildWorkOrder({ status: 'planned', released_at: undefined, components, allowed_actions: ['release'] });
  app.server.setFixture('GET /work-orders/{id}', order);
  app.server.setFixture('POST /work-orders/{id}/release', order);
  await app.open('WorkOrder', { id: order.id });

  await pressButton('Release');
  await pressButton('Release order');

  await screen.findByText('WO-2027-0001 is released.');
  expect(app.server.listRequests('POST /work-orders/{id}/release')).toMatchObject([
    { body: { allow_shortage: false } },
  ]);
});
