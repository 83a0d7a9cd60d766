import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, render } from '@testing-library/react-native';

import { App } from '@/app';
import type { RouteName, Routes } from '@/navigation/routes';
import { getTabName, isTabRoot } from '@/navigation/tabs';
import type { PlatformServices } from '@/platform/services';
import { queryClient } from '@/services/query-cache';
import { restoreSession, startSession } from '@/services/session';
import { useConnectionStore } from '@/stores/connection';
import { useOverlayStore } from '@/stores/overlays';
import { useSessionStore } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';

import { startMemoryServer } from '../memory-server';
import { standInServices } from '../stand-ins';

type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;

/** Gives each test of the file a fresh phone and its own in-memory server. */
export function setUpApp() {
  let server: MemoryServer;

  beforeEach(async () => {
    server = await startMemoryServer();
    useSettingsStore.setState(useSettingsStore.getInitialState());
    useSessionStore.setState({ isSignedIn: false });
    useConnectionStore.setState(useConnectionStore.getInitialState());
    useOverlayStore.setState(useOverlayStore.getInitialState());
    await AsyncStorage.clear();
  });

  afterEach(async () => {
    cleanup();
    queryClient.clear();
    await server.close();
  });

  const signIn = async () => {
    await restoreSession(standInServices.tokenStorage, server.url);
    await startSession(Promise.resolve({ data: server.account.issueTokens() }));
  };

  /** Starts the app on whatever the phone has stored. */
  const start = (props: Partial<Parameters<typeof App>[0]> = {}) =>
    render(<App platform={standInServices} defaultServerUrl={server.url} {...props} />);

  return {
    get server() {
      return server;
    },
    signIn,
    start,
    /** Starts the app on a route, signing in first if needed. Calling it again after unmounting is a restart. */
    async open<Name extends RouteName>(name: Name, params?: Routes[Name], services?: Partial<PlatformServices>) {
      if (!useSessionStore.getState().isSignedIn) await signIn();
      const routes = isTabRoot(name)
        ? [{ name: 'Tabs', state: { routes: [{ name: getTabName(name) }] } }]
        : [{ name: 'Tabs' }, { name, params }];
      return start({ initialState: { routes }, platform: { ...standInServices, ...services } });
    },
  };
}
