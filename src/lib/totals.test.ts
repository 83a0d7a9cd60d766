import cases from '../../server/internal/sales/testdata/totals.json';
import { computeLineNet, computeTotals } from './totals';

test.each(cases)('computeTotals agrees with the server: $name', ({ lines, currency_digits: digits, expected }) => {
  const { net, tax, gross } = computeTotals(lines, digits);

  const actual = {
    line_nets: lines.map((line) => computeLineNet(line, digits).toFixed()),
    net: net.toFixed(),
    tax: tax.toFixed(),
    gross: gross.toFixed(),
  };
  expect(actual).toEqual(expected);
});
