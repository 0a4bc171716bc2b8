import { yieldToEventLoop } from "../utils/yieldToEventLoop";
import { ExportError } from "./ExportError";

/**
 * Reports the progress of an export, and is where it yields to the UI and notices cancellation.
 * Each function rejects with the code "cancelled" once `signal` is aborted.
 */
export function createProgressTracker({ signal, onProgress }) {
  let progress;
  let stepsPerYield;

  function throwIfCancelled() {
    if (signal?.aborted) throw new ExportError("cancelled", "The export's signal was aborted");
  }

  async function yieldControl() {
    await yieldToEventLoop();
    throwIfCancelled();
  }

  /** A yield can cost a whole frame, so a stage of very short steps passes a `yieldInterval`. */
  async function startStage(stage, totalCount, yieldInterval = 1) {
    progress = { stage, completedCount: 0, totalCount };
    stepsPerYield = yieldInterval;
    onProgress?.(progress);
    await yieldControl();
  }

  async function completeStep() {
    progress = { ...progress, completedCount: progress.completedCount + 1 };
    onProgress?.(progress);
    if (progress.completedCount % stepsPerYield === 0) await yieldToEventLoop();
    throwIfCancelled();
  }

  return { startStage, completeStep, yieldControl };
}
