import type { ScanMatch, ScanType } from '@/services/generated';

import { formatLabelCode } from './label-code';
import { matchCodes } from './match-codes';
import { parseScan } from './parse-scan';
import { selectRecords } from './scanned-record';

const SITE_ID = 'site-1';
const createId = (digit: number) => `00000000-0000-4000-8000-00000000000${digit}`;

const rim: ScanMatch = {
  type: 'item',
  id: createId(1),
  code: 'RM-R800',
  name: 'Rim',
  barcode: '9524000123459',
  unit: 'ea',
};
const resin: ScanMatch = {
  type: 'item',
  id: createId(2),
  code: 'RESIN',
  name: 'Resin',
  barcode: '99524000123452',
  unit: 'kg',
};
const workOrder: ScanMatch = {
  type: 'work_order',
  id: createId(3),
  code: 'WO-2027-0034',
  name: 'Rim',
  site_id: SITE_ID,
};
const outputLot: ScanMatch = { type: 'lot', id: rim.id, code: rim.code, name: rim.name, lot: workOrder.code };
const bin: ScanMatch = { type: 'location', id: createId(4), code: 'A-01', name: '', site_id: SITE_ID };
const otherSiteBin: ScanMatch = { ...bin, id: createId(5), site_id: 'site-2' };

function resolveOffline(input: string, types?: ScanType[]) {
  const scan = parseScan(input);
  const codes = [rim, resin, workOrder, outputLot, bin, otherSiteBin];
  return selectRecords(matchCodes(codes, scan), scan, { siteId: SITE_ID, types });
}

describe('resolving a scan from prefetched codes', () => {
  it('ignores case, surrounding spaces and the symbology identifier', () => {
    expect(resolveOffline('  ]C0rm-r800 ')).toEqual([rim]);
  });

  it('fills item, lot and quantity from one GS1-128 label', () => {
    expect(resolveOffline(']C1010952400012345910L-7\u001d3048')).toEqual([{ ...rim, lot: 'L-7', qty: '48' }]);
  });

  it('takes the net weight as the quantity of an item counted in kg', () => {
    expect(resolveOffline(']C1019952400012345231030125003012')).toEqual([{ ...resin, qty: '12.5' }]);
  });

  it('reads an operation from a typed work order number and sequence', () => {
    expect(resolveOffline('wo-2027-0034/20')).toEqual([{ ...workOrder, type: 'operation', seq: 20 }]);
  });

  it('reads an operation from its label', () => {
    const code = formatLabelCode({ type: 'operation', id: workOrder.id, seq: 30 });

    expect(resolveOffline(code)).toEqual([{ ...workOrder, type: 'operation', seq: 30 }]);
  });

  it('reads a lot that was not prefetched from its label', () => {
    const code = formatLabelCode({ type: 'lot', id: rim.id, lot: 'A:B/ü 7' });

    expect(resolveOffline(code)).toEqual([{ ...rim, type: 'lot', lot: 'A:B/ü 7' }]);
  });

  it('prefers a work order to the lot named after it', () => {
    expect(resolveOffline(workOrder.code)).toEqual([workOrder]);
  });

  it('gives the lot named after a work order to a field that takes only lots', () => {
    expect(resolveOffline(workOrder.code, ['lot'])).toEqual([outputLot]);
  });

  it('prefers the location at the current site', () => {
    expect(resolveOffline('a-01')).toEqual([bin]);
  });

  it('marks a label with a wrong check digit as malformed', () => {
    expect(parseScan(']C1010952400012345010A1').isMalformedGs1).toBe(true);
  });
});
