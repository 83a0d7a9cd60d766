import { findTimezones } from './timezones';

test('findTimezones matches a city that is typed with a space', () => {
  expect(findTimezones('new york')).toEqual(['America/New_York']);
});

test('findTimezones offers an unlisted IANA name in its canonical case', () => {
  expect(findTimezones('atlantic/reykjavik')).toEqual(['Atlantic/Reykjavik']);
});

test('findTimezones returns nothing for an unknown name', () => {
  expect(findTimezones('Mars/Olympus')).toEqual([]);
});
