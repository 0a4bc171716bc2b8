import { useState } from "react";
import { useTranslation } from "react-i18next";
import { leaveGroup, removeMember, startGroup } from "../../api/groups";
import useApi from "../../hooks/useApi";
import useErrorMessage from "../../hooks/useErrorMessage";
import useIsOnline from "../../hooks/useIsOnline";
import usePlanGate from "../../hooks/usePlanGate";
import useScopeStatus from "../../hooks/useScopeStatus";
import useSyncEngine from "../../hooks/useSyncEngine";
import { showConfirmDialog } from "../../stores/dialogStore";
import { showToast } from "../../stores/showToast";

/** `pendingAction` is "start", "leave", the id of the member being removed, or null. */
export default function useGroupActions(reportId) {
  const { t } = useTranslation();
  const api = useApi();
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const scopeStatus = useScopeStatus(reportId);
  const getErrorMessage = useErrorMessage();
  const { requirePro } = usePlanGate();
  const [pendingAction, setPendingAction] = useState(null);

  async function runAction(actionName, action) {
    setPendingAction(actionName);
    try {
      await action();
    } catch (error) {
      showToast(getErrorMessage(error), { tone: "danger" });
    } finally {
      setPendingAction(null);
    }
  }

  async function start() {
    if (!requirePro("group", start)) return;
    await runAction("start", async () => {
      await engine.enrolReport(reportId);
      await engine.adoptScope(await startGroup(api, reportId));
    });
  }

  /** The first cycle exchanges the last changes, and the second learns that the group has ended. */
  function endMembership() {
    return runAction("leave", async () => {
      await engine.syncScope(reportId);
      await leaveGroup(api, reportId);
      await engine.syncScope(reportId);
    });
  }

  async function leave() {
    const count = scopeStatus?.unsentFileCount ?? 0;
    const isConfirmed = await showConfirmDialog({
      title: t("group.leave.title"),
      message: count > 0 ? t("group.leave.unsent", { count }) : t("group.leave.message"),
      confirmLabel: t("group.leave.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await endMembership();
  }

  async function remove({ userId, email, missingPhotoCount: count }) {
    const isConfirmed = await showConfirmDialog({
      title: t("group.remove.title"),
      message: t(count > 0 ? "group.remove.unsent" : "group.remove.message", { email, count }),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(userId, async () => {
      await removeMember(api, reportId, userId);
      await engine.syncScope(reportId);
    });
  }

  const isDisabled = !isOnline || engine === null || pendingAction !== null;
  return { pendingAction, isDisabled, start, leave, close: endMembership, remove };
}
