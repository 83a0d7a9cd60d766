import { randomUUID } from 'node:crypto';

import { setUpApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { ALL_QUEUES, useQueueChoice } from './queue-choice';

const app = setUpApp();
const QUEUE = 'GET /work-order-operations';
const bench = { id: randomUUID(), name: 'Bench' };

beforeEach(() => {
  useQueueChoice.setState({ queue: ALL_QUEUES });
  app.server.setList(QUEUE, [], { work_centres: [bench] });
});

test('a remembered work centre that the site no longer has gives way to All', async () => {
  useQueueChoice.setState({ queue: randomUUID() });

  await app.open('ShopFloor');

  expect(await screen.findByRole('tab', { name: 'All', selected: true })).toBeOnTheScreen();
});

test('the tabs stay when a queue fails to load', async () => {
  app.server.failRoute(QUEUE, {}, { when: ({ query }) => query.work_centre_id === bench.id });
  await app.open('ShopFloor');

  fireEvent.press(await screen.findByRole('tab', { name: 'Bench' }));

  await screen.findByText('That didn’t load');
  expect(screen.getByRole('tab', { name: 'Bench', selected: true })).toBeOnTheScreen();
});
