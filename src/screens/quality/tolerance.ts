import Big from 'big.js';
import clamp from 'lodash/clamp';

import { parseDecimal } from '@/lib/schemas';

export interface Limits {
  min?: string;
  max?: string;
}

export type Evaluation = { isPass: true } | { isPass: false; side?: 'under' | 'over'; deviation?: Big };

/** Where the limits stand on a tolerance bar, as percentages of its width. */
export const MIN_POSITION = 32;
export const MAX_POSITION = 68;
const EDGE_MARGIN = 4;
/** With one limit, the distance between the two marks stands for this share of it. */
const ONE_SIDED_SHARE = 0.2;

/** Evaluates a reading as the server does: limits are inclusive. Returns undefined for a blank or incomplete reading. */
export function evaluateReading(text: string | undefined, { min, max }: Limits): Evaluation | undefined {
  const value = parseDecimal(text);
  if (!value) return undefined;
  if (min && value.lt(min)) return { isPass: false, side: 'under', deviation: Big(min).minus(value) };
  if (max && value.gt(max)) return { isPass: false, side: 'over', deviation: value.minus(max) };
  return { isPass: true };
}

/** Returns the marker's position as a percentage of the bar's width. */
export function computeMarkerPosition(value: Big, { min, max }: Limits): number {
  const anchor = Big(min ?? max ?? 0);
  const range = min && max ? Big(max).minus(min) : anchor.abs().times(ONE_SIDED_SHARE);
  const offset = value
    .minus(anchor)
    .div(range.gt(0) ? range : 1)
    .times(MAX_POSITION - MIN_POSITION);
  return clamp(offset.toNumber() + (min ? MIN_POSITION : MAX_POSITION), EDGE_MARGIN, 100 - EDGE_MARGIN);
}
