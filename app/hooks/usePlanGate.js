import { countOwnReports } from "../database/reports";
import { canAddReport } from "../domain/planLimits";
import { selectIsPro, useSessionStore } from "../stores/sessionStore";
import { showUpgradeSheet } from "../stores/upgradeStore";
import useAccountContext from "./useAccountContext";

/**
 * Each `require` function returns true, or opens the upgrade sheet and returns false. Its optional
 * `onUpgraded` resumes the refused action after a purchase.
 */
export default function usePlanGate() {
  const { database } = useAccountContext();
  const isPro = useSessionStore(selectIsPro);

  /** @param {"editor" | "group" | "qrSharing" | "excelImport" | "backup"} feature */
  function requirePro(feature, onUpgraded) {
    const isAllowed = getIsPro();
    if (!isAllowed) showUpgradeSheet(feature, onUpgraded);
    return isAllowed;
  }

  function requireReportSlot(onUpgraded) {
    const isAllowed = canAddReport({ isPro: getIsPro(), reportCount: countOwnReports(database) });
    if (!isAllowed) showUpgradeSheet("reportLimit", onUpgraded);
    return isAllowed;
  }

  return { isPro, requirePro, requireReportSlot };
}

/** Reads the plan at the time of the call: an Undo action can outlive the render that made it. */
function getIsPro() {
  return selectIsPro(useSessionStore.getState());
}
