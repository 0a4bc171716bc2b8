import { useTranslation } from "react-i18next";
import { showConfirmDialog } from "../stores/dialogStore";
import { useSyncStore } from "../stores/syncStore";
import usePlanGate from "./usePlanGate";
import useSyncEngine from "./useSyncEngine";
import useWrite from "./useWrite";

/** Returns the "Back up now" action. The first backup says that it will stay current. */
export default function useStartBackup() {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { requirePro } = usePlanGate();
  const runWrite = useWrite();
  const isFirstBackup = useSyncStore((state) => state.backupState === null);

  function confirmFirstBackup() {
    return showConfirmDialog({
      title: t("backup.first.title"),
      message: t("backup.first.message"),
      confirmLabel: t("backup.first.confirm"),
    });
  }

  return async function startBackup() {
    if (!requirePro("backup", startBackup)) return;
    if (!isFirstBackup || (await confirmFirstBackup())) runWrite(engine.backUpNow);
  };
}
