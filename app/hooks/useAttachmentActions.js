import { useTranslation } from "react-i18next";
import { deleteAttachment, restoreAttachment } from "../database/attachments";
import { createSharedCopy } from "../media/attachFiles";
import { showToast } from "../stores/showToast";
import useAccountContext from "./useAccountContext";
import useServices from "./useServices";
import useWrite from "./useWrite";

/** Returns the functions that preview, share and remove a note's attachment. */
export default function useAttachmentActions() {
  const { t } = useTranslation();
  const { mediaStorage } = useAccountContext();
  const { fileSystem, printing, sharing } = useServices();
  const runWrite = useWrite();

  async function openFile(attachment, open) {
    if (!mediaStorage.hasCurrentFile(attachment)) {
      showToast(t("notebook.fileMissing"));
      return;
    }
    try {
      await open();
    } catch (error) {
      console.warn(`Opening attachment ${attachment.id} failed`, error);
      showToast(t("notebook.openFailed"), { tone: "danger" });
    }
  }

  function previewPdf(attachment) {
    return openFile(attachment, () =>
      printing.previewPdf(mediaStorage.getUri(attachment.originalPath)),
    );
  }

  function shareAttachment(attachment) {
    return openFile(attachment, async () =>
      sharing.shareFile(await createSharedCopy({ fileSystem, mediaStorage }, attachment)),
    );
  }

  /** Returns false if the write failed. */
  function removeAttachment({ id }) {
    if (!runWrite(deleteAttachment, id)) return false;
    showToast(t("notebook.removed"), {
      actionLabel: t("common.undo"),
      onAction: () => runWrite(restoreAttachment, id),
    });
    return true;
  }

  return { previewPdf, shareAttachment, removeAttachment };
}
