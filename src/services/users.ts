import { useQuery } from '@tanstack/react-query';

import {
  createRole,
  createUser,
  type ListColleaguesData,
  type ListUsersData,
  type RoleInput,
  updateRole,
  updateUser,
  type UserInput,
} from './generated';
import {
  getRoleOptions,
  getUserOptions,
  listColleaguesInfiniteOptions,
  listRolesInfiniteOptions,
  listUsersInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import type { CommandOptions } from './use-command';

export const useUsers = (query: ListUsersData['query']) => usePagedQuery(listUsersInfiniteOptions({ query }));

export const useUser = (id: string) => useQuery(getUserOptions({ path: { id } }));

export const useColleagues = (query: ListColleaguesData['query']) =>
  usePagedQuery(listColleaguesInfiniteOptions({ query }));

export const useRoles = (q?: string) => usePagedQuery(listRolesInfiniteOptions({ query: { q } }));

export const useRole = (id: string) => useQuery(getRoleOptions({ path: { id } }));

export function saveUser(id: string | undefined, body: UserInput, options: CommandOptions) {
  return id ? updateUser({ path: { id }, body }) : createUser({ body, ...options });
}

export function saveRole(id: string | undefined, body: RoleInput, options: CommandOptions) {
  return id ? updateRole({ path: { id }, body }) : createRole({ body, ...options });
}
