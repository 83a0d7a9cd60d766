import { setUpApp } from '@dev/testing/render-app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import noop from 'lodash/noop';

import * as homeHeader from '@/screens/home/home-header';

const app = setUpApp();

/** Opens the app on a Home that throws while it renders, and repairs Home once the recovery screen shows. */
async function crashHome(): Promise<void> {
  // React logs the error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(noop);
  const renderHeader = jest.spyOn(homeHeader, 'HomeHeader').mockImplementation(() => {
    throw new Error('render failed');
  });
  await app.open('Home');
  await screen.findByText('This screen stopped working');
  renderHeader.mockRestore();
  logError.mockRestore();
}

test('a render error shows a recovery screen, from which the app starts again', async () => {
  await crashHome();

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(await screen.findByText('Main plant')).toBeOnTheScreen();
});

test('a posting that was queued before a render error is sent after the recovery', async () => {
  const payload = { item_id: 'rim', from_location_id: 'a', to_location_id: 'b', qty: '1' };
  const id = await app.queuePosting({ type: 'stock_transfer', payload, title: 'Move 1 × Rim', detail: 'A to B' });
  await crashHome();

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  await waitFor(() => expect(app.server.postedEvents).toMatchObject([{ client_uuid: id }]));
});
