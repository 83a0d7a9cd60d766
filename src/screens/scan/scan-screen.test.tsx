import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import type { CameraPreviewProps } from '@/platform/camera';
import type { ScanMatch } from '@/services/generated';
import { listCachedCodes } from '@/services/scan-codes';
import { TEST_SITE } from '@dev/memory-server';
import { CAMERA_PERMISSION_KEY, simulatedCamera } from '@dev/stand-ins/simulated-camera';
import { setUpAppState } from '@dev/testing/app-state';
import { buildItem } from '@dev/testing/item-fixtures';
import { setUpApp } from '@dev/testing/render-app';
import { typeCode } from '@dev/testing/scanning';

const app = setUpApp();
const changeAppState = setUpAppState();
const rim = buildItem({ sku: 'RIM', name: 'Road rim' });
const rimMatch: ScanMatch = { type: 'item', id: rim.id, code: rim.sku, name: rim.name, unit: rim.unit };

/** Opens Scan with a camera whose frames the test delivers. */
async function openWithCamera() {
  const Preview = jest.fn<null, [CameraPreviewProps]>(() => null);
  await app.open('Scan', undefined, { camera: { ...simulatedCamera, Preview } });
  await screen.findByRole('switch', { name: 'Torch' });
  return () => Preview.mock.lastCall?.[0];
}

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
