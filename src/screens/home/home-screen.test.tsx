import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Dashboard } from '@/services/generated';
import { queryClient } from '@/services/query-cache';
import { setUpApp } from '@dev/testing/render-app';

const app = setUpApp();

const DASHBOARD: Dashboard = {
  open_orders_value: '1234.5',
  open_order_count: 2,
  late_work_order_count: 3,
  output: [
    { date: '2020-01-06', qty: '40' },
    { date: '2020-01-07', qty: '15' },
  ],
  attention: [],
  attention_count: 0,
};

beforeEach(() => app.server.setFixture('GET /dashboard', DASHBOARD));

test('Home shows only the tiles that the server sends', async () => {
  await app.open('Home');

  expect(await screen.findByRole('button', { name: 'Late work orders: 3' })).toBeOnTheScreen();
  expect(screen.queryByText('Overdue maintenance')).toBeNull();
});

test('selecting a bar replaces the total with its value', async () => {
  await app.open('Home');

  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(screen.getByText('40 units')).toBeOnTheScreen();
});

test('after a restart, Home draws its stored figures before the server answers', async () => {
  const { unmount } = await app.open('Home');
  await screen.findByText('$1,234.50');
  unmount();
  queryClient.clear();
  for (const route of ['GET /me', 'GET /dashboard'] as const) app.server.delayRoute(route, 60_000);

  await app.open('Home');

  expect(await screen.findByText('$1,234.50')).toBeOnTheScreen();
});

test('after a restart, Home shows its stored figures while the server fails', async () => {
  const { unmount } = await app.open('Home');
  await screen.findByText('$1,234.50');
  unmount();
  queryClient.clear();
  app.server.failRoute('GET /dashboard', { status: 500, code: 'internal_error' });

  await app.open('Home');

  expect(await screen.findByText('$1,234.50')).toBeOnTheScreen();
});

test('an expired access token is refreshed once for all requests', async () => {
  await app.signIn();
  app.server.account.accessTokens.clear();

  await app.open('Home');

  await screen.findByText('$1,234.50');
  await waitFor(() => expect(app.server.listRequests('POST /auth/refresh')).toHaveLength(1));
});
