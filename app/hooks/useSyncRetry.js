import useSyncEngine from "./useSyncEngine";
import useWrite from "./useWrite";

/** Returns the Retry action for failed transfers and changes. */
export default function useSyncRetry() {
  const engine = useSyncEngine();
  const runWrite = useWrite();
  return () => runWrite(engine.retry);
}
