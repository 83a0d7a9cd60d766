import Big from 'big.js';

import { convertDate } from './dates';
import { parseDigitalLink } from './digital-link';
import { addElement, type Elements, NET_WEIGHT_AIS, parseElementString, parsePrintedText } from './elements';
import { Gs1Error } from './gs1-error';
import { normalizeGtin } from './gtin';

export { Gs1Error };

/** What a GS1 barcode says. Quantities are decimal strings, and dates are YYYY-MM-DD. */
export interface Gs1Label {
  elements: Elements;
  /** 14 digits: the item, or the items that a logistic unit contains. */
  gtin?: string;
  lot?: string;
  serial?: string;
  count?: string;
  netWeightKg?: string;
  productionDate?: string;
  bestBeforeDate?: string;
  expiryDate?: string;
  orderNumber?: string;
}

const AI_DATA_PREFIXES = [']C1', ']e0', ']d2', ']Q3', ']J1'];
const EAN_PREFIXES = [']E0', ']E4'];
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
/** Without a symbology identifier, only data that starts with a whole identification key is taken as AI data. */
const LEADING_KEY = /^\x1d?(00\d{18}|0[12]\d{14})/;

/** Returns `input` without the symbology identifier that a scanner may put first. */
export function removeSymbologyPrefix(input: string): string {
  return input.replace(SYMBOLOGY_PREFIX, '');
}

/**
 * Parses a GS1 barcode, with or without its symbology identifier. It returns undefined if `input` is not
 * GS1 data, and throws a Gs1Error if it is malformed GS1 data.
 */
export function parseGs1(input: string, currentYear = new Date().getFullYear()): Gs1Label | undefined {
  const elements = readElements(input);
  if (!elements) return undefined;
  const readDate = (ai: string) => elements[ai] && convertDate(ai, elements[ai], currentYear);
  const count = elements['37'] ?? elements['30'];
  return {
    elements,
    gtin: elements['01'] ?? elements['02'],
    lot: elements['10'],
    serial: elements['21'],
    count: count && new Big(count).toFixed(),
    netWeightKg: readNetWeight(elements),
    productionDate: readDate('11'),
    bestBeforeDate: readDate('15'),
    expiryDate: readDate('17'),
    orderNumber: elements['400'],
  };
}

function readElements(input: string): Elements | undefined {
  const prefix = SYMBOLOGY_PREFIX.exec(input)?.[0] ?? '';
  const data = input.slice(prefix.length);
  if (AI_DATA_PREFIXES.includes(prefix)) return parseElementString(data);
  if (EAN_PREFIXES.includes(prefix) || normalizeGtin(data)) {
    const elements: Elements = {};
    addElement(elements, '01', data.padStart(14, '0'));
    return elements;
  }
  if (!prefix && LEADING_KEY.test(data)) return parseElementString(data);
  if (/^\(0[012]\)/.test(data)) return parsePrintedText(data);
  return parseDigitalLink(data);
}

function readNetWeight(elements: Elements): string | undefined {
  const [ai, secondAi] = NET_WEIGHT_AIS.filter((candidate) => candidate in elements);
  if (secondAi) throw new Gs1Error('conflicting_values', secondAi);
  // The last digit of the AI is the number of decimal places.
  return ai && new Big(`${elements[ai]}e-${ai.slice(-1)}`).toFixed();
}
