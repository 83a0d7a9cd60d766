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
const defineUnused = (maxLength: number): Format => ({ characters: /^[!-~]+$/, maxLength });

export const NET_WEIGHT_AIS = ['3100', '3101', '3102', '3103', '3104', '3105'];

/** The formats of the AIs that each pattern matches at the start of data. The first match applies. */
const FORMATS: [RegExp, Format][] = [
  [/^00/, defineKey(18)], // SSCC
  [/^0[1-3]/, defineKey(14)], // GTINs
  [/^(10|21|22)/, defineText(20)], // lot, serial number and product variant
  [/^1[1-35-7]/, defineFixed(6)], // dates
  [/^20/, defineFixed(2)], // internal variant
  [/^3[07]/, COUNT], // variable count and count of the contained items
  [/^3(1[0-6]|[35][0-7]|[246]\d)[0-5]/, defineFixed(6)], // measures
  [/^400/, defineText(30)], // the customer's order number
  [/^41[0-7]/, defineKey(13)], // location numbers
  // The app reads no other AI. Each ends at a separator, so an overlong value shows that a separator was lost.
  [/^(432[1-3]|7252)/, defineUnused(1)],
  [/^(43[01]7|7010|7241)/, defineUnused(2)],
  [/^(42[2467]|7008|7258)/, defineUnused(3)],
  [/^(394[0-3]|7004|704[01]|8111)/, defineUnused(4)],
  [/^(242|395[0-5]|4326|7006|8005)/, defineUnused(6)],
  [/^433[0-3]/, defineUnused(7)],
  [/^7250/, defineUnused(8)],
  [/^(432[45]|700[39]|7011|7255|8019)/, defineUnused(10)],
  [/^(421|700[57]|7251|8008|8011)/, defineUnused(12)],
  [/^7001/, defineUnused(13)],
  [/^8001/, defineUnused(14)],
  [/^(39[02]\d|42[35]|804[01])/, defineUnused(15)],
  [/^402/, defineUnused(17)],
  [/^(39[13]\d|80[02]6|801[78])/, defineUnused(18)],
  [/^(243|254|420|4309|4318|702[0-2]|71[0-7]|7240|80[01]2|8043)/, defineUnused(20)],
  [/^(255|7242|801[34]|8020)/, defineUnused(25)],
  [/^235/, defineUnused(28)],
  [/^(2[45][01]|253|40[13]|4308|4319|7002|7023|7[02]3\d|800[34]|8010|90)/, defineUnused(30)],
  [/^8042/, defineUnused(32)],
  [/^8007/, defineUnused(34)],
  [/^(43[01][01]|4320)/, defineUnused(35)],
  [/^725[349]/, defineUnused(40)],
  [/^8009/, defineUnused(50)],
  [/^(43[01][2-6]|7257|811[02]|8200)/, defineUnused(70)],
  [/^(7256|8030|9[1-9])/, defineUnused(90)],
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
