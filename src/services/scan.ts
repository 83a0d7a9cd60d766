import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import noop from 'lodash/noop';

import { matchCodes } from '@/lib/scan/match-codes';
import { type ParsedScan, parseScan } from '@/lib/scan/parse-scan';
import { getServerTime, selectIsOnline, useConnectionStore } from '@/stores/connection';
import { showToast } from '@/stores/overlays';
import { updateQueue, useQueueStore } from '@/stores/queue';

import { resolveScan, type ScanMatch } from './generated';
import { getProblem } from './problem';
import { listCachedCodes } from './scan-codes';

/** With a cached answer at hand, a weak network is not worth a long wait. */
const CACHED_SCAN_TIMEOUT_MS = 3_000;
const MAX_CODE_LENGTH = 2_000;

const isOnline = () => selectIsOnline(useConnectionStore.getState());

async function fetchMatches({ code, gs1 }: ParsedScan, options?: { timeout: number }): Promise<ScanMatch[]> {
  try {
    return (await resolveScan({ query: { code: code.slice(0, MAX_CODE_LENGTH), gtin: gs1?.gtin }, ...options })).data
      .matches;
  } catch (error) {
    // A code that the server cannot accept is no record's code.
    if (getProblem(error)?.status === 422) return [];
    throw error;
  }
}

/** Returns the matches of a scan, or undefined if only the server could know them and it does not answer. */
export async function findMatches(scan: ParsedScan, siteId: string): Promise<ScanMatch[] | undefined> {
  const cachedMatches = matchCodes(listCachedCodes(siteId), scan);
  const fallback = cachedMatches.length > 0 ? cachedMatches : undefined;
  // A label holds an id, so the server could add nothing to a cached match.
  if (!isOnline() || (scan.label && fallback)) return fallback;
  return fetchMatches(scan, fallback && { timeout: CACHED_SCAN_TIMEOUT_MS }).catch(() => fallback);
}

export function enqueueScan(input: string): Promise<void> {
  const queuedScan = { id: randomUUID(), occurredAt: new Date(getServerTime()).toISOString(), input };
  return updateQueue(({ scans }) => ({ scans: [...scans.filter((each) => each.input !== input), queuedScan] }));
}

/** Asks the server about each queued scan. One that fails stays for the next call. */
export async function resolveQueuedScans(): Promise<void> {
  const unresolvedScans = useQueueStore.getState().scans.filter(({ matches }) => !matches);
  for (const { id, input } of unresolvedScans) {
    const matches = isOnline() ? await fetchMatches(parseScan(input)).catch(() => undefined) : undefined;
    if (!matches) return;
    await updateQueue(({ scans }) => ({
      scans: scans.map((each) => (each.id === id ? { ...each, matches } : each)),
    })).catch(noop);
  }
  if (unresolvedScans.length > 0)
    showToast({ message: t('scan.queue.scansResolved', { count: unresolvedScans.length }) });
}
