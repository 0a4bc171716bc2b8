/** The largest share of the JavaScript thread's time that a throttled callback gets. */
const MAX_TIME_SHARE = 0.1;

/**
 * Returns a function that runs `callback` once, `delayMs` after the first of any number of calls,
 * or later if its last run was slow. `signal` cancels it.
 */
export function createThrottledCall(callback, { delayMs, signal }) {
  let timer = null;
  let lastDurationMs = 0;

  function runCallback() {
    timer = null;
    const startTime = performance.now();
    callback();
    lastDurationMs = performance.now() - startTime;
  }

  signal.addEventListener("abort", () => clearTimeout(timer));
  return function scheduleCall() {
    if (signal.aborted) return;
    timer ??= setTimeout(runCallback, Math.max(delayMs, lastDurationMs / MAX_TIME_SHARE));
  };
}
