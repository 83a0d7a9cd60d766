import { buildItem } from '@dev/testing/item-fixtures';
import { setUpApp } from '@dev/testing/render-app';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { queryClient } from '@/services/query-cache';

const app = setUpApp();

test('pulling a detail refetches its sections too', async () => {
  const item = buildItem();
  app.server.setFixture('GET /items/{id}', item);
  app.server.setList('GET /stock-lots', []);
  await app.open('Item', { id: item.id });
  await screen.findByText(item.name);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');

  await waitFor(() => expect(app.server.listRequests('GET /stock-lots')).toHaveLength(2));
});
