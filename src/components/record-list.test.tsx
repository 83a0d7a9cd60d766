import { setUpApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const app = setUpApp();

async function openEmptyList(): Promise<void> {
  app.server.setList('GET /items', []);
  await app.open('Items');
  await screen.findByText('Nothing here yet');
}

test('an empty list hides its filters', async () => {
  await openEmptyList();

  expect(screen.queryByRole('tab', { name: 'Archived' })).toBeNull();
});

test('an empty list shows its filters on request, so that archived records can be reached', async () => {
  await openEmptyList();

  fireEvent.press(screen.getByRole('button', { name: 'Show filters' }));

  expect(screen.getByRole('tab', { name: 'Archived' })).toBeOnTheScreen();
});
