import type { Problem } from '@/services/generated';
import type { Posting } from '@/stores/queue';

import { isFixable } from './fixable-refusals';

const COUNT_LINE = { item_id: 'bolt', counted_qty: '1' };
const CONTENTS = {
  start: { type: 'operation_log', payload: { wo_id: 'order', seq: 10, event: 'start' } },
  pause: { type: 'operation_log', payload: { wo_id: 'order', seq: 10, event: 'pause' } },
  'count of one lot': { type: 'stock_count', payload: { location_id: 'shelf', lines: [COUNT_LINE] } },
  'count of two lots': {
    type: 'stock_count',
    payload: { location_id: 'shelf', lines: [COUNT_LINE, { ...COUNT_LINE, lot: 'L2' }] },
  },
} satisfies Record<string, Pick<Posting, 'type' | 'payload'>>;

const buildRefused = (name: keyof typeof CONTENTS, refusal: Omit<Problem, 'title' | 'detail'>): Posting => ({
  ...CONTENTS[name],
  id: 'posting',
  occurredAt: '2027-03-10T08:00:00Z',
  title: name,
  detail: '',
  recordIds: [],
  refusal: { ...refusal, title: '', detail: '' },
});

test.each([
  ['pause', 409, 'insufficient_stock', true],
  ['pause', 422, 'invalid_input', true],
  ['count of two lots', 409, 'superseded_by_count', true],
  ['count of one lot', 409, 'superseded_by_count', false],
  ['pause', 409, 'invalid_status', false],
  ['pause', 409, 'operation_done', false],
  ['pause', 403, 'forbidden', false],
  ['pause', 404, 'not_found', false],
  ['pause', 500, 'internal', false],
  ['start', 422, 'invalid_input', false],
] as const)('isFixable of a %s refused with %i %s is %s', (name, status, code, expected) => {
  expect(isFixable(buildRefused(name, { status, code }))).toBe(expected);
});

test('a posting whose field names a missing record is fixable', () => {
  const errors = [{ field: 'location_id', code: 'not_found', detail: '' }];

  expect(isFixable(buildRefused('pause', { status: 404, code: 'not_found', errors }))).toBe(true);
});
