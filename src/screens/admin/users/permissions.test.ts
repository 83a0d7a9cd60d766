import { zPermission } from '@/services/generated/zod.gen';

import { PERMISSION_GROUPS, togglePermission } from './permissions';

test('PERMISSION_GROUPS lists each permission once', () => {
  expect(Object.values(PERMISSION_GROUPS).flat().sort()).toEqual([...zPermission.options].sort());
});

test('togglePermission adds the prerequisites of a new permission', () => {
  expect(togglePermission([], 'wo.complete')).toEqual(['wo.read', 'wo.complete']);
});

test('togglePermission removes the permissions that need a removed one', () => {
  expect(togglePermission(['item.read', 'wo.read', 'wo.complete'], 'wo.read')).toEqual(['item.read']);
});
