import { useEffect } from 'react';

import { usePlatform } from '@/platform/services';
import { useSessionStore } from '@/stores/session';

import { useLiveUpdates } from './use-live-updates';
import { usePrefetch } from './use-prefetch';
import { usePushNotices } from './use-push-notices';
import { useQueueSync } from './use-queue-sync';

/** Runs the background work of a signed-in user who has a site. */
export function SessionEffects(): null {
  const { files } = usePlatform();
  useQueueSync();
  useLiveUpdates();
  usePrefetch();
  usePushNotices();

  useEffect(
    () => () => {
      if (!useSessionStore.getState().isSignedIn) files.clearDownloads();
    },
    [files],
  );
  return null;
}
