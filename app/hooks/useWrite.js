import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../stores/showToast";
import useAccountContext from "./useAccountContext";

/**
 * Returns `runWrite(write, ...parameters)`, which calls `write(database, ...parameters)` in one
 * transaction. It returns the result (true if there is none), or false after showing the failure.
 */
export default function useWrite() {
  const { t } = useTranslation();
  const { database } = useAccountContext();
  return useCallback(
    (write, ...parameters) => {
      try {
        return database.runTransaction(() => write(database, ...parameters)) ?? true;
      } catch (error) {
        console.warn("Database write failed", error);
        const message = error.code === "read_only" ? t("common.readOnly") : t("common.saveFailed");
        showToast(message, { tone: "danger" });
        return false;
      }
    },
    [database, t],
  );
}
