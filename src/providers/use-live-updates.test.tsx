import { setUpAppState } from '@dev/testing/app-state';
import { buildItem } from '@dev/testing/item-fixtures';
import { setUpApp } from '@dev/testing/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { useConnectionStore } from '@/stores/connection';

const app = setUpApp();
const changeAppState = setUpAppState();
const rim = buildItem({ name: 'Road rim' });

function serveItem(name: string): void {
  app.server.setList('GET /items', [{ ...rim, name }]);
  app.server.setFixture('GET /items/{id}', { ...rim, name });
}

function renameItem(name: string, eventCount = 1): void {
  serveItem(name);
  range(eventCount).forEach(() =>
    app.server.publishMessage({ type: 'record.changed', record_type: 'item', id: rim.id }),
  );
}

const countListRequests = () => app.server.listRequests('GET /items').length;

async function openLiveList(): Promise<void> {
  serveItem(rim.name);
  await app.open('Items');
  await screen.findByText(rim.name);
  await waitFor(() => expect(useConnectionStore.getState().isHubConnected).toBe(true));
}

async function coverListWithDetail(): Promise<void> {
  fireEvent.press(screen.getByText(rim.name));
  await screen.findByText('On hand');
}

test('a burst of 50 hub events refetches the list once', async () => {
  await openLiveList();

  renameItem('Renamed rim', 50);

  await screen.findByText('Renamed rim');
  expect(countListRequests()).toBe(2);
});

test('a hub event does not refetch a covered list', async () => {
  await openLiveList();
  await coverListWithDetail();

  renameItem('Renamed rim');

  await screen.findByText('Renamed rim');
  expect(countListRequests()).toBe(1);
});

test('a covered list shows the change when the user returns', async () => {
  await openLiveList();
  await coverListWithDetail();
  renameItem('Renamed rim');
  await screen.findByText('Renamed rim');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('heading', { name: 'Items' })).toBeOnTheScreen();
  expect(await screen.findByText('Renamed rim')).toBeOnTheScreen();
});

test('a list catches up after the hub reconnects', async () => {
  await openLiveList();
  serveItem('Renamed rim');

  app.server.disconnectHubClients();

  expect(await screen.findByText('Renamed rim')).toBeOnTheScreen();
});

test('the hub closes in the background and reconnects in the foreground', async () => {
  await openLiveList();

  changeAppState('background');
  await waitFor(() => expect(app.server.hubClientCount).toBe(0));
  changeAppState('active');

  await waitFor(() => expect(app.server.hubClientCount).toBe(1));
});

test('the dashboard is polled after 60 seconds without the hub', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  app.server.isHubAvailable = false;
  app.server.failRoute('GET /dashboard');
  await app.open('Home');
  await screen.findByRole('button', { name: 'Retry' });
  const requestCount = app.server.listRequests('GET /dashboard').length;

  act(() => setIntervalSpy.mock.calls.filter(([, delayMs]) => delayMs === 60_000).forEach(([poll]) => poll()));

  await waitFor(() => expect(app.server.listRequests('GET /dashboard')).toHaveLength(requestCount + 1));
  setIntervalSpy.mockRestore();
});
