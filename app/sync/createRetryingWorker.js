/** The delay before each retry. The last one repeats. */
const RETRY_DELAYS_MS = [5_000, 30_000, 300_000];

/**
 * Runs `runPass({ isRetry })` on request, one pass at a time; requests during a pass lead to one
 * more. A pass that resolves to false or rejects is repeated on the retry schedule. `signal` ends
 * the worker.
 */
export function createRetryingWorker({ runPass, onError, signal }) {
  let runningPasses = null;
  let nextPass = null;
  let retryTimer = null;
  let retryCount = 0;

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  function scheduleRetry() {
    if (retryTimer !== null || signal.aborted) return;
    const delayMs = RETRY_DELAYS_MS[Math.min(retryCount, RETRY_DELAYS_MS.length - 1)];
    retryCount += 1;
    retryTimer = setTimeout(retryNow, delayMs);
  }

  async function attemptPass(pass) {
    try {
      return await runPass(pass);
    } catch (error) {
      if (!signal.aborted) onError(error);
      return false;
    }
  }

  async function runRequestedPasses() {
    while (nextPass && !signal.aborted) {
      const pass = nextPass;
      nextPass = null;
      if (await attemptPass(pass)) {
        cancelRetry();
        retryCount = 0;
      } else {
        scheduleRetry();
      }
    }
    runningPasses = null;
  }

  function requestPass() {
    nextPass ??= { isRetry: false };
    runningPasses ??= Promise.resolve().then(runRequestedPasses);
  }

  function retryNow() {
    cancelRetry();
    nextPass = { isRetry: true };
    requestPass();
  }

  signal.addEventListener("abort", cancelRetry);

  return {
    requestPass,
    retryNow,
    isWaitingToRetry: () => retryTimer !== null,
  };
}
