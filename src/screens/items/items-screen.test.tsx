import { pressButton } from '@dev/testing/press-button';
import { setUpApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '@dev/testing/item-fixtures';

const app = setUpApp();

test('an empty list offers to add the first item', async () => {
  app.server.setList('GET /items', []);

  await app.open('Items');

  expect(await screen.findByRole('button', { name: 'Add your first item' })).toBeOnTheScreen();
});

test('a failed list loads after Retry', async () => {
  app.server.setList('GET /items', [buildItem({ name: 'Hex bolt' })]);
  app.server.failRoute('GET /items', { status: 500, code: 'internal_error' });
  await app.open('Items');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  app.server.clearControls();

  fireEvent.press(retryButton);

  expect(await screen.findByText('Hex bolt')).toBeOnTheScreen();
});

test('a 403 shows the permission message', async () => {
  app.server.failRoute('GET /items', { status: 403, code: 'forbidden' });

  await app.open('Items');

  expect(await screen.findByText(/doesn’t have permission/)).toBeOnTheScreen();
});

test('the empty item picker tells a role without item.write whom to ask', async () => {
  app.server.updateMe({ permissions: ['item.read', 'po.write'] });
  app.server.setList('GET /items', []);
  await app.open('PurchaseOrderEditor');

  await pressButton('Add item');

  expect(await screen.findByText(/^Ask a buyer/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New item' })).toBeNull();
});
