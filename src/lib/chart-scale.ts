/** Returns the smallest round number (1, 2, 4, 6, 8 or 10 times a power of ten) that is at least value. */
function roundUpForAxis(value: number): number {
  if (value <= 0) return 0;
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return ([1, 2, 4, 6, 8].find((step) => step * magnitude >= value) ?? 10) * magnitude;
}

/** Returns an axis that includes 0 and every value. */
export function computeAxisRange(values: number[]): { min: number; max: number } {
  const min = -roundUpForAxis(-Math.min(0, ...values));
  const max = roundUpForAxis(Math.max(0, ...values));
  return { min: min || 0, max: max === 0 && min === 0 ? 10 : max };
}
