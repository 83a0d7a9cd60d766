import { render, screen } from '@testing-library/react-native';

import { QrCode } from './qr-code';

/** "BR-6204" in byte mode at level M, as a second encoder (node-qrcode 1.5.4) draws it with the same mask. */
const EXPECTED_ROWS = [
  '#######...##..#######',
  '#.....#.#...#.#.....#',
  '#.###.#...#.#.#.###.#',
  '#.###.#...#.#.#.###.#',
  '#.###.#.#...#.#.###.#',
  '#.....#..##.#.#.....#',
  '#######.#.#.#.#######',
  '..........###........',
  '#.#.#.#...##....#..#.',
  '###.##.##.#...##.#...',
  '..######..#.#...#..##',
  '.####....##...##.#.##',
  '###.#.####..#.###...#',
  '........##.#.#..#.##.',
  '#######..#.#.##.#####',
  '#.....#...####.#.#..#',
  '#.###.#.##.#.##.##.##',
  '#.###.#..#....#.#..#.',
  '#.###.#.#.#.#...#...#',
  '#.....#...#...####.#.',
  '#######.###.#.#.##.##',
];

test('QrCode draws the modules of its content', () => {
  render(<QrCode content="BR-6204" size={100} />);

  const path = String(screen.getByTestId('qr-modules').props.d);
  const rows = EXPECTED_ROWS.map((row, y) =>
    [...row].map((_, x) => (path.includes(`M${x} ${y}h1`) ? '#' : '.')).join(''),
  );
  expect(rows).toEqual(EXPECTED_ROWS);
});
