import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';

import { App } from '@/app';
import type { RouteName, Routes } from '@/navigation/routes';
import { getTabName, isTabRoot } from '@/navigation/tabs';
import type { PlatformServices } from '@/platform/services';
import type { Problem } from '@/services/generated';
import { enqueuePosting, type PostingDraft } from '@/services/postings';
import { queryClient } from '@/services/query-cache';
import { restoreSession, startSession } from '@/services/session';
import { useConnectionStore } from '@/stores/connection';
import { useOverlayStore } from '@/stores/overlays';
import { changePosting, openQueue } from '@/stores/queue';
import { useSessionStore } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';
import { useUnsentPhotoStore } from '@/stores/unsent-photos';

import { startMemoryServer } from '../memory-server';
import { standInServices } from '../stand-ins';
import { FakeFiles } from './fake-files';

type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;

/** Gives each test of the file a fresh phone and its own in-memory server. */
export function setUpApp() {
  let server: MemoryServer;
  let files: FakeFiles;

  beforeEach(async () => {
    server = await startMemoryServer();
    files = new FakeFiles();
    useSettingsStore.setState(useSettingsStore.getInitialState());
    useSessionStore.setState({ isSignedIn: false });
    useConnectionStore.setState(useConnectionStore.getInitialState());
    useOverlayStore.setState(useOverlayStore.getInitialState());
    useUnsentPhotoStore.setState(useUnsentPhotoStore.getInitialState());
    await AsyncStorage.clear();
  });

  afterEach(async () => {
    queryClient.clear();
    await server.close();
  });

  const signIn = async () => {
    await restoreSession(standInServices.tokenStorage, server.url);
    await startSession(Promise.resolve({ data: server.account.issueTokens() }));
  };

  const getServices = (): PlatformServices => ({ ...standInServices, files, filePicker: files });

  /** Starts the app on whatever the phone has stored. */
  const start = (props: Partial<Parameters<typeof App>[0]> = {}) =>
    render(<App platform={getServices()} defaultServerUrl={server.url} {...props} />);

  return {
    get server() {
      return server;
    },
    get files() {
      return files;
    },
    signIn,
    start,
    /** Queues a posting before the app starts, and returns its id. With a refusal it awaits a fix. */
    async queuePosting(draft: PostingDraft, refusal?: Pick<Problem, 'code'> & Partial<Problem>) {
      if (!useSessionStore.getState().isSignedIn) await signIn();
      const id = randomUUID();
      await openQueue(server.url, server.account.me.id);
      await enqueuePosting(id, draft);
      if (refusal) await changePosting(id, { refusal: { status: 409, title: '', detail: '', ...refusal } });
      return id;
    },
    /** Switches the phone's network off or on. */
    setNetwork: (hasNetwork: boolean) => act(() => useConnectionStore.setState({ hasNetwork })),
    /** Starts the app on a route, signing in first if needed. Calling it again after unmounting is a restart. */
    async open<Name extends RouteName>(name: Name, params?: Routes[Name], services?: Partial<PlatformServices>) {
      if (!useSessionStore.getState().isSignedIn) await signIn();
      const routes = isTabRoot(name)
        ? [{ name: 'Tabs', state: { routes: [{ name: getTabName(name) }] } }]
        : [{ name: 'Tabs' }, { name, params }];
      return start({ initialState: { routes }, platform: { ...getServices(), ...services } });
    },
  };
}
