import { Gs1Error } from './gs1-error';
import { hasValidCheckDigit } from './gtin';

/** Values by application identifier (AI). */
export type Elements = Record<string, string>;

interface Format {
  characters: RegExp;
  maxLength: number;
  /** A value of predefined length needs no separator after it. */
  isLengthPredefined?: boolean;
  hasCheckDigit?: boolean;
}

const SEPARATOR = '\u001d';
const DIGITS = /^\d+$/;
const CHARACTER_SET_82 = /^[A-Za-z0-9!"%&'()*+,\-./:;<=>?_]+$/;

const defineFixed = (length: number): Format => ({ characters: DIGITS, maxLength: length, isLengthPredefined: true });
const defineKey = (length: number): Format => ({ ...defineFixed(length), hasCheckDigit: true });
const defineText = (maxLength: number): Format => ({ characters: CHARACTER_SET_82, maxLength });
const COUNT: Format = { characters: DIGITS, maxLength: 8 };
const UNUSED: Format = { characters: /^[!-~]+$/, maxLength: 90 };

export const NET_WEIGHT_AIS = ['3100', '3101', '3102', '3103', '3104', '3105'];

/** The formats of the AIs that each pattern matches at the start of data. The first match applies. */
const FORMATS: [RegExp, Format][] = [
  [/^00/, defineKey(18)], // SSCC
  [/^0[1-3]/, defineKey(14)], // GTINs
  [/^(10|21|22)/, defineText(20)], // lot, serial number and product variant
  [/^1[1-35-7]/, defineFixed(6)], // dates
  [/^20/, defineFixed(2)], // internal variant
  [/^3[07]/, COUNT], // variable count and count of the contained items
  [/^3[1-6]\d[0-5]/, defineFixed(6)], // measures
  [/^400/, defineText(30)], // the customer's order number
  [/^41\d/, defineKey(13)], // location numbers
  // Every other AI ends at a separator, so only its own length is needed to skip it.
  [/^(9\d|(2[3-5]|4[02]|71)\d|(39|43|7[02]|8[0-2])\d\d)/, UNUSED],
];

/** Validates `value` and stores it in `elements`. A repeated AI must repeat its value. */
export function addElement(elements: Elements, ai: string, value: string): void {
  const [matchedAi, format] = findFormat(ai);
  if (matchedAi !== ai) throw new Gs1Error('unknown_ai', ai);
  const minLength = format.isLengthPredefined ? format.maxLength : 1;
  if (value.length < minLength || value.length > format.maxLength) throw new Gs1Error('invalid_length', ai);
  if (!format.characters.test(value)) throw new Gs1Error('invalid_character', ai);
  if (format.hasCheckDigit && !hasValidCheckDigit(value)) throw new Gs1Error('invalid_check_digit', ai);
  if ((elements[ai] ?? value) !== value) throw new Gs1Error('conflicting_values', ai);
  elements[ai] = value;
}

/** Parses AI data as a scanner transmits it, with GS after each value of variable length. */
export function parseElementString(data: string): Elements {
  const elements: Elements = {};
  for (let remainder of data.split(SEPARATOR)) {
    while (remainder) {
      const [ai, format] = findFormat(remainder);
      const end = format.isLengthPredefined ? ai.length + format.maxLength : remainder.length;
      addElement(elements, ai, remainder.slice(ai.length, end));
      remainder = remainder.slice(end);
    }
  }
  return elements;
}

/** Parses the text printed under a barcode, in which each AI is in parentheses. */
export function parsePrintedText(text: string): Elements {
  const elements: Elements = {};
  for (const [, ai = '', value = ''] of text.matchAll(/\((\d{2,4})\)(.*?)(?=\(\d{2,4}\)|$)/g)) {
    addElement(elements, ai, value.trim());
  }
  return elements;
}

function findFormat(data: string): [string, Format] {
  for (const [pattern, format] of FORMATS) {
    const [ai] = pattern.exec(data) ?? [];
    if (ai) return [ai, format];
  }
  throw new Gs1Error('unknown_ai', data.slice(0, 2));
}
