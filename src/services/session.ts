import noop from 'lodash/noop';

import type { TokenStorage } from '@/platform/token-storage';
import { useSessionStore } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';

import { getMe, type Me, signOut as endSignIn, type Tokens } from './generated';
import { clearTokens, getTokens, initializeHttpClient, saveTokens } from './http-client';
import { closeQueryCache, openQueryCache } from './query-cache';
import { listenForSignInLinks } from './sign-in-links';

/** Restores the settings, the session and the cache from storage, without a request. */
export async function restoreSession(tokenStorage: TokenStorage, defaultServerUrl: string): Promise<void> {
  await Promise.all([useSettingsStore.persist.rehydrate(), useSessionStore.persist.rehydrate()]);
  useSettingsStore.setState(({ serverUrl }) => ({ serverUrl: serverUrl || defaultServerUrl }));
  await initializeHttpClient({ tokenStorage, onSignInExpired: () => void endSession() });

  const { isSignedIn, me } = useSessionStore.getState();
  if (isSignedIn && me && getTokens()) await openQueryCache(me.id);
  else await endSession();
  await listenForSignInLinks(signOut);
}

/** Signs in with the tokens that request returns. */
export async function startSession(request: Promise<{ data: Tokens }>): Promise<{ data: Me }> {
  await saveTokens((await request).data);
  const { data: me } = await getMe();
  await closeQueryCache();
  await openQueryCache(me.id);
  useSessionStore.setState({ isSignedIn: true, me, siteId: null });
  return { data: me };
}

/** Signs out on this phone, and on the server if it can be reached. */
export async function signOut(): Promise<void> {
  const tokens = getTokens();
  if (tokens) endSignIn({ body: { refresh_token: tokens.refresh_token } }).catch(noop);
  await endSession();
}

async function endSession(): Promise<void> {
  useSessionStore.setState({ isSignedIn: false });
  await clearTokens();
  await closeQueryCache();
}
