const GTIN_LENGTH = 14;
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;

/** Reports whether the last of `digits` is the GS1 check digit of the others. */
export function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits].reverse().reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return weightedSum % 10 === 0;
}

/** Returns a GTIN-8, -12, -13 or -14 padded to 14 digits, or undefined if `text` is not a valid GTIN. */
export function normalizeGtin(text: string): string | undefined {
  return GTIN_PATTERN.test(text) && hasValidCheckDigit(text) ? text.padStart(GTIN_LENGTH, '0') : undefined;
}
