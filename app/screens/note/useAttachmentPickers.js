import { useState } from "react";
import { useTranslation } from "react-i18next";
import useAccountContext from "../../hooks/useAccountContext";
import useFormatters from "../../hooks/useFormatters";
import useServices from "../../hooks/useServices";
import { attachFiles, isPdfFile } from "../../media/attachFiles";
import { showConfirmDialog } from "../../stores/dialogStore";
import { showToast } from "../../stores/showToast";

/** Returns the actions that add a camera photo, library photos or a PDF to the note `noteId`. */
export default function useAttachmentPickers(noteId) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { database, mediaStorage } = useAccountContext();
  const { camera, fileSystem, imageProcessor, pickers, system } = useServices();
  const [isAttaching, setIsAttaching] = useState(false);

  function describePhoto({ uri }) {
    const name = t("notebook.photoName", { time: formatDateTime(Date.now()) });
    return { sourceUri: uri, kind: "photo", name };
  }

  async function offerSettings() {
    const isConfirmed = await showConfirmDialog({
      title: t("notebook.cameraDeniedTitle"),
      message: t("notebook.cameraDeniedMessage"),
      confirmLabel: t("common.openSettings"),
    });
    if (isConfirmed) await system.openSettings();
  }

  async function takePhoto() {
    const { granted } = await camera.requestPermission();
    const photo = granted ? await pickers.takePhoto() : await offerSettings();
    return photo ? [describePhoto(photo)] : [];
  }

  async function pickPhotos() {
    return (await pickers.pickImages({ allowsMultiple: true })).map(describePhoto);
  }

  async function pickPdf() {
    const document = await pickers.pickDocument({ kind: "pdf" });
    if (!document) return [];
    if (!(await isPdfFile(fileSystem, document.uri))) {
      fileSystem.remove(document.uri);
      showToast(t("notebook.notPdf"), { tone: "danger" });
      return [];
    }
    const name = document.name.replace(/\.pdf$/i, "") || t("notebook.pdf");
    return [{ sourceUri: document.uri, kind: "pdf", name }];
  }

  function showFailure(count) {
    showToast(t("notebook.attachFailed", { count }), { tone: "danger" });
  }

  async function attachPickedFiles(pickFiles) {
    try {
      const files = await pickFiles();
      setIsAttaching(true);
      const context = { database, mediaStorage, fileSystem, imageProcessor };
      const failedCount = await attachFiles(context, noteId, files);
      if (failedCount > 0) showFailure(failedCount);
    } catch (error) {
      console.warn("Picking a file failed", error);
      showFailure(1);
    } finally {
      setIsAttaching(false);
    }
  }

  return {
    isAttaching,
    attachCameraPhoto: () => attachPickedFiles(takePhoto),
    attachLibraryPhotos: () => attachPickedFiles(pickPhotos),
    attachPdf: () => attachPickedFiles(pickPdf),
  };
}
