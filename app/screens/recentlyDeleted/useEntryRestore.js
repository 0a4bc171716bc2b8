import { useTranslation } from "react-i18next";
import { countDeletedItemDefects } from "../../database/recentlyDeleted";
import { restoreItem } from "../../database/items";
import { restorePhotos } from "../../database/photos";
import { restoreReport } from "../../database/reports";
import useAccountContext from "../../hooks/useAccountContext";
import useFindingsGuard from "../../hooks/useFindingsGuard";
import usePlanGate from "../../hooks/usePlanGate";
import useWrite from "../../hooks/useWrite";
import { showToast } from "../../stores/showToast";

/** Returns `restoreEntry(entry)` for an entry of `listRecentlyDeleted`. */
export default function useEntryRestore() {
  const { t } = useTranslation();
  const { database } = useAccountContext();
  const { requireReportSlot } = usePlanGate();
  const confirmFindingsChange = useFindingsGuard();
  const runWrite = useWrite();

  /** Resolves to the name under which the entry is back, or to false if it was not restored. */
  async function writeRestore({ entity, id, name, reportId }) {
    if (entity === "report") return requireReportSlot() && runWrite(restoreReport, id) && name;
    if (entity === "item") {
      const changesCounts = countDeletedItemDefects(database, id) > 0;
      if (changesCounts && !(await confirmFindingsChange(reportId))) return false;
      return runWrite(restoreItem, id) && name;
    }
    const restoredPhotos = runWrite(restorePhotos, [id]);
    return restoredPhotos && restoredPhotos[0].name;
  }

  return async function restoreEntry(entry) {
    const name = await writeRestore(entry);
    if (name) showToast(t("trash.restored", { name }), { tone: "success" });
  };
}
