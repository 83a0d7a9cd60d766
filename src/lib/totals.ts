import Big, { type BigSource } from 'big.js';
import groupBy from 'lodash/groupBy';

// The preview of the server's sales.ComputeTotals. Both are tested against one table of cases.

export interface PricedAmounts {
  qty: BigSource;
  price: BigSource;
  discount_pct: BigSource;
  tax_rate_pct: BigSource;
}

export const sumDecimals = (values: BigSource[]): Big => values.reduce<Big>((sum, value) => sum.plus(value), Big(0));

// Multiplying is exact, whereas Big rounds a division.
const takePercent = (value: Big, pct: BigSource): Big => value.times(pct).times('0.01');

/** Returns qty × price × (1 − discount_pct/100), rounded once to currencyDigits places. */
export function computeLineNet(line: Omit<PricedAmounts, 'tax_rate_pct'>, currencyDigits: number): Big {
  const gross = Big(line.qty).times(line.price);
  return gross.minus(takePercent(gross, line.discount_pct)).round(currencyDigits, Big.roundHalfUp);
}

/** Sums the line nets, and computes the tax per rate on the summed net. */
export function computeTotals(lines: PricedAmounts[], currencyDigits: number): { net: Big; tax: Big; gross: Big } {
  const linesByRate = groupBy(lines, (line) => Big(line.tax_rate_pct).toFixed());
  const rates = Object.entries(linesByRate).map(([ratePct, rateLines]) => {
    const net = sumDecimals(rateLines.map((line) => computeLineNet(line, currencyDigits)));
    return { net, tax: takePercent(net, ratePct).round(currencyDigits, Big.roundHalfUp) };
  });
  const net = sumDecimals(rates.map((rate) => rate.net));
  const tax = sumDecimals(rates.map((rate) => rate.tax));
  return { net, tax, gross: net.plus(tax) };
}
