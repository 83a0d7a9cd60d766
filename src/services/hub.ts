import attempt from 'lodash/attempt';
import noop from 'lodash/noop';

import { getBackoffMs } from '@/lib/backoff';
import { useConnectionStore } from '@/stores/connection';

import type { HubGreeting, HubMessage } from './generated';
import { zHubMessage } from './generated/zod.gen';
import { getTokens, refreshAccessToken } from './http-client';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

type HubListener = (message: HubMessage) => void;

const listeners = new Set<HubListener>();

/** Calls `listener` with each message, until the returned function is called. `ready` starts each connection. */
export function subscribeToHub(listener: HubListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Keeps a connection to /hub open, reconnecting with backoff, until the returned function is called. */
export function connectToHub(serverUrl: string): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const handleMessage = (text: string) => {
    // A newer server may send a message that this version does not know.
    const message = zHubMessage.safeParse(attempt((): unknown => JSON.parse(text))).data;
    if (message?.type === 'ready') {
      failureCount = 0;
      useConnectionStore.setState({ isHubConnected: true });
    }
    if (message) listeners.forEach((listener) => listener(message));
  };

  const openSocket = () => {
    const accessToken = getTokens()?.access_token ?? '';
    socket = new WebSocket(`${serverUrl.replace(/^http/i, 'ws')}/hub`);
    socket.onopen = () => socket.send(JSON.stringify({ access_token: accessToken } satisfies HubGreeting));
    socket.onmessage = ({ data }) => handleMessage(String(data));
    socket.onerror = noop; // A close event follows.
    socket.onclose = ({ code }) => {
      useConnectionStore.setState({ isHubConnected: false });
      if (code === UNAUTHENTICATED_CLOSE_CODE) refreshAccessToken(accessToken).catch(noop);
      failureCount += 1;
      retryTimer = setTimeout(openSocket, getBackoffMs(failureCount));
    };
  };

  openSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    useConnectionStore.setState({ isHubConnected: false });
  };
}
