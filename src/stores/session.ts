import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Me, MeSite } from '@/services/generated';

interface SessionState {
  isSignedIn: boolean;
  /** Stored, so that the app starts without a network. It outlasts a sign-out while the screens unmount. */
  me: Me | null;
  siteId: string | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ isSignedIn: false, me: null, siteId: null }), {
    name: 'taktline.session',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Returns the chosen site, or the only one. */
export function selectSite({ me, siteId }: SessionState): MeSite | undefined {
  return me?.sites.length === 1 ? me.sites[0] : me?.sites.find((site) => site.id === siteId);
}
