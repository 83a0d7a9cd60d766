import type { ScanType } from '@/services/generated';
import { zScanType } from '@/services/generated/zod.gen';

/** What one of our own QR labels names. A lot has its item's id, and an operation its work order's. */
export interface LabelTarget {
  type: ScanType;
  id: string;
  lot?: string;
  seq?: number;
}

const LABEL_PATTERN = /^taktline:(\w+):([\da-f-]{36})(?::(.+))?$/i;

/** Returns the content of a record's QR label, as the server prints it. */
export function formatLabelCode({ type, id, lot, seq }: LabelTarget): string {
  const qualifier = lot ?? seq;
  return `taktline:${type}:${id}${qualifier === undefined ? '' : `:${encodeURIComponent(qualifier)}`}`;
}

export function parseLabelCode(code: string): LabelTarget | undefined {
  const [, typeName = '', id = '', qualifier = ''] = LABEL_PATTERN.exec(code) ?? [];
  const type = zScanType.safeParse(typeName.toLowerCase()).data;
  if (!type) return undefined;
  const target = { type, id: id.toLowerCase() };
  if (type === 'operation') return { ...target, seq: Number(qualifier) };
  if (type !== 'lot') return target;
  try {
    return { ...target, lot: decodeURIComponent(qualifier) };
  } catch {
    return undefined;
  }
}
