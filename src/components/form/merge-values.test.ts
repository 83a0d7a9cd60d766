import { mergeValues } from './merge-values';

interface Line {
  id?: string;
  qty: string;
  price: string;
}

const first: Line = { id: 'first', qty: '1', price: '10' };
const second: Line = { id: 'second', qty: '2', price: '20' };
const previous = { version: 1, notes: '', lines: [first, second] };

const mergeLines = (theirs: Line[], mine: Line[]) =>
  mergeValues(previous, { ...previous, lines: theirs }, { ...previous, lines: mine }).lines;

test('mergeValues takes the latest version and the fields that this user left alone', () => {
  const actual = mergeValues(previous, { ...previous, version: 2, notes: 'Rush' }, { ...previous, lines: [first] });

  expect(actual).toEqual({ version: 2, notes: 'Rush', lines: [first] });
});

test('mergeValues keeps this user’s input in a field that both changed', () => {
  const actual = mergeValues(previous, { ...previous, notes: 'Theirs' }, { ...previous, notes: 'Mine' });

  expect(actual.notes).toBe('Mine');
});

test('mergeValues combines edits of different fields of one line', () => {
  const actual = mergeLines([{ ...first, price: '9' }, second], [{ ...first, qty: '5' }, second]);

  expect(actual).toEqual([{ id: 'first', qty: '5', price: '9' }, second]);
});

test('mergeValues keeps the lines that either user added', () => {
  const theirs = { id: 'third', qty: '3', price: '30' };
  const mine = { qty: '4', price: '40' };

  expect(mergeLines([first, second, theirs], [first, second, mine])).toEqual([first, second, mine, theirs]);
});

test('mergeValues drops the lines that either user removed', () => {
  expect(mergeLines([first], [second])).toEqual([]);
});

test('mergeValues turns an edit of a removed line into a new line', () => {
  expect(mergeLines([first], [first, { ...second, qty: '7' }])).toEqual([first, { qty: '7', price: '20' }]);
});
