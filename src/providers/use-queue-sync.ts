import noop from 'lodash/noop';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useMe } from '@/hooks/use-session';
import { sendQueue, startSender } from '@/services/queue-sender';
import { showErrorToast } from '@/services/use-command';
import { selectIsOnline, useConnectionStore } from '@/stores/connection';
import { closeQueue, openQueue, updateQueue, useQueueStore } from '@/stores/queue';
import { useSettingsStore } from '@/stores/settings';

/** Each response gives a slightly different offset, which is not worth a write. */
const CLOCK_OFFSET_TOLERANCE_MS = 2_000;

/** Opens the user's queue, and sends it whenever the server can be reached. */
export function useQueueSync(): void {
  const userId = useMe().id;
  const serverUrl = useSettingsStore((state) => state.serverUrl);

  useEffect(() => {
    const stopSender = startSender();
    const foreground = AppState.addEventListener('change', (status) => status === 'active' && sendQueue());
    const stopWatching = useConnectionStore.subscribe((connection, previous) => {
      if (selectIsOnline(connection) !== selectIsOnline(previous)) handleConnectionChange(selectIsOnline(connection));
      storeClockOffset();
    });
    openQueue(serverUrl, userId).then(() => {
      if (useConnectionStore.getState().lastResponseAt > 0) storeClockOffset();
      else useConnectionStore.setState({ clockOffsetMs: useQueueStore.getState().clockOffsetMs });
      sendQueue();
    }, showErrorToast);

    return () => {
      stopSender();
      foreground.remove();
      stopWatching();
      void closeQueue();
    };
  }, [serverUrl, userId]);
}

function handleConnectionChange(isOnline: boolean): void {
  const { lastResponseAt } = useConnectionStore.getState();
  if (isOnline) sendQueue();
  else if (lastResponseAt > 0) updateQueue(() => ({ lastSyncedAt: lastResponseAt })).catch(noop);
}

function storeClockOffset(): void {
  const { clockOffsetMs, lastResponseAt } = useConnectionStore.getState();
  const isChanged = Math.abs(clockOffsetMs - useQueueStore.getState().clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS;
  if (lastResponseAt > 0 && isChanged) updateQueue(() => ({ clockOffsetMs })).catch(noop);
}
