import { buildItem } from '@dev/testing/item-fixtures';
import { setUpApp } from '@dev/testing/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/stores/overlays';

const app = setUpApp();
const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

async function saveEmptyItem(): Promise<void> {
  await app.open('ItemEditor');
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText('Check the marked fields.');
}

test('a refused save is announced', async () => {
  await saveEmptyItem();

  expect(announce).toHaveBeenCalledWith('Check the marked fields.');
});

test('an invalid field has its error as its hint', async () => {
  await saveEmptyItem();

  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'Fill this in.');
});

test('a failed load is announced', async () => {
  app.server.failRoute('GET /items');

  await app.open('Items');

  await screen.findByText('That didn’t load');
  expect(announce).toHaveBeenCalledWith('Something went wrong on our side. Try again.');
});

test('a toast is announced', async () => {
  await app.open('More');
  await screen.findByRole('heading', { name: 'More' });

  act(() => showToast({ message: 'Saved' }));

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(announce).toHaveBeenCalledWith('Saved');
});

test('an open sheet hides the screen under it from screen readers', async () => {
  const item = buildItem({ allowed_actions: ['archive'] });
  app.server.setFixture('GET /items/{id}', item);
  await app.open('Item', { id: item.id });

  fireEvent.press(await screen.findByRole('button', { name: 'More actions' }));

  expect(await screen.findByRole('heading', { name: 'Actions' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
