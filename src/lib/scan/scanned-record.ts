import type { Gs1Label } from '@/lib/gs1';
import type { ScanMatch, ScanType } from '@/services/generated';

import type { ParsedScan } from './parse-scan';

/** A match, with the lot and quantity that its GS1 label gave. */
export interface ScannedRecord extends ScanMatch {
  qty?: string;
}

const WEIGHT_UNIT = 'kg';

/** Adds what the label says to each match, and keeps the matches that the user most likely means. */
export function selectRecords(
  matches: ScanMatch[],
  scan: ParsedScan,
  { siteId, types }: { siteId: string; types?: readonly ScanType[] },
): ScannedRecord[] {
  const records = matches
    .filter((match) => !types || types.includes(match.type))
    .map((match) => (match.type === 'item' && scan.gs1 ? addLabelData(match, scan.gs1) : match));
  return records.filter((record) => !records.some((other) => takesPrecedence(other, record, siteId)));
}

function addLabelData(item: ScanMatch, label: Gs1Label): ScannedRecord {
  const qty = item.unit?.toLowerCase() === WEIGHT_UNIT ? label.netWeightKg : label.count;
  return { ...item, lot: label.lot, qty };
}

function takesPrecedence(preferred: ScanMatch, other: ScanMatch, siteId: string): boolean {
  // Output without a lot code is named after its work order, and sites reuse location codes.
  const isOutputLot = preferred.type === 'work_order' && other.type === 'lot';
  const isAtOtherSite = preferred.type === other.type && preferred.site_id === siteId && other.site_id !== siteId;
  return isOutputLot || isAtOtherSite;
}
