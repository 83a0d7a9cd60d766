import compact from 'lodash/compact';
import throttle from 'lodash/throttle';
import union from 'lodash/union';
import { useEffect } from 'react';

import { useMe, useSite } from '@/hooks/use-session';
import type { HubMessage, ScanType } from '@/services/generated';
import { subscribeToHub } from '@/services/hub';
import { prefetchChanges, prefetchType } from '@/services/prefetch';
import { CODE_TYPES, getCachedStock, getCodesAgeMs } from '@/services/scan-codes';
import { useIsOnline } from '@/stores/connection';

/** The first screen's own requests go first. */
const START_DELAY_MS = 1_500;
const MIN_INTERVAL_MS = 20_000;
/** Covers what the hub did not announce, and a large site's stock. */
const FULL_REFRESH_INTERVAL_MS = 15 * 60 * 1000;
/** A site with at most this many stock rows refetches them after every change. */
const MAX_LIVE_STOCK_ROW_COUNT = 1_000;

const hasLiveStock = (siteId: string): boolean =>
  (getCachedStock(siteId)?.rows.length ?? Infinity) <= MAX_LIVE_STOCK_ROW_COUNT;

/** Returns the types that are small enough to refetch whenever changes may have been missed. */
const listLiveTypes = (siteId: string): ScanType[] =>
  compact(['location', 'work_order', 'purchase_order', 'sales_order', hasLiveStock(siteId) && 'lot']);

function getChangedType({ record_type: recordType, site_id: changedSiteId }: HubMessage, siteId: string) {
  if ((changedSiteId ?? siteId) !== siteId) return undefined;
  // A change to an item at a site is a change of its stock, not of its codes.
  if (recordType === 'item' && changedSiteId) return hasLiveStock(siteId) ? 'lot' : undefined;
  return CODE_TYPES.find((type) => type === recordType);
}

/** Keeps the site's open orders, locations and codes on the phone, for work without a network. */
export function usePrefetch(): void {
  const siteId = useSite().id;
  const { id: userId, permissions } = useMe();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    const scope = { siteId, userId, permissions, signal: controller.signal };
    const staleTypes = new Set<ScanType>();
    const changedIds = new Map<ScanType, string[]>();
    const fetchType = (type: ScanType) => prefetchType(type, scope).catch(() => staleTypes.add(type));
    const fetchStaleData = async () => {
      const types = [...staleTypes];
      const changes = [...changedIds].filter(([type]) => !staleTypes.has(type));
      staleTypes.clear();
      changedIds.clear();
      for (const type of types) await fetchType(type);
      for (const [type, ids] of changes) {
        // A deleted order fails with a 404.
        await prefetchChanges(type, ids, scope).catch(() => fetchType(type));
      }
    };
    const scheduleFetch = throttle(() => void fetchStaleData(), MIN_INTERVAL_MS);
    const markStale = (types: readonly ScanType[]) => {
      types.forEach((type) => staleTypes.add(type));
      scheduleFetch();
    };
    const markChanged = (type: ScanType, id: string | undefined) => {
      if (!id) return markStale([type]);
      changedIds.set(type, union(changedIds.get(type), [id]));
      scheduleFetch();
    };

    const startTimer = setTimeout(() => {
      // Ends the throttle's interval, so that this fetch starts at once.
      scheduleFetch.cancel();
      // A network that drops every few minutes must not download the whole catalogue each time.
      markStale([
        ...listLiveTypes(siteId),
        ...CODE_TYPES.filter((type) => getCodesAgeMs(siteId, type) > FULL_REFRESH_INTERVAL_MS),
      ]);
    }, START_DELAY_MS);
    const refreshTimer = setInterval(() => markStale(CODE_TYPES), FULL_REFRESH_INTERVAL_MS);
    let hasConnected = false;
    const unsubscribe = subscribeToHub((message) => {
      const changedType = getChangedType(message, siteId);
      if (changedType) markChanged(changedType, message.id);
      if (message.type === 'ready' && hasConnected) markStale(listLiveTypes(siteId));
      hasConnected = true;
    });
    return () => {
      controller.abort();
      clearTimeout(startTimer);
      clearInterval(refreshTimer);
      scheduleFetch.cancel();
      unsubscribe();
    };
  }, [isOnline, siteId, userId, permissions]);
}
