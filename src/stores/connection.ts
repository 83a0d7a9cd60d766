import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** False from a request without a response until the next response. */
  isServerReachable: boolean;
  isHubConnected: boolean;
  /** The server's clock minus the phone's, from the last response. */
  clockOffsetMs: number;
  /** 0 until the first response since the app started. */
  lastResponseAt: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
  isHubConnected: false,
  clockOffsetMs: 0,
  lastResponseAt: 0,
}));

export const selectIsOnline = (state: ConnectionState): boolean => state.hasNetwork && state.isServerReachable;

export const useIsOnline = (): boolean => useConnectionStore(selectIsOnline);

/** Returns the server's current time in milliseconds, also on a phone whose clock is wrong. */
export const getServerTime = (): number => Date.now() + useConnectionStore.getState().clockOffsetMs;
