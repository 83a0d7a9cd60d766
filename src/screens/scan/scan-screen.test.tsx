import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { AppState, type AppStateStatus } from 'react-native';

import type { CameraPreviewProps } from '@/platform/camera';
import type { ScanMatch } from '@/services/generated';
import { listCachedCodes } from '@/services/scan-codes';
import { useConnectionStore } from '@/stores/connection';
import { TEST_SITE } from '@dev/memory-server';
import { CAMERA_PERMISSION_KEY, simulatedCamera } from '@dev/stand-ins/simulated-camera';
import { buildItem } from '@dev/testing/item-fixtures';
import { setUpApp } from '@dev/testing/render-app';
import { typeCode } from '@dev/testing/scanning';

const app = setUpApp();
const rim = buildItem({ sku: 'RIM', name: 'Road rim' });
const rimMatch: ScanMatch = { type: 'item', id: rim.id, code: rim.sku, name: rim.name, unit: rim.unit };

function changeAppState(status: AppStateStatus) {
  const { calls } = jest.spyOn(AppState, 'addEventListener').mock;
  act(() => calls.forEach(([type, listener]) => type === 'change' && listener(status)));
}

/** Opens Scan with a camera whose frames the test delivers. */
async function openWithCamera() {
  const Preview = jest.fn<null, [CameraPreviewProps]>(() => null);
  await app.open('Scan', undefined, { camera: { ...simulatedCamera, Preview } });
  await screen.findByRole('switch', { name: 'Torch' });
  return () => Preview.mock.lastCall?.[0];
}

beforeEach(() => jest.spyOn(AppState, 'addEventListener').mockClear());

describe('Scan', () => {
  it('looks a code up once while it stays in view', async () => {
    const getPreview = await openWithCamera();

    act(() => range(3).forEach(() => getPreview()?.onRead('UNKNOWN-1')));

    await screen.findByText('Nothing at your sites has this code.');
    expect(app.server.listRequests('GET /scan-results')).toHaveLength(1);
  });

  it('switches the torch on', async () => {
    const getPreview = await openWithCamera();

    fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));

    expect(getPreview()?.isTorchOn).toBe(true);
  });

  it('starts the camera when the user returns after allowing it', async () => {
    await AsyncStorage.setItem(CAMERA_PERMISSION_KEY, 'denied');
    await app.open('Scan');
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    changeAppState('active');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('sends the GTIN of a GS1 label to the server', async () => {
    await app.open('Scan');

    await typeCode('https://example.com/01/09524000123459/10/A1');

    await waitFor(() => expect(app.server.listRequests('GET /scan-results')[0]?.query.gtin).toBe('09524000123459'));
  });

  it('does not offer to create an item without item.write', async () => {
    app.server.updateMe({ permissions: ['item.read'] });
    await app.open('Scan');

    await typeCode('UNKNOWN-1');

    await screen.findByText('Nothing at your sites has this code.');
    expect(screen.queryByRole('button', { name: 'Create item with this code' })).toBeNull();
  });

  it('offers the postings of a prefetched item while offline', async () => {
    app.server.setFixture('GET /scan-codes', ({ query }) => ({
      data: query.type === 'item' ? [rimMatch] : [],
      next_cursor: null,
    }));
    await app.open('Scan');
    await waitFor(() => expect(listCachedCodes(TEST_SITE.id)).toEqual([rimMatch]));
    app.setNetwork(false);

    await typeCode('rim');

    expect(await screen.findByRole('button', { name: 'Move' })).toBeOnTheScreen();
    expect(app.server.listRequests('GET /scan-results')).toEqual([]);
  });
});

describe('live updates', () => {
  async function openLiveList() {
    app.server.setList('GET /items', [rim]);
    await app.open('Items');
    await screen.findByText('Road rim');
    await waitFor(() => expect(useConnectionStore.getState().isHubConnected).toBe(true));
    app.server.setList('GET /items', [{ ...rim, name: 'Renamed rim' }]);
  }

  it('refetches a list when the hub announces one of its records', async () => {
    await openLiveList();

    app.server.publishMessage({ type: 'record.changed', record_type: 'item', id: rim.id });

    expect(await screen.findByText('Renamed rim')).toBeOnTheScreen();
  });

  it('catches up after the hub reconnects', async () => {
    await openLiveList();

    app.server.disconnectHubClients();

    expect(await screen.findByText('Renamed rim')).toBeOnTheScreen();
  });

  it('closes the hub in the background and reconnects in the foreground', async () => {
    await openLiveList();

    changeAppState('background');
    await waitFor(() => expect(app.server.hubClientCount).toBe(0));
    changeAppState('active');

    await waitFor(() => expect(app.server.hubClientCount).toBe(1));
  });

  it('polls the dashboard after 60 seconds without the hub', async () => {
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
});
