import { buildSchedule, buildSuggestion, MRP_RUN } from '@dev/testing/planning-fixtures';
import { setUpApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { getToday } from '@/lib/dates';

const app = setUpApp();

test('a supplier’s checkbox selects its buys and totals them exactly', async () => {
  const buys = [buildSuggestion({ total_cost: '0.1' }), buildSuggestion({ item_name: 'Axle', total_cost: '0.2' })];
  app.server.setList('GET /mrp-suggestions', buys, { run: MRP_RUN });
  await app.open('Mrp');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Select Acme' }));

  expect(screen.getByText('1 draft purchase order')).toBeOnTheScreen();
  expect(screen.getByText('$0.30')).toBeOnTheScreen();
});

test('an overdue buy says how late it is', async () => {
  app.server.setList('GET /mrp-suggestions', [buildSuggestion({ overdue_days: 2 })], { run: MRP_RUN });

  await app.open('Mrp');

  expect(await screen.findByText('Order now, 2 days late')).toBeOnTheScreen();
});

test('accepting suggestions of a superseded run says so', async () => {
  app.server.setList('GET /mrp-suggestions', [buildSuggestion()], { run: MRP_RUN });
  app.server.refuseRoute('POST /mrp-suggestions/accept', { code: 'run_superseded' });
  await app.open('Mrp');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Select Wheel' }));

  fireEvent.press(screen.getByRole('button', { name: 'Accept 1' }));

  expect(await screen.findByText('A newer MRP run has replaced these suggestions.')).toBeOnTheScreen();
});

test('a suggestion above its net requirement names the minimum order', async () => {
  const suggestion = buildSuggestion({ qty: '60', suggested_qty: '60', min_order_qty: '60' });
  const projection = [{ date: getToday(), qty: '-6', qty_if_accepted: '54' }];
  app.server.setFixture('GET /mrp-suggestions/{id}', {
    suggestion,
    projection,
    demands: [],
    supplies: [],
    customer_orders: [],
  });

  await app.open('MrpSuggestion', { id: suggestion.id });

  expect(await screen.findByText('Raised to 60 ea, the minimum order.')).toBeOnTheScreen();
});

test('a refused reorder restores the order of the rows', async () => {
  app.server.setFixture('GET /schedule', buildSchedule(getToday(), ['Product one', 'Product two']));
  app.server.refuseRoute('POST /schedule/reorder', { code: 'schedule_changed' });
  await app.open('Schedule');
  fireEvent.press(await screen.findByText('Product two'));

  fireEvent.press(await screen.findByText('Move up'));

  await screen.findByText(/The schedule has changed/);
  expect(screen.getAllByText(/^Product/)[0]).toHaveTextContent('Product one');
});
