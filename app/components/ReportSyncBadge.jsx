import { useTranslation } from "react-i18next";
import useScopeStatus from "../hooks/useScopeStatus";
import useSyncRetry from "../hooks/useSyncRetry";
import SyncLabel from "./SyncLabel";

const APPEARANCES = {
  queued: { icon: "time-outline", tone: "neutral" },
  uploading: { icon: "cloud-upload-outline", tone: "accent" },
  downloading: { icon: "cloud-download-outline", tone: "accent" },
  synced: { icon: "cloud-done-outline", tone: "success" },
  failed: { icon: "alert-circle-outline", tone: "danger" },
  paused: { icon: "cloud-offline-outline", tone: "neutral" },
  readOnly: { icon: "lock-closed-outline", tone: "neutral" },
};

function getStateLabel(t, { state, isGroupActive, unsentFileCount, missingFileCount }) {
  if (state === "synced" && !isGroupActive) return t("backup.badge.backedUp");
  const count = state === "downloading" ? missingFileCount : unsentFileCount;
  const hasCount = count > 0 && ["queued", "uploading", "downloading"].includes(state);
  return hasCount ? t(`backup.badge.${state}Count`, { count }) : t(`backup.badge.${state}`);
}

/** Where a report is stored and what is on its way. It reads the sync store, not the database. */
export default function ReportSyncBadge({ reportId, canRetry = true }) {
  const { t } = useTranslation();
  const retrySync = useSyncRetry();
  const status = useScopeStatus(reportId);
  if (!status) {
    return (
      <SyncLabel icon="phone-portrait-outline" tone="neutral" label={t("backup.badge.local")} />
    );
  }

  const isRetryShown = canRetry && status.state === "failed";
  const label = isRetryShown ? t("backup.badge.retry") : getStateLabel(t, status);
  const groupProps = status.isGroupActive && {
    icon: "people",
    label: `${status.memberCount} · ${label}`,
    accessibilityLabel: t("backup.badge.group", { count: status.memberCount, status: label }),
  };
  return (
    <SyncLabel
      {...APPEARANCES[status.state]}
      label={label}
      onPress={isRetryShown ? retrySync : undefined}
      {...groupProps}
    />
  );
}
