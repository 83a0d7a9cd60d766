import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SettingsState {
  /** Without a trailing slash; empty until the user or the build names a server. */
  serverUrl: string;
  themePreference: 'system' | 'light' | 'dark';
}

/** The phone's own settings, which outlast a sign-out. */
export const useSettingsStore = create<SettingsState>()(
  persist((): SettingsState => ({ serverUrl: '', themePreference: 'system' }), {
    name: 'taktline.settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
