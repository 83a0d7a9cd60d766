import Big from 'big.js';

import { computeMarkerPosition, evaluateReading, MAX_POSITION, MIN_POSITION } from './tolerance';

const LIMITS = { min: '9.8', max: '10.2' };

test.each(['9.8', '10.2'])('evaluateReading passes %s, which is on a limit', (reading) => {
  expect(evaluateReading(reading, LIMITS)).toEqual({ isPass: true });
});

test('evaluateReading gives the exact deviation of a reading above max', () => {
  expect(evaluateReading('10.4', LIMITS)).toEqual({ isPass: false, side: 'over', deviation: Big('0.2') });
});

test('evaluateReading applies a min of 0', () => {
  expect(evaluateReading('-0.1', { min: '0' })).toMatchObject({ isPass: false, side: 'under' });
});

test.each(['', '-', '1.'])('evaluateReading gives no verdict on the incomplete reading "%s"', (reading) => {
  expect(evaluateReading(reading, LIMITS)).toBeUndefined();
});

test.each([
  ['9.8', LIMITS, MIN_POSITION],
  ['10.2', LIMITS, MAX_POSITION],
  ['0.04', { max: '0.04' }, MAX_POSITION],
  ['5', { min: '5', max: '5' }, MIN_POSITION],
  ['9999', LIMITS, 96],
])('computeMarkerPosition places %s within %j at %d percent', (reading, limits, expected) => {
  expect(computeMarkerPosition(Big(reading), limits)).toBe(expected);
});
