/** Tracks writes to IndexedDB, so that a test can wait for them before it reloads the page. */
export function createWriteTracker() {
  const pendingWrites = new Set();
  return {
    track(write) {
      pendingWrites.add(write);
      write.finally(() => pendingWrites.delete(write));
    },

    async waitForWrites() {
      while (pendingWrites.size > 0) await Promise.all(pendingWrites);
    },
  };
}
