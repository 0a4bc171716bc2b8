import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { getPhoto } from "../database/photos";
import { getReport } from "../database/reports";
import { showConfirmDialog } from "../stores/dialogStore";
import { showToast } from "../stores/showToast";
import useAccountContext from "./useAccountContext";
import useServices from "./useServices";

/**
 * Returns `sharePhotos(photos)`, which opens the share sheet with one named file, `cancel()`, and
 * `progress`, which is `{ completedCount, totalCount }` while a zip is being written.
 */
export default function usePhotoSharing(reportId) {
  const { t } = useTranslation();
  const services = useServices();
  const { database, mediaStorage } = useAccountContext();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to the rows that have a file, or to none if the user declines to share only those. */
  async function getAvailablePhotos(photos) {
    const rows = photos.map(({ id }) => getPhoto(database, id)).filter(mediaStorage.hasCurrentFile);
    const count = photos.length - rows.length;
    if (count === 0) return rows;
    if (rows.length === 0) {
      showToast(t("gallery.share.missing", { count }), { tone: "danger" });
      return [];
    }
    const isConfirmed = await showConfirmDialog({
      title: t("gallery.share.skippedTitle", { count }),
      message: t("gallery.share.skippedMessage"),
      confirmLabel: t("gallery.share.shareOthers"),
    });
    return isConfirmed ? rows : [];
  }

  async function createAndShareFile(photos, signal) {
    const availablePhotos = await getAvailablePhotos(photos);
    if (availablePhotos.length === 0) return;
    // The zip library loads at the first share instead of at start-up.
    const { createSharedFile } = await import("../export/createSharedFile");
    const file = await createSharedFile({ mediaStorage, services }, availablePhotos, {
      archiveName: t("gallery.share.zipName", { title: getReport(database, reportId).title }),
      signal,
      onProgress: setProgress,
    });
    setProgress(null);
    if (!signal.aborted) await services.sharing.shareFile(file);
  }

  async function sharePhotos(photos) {
    // Android rejects a second share while one is open.
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    try {
      await createAndShareFile(photos, controllerRef.current.signal);
    } catch (error) {
      if (error.code === "cancelled") return;
      console.warn("Sharing photos failed", error);
      const reason = error.code === "zipTooLarge" ? "tooLarge" : "failed";
      showToast(t(`gallery.share.${reason}`), { tone: "danger" });
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { sharePhotos, progress, cancel: () => controllerRef.current?.abort() };
}
