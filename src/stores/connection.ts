import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** False from a request without a response until the next response. */
  isServerReachable: boolean;
  isHubConnected: boolean;
  /** The server's clock minus the phone's, from the last response. */
  clockOffsetMs: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
  isHubConnected: false,
  clockOffsetMs: 0,
}));

export const selectIsOnline = (state: ConnectionState): boolean => state.hasNetwork && state.isServerReachable;

export const useIsOnline = (): boolean => useConnectionStore(selectIsOnline);
