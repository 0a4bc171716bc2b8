import { useEffect, useRef, useState } from "react";
import { runExport } from "../../export/runExport";
import useAccountContext from "../../hooks/useAccountContext";
import useServices from "../../hooks/useServices";

/** Rendering every photo's progress would cost more than writing the photo. */
const PROGRESS_INTERVAL_MS = 100;

const IDLE = { status: "idle" };

/**
 * Runs one export at a time. `run.status` is "idle", "building" (with `progress`) or "failed"
 * (with `error` and the `request` to retry). Leaving the screen cancels the export.
 */
export default function useExportRun(reportId, onFinished) {
  const account = useAccountContext();
  const services = useServices();
  const [run, setRun] = useState(IDLE);
  const abortController = useRef(null);

  const cancelExport = () => abortController.current?.abort();
  const clearFailure = () => setRun((current) => (current.status === "failed" ? IDLE : current));
  useEffect(() => () => abortController.current?.abort(), []);

  async function startExport(request) {
    if (abortController.current) return;
    abortController.current = new AbortController();
    let shownAt = 0;

    function showProgress(progress) {
      if (Date.now() - shownAt < PROGRESS_INTERVAL_MS) return;
      shownAt = Date.now();
      setRun({ status: "building", progress });
    }

    setRun({ status: "building", progress: null });
    try {
      const { signal } = abortController.current;
      const outcome = await runExport(
        { ...account, services },
        { reportId, ...request, signal, onProgress: showProgress },
      );
      setRun(IDLE);
      onFinished(outcome);
    } catch (error) {
      if (error.code !== "cancelled") console.warn("Export failed", error);
      setRun(error.code === "cancelled" ? IDLE : { status: "failed", error, request });
    } finally {
      abortController.current = null;
    }
  }

  return { run, startExport, cancelExport, clearFailure };
}
