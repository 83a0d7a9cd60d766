import '@/locales/i18n';

import { formatMinutes, formatStopwatch } from './durations';

test.each([
  ['7.2', '7.2 min'],
  ['288', '4 h 48 min'],
  ['119.7', '2 h'],
])('formatMinutes(%s) is %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

test.each([
  [0, '0:00:00'],
  [10_458, '2:54:18'],
  [90_000, '25:00:00'],
])('formatStopwatch(%d) is %s', (seconds, expected) => {
  expect(formatStopwatch(seconds)).toBe(expected);
});
