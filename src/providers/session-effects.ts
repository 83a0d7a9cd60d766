import { useLiveUpdates } from './use-live-updates';
import { useQueueSync } from './use-queue-sync';

/** Runs the background work of a signed-in user who has a site. */
export function SessionEffects(): null {
  useQueueSync();
  useLiveUpdates();
  return null;
}
