import { createRetryingWorker } from "./createRetryingWorker";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function startWorker(getOutcome) {
  const controller = new AbortController();
  const passTimes = [];
  const onError = jest.fn();
  async function runPass() {
    passTimes.push(Date.now());
    return getOutcome(passTimes.length);
  }
  const worker = createRetryingWorker({ runPass, onError, signal: controller.signal });
  worker.requestPass();
  return { worker, controller, passTimes, onError };
}

test("retries after 5 s, after 30 s, and then every 5 min", async () => {
  const { passTimes } = startWorker(() => false);
  await jest.advanceTimersByTimeAsync(700_000);
  expect(passTimes).toEqual([0, 5_000, 35_000, 335_000, 635_000]);
});

test("starts the schedule over after a success", async () => {
  const { worker, passTimes } = startWorker((passCount) => passCount === 3);
  await jest.advanceTimersByTimeAsync(100_000);
  worker.requestPass();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(passTimes).toEqual([0, 5_000, 35_000, 100_000, 105_000]);
});

test("retryNow does not wait for the schedule", async () => {
  const { worker, passTimes } = startWorker((passCount) => passCount === 2);
  await jest.advanceTimersByTimeAsync(1_000);
  worker.retryNow();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(passTimes).toEqual([0, 1_000]);
});

test("runs one more pass for all the requests made during a pass", async () => {
  const { worker, passTimes } = startWorker(
    () => new Promise((resolve) => setTimeout(resolve, 100, true)),
  );
  await jest.advanceTimersByTimeAsync(50);
  worker.requestPass();
  worker.requestPass();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(passTimes).toEqual([0, 100]);
});

test("reports a rejected pass and retries it", async () => {
  const error = new Error("Request failed");
  const { onError } = startWorker(() => Promise.reject(error));
  await jest.advanceTimersByTimeAsync(5_000);
  expect(onError.mock.calls).toEqual([[error], [error]]);
});

test("stops retrying once its signal aborts", async () => {
  const { controller, passTimes } = startWorker(() => false);
  await jest.advanceTimersByTimeAsync(1_000);
  controller.abort();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(passTimes).toEqual([0]);
});
