export { describeLineChanges } from './line-changes';
export { buildLineValues, pricedLinesSchema } from './line-values';
export { PricedLines } from './priced-lines';
export { PricedLinesTotal } from './priced-lines-total';
