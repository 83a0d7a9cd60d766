import { buildSchedule } from '@dev/testing/planning-fixtures';

import { moveEntry } from './day-rows';

function listNamesAfterMove(entryIndex: number, offset: number) {
  const load = buildSchedule('2027-01-11', ['A', 'B', 'C']).days[0]?.loads[0];
  const entry = load?.entries[entryIndex];
  return load && entry && moveEntry(load, entry, offset).entries.map(({ item_name }) => item_name);
}

test('moveEntry moves an entry by the offset', () => {
  expect(listNamesAfterMove(0, 1)).toEqual(['B', 'A', 'C']);
});

test('moveEntry stops a drag at the edge of the work centre', () => {
  expect(listNamesAfterMove(1, -5)).toEqual(['B', 'A', 'C']);
  expect(listNamesAfterMove(1, 5)).toEqual(['A', 'C', 'B']);
});
