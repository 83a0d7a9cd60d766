import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { vibrateError, vibrateSuccess } from '@/lib/haptics';
import { type ParsedScan, parseScan } from '@/lib/scan/parse-scan';
import { type ScannedRecord, selectRecords } from '@/lib/scan/scanned-record';
import type { ScanType } from '@/services/generated';
import { enqueueScan, findMatches } from '@/services/scan';
import { showErrorToast } from '@/services/use-command';

import { useSite } from './use-session';

export interface ScanHandlers {
  /** The kinds of record that are accepted. The default is all. A GS1 label gives an item with its lot and qty. */
  types?: readonly ScanType[];
  /** Return a message to refuse the record, such as "Not on this order". */
  onScan: (record: ScannedRecord) => string | void;
  /** Accepts a code that matches no accepted record, such as a supplier's lot. */
  onUnmatched?: (scan: ParsedScan) => string | void;
}

/** A handler that is typed as void can still return a value, such as the promise of a form field's onChange. */
export const isRefusal = (result: string | void): result is string => typeof result === 'string';

export type ScanState =
  | { status: 'idle' | 'resolving' }
  | { status: 'accepted'; record?: ScannedRecord }
  | { status: 'choosing'; scan: ParsedScan; records: ScannedRecord[] }
  | { status: 'unknown' | 'queued' | 'refused'; scan: ParsedScan; message: string };

/** Resolves scanned or typed codes one after another, so that a fast scanner loses none. */
export function useScan(handlers: ScanHandlers) {
  const { t } = useTranslation();
  const site = useSite();
  const [state, setState] = useState<ScanState>({ status: 'idle' });
  const lastScan = useRef(Promise.resolve());
  const latestHandlers = useRef(handlers);
  useEffect(() => {
    latestHandlers.current = handlers;
  });

  const reject = (status: 'unknown' | 'queued' | 'refused', scan: ParsedScan, message: string) => {
    vibrateError();
    setState({ status, scan, message });
  };

  const accept = (scan: ParsedScan, record?: ScannedRecord) => {
    const { onScan, onUnmatched } = latestHandlers.current;
    const refusal = record ? onScan(record) : onUnmatched?.(scan);
    if (isRefusal(refusal)) return reject('refused', scan, refusal);
    vibrateSuccess();
    setState({ status: 'accepted', record });
  };

  const resolveInput = async (input: string) => {
    const scan = parseScan(input);
    setState({ status: 'resolving' });
    const matches = await findMatches(scan, site.id);
    const { types, onUnmatched } = latestHandlers.current;
    const records = selectRecords(matches ?? [], scan, { siteId: site.id, types });
    if (records.length > 1) return setState({ status: 'choosing', scan, records });
    if (records[0] || onUnmatched) return accept(scan, records[0]);
    if (!matches) {
      await enqueueScan(input);
      return reject('queued', scan, t('scan.queuedMessage'));
    }
    if (matches[0])
      return reject('refused', scan, t('scan.wrongType', { type: t(`scan.types.${matches[0].type}`).toLowerCase() }));
    reject('unknown', scan, t(scan.isMalformedGs1 ? 'scan.malformedMessage' : 'scan.unknownMessage'));
  };

  return {
    state,
    submit: (input: string) => {
      if (input.trim()) lastScan.current = lastScan.current.then(() => resolveInput(input)).catch(showErrorToast);
    },
    /** Accepts one of the records of the `choosing` state. */
    choose: (record: ScannedRecord) => state.status === 'choosing' && accept(state.scan, record),
    reset: () => setState({ status: 'idle' }),
  };
}
