import { randomUUID } from 'node:crypto';

import { setUpApp } from '@dev/testing/render-app';
import { serveSampleResponses } from '@dev/testing/sample-responses';
import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/query-cache';

import { type RouteName, screens } from './routes';

const app = setUpApp();
const SAMPLE_ID = randomUUID();

/** Covers the required parameters of every route. */
const PARAMS = {
  id: SAMPLE_ID,
  assetId: SAMPLE_ID,
  invoiceId: SAMPLE_ID,
  itemId: SAMPLE_ID,
  purchaseOrderId: SAMPLE_ID,
  refId: SAMPLE_ID,
  runId: SAMPLE_ID,
  salesOrderId: SAMPLE_ID,
  workOrderId: SAMPLE_ID,
  direction: 'issue',
  lot: '1',
  name: 'scrap',
  refType: 'item',
  title: 'Drawing',
} as const;

/** Lists the strings outside a Text. A browser draws them, but they crash a phone. */
const listBareStrings = (): string[] =>
  screen.root
    .findAll(({ type }) => typeof type === 'string' && !/Text|TSpan/.test(type))
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

async function openLoaded(route: RouteName): Promise<void> {
  await app.open(route, PARAMS);
  await waitFor(() => {
    expect(app.server.hubClientCount).toBe(1);
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });
}

test.each(screens.map(([name]) => name))('%s renders a sample of its data', async (route) => {
  serveSampleResponses(app.server);

  await openLoaded(route);

  expect(screen.queryByText(/^(This screen stopped working|That didn’t load|Not found)$/)).toBeNull();
  expect(listBareStrings()).toEqual([]);
});
