import type { Query } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import get from 'lodash/get';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useSite } from '@/hooks/use-session';
import type { HubMessage, RecordType } from '@/services/generated';
import { connectToHub, subscribeToHub } from '@/services/hub';
import { queryClient } from '@/services/query-cache';
import { useConnectionStore } from '@/stores/connection';
import { useSettingsStore } from '@/stores/settings';

const POLL_INTERVAL_MS = 60_000;
/** One posting announces several records, and a busy plant never pauses. */
const REFETCH_DELAY_MS = 300;
const MAX_REFETCH_DELAY_MS = 2_000;

// Each pattern selects queries by their operation id.
const DASHBOARD = /Dashboard/;
const EVERYTHING = /./;
/** Stock, orders and their statuses derive from each other, so a change to one can show in any of them. */
const BUSINESS_RECORDS = /^(?!.*(Dashboard|Report|Document|Task|Workflow|User|Role|Colleague|Webhook|ApiKey|getMe$))/;
const PEOPLE = /User|Role|Colleague|Department|Task|Audit|getMe$/;

const AFFECTED_QUERIES: Partial<Record<RecordType, RegExp>> = {
  api_key: /ApiKey/,
  company: EVERYTHING,
  department: PEOPLE,
  document: /Document|Inspection/,
  role: EVERYTHING,
  site: EVERYTHING,
  task: /Task/,
  user: EVERYTHING,
  webhook: /Webhook/,
  workflow: /Workflow/,
};

function refetchQueries(patterns: RegExp[]): void {
  const isAffected = ({ queryKey }: Query) => {
    const operationId: unknown = get(queryKey, '0._id');
    return typeof operationId === 'string' && patterns.some((pattern) => pattern.test(operationId));
  };
  void queryClient.invalidateQueries({ predicate: isAffected });
}

function getAffectedQueries({ type, record_type: recordType }: HubMessage): RegExp {
  if (type === 'dashboard.changed') return DASHBOARD;
  return (recordType && AFFECTED_QUERIES[recordType]) ?? BUSINESS_RECORDS;
}

/** Refetches what the hub announces, and polls the dashboard while the hub cannot be reached. */
export function useLiveUpdates(): void {
  const siteId = useSite().id;
  const serverUrl = useSettingsStore((state) => state.serverUrl);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const isServerReachable = useConnectionStore((state) => state.isServerReachable);
  const isHubConnected = useConnectionStore((state) => state.isHubConnected);
  const isInForeground = useIsInForeground();
  const canConnect = hasNetwork && isServerReachable && isInForeground;

  useEffect(() => (canConnect ? connectToHub(serverUrl) : undefined), [canConnect, serverUrl]);

  useEffect(() => {
    const patterns = new Set<RegExp>();
    const scheduleRefetch = debounce(
      () => {
        refetchQueries([...patterns]);
        patterns.clear();
      },
      REFETCH_DELAY_MS,
      { maxWait: MAX_REFETCH_DELAY_MS },
    );
    let hasConnected = false;
    const unsubscribe = subscribeToHub((message) => {
      // Anything can have changed while the hub was disconnected.
      if (message.type === 'ready') patterns.add(hasConnected ? EVERYTHING : DASHBOARD);
      else if ((message.site_id ?? siteId) === siteId) patterns.add(getAffectedQueries(message));
      hasConnected = true;
      scheduleRefetch();
    });
    return () => {
      unsubscribe();
      scheduleRefetch.cancel();
    };
  }, [siteId]);

  useEffect(() => {
    if (isHubConnected || !isInForeground) return;
    const timer = setInterval(() => refetchQueries([DASHBOARD]), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHubConnected, isInForeground]);
}

function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => setIsInForeground(status !== 'background'));
    return () => subscription.remove();
  }, []);
  return isInForeground;
}
