const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns the delay after `failureCount` consecutive failures: exponential, and reduced by up to
 * half at random so that devices do not return to a recovering server at the same moment.
 */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (1 - Math.random() / 2);
}
