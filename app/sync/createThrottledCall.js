/**
 * Returns a function that runs `callback` once, `delayMs` after the first of any number of calls.
 * `signal` cancels it.
 */
export function createThrottledCall(callback, { delayMs, signal }) {
  let timer = null;
  signal.addEventListener("abort", () => clearTimeout(timer));
  return function scheduleCall() {
    if (signal.aborted) return;
    timer ??= setTimeout(() => {
      timer = null;
      callback();
    }, delayMs);
  };
}
