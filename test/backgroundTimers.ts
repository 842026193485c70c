const MIN_BACKGROUND_DELAY_MS = 500;

/**
 * A store outlives its test through the timers of cache expiry and upload retries. This makes long
 * timers unable to keep Jest running, and returns a function that cancels the pending ones.
 */
export function trackBackgroundTimers(): () => void {
  const timers: NodeJS.Timeout[] = [];
  const { setTimeout: setRealTimeout, clearTimeout: clearRealTimeout } = globalThis;

  function setTrackedTimeout(callback: () => void, delayMs = 0, ...args: []): NodeJS.Timeout {
    const timer = setRealTimeout(callback, delayMs, ...args);
    if (delayMs >= MIN_BACKGROUND_DELAY_MS) timers.push(timer.unref());
    return timer;
  }

  Object.assign(globalThis, { setTimeout: setTrackedTimeout });
  return () => timers.splice(0).forEach((timer) => clearRealTimeout(timer));
}
