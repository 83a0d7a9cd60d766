import type { Permission } from '@/services/generated';

import { listWorkAreas } from './work-areas';

test('listWorkAreas puts the area in which a role works before those that it only reads', () => {
  const permissions: Permission[] = ['so.read', 'stock.read', 'stock.write'];
  const actual = listWorkAreas((permission) => permissions.includes(permission));
  expect(actual.map(({ name }) => name)).toEqual(['store', 'sell']);
});
