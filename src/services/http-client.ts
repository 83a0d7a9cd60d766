import { type AxiosResponse, create, isAxiosError, isCancel } from 'axios';

import type { TokenStorage } from '@/platform/token-storage';
import { useConnectionStore } from '@/stores/connection';
import { useSettingsStore } from '@/stores/settings';

import { refreshTokens, type Tokens } from './generated';
import { client } from './generated/client.gen';

const TIMEOUT_MS = 15_000;
/** The Date header has a resolution of one second, so a smaller offset is noise. */
const MIN_CLOCK_OFFSET_MS = 5_000;
const ACCESS_TOKEN_KEY = 'taktline.access-token';
const REFRESH_TOKEN_KEY = 'taktline.refresh-token';

interface Connection {
  tokenStorage: TokenStorage;
  onSignInExpired: () => void;
}

let connection: Connection | undefined;
let tokens: Tokens | undefined;
let pendingRefresh: Promise<void> | undefined;

/** Loads the stored tokens and points the generated client at the configured server. */
export async function initializeHttpClient(options: Connection): Promise<void> {
  connection = options;
  const [accessToken, refreshToken] = await Promise.all([
    options.tokenStorage.getItem(ACCESS_TOKEN_KEY),
    options.tokenStorage.getItem(REFRESH_TOKEN_KEY),
  ]);
  tokens = accessToken && refreshToken ? { access_token: accessToken, refresh_token: refreshToken } : undefined;
  client.setConfig({
    axios: createAxios(),
    auth: () => tokens?.access_token,
    baseURL: useSettingsStore.getState().serverUrl,
  });
}

export function setServerUrl(serverUrl: string): void {
  useSettingsStore.setState({ serverUrl });
  client.setConfig({ baseURL: serverUrl });
}

export const getTokens = (): Tokens | undefined => tokens;

export async function saveTokens(newTokens: Tokens): Promise<void> {
  tokens = newTokens;
  await connection?.tokenStorage.setItem(REFRESH_TOKEN_KEY, newTokens.refresh_token);
  await connection?.tokenStorage.setItem(ACCESS_TOKEN_KEY, newTokens.access_token);
}

export async function clearTokens(): Promise<void> {
  tokens = undefined;
  await connection?.tokenStorage.removeItem(REFRESH_TOKEN_KEY);
  await connection?.tokenStorage.removeItem(ACCESS_TOKEN_KEY);
}

/** Replaces a refused access token, unless that has happened. Concurrent callers share one request. */
export function refreshAccessToken(refusedToken: string): Promise<void> {
  if (refusedToken !== tokens?.access_token) return Promise.resolve();
  pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = undefined));
  return pendingRefresh;
}

/** Only a 401 ends the sign-in; after any other failure the tokens are tried again. */
async function rotateTokens(): Promise<void> {
  const presented = tokens;
  try {
    const { data } = await refreshTokens({ body: { refresh_token: presented?.refresh_token ?? '' } });
    if (tokens === presented) await saveTokens(data);
  } catch (error) {
    if (tokens === presented && isAxiosError(error) && error.response?.status === 401) connection?.onSignInExpired();
    throw error;
  }
}

function createAxios() {
  const options = { timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } };
  const instance = create(options);
  // A request is repeated through an instance without the refresh interceptor, so it is repeated only once.
  const repeatInstance = create(options);
  for (const observed of [instance, repeatInstance]) observed.interceptors.response.use(recordResponse, recordFailure);

  instance.interceptors.response.use(undefined, async (error: unknown) => {
    const request = isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
    if (!request?.headers.Authorization || !tokens) throw error;
    await refreshAccessToken(String(request.headers.Authorization).replace('Bearer ', ''));
    request.headers.Authorization = `Bearer ${getTokens()?.access_token}`;
    return repeatInstance.request(request);
  });
  return instance;
}

function recordResponse(response: AxiosResponse): AxiosResponse {
  const offsetMs = Date.parse(String(response.headers.date)) - Date.now();
  useConnectionStore.setState({
    isServerReachable: true,
    lastResponseAt: Date.now(),
    clockOffsetMs: Math.abs(offsetMs) > MIN_CLOCK_OFFSET_MS ? offsetMs : 0,
  });
  return response;
}

function recordFailure(error: unknown): never {
  if (isAxiosError(error) && error.response) recordResponse(error.response);
  else if (isAxiosError(error) && !isCancel(error)) useConnectionStore.setState({ isServerReachable: false });
  throw error;
}
