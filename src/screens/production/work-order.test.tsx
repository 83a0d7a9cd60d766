import { buildComponent, buildWorkOrder } from '@dev/testing/production-fixtures';
import { pressButton } from '@dev/testing/press-button';
import { setUpApp } from '@dev/testing/render-app';
import { typeCode } from '@dev/testing/scanning';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { WorkOrder } from '@/services/generated';

const app = setUpApp();

/** Opens an order whose `command` succeeds, and returns a function that lists the requests of that command. */
async function openOrder(order: WorkOrder, command: 'release' | 'cancel' | 'close') {
  const route = `POST /work-orders/{id}/${command}` as const;
  app.server.setFixture('GET /work-orders/{id}', order);
  app.server.setFixture(route, order);
  await app.open('WorkOrder', { id: order.id });
  return () => app.server.listRequests(route);
}

test('releasing an order that shows no shortage does not allow one', async () => {
  const components = [buildComponent({ issued_qty: '0', available_qty: '10' })];
  const order = buildWorkOrder({ status: 'planned', released_at: undefined, components, allowed_actions: ['release'] });
  const listRequests = await openOrder(order, 'release');

  await pressButton('Release');
  await pressButton('Release order');

  await screen.findByText('WO-2027-0001 is released.');
  expect(listRequests()).toMatchObject([{ body: { allow_shortage: false } }]);
});

test('Cancel is sent only after its confirmation', async () => {
  const listRequests = await openOrder(buildWorkOrder({ allowed_actions: ['cancel'] }), 'cancel');
  await pressButton('More actions');
  fireEvent.press(await screen.findByText('Cancel order'));
  await screen.findByText(/^Unused material goes back/);
  expect(listRequests()).toEqual([]);

  await pressButton('Cancel order');

  await waitFor(() => expect(listRequests()).toHaveLength(1));
});

test('Close is the next step of a completed order', async () => {
  const listRequests = await openOrder(buildWorkOrder({ status: 'completed', allowed_actions: ['close'] }), 'close');

  await pressButton('Close order');
  await screen.findByText('Close WO-2027-0001?');
  await pressButton('Close order');

  await waitFor(() => expect(listRequests()).toHaveLength(1));
});

describe('Issue material', () => {
  const component = buildComponent({ issued_qty: '4', available_qty: '20' });

  async function scanLot(itemId: string) {
    const order = buildWorkOrder({ components: [component] });
    app.server.setFixture('GET /work-orders/{id}', order);
    app.server.setFixture('GET /scan-results', {
      matches: [{ type: 'lot', id: itemId, lot: 'L7', code: 'RIM', name: 'Rim' }],
    });
    await app.open('WorkOrderMaterials', { id: order.id, direction: 'issue' });
    await pressButton('Scan a lot');
    await typeCode('L7');
  }

  test('a scanned lot is issued instead of the oldest', async () => {
    await scanLot(component.item_id);
    await screen.findByDisplayValue('L7');

    await pressButton('Issue material');

    const expected = { body: { lines: [{ item_id: component.item_id, lot: 'L7', qty: '6' }] } };
    await waitFor(() => expect(app.server.listRequests('POST /work-orders/{id}/issue')).toMatchObject([expected]));
  });

  test('a scanned lot of another item is refused', async () => {
    await scanLot(buildComponent().item_id);

    expect(await screen.findByText('That isn’t a material of this work order.')).toBeOnTheScreen();
  });
});
