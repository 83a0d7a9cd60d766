import throttle from 'lodash/throttle';
import { useEffect } from 'react';

import { useMe, useSite } from '@/hooks/use-session';
import type { HubMessage, ScanType } from '@/services/generated';
import { subscribeToHub } from '@/services/hub';
import { prefetchType } from '@/services/prefetch';
import { CODE_TYPES, getCodesAgeMs } from '@/services/scan-codes';
import { useIsOnline } from '@/stores/connection';

/** The first screen's own requests go first. */
const START_DELAY_MS = 1_500;
const MIN_INTERVAL_MS = 20_000;
/** Covers what the hub did not announce, and the lots, which change with every posting. */
const FULL_REFRESH_INTERVAL_MS = 15 * 60 * 1000;
const ORDER_TYPES = ['work_order', 'purchase_order', 'sales_order'] as const;

function getChangedType({ record_type: recordType, site_id: changedSiteId }: HubMessage, siteId: string) {
  // A change to an item at a site is a change of its stock, not of its codes.
  const isRelevant = recordType === 'item' ? !changedSiteId : (changedSiteId ?? siteId) === siteId;
  return isRelevant ? CODE_TYPES.find((type) => type === recordType) : undefined;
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
    const fetchStaleTypes = async () => {
      const types = [...staleTypes];
      staleTypes.clear();
      for (const type of types) {
        await prefetchType(type, scope).catch(() => staleTypes.add(type));
      }
    };
    const scheduleFetch = throttle(() => void fetchStaleTypes(), MIN_INTERVAL_MS);
    const markStale = (types: readonly ScanType[]) => {
      types.forEach((type) => staleTypes.add(type));
      scheduleFetch();
    };

    const startTimer = setTimeout(() => {
      // A network that drops every few minutes must not download the whole catalogue each time.
      markStale([
        ...ORDER_TYPES,
        ...CODE_TYPES.filter((type) => getCodesAgeMs(siteId, type) > FULL_REFRESH_INTERVAL_MS),
      ]);
      scheduleFetch.flush();
    }, START_DELAY_MS);
    const refreshTimer = setInterval(() => markStale(CODE_TYPES), FULL_REFRESH_INTERVAL_MS);
    let hasConnected = false;
    const unsubscribe = subscribeToHub((message) => {
      const changedType = getChangedType(message, siteId);
      if (changedType) markStale([changedType]);
      if (message.type === 'ready' && hasConnected) markStale(ORDER_TYPES);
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
