import { computeAxisRange } from './chart-scale';

test.each([
  { values: [], expected: { min: 0, max: 10 } },
  { values: [0, 0], expected: { min: 0, max: 10 } },
  { values: [74], expected: { min: 0, max: 80 } },
  { values: [-18, 90], expected: { min: -20, max: 100 } },
])('computeAxisRange of $values is $expected', ({ values, expected }) => {
  expect(computeAxisRange(values)).toEqual(expected);
});
