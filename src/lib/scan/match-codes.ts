import type { ScanMatch } from '@/services/generated';

import type { LabelTarget } from './label-code';
import type { ParsedScan } from './parse-scan';

const OPERATION_PATTERN = /^(.+)\/(\d+)$/;

/** Finds the matches of `scan` among prefetched `codes`, by the rules of GET /scan-results. */
export function matchCodes(codes: ScanMatch[], scan: ParsedScan): ScanMatch[] {
  if (scan.label) return matchLabel(codes, scan.label);
  const text = scan.code.toLowerCase();
  const gtin = scan.gs1?.gtin;
  const matches = codes.filter(
    (candidate) =>
      hasText(candidate, text) || (gtin && candidate.type === 'item' && candidate.barcode?.padStart(14, '0') === gtin),
  );
  const [, number, seq] = OPERATION_PATTERN.exec(text) ?? [];
  if (matches.length > 0 || !number) return matches;
  return codes
    .filter((candidate) => candidate.type === 'work_order' && hasText(candidate, number))
    .map((workOrder) => ({ ...workOrder, type: 'operation', seq: Number(seq) }));
}

function hasText(candidate: ScanMatch, text: string): boolean {
  return (candidate.lot ?? candidate.code).toLowerCase() === text || candidate.barcode?.toLowerCase() === text;
}

/** A label names its lot or operation itself, so only the item or work order needs to be known. */
function matchLabel(codes: ScanMatch[], label: LabelTarget): ScanMatch[] {
  const parentType = { lot: 'item', operation: 'work_order' }[label.type as string] ?? label.type;
  return codes
    .filter((candidate) => candidate.id === label.id && candidate.type === parentType)
    .map((parent) => ({ ...parent, ...label }));
}
