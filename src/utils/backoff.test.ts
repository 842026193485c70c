import { getBackoffDelayMs } from './backoff';

test.each([
  [1, 500, 1000],
  [2, 1000, 2000],
  [4, 4000, 8000],
  [2000, 30_000, 60_000],
])('failure %i is followed by a delay of %i to %i ms', (failureCount, minDelayMs, maxDelayMs) => {
  const delayMs = getBackoffDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});
