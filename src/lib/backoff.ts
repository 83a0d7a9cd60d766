const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns a delay that doubles with each failure. Its random part keeps a plant's phones from retrying together. */
export function getBackoffMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
