import { buildBom, buildBomLine } from '@dev/testing/production-fixtures';

import { listTreeRows } from './bom-tree-rows';

const frontWheel = buildBomLine('Front wheel', { bom_id: 'wheel' });
const rearWheel = buildBomLine('Rear wheel', { bom_id: 'wheel' });
const hub = buildBomLine('Hub', { bom_id: 'hub' });
const bike = buildBom({
  lines: [frontWheel, rearWheel],
  subassemblies: [
    { bom_id: 'wheel', lines: [hub, buildBomLine('Rim')] },
    { bom_id: 'hub', lines: [buildBomLine('Axle')] },
  ],
});

test('a subassembly that is used twice opens only where it was expanded', () => {
  const rows = listTreeRows(bike, [`/${rearWheel.id}`]);

  expect(rows.map(({ line }) => line.item_name)).toEqual(['Front wheel', 'Rear wheel', 'Hub', 'Rim']);
});

test('a nested row knows which branches above it continue', () => {
  const rows = listTreeRows(bike, [`/${frontWheel.id}`, `/${frontWheel.id}/${hub.id}`]);

  expect(rows.find(({ line }) => line.item_name === 'Axle')?.branches).toEqual([true, false]);
});
