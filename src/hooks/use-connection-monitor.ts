import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getHealth } from '@/services/generated';
import { useConnectionStore, useIsOnline } from '@/stores/connection';

const PROBE_INTERVAL_MS = 5_000;

/** Tracks whether the server can be reached, and refetches on reconnect and on return to the foreground. */
export function useConnectionMonitor(): void {
  const isOnline = useIsOnline();
  const needsProbe = useConnectionStore((state) => state.hasNetwork && !state.isServerReachable);

  useEffect(() => {
    // The default probe calls an outside host, which a factory's network may not reach.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => useConnectionStore.setState({ hasNetwork: isConnected !== false }));
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    if (!needsProbe) return;
    const probeServer = () => void getHealth().catch(noop);
    probeServer();
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [needsProbe]);
}
