import type { Me, MeSite, Permission } from '@/services/generated';
import { selectSite, useSessionStore } from '@/stores/session';

/** Returns the signed-in user. */
export function useMe(): Me {
  const me = useSessionStore((state) => state.me);
  if (!me) throw new Error('useMe was called before sign-in');
  return me;
}

/** Returns the site that filters every list. */
export function useSite(): MeSite {
  // A screen can render once more after the user has lost the site.
  const site = useSessionStore((state) => selectSite(state) ?? state.me?.sites[0]);
  return site ?? NO_SITE;
}

/** Returns whether the user's role has a permission. A record's own commands come from its allowed_actions. */
export function useCan(): (permission: Permission) => boolean {
  const { permissions } = useMe();
  return (permission) => permissions.includes(permission);
}

const NO_SITE: MeSite = { id: '', name: '', timezone: 'UTC', default_location_id: '' };
