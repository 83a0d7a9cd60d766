import { buildBom, buildBomLine } from '@dev/testing/production-fixtures';
import { pressButton } from '@dev/testing/press-button';
import { setUpApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Bom } from '@/services/generated';

const app = setUpApp();

async function openBom(route: 'Bom' | 'BomEditor', bom: Bom) {
  app.server.setFixture('GET /boms/{id}', bom);
  await app.open(route, { id: bom.id });
}

test('a made component opens to its own components', async () => {
  const hub = buildBomLine('Hub', { bom_id: buildBom().id });
  await openBom(
    'Bom',
    buildBom({ lines: [hub], subassemblies: [{ bom_id: hub.bom_id ?? '', lines: [buildBomLine('Axle')] }] }),
  );

  await pressButton('Show the components of Hub');

  expect(screen.getByText('Axle')).toBeOnTheScreen();
});

test('a BOM without cost fields shows no amount', async () => {
  await openBom('Bom', buildBom());

  await screen.findByText('Rim');

  expect(screen.queryByText(/\$|Rolled-up cost/)).toBeNull();
});

test('Undo brings a removed component back with its typed quantity', async () => {
  await openBom('BomEditor', buildBom());
  fireEvent.changeText(await screen.findByLabelText('Quantity of Rim'), '3');
  await pressButton('Remove Rim');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Quantity of Rim')).toHaveDisplayValue('3');
});

test('a draft with neither components nor operations is not sent', async () => {
  await openBom('BomEditor', buildBom());
  await pressButton('Remove Rim');

  await pressButton('Save draft');

  expect(await screen.findByText('Add at least one component or operation.')).toBeOnTheScreen();
  expect(app.server.listRequests('POST /boms')).toEqual([]);
});
