import type { Posting } from '@/stores/queue';

/** The order or the operation no longer takes this kind of posting. */
const FINAL_CODES = ['invalid_status', 'operation_done'];
/** The refused line has to go, so an edit helps only a posting that has other lines. */
const LINE_REMOVAL_CODES = ['purchase_line_closed', 'superseded_by_count'];

/** Returns whether editing a refused posting in its form can make the server accept it. */
export function isFixable({ payload, refusal }: Posting): boolean {
  if (!refusal || refusal.status === 403 || refusal.status >= 500 || FINAL_CODES.includes(refusal.code)) return false;
  // A start has no fields.
  if ('event' in payload && payload.event === 'start') return false;
  // Without a field, the missing record is the order itself.
  if (refusal.status === 404) return Boolean(refusal.errors?.length);
  return !LINE_REMOVAL_CODES.includes(refusal.code) || ('lines' in payload && payload.lines.length > 1);
}
