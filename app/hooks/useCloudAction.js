import { useState } from "react";
import { showToast } from "../stores/showToast";
import useErrorMessage from "./useErrorMessage";

/** Returns `[runAction, isRunning]` for an async `action`, whose failure is shown as a toast. */
export default function useCloudAction(action) {
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showToast(getErrorMessage(error), { tone: "danger" });
    } finally {
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
