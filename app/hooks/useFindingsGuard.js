import { useTranslation } from "react-i18next";
import { clearSignatures, getReportStatus } from "../database/findings";
import { getSyncScope } from "../database/syncScopes";
import { showConfirmDialog } from "../stores/dialogStore";
import useAccountContext from "./useAccountContext";
import useWrite from "./useWrite";

/**
 * Returns `confirmFindingsChange(reportId?)`, to await before changing a report's counts, plan or
 * result. It resolves to true at once for an unsigned report, and otherwise asks and clears the
 * signatures. A group member may not write them; the member's change makes them stale instead.
 */
export default function useFindingsGuard(defaultReportId) {
  const { t } = useTranslation();
  const { database } = useAccountContext();
  const runWrite = useWrite();

  return async function confirmFindingsChange(reportId = defaultReportId) {
    const { signatures } = getReportStatus(database, reportId);
    if (!Object.values(signatures).some(Boolean)) return true;

    const isConfirmed = await showConfirmDialog({
      title: t("result.guard.title"),
      message: t("result.guard.message"),
      confirmLabel: t("result.guard.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const isMember = getSyncScope(database, reportId)?.role === "member";
    return isMember || runWrite(clearSignatures, reportId);
  };
}
