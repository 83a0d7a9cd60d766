import { setUpApp } from '@dev/testing/render-app';
import { buildStockLot } from '@dev/testing/stock-fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { StockTransfer } from '@/services/generated';

const { item_id: id, site_id, location_id } = buildStockLot();
const TRANSFER: StockTransfer = {
  id,
  item_id: id,
  sku: 'BOLT',
  item_name: 'Bolt',
  unit: 'ea',
  site_id,
  site_name: 'Main plant',
  from_location_id: location_id,
  from_location_code: 'A-01',
  to_site_id: site_id,
  to_site_name: 'Main plant',
  to_location_id: location_id,
  to_location_code: 'B-01',
  qty: '10',
  lots: [],
  at: '2027-03-10T12:00:00Z',
  allowed_actions: ['reverse'],
};
const REVERSAL_ROUTE = 'POST /stock-transfers/{id}/reverse';

const app = setUpApp();

test.each([
  ['Reverse and keep the count', true],
  ['Reverse, I’ll enter it again', false],
])('after a count that confirms the move, "%s" sends keep_counted_qty %s', async (answer, keepCountedQty) => {
  const values = { sku: 'BOLT', lot: 'L1', qty: '10', unit: 'ea', location_code: 'B-01' };
  app.server.setFixture('GET /stock-transfers/{id}', TRANSFER);
  app.server.setFixture(REVERSAL_ROUTE, TRANSFER);
  app.server.refuseRoute(REVERSAL_ROUTE, { code: 'counted_since', values }, { times: 1 });
  await app.open('StockTransfer', { id });
  fireEvent.press(await screen.findByRole('button', { name: 'More actions' }));
  fireEvent.press(await screen.findByText('Reverse move'));
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Wrong shelf');
  fireEvent.press(screen.getByRole('button', { name: 'Reverse move' }));

  fireEvent.press(await screen.findByRole('button', { name: answer }));

  const expected = { reason: 'Wrong shelf', keep_counted_qty: keepCountedQty };
  await waitFor(() => expect(app.server.listRequests(REVERSAL_ROUTE)[1]?.body).toEqual(expected));
});
