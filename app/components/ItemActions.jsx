import { useState } from "react";
import { useTranslation } from "react-i18next";
import { countItemDefects } from "../database/defects";
import { copyItem, deleteItem, renameItem, restoreItem } from "../database/items";
import useAccountContext from "../hooks/useAccountContext";
import useFindingsGuard from "../hooks/useFindingsGuard";
import useWrite from "../hooks/useWrite";
import { showConfirmDialog } from "../stores/dialogStore";
import { showToast } from "../stores/showToast";
import ActionSheet from "./ActionSheet";
import ItemNameSheet from "./ItemNameSheet";

/** An item's menu: rename, duplicate and delete. Keep it mounted while the menu is closed. */
export default function ItemActions({ item, visible, onClose, onDeleted }) {
  const { t } = useTranslation();
  const { database } = useAccountContext();
  const runWrite = useWrite();
  const confirmFindingsChange = useFindingsGuard(item.reportId);
  const [openPrompt, setOpenPrompt] = useState(null);

  async function confirmDefectRemoval() {
    const defectCount = countItemDefects(database, item.id);
    if (defectCount === 0) return true;
    const isConfirmed = await showConfirmDialog({
      title: t("reports.item.deleteTitle", { name: item.name }),
      message: t("reports.item.deleteDefects", { count: defectCount }),
      confirmLabel: t("reports.item.delete"),
      isDestructive: true,
    });
    return isConfirmed && confirmFindingsChange();
  }

  async function handleDelete() {
    if (!(await confirmDefectRemoval()) || !runWrite(deleteItem, item.id)) return;
    onDeleted?.();
    showToast(t("reports.item.deleted", { name: item.name }), {
      actionLabel: t("common.undo"),
      onAction: () => runWrite(restoreItem, item.id),
    });
  }

  function handleDuplicate(name) {
    const copy = runWrite(copyItem, item, { name });
    if (copy) showToast(t("reports.item.added", { name: copy.name }), { tone: "success" });
    return copy;
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        title={item.name}
        onClose={onClose}
        actions={[
          {
            icon: "text-outline",
            label: t("common.rename"),
            onPress: () => setOpenPrompt("rename"),
          },
          {
            icon: "copy-outline",
            label: t("reports.item.duplicate"),
            subtitle: t("reports.item.duplicateHint"),
            onPress: () => setOpenPrompt("duplicate"),
          },
          {
            icon: "trash-outline",
            label: t("reports.item.delete"),
            isDestructive: true,
            onPress: handleDelete,
          },
        ]}
      />
      <ItemNameSheet
        visible={openPrompt === "rename"}
        title={t("reports.item.rename")}
        hint={t("reports.item.renameHint")}
        initialValue={item.name}
        onSubmit={(name) => runWrite(renameItem, item.id, name)}
        onClose={() => setOpenPrompt(null)}
      />
      <ItemNameSheet
        visible={openPrompt === "duplicate"}
        title={t("reports.item.duplicate")}
        initialValue={`${item.name} 2`}
        submitLabel={t("common.add")}
        onSubmit={handleDuplicate}
        onClose={() => setOpenPrompt(null)}
      />
    </>
  );
}
