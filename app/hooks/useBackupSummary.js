import { useTranslation } from "react-i18next";
import { countEnrolledPhotos, listOwnReports } from "../database/backupContents";
import { isBackupActive, isBackupSuspended } from "../database/backupState";
import { photos, reports } from "../database/schema/reportTables";
import { syncScopes } from "../database/schema/syncTables";
import { useSyncStore } from "../stores/syncStore";
import { joinDetails } from "../utils/text";
import useAccountContext from "./useAccountContext";
import useFormatters from "./useFormatters";
import useIsOnline from "./useIsOnline";
import useLiveQuery from "./useLiveQuery";

function hasUnsentData(status) {
  return status.unsentChangeCount + status.unsentFileCount > 0;
}

function getPhase({ backup, backupState, errorCode, isPlanRequired }, { isOnline, isBehind }) {
  const isSending = hasUnsentData(backup) || (isBehind && isBackupActive(backupState));
  if (backupState === null && backup.scopeCount === 0) return "none";
  if (isPlanRequired) return "planRequired";
  if (isSending && isBackupSuspended(backupState)) return "outdated";
  if (backup.failedCount > 0) return "failed";
  if (!isSending) return isBehind ? "outdated" : "complete";
  if (!isOnline) return "queued";
  return errorCode ? "failed" : "uploading";
}

/**
 * Describes the backup for Settings and the Backup screen. `phase` is a key of `backup.phases`,
 * and `progress` is null unless photos are on their way.
 */
export default function useBackupSummary() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { accountId } = useAccountContext();
  const status = useSyncStore();
  const isOnline = useIsOnline();
  const ownReports = useLiveQuery(listOwnReports, [], [reports, syncScopes]);
  const photoCount = useLiveQuery(countEnrolledPhotos, [], [photos, reports, syncScopes]);

  const { scopes, backup, backupState, errorCode } = status;
  const unsentReports = ownReports.filter(
    ({ id }) => !scopes[id] || hasUnsentData(scopes[id]) || scopes[id].state === "failed",
  );
  const isBehind = unsentReports.length > 0 || !scopes[accountId];
  const phase = getPhase(status, { isOnline, isBehind });
  const totalCount = Math.max(photoCount, backup.unsentPhotoCount);
  const sentCount = totalCount - backup.unsentPhotoCount;
  const isInProgress = ["queued", "uploading", "failed"].includes(phase);
  const hasPhotoProgress = isInProgress && backup.unsentPhotoCount > 0;
  const unsentReportsText =
    unsentReports.length > 0 && t("backup.unsentReports", { count: unsentReports.length });
  const lastCompletedText = backupState?.lastCompletedAt
    ? t("backup.lastCompleted", { time: formatDateTime(backupState.lastCompletedAt) })
    : null;

  function getDetail() {
    if (phase === "none") return unsentReportsText || t("backup.noneHint");
    if (phase === "planRequired") return t("backup.planRequiredHint");
    if (phase === "outdated") return unsentReportsText || t("backup.changesNotBackedUp");
    if (phase === "complete") return null;
    const queuedCount = backup.unsentPhotoCount - backup.failedCount;
    const detail = joinDetails(
      hasPhotoProgress && t("backup.progress", { sentCount, count: totalCount }),
      queuedCount > 0 && t("backup.queuedCount", { count: queuedCount }),
      backup.failedCount > 0 && t("backup.failedCount", { count: backup.failedCount }),
    );
    return detail || t("backup.changesQueued");
  }

  return {
    phase,
    detail: getDetail(),
    lastCompletedText,
    progress: hasPhotoProgress ? sentCount / totalCount : null,
    failureCode: phase === "failed" ? (backup.failureCode ?? errorCode) : null,
    unsentReports,
  };
}
