import { decimalSeparator } from './format';

// Swapping both marks makes the other one invalid, so "1.000" in German is refused instead of read as 1.
const swapMarks = (text: string, separator: string): string =>
  separator === ',' ? text.replace(/[.,]/g, (mark) => (mark === ',' ? '.' : ',')) : text;

/** Converts a form value into the text of its field. */
export const toDecimalInput = (value: string, separator = decimalSeparator): string => swapMarks(value, separator);

/** Converts typed text into a form value. */
export const parseDecimalInput = (text: string, separator = decimalSeparator): string =>
  swapMarks(text.trim(), separator).replace(/^(-?)\./, '$10.');
