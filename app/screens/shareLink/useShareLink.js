import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import ApiError from "../../api/ApiError";
import { createShareLink, revokeShareLink } from "../../api/shares";
import { updateExportJob } from "../../database/exportJobs";
import { getExportFile } from "../../export/exportFiles";
import useAccountContext from "../../hooks/useAccountContext";
import useApi from "../../hooks/useApi";
import usePlanGate from "../../hooks/usePlanGate";
import useRequest from "../../hooks/useRequest";
import useServices from "../../hooks/useServices";
import { showConfirmDialog } from "../../stores/dialogStore";
import { useSessionStore } from "../../stores/sessionStore";
import { showToast } from "../../stores/showToast";

/** Creates and revokes the link of a finished export `job`. Leaving cancels an upload. */
export default function useShareLink(job) {
  const { t } = useTranslation();
  const api = useApi();
  const { fileSystem, createId } = useServices();
  const { database, mediaStorage } = useAccountContext();
  const { requirePro } = usePlanGate();
  const { isPending, error, runRequest } = useRequest();
  const [progress, setProgress] = useState(0);
  const abortController = useRef(null);
  // A retry after a lost response repeats the id, so it creates no second link.
  const pendingLinkId = useRef(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function uploadFile() {
    const { uri } = getExportFile(mediaStorage, job);
    if (!fileSystem.exists(uri)) {
      throw new ApiError({ code: "file_missing", message: `Export file ${uri} does not exist` });
    }
    abortController.current = new AbortController();
    pendingLinkId.current ??= createId();
    const { token, checkSession } = useSessionStore.getState();
    try {
      const shareLink = await createShareLink(
        { api, fileSystem, getToken: () => token, signal: abortController.current.signal },
        {
          linkId: pendingLinkId.current,
          uri,
          fileName: job.fileName,
          onProgress: ({ bytesSent }) => setProgress(bytesSent / job.byteSize),
        },
      );
      updateExportJob(database, job.id, { shareLink });
      pendingLinkId.current = null;
    } catch (uploadError) {
      if (uploadError.status === 401) checkSession();
      if (uploadError.code !== "cancelled") throw uploadError;
    }
  }

  function createLink() {
    if (!requirePro("qrSharing")) return;
    setProgress(0);
    runRequest(uploadFile);
  }

  async function revokeLink() {
    const isConfirmed = await showConfirmDialog({
      title: t("sharing.revoke.title"),
      message: t("sharing.revoke.message"),
      confirmLabel: t("sharing.revoke.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runRequest(async () => {
      await revokeShareLink(api, job.shareLink.id);
      updateExportJob(database, job.id, { shareLink: null });
      showToast(t("sharing.revoke.done"));
    });
  }

  const cancelUpload = () => abortController.current.abort();
  return { isPending, error, progress, createLink, cancelUpload, revokeLink };
}
