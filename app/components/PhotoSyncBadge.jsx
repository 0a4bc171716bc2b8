import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPendingVariants } from "../database/fileTransfers";
import useSyncRetry from "../hooks/useSyncRetry";
import { getCurrentPath } from "../media/createMediaStorage";
import { useSyncStore } from "../stores/syncStore";
import { tones } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import styles from "./PhotoSyncBadge.styles";
import SyncLabel from "./SyncLabel";

const APPEARANCES = {
  queued: { icon: "time-outline", tone: "neutral" },
  uploading: { icon: "cloud-upload-outline", tone: "accent" },
  waiting: { icon: "cloud-download-outline", tone: "neutral" },
  synced: { icon: "cloud-done", tone: "success" },
  failed: { icon: "alert-circle", tone: "danger" },
  unsent: { icon: "cloud-offline-outline", tone: "neutral" },
};

/** Returns a key of APPEARANCES, or null where there is nothing to say. */
function getBadgeState(photo, role) {
  if (!role) return null;
  const isUnsent = getPendingVariants(photo, "upload").length > 0;
  if (role === "formerMember") return isUnsent ? "unsent" : null;
  if (!isUnsent) return getCurrentPath(photo) ? "synced" : "waiting";
  return ["uploading", "failed"].includes(photo.syncState) ? photo.syncState : "queued";
}

/**
 * A photo's sync state, in the top left corner of its tile, or with `isInline` as a line of text
 * that offers Retry. Photos of a local report show nothing.
 */
export default function PhotoSyncBadge({ photo, isInline = false }) {
  const { t } = useTranslation();
  const retrySync = useSyncRetry();
  const role = useSyncStore((store) => store.scopes[photo.reportId]?.role);
  const state = getBadgeState(photo, role);
  if (!state) return null;

  const { icon, tone } = APPEARANCES[state];
  const label = t(`backup.badge.${state}`);
  if (isInline && state === "failed") {
    return (
      <SyncLabel icon={icon} tone={tone} label={t("backup.badge.retry")} onPress={retrySync} />
    );
  }
  if (isInline) return <SyncLabel icon={icon} tone={tone} label={label} />;
  return (
    <View accessible accessibilityLabel={label} style={styles.badge}>
      <Icon name={icon} size={13} color={tones[tone].color} />
      {state !== "synced" && (
        <AppText variant="badge" maxFontSizeMultiplier={1} numberOfLines={1} style={styles.text}>
          {label}
        </AppText>
      )}
    </View>
  );
}
