const INITIAL_DELAY_MS = 1000;

/** Exponential backoff. Jitter keeps phones from retrying together after a server restart. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(maxDelayMs, INITIAL_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}
