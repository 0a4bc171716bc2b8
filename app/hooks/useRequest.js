import { useRef, useState } from "react";

/**
 * Tracks a request that the user starts. `runRequest(sendRequest)` ignores a call while one is
 * pending, stores a rejection in `error`, and resolves to whether the request succeeded.
 */
export default function useRequest() {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  const isRunning = useRef(false);

  async function runRequest(sendRequest) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await sendRequest();
      return true;
    } catch (requestError) {
      setError(requestError);
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { isPending, error, runRequest, clearError: () => setError(null) };
}
